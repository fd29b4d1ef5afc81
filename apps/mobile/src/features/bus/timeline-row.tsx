import { getDisplayedTime } from '@campus/domain/bus/delay-status';
import { isServed } from '@campus/domain/bus/stop-visit';
import type { TimelineStop } from '@campus/domain/bus/trip-timeline';
import type { Hue } from '@campus/domain/hue';
import { toLocalTime, type Instant } from '@campus/domain/time';
import { View } from 'react-native';

import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { useTextScale } from '../../ui/text-scale';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { useBusFormatters } from './bus-formatters';
import { StatusBadge } from './visit-parts';

const TIME_COLUMN_WIDTH = 46;

type TimelineRowProps = {
  timelineStop: TimelineStop;
  hue: Hue;
  isBoardingStop: boolean;
  isPassed: boolean;
  isFirst: boolean;
  isLast: boolean;
  /** True when the status differs from the previous row's. */
  isStatusVisible: boolean;
  now: Instant;
};

export function TimelineRow(props: TimelineRowProps) {
  const { timelineStop, hue, isBoardingStop, isPassed, isFirst, isLast, now } = props;
  const { stop, visit } = timelineStop;
  const { t, formatName, formatLocalTime } = useBusFormatters();
  const styles = useStyles();
  const { colors, tints } = useTheme();
  const textScale = useTextScale();
  const isDimmed = isPassed || !isServed(visit);
  const textColor = isDimmed ? 'textSecondary' : 'text';
  const lineColor =
    isPassed || visit.status === 'canceled' ? colors.controlBorder : tints[hue].base;

  return (
    <View accessible style={styles.row}>
      <Text
        weight={isDimmed ? 'medium' : 'bold'}
        color={textColor}
        align="right"
        isStruckThrough={!isServed(visit)}
        isTabular
        style={{ width: TIME_COLUMN_WIDTH * textScale }}
      >
        {formatLocalTime(toLocalTime(getDisplayedTime(visit)))}
      </Text>
      <View style={styles.track}>
        <View style={[styles.line, !isFirst && { backgroundColor: lineColor }]} />
        <View
          style={[styles.dot, isBoardingStop && styles.boardingDot, { borderColor: lineColor }]}
        />
        <View style={[styles.line, !isLast && { backgroundColor: lineColor }]} />
      </View>
      <View style={styles.labels}>
        <Text weight={isBoardingStop ? 'bold' : 'regular'} color={textColor} style={styles.name}>
          {formatName(stop)}
        </Text>
        {isBoardingStop && <Badge label={t('bus.trip.yourStop')} tint={hue} />}
        {props.isStatusVisible && <StatusBadge visit={visit} now={now} />}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, minHeight: 44 },
  track: { alignSelf: 'stretch', alignItems: 'center', width: 18 },
  line: { flex: 1, width: 3 },
  dot: {
    width: 12,
    height: 12,
    borderWidth: 3,
    borderRadius: RADII.capsule,
    backgroundColor: colors.surface,
  },
  boardingDot: { width: 18, height: 18, borderWidth: 6 },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
    paddingVertical: SPACING.sm,
  },
  name: { flexShrink: 1 },
}));
