import { countMinutesUntil, getDisplayedTime } from '@campus/domain/bus/delay-status';
import type { BusDeparture } from '@campus/domain/bus/responses';
import { isServed } from '@campus/domain/bus/stop-visit';
import { toLocalDate, type Instant } from '@campus/domain/time';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { Pressable } from '../../ui/pressable';
import { SPACING } from '../../ui/tokens';
import { useBusFormatters } from './bus-formatters';
import { MAX_COUNTDOWN_MINUTES, VisitCountdown, VisitSummary } from './visit-parts';

export function DepartureRow({ departure, now }: { departure: BusDeparture; now: Instant }) {
  const { t, formatTime, formatRelativeDate, formatStatus } = useBusFormatters();
  const { tripId, serviceDate, stopSequence } = departure;
  const displayedTime = getDisplayedTime(departure);
  const minuteCount = countMinutesUntil(departure, now);
  const remainingTime =
    minuteCount > MAX_COUNTDOWN_MINUTES
      ? formatRelativeDate(toLocalDate(displayedTime), now)
      : t('bus.inMinutes', { count: minuteCount });
  const labelParts = [formatTime(displayedTime), formatStatus(departure)];

  return (
    <Pressable
      feedback="dim"
      aria-label={(isServed(departure) ? [...labelParts, remainingTime] : labelParts).join(', ')}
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
