import type { ScheduleIndex } from '@campus/domain/bus/schedule-index';
import { isServed } from '@campus/domain/bus/stop-visit';
import type { TripTimeline } from '@campus/domain/bus/trip-timeline';
import type { Instant } from '@campus/domain/time';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useBusFormatters } from './bus-formatters';
import { RouteTile } from './route-tile';
import { VisitCountdown, VisitSummary } from './visit-parts';

type TripSummaryProps = {
  index: ScheduleIndex;
  timeline: TripTimeline;
  boardingIndex: number;
  now: Instant;
};

export function TripSummary({ index, timeline, boardingIndex, now }: TripSummaryProps) {
  const { t, formatName, formatDestination, joinParts } = useBusFormatters();
  const { route, stops, passedStopCount } = timeline;
  const boarding = stops[boardingIndex];
  if (!boarding) return null;

  const { stop, stopTime, visit } = boarding;
  const remainingStopCount = boardingIndex + 1 - passedStopCount;
  const isApproaching = visit.status === 'live' && passedStopCount > 0 && remainingStopCount > 0;
  const distanceText = isApproaching && t('bus.trip.stopsAway', { count: remainingStopCount });

  return (
    <ListGroup>
      <ListRow
        isTitleBold
        title={formatName(route)}
        subtitle={formatDestination(stopTime)}
        leading={<RouteTile index={index} route={route} />}
      />
      <View style={styles.departure}>
        <Text variant="secondary" weight="semibold" color="textSecondary">
          {joinParts([formatName(stop), distanceText])}
        </Text>
        <View style={styles.times}>
          <VisitSummary visit={visit} now={now} />
          {remainingStopCount > 0 && <VisitCountdown visit={visit} now={now} />}
          {remainingStopCount <= 0 && isServed(visit) && (
            <Text variant="label" color="textSecondary">
              {t('bus.trip.departed')}
            </Text>
          )}
        </View>
      </View>
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  departure: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  times: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: 34 },
});
