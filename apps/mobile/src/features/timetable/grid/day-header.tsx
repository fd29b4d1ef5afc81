import { getAgendaPath } from '@campus/domain/item-paths';
import { getWeekday } from '@campus/domain/time';
import type { GridDay } from '@campus/domain/timetable/week-grid';
import { router } from 'expo-router';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { createThemedStyles } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, RADII } from '../../../ui/tokens';
import type { DayLabel } from '../day-labels';
import { getColumnWeight } from './grid-layout';

const MAX_HEADER_TEXT_SCALE = 1.2;
const HEADER_RADIUS = 12;

type Props = { gridDay: GridDay; label: DayLabel | null; isToday: boolean };

export function DayHeader({ gridDay, label, isToday }: Props) {
  const styles = useStyles();
  const { t, formatMonthDay, formatWeekday } = useFormatters();
  const { academicDay, hiddenEventCount } = gridDay;
  const { date } = academicDay;
  const secondaryColor = isToday ? 'onAccent' : 'textSecondary';
  const labelParts = [
    formatWeekday(getWeekday(date), 'long'),
    formatMonthDay(date),
    isToday && t('format.today'),
    label?.long,
    hiddenEventCount > 0 && t('timetable.hiddenEvents', { count: hiddenEventCount }),
  ];

  return (
    <View style={[styles.header, { flex: getColumnWeight(gridDay) }, isToday && styles.today]}>
      <View aria-hidden style={styles.texts}>
        <Text
          variant="caption"
          weight="semibold"
          color={secondaryColor}
          maxScale={MAX_HEADER_TEXT_SCALE}
        >
          {formatWeekday(getWeekday(date))}
        </Text>
        <Text
          variant="headerTitle"
          weight="heavy"
          color={isToday || label ? secondaryColor : 'text'}
          maxScale={MAX_HEADER_TEXT_SCALE}
          isTabular
        >
          {Number(date.slice(8))}
        </Text>
        {label && (
          <Text
            variant="badge"
            size={10}
            color={!isToday && academicDay.kind === 'substitute' ? 'warning' : secondaryColor}
            maxScale={1}
            numberOfLines={1}
            style={styles.label}
          >
            {label.short}
          </Text>
        )}
      </View>
      {hiddenEventCount > 0 && <View style={[styles.dot, isToday && styles.todayDot]} />}
      {/* The button has no children, so its name need not repeat their abbreviations. */}
      <Pressable
        feedback="highlight"
        aria-label={labelParts.filter(Boolean).join(', ')}
        accessibilityHint={t('timetable.opensAgenda')}
        onPress={() => router.navigate(getAgendaPath(date))}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 3, borderRadius: HEADER_RADIUS },
  texts: { alignItems: 'center' },
  button: { position: 'absolute', inset: 0, borderRadius: HEADER_RADIUS },
  today: { backgroundColor: colors.accent },
  label: { marginHorizontal: -4, maxWidth: 64, letterSpacing: -0.2 },
  dot: {
    position: 'absolute',
    top: 5,
    right: 5,
    width: 6,
    height: 6,
    borderRadius: RADII.capsule,
    backgroundColor: colors.accent,
  },
  todayDot: { backgroundColor: colors.onAccent },
}));
