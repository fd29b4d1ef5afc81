import type { BusDeparture } from '@campus/domain/bus/responses';
import type { Instant } from '@campus/domain/time';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Pressable } from '../../ui/pressable';
import { SPACING } from '../../ui/tokens';
import { VisitCountdown, VisitSummary } from './visit-parts';

export function DepartureRow({ departure, now }: { departure: BusDeparture; now: Instant }) {
  const { tripId, serviceDate, stopSequence } = departure;
  return (
    <Pressable
      feedback="dim"
      onPress={() =>
        router.navigate({ pathname: '/bus-trip', params: { tripId, serviceDate, stopSequence } })
      }
      style={styles.row}
    >
      <VisitSummary visit={departure} now={now} />
      <VisitCountdown visit={departure} now={now} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
