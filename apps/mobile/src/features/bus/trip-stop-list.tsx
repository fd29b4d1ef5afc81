import type { TripTimeline } from '@campus/domain/bus/trip-timeline';
import type { Instant } from '@campus/domain/time';
import ChevronUpIcon from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SPACING } from '../../ui/tokens';
import { useBusFormatters } from './bus-formatters';
import { getRouteHue } from './route-appearance';
import { TimelineRow } from './timeline-row';

type TripStopListProps = { timeline: TripTimeline; boardingIndex: number; now: Instant };

/** Starts at the boarding stop. The earlier stops are shown on request. */
export function TripStopList({ timeline, boardingIndex, now }: TripStopListProps) {
  const { t, formatStatus, isDeviceInJapan } = useBusFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const { route, stops, passedStopCount } = timeline;
  const hiddenCount = isExpanded ? 0 : boardingIndex;
  const visibleStops = stops.slice(hiddenCount);
  const statuses = visibleStops.map(({ visit }) => formatStatus(visit));

  return (
    <Section title={t('bus.trip.stops')} detail={isDeviceInJapan ? undefined : 'JST'}>
      <ListGroup>
        {hiddenCount > 0 && (
          <ListRow
            icon={ChevronUpIcon}
            title={t('bus.trip.showEarlier', { count: hiddenCount })}
            titleColor="accent"
            hasChevron={false}
            onPress={() => setIsExpanded(true)}
          />
        )}
        <View style={styles.rows}>
          {visibleStops.map((timelineStop, rowIndex) => {
            const stopIndex = hiddenCount + rowIndex;
            const hasStatusChanged = rowIndex > 0 && statuses[rowIndex] !== statuses[rowIndex - 1];
            return (
              <TimelineRow
                key={timelineStop.visit.stopSequence}
                timelineStop={timelineStop}
                hue={getRouteHue(route)}
                isBoardingStop={stopIndex === boardingIndex}
                isPassed={stopIndex < passedStopCount}
                isFirst={rowIndex === 0}
                isLast={stopIndex === stops.length - 1}
                isStatusVisible={hasStatusChanged || timelineStop.visit.status === 'skipped'}
                now={now}
              />
            );
          })}
        </View>
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  rows: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
