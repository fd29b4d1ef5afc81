import {
  countMinutesUntil,
  getDelayStatus,
  getDisplayedTime,
} from '@campus/domain/bus/delay-status';
import type { BusStopVisit } from '@campus/domain/bus/responses';
import { getFreshness, isServed } from '@campus/domain/bus/stop-visit';
import { toLocalDate, toLocalTime, type Instant } from '@campus/domain/time';
import ClockIcon from 'lucide-react-native/icons/clock';
import RadioIcon from 'lucide-react-native/icons/radio';
import RadioOffIcon from 'lucide-react-native/icons/radio-off';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../ui/badge';
import { Countdown } from '../../ui/countdown';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/tokens';
import { useBusFormatters } from './bus-formatters';

type VisitProps = { visit: BusStopVisit; now: Instant };

const MINUTES_PER_HOUR = 60;

/** An outdated prediction is neutral, so that only current data is coloured. */
function getTone({ visit, now }: VisitProps) {
  if (!isServed(visit)) return 'danger';
  if (visit.fetchedAt === null) return 'neutral';
  if (getFreshness(Date.parse(visit.fetchedAt), now) !== 'current') return 'neutral';
  return getDelayStatus(visit.delaySec).kind === 'on_time' ? 'success' : 'warning';
}

export function StatusBadge({ visit, now }: VisitProps) {
  const { formatStatus } = useBusFormatters();
  const tone = getTone({ visit, now });
  const liveIcon = tone === 'neutral' ? RadioOffIcon : RadioIcon;
  const icon = visit.status === 'live' ? liveIcon : ClockIcon;
  return (
    <Badge label={formatStatus(visit)} tint={tone} icon={isServed(visit) ? icon : undefined} />
  );
}

/** The expected time, the scheduled time when it differs, and the status. */
export function VisitSummary({ visit, now }: VisitProps) {
  const { formatTime, formatLocalTime } = useBusFormatters();
  const displayedTime = getDisplayedTime(visit);
  const scheduledTime = toLocalTime(Date.parse(visit.scheduledTime));
  return (
    <View style={styles.summary}>
      <Text
        variant="headerTitle"
        color={isServed(visit) ? 'text' : 'textSecondary'}
        isStruckThrough={!isServed(visit)}
        isTabular
      >
        {formatTime(displayedTime)}
      </Text>
      {toLocalTime(displayedTime) !== scheduledTime && (
        <Text aria-hidden variant="secondary" color="textSecondary" isStruckThrough isTabular>
          {formatLocalTime(scheduledTime)}
        </Text>
      )}
      <StatusBadge visit={visit} now={now} />
    </View>
  );
}

/** The time until the bus leaves, or its date when that is an hour or more away on another day. */
export function VisitCountdown({ visit, now }: VisitProps) {
  const { t, formatRelativeDate } = useBusFormatters();
  const tone = getTone({ visit, now });
  const color = tone === 'neutral' ? 'textSecondary' : tone;
  const minuteCount = countMinutesUntil(visit, now);

  if (!isServed(visit)) return null;
  if (minuteCount >= MINUTES_PER_HOUR) {
    const date = toLocalDate(getDisplayedTime(visit));
    const duration = {
      hours: Math.floor(minuteCount / MINUTES_PER_HOUR),
      minutes: minuteCount % MINUTES_PER_HOUR,
    };
    return (
      <Text variant="label" color="textSecondary" isTabular>
        {date === toLocalDate(now) ? t('bus.hoursUntil', duration) : formatRelativeDate(date, now)}
      </Text>
    );
  }
  if (minuteCount === 0) {
    return (
      <Text variant="sheetTitle" color={color}>
        {t('bus.due')}
      </Text>
    );
  }
  return <Countdown value={minuteCount} color={color} />;
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
});
