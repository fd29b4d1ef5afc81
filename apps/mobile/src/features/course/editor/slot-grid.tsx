import type { Slot } from '@campus/domain/courses/course';
import type { Registration } from '@campus/domain/courses/registration';
import { isSameSlot } from '@campus/domain/courses/slots';
import type { Weekday } from '@campus/domain/time';
import CheckIcon from 'lucide-react-native/icons/check';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { createThemedStyles, useTheme } from '../../../ui/theme';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../../ui/tokens';
import { useIsSmallScreen } from '../../../ui/use-is-narrow';

const PERIODS = [1, 2, 3, 4, 5, 6, 7, 8];

type SlotGridProps = {
  days: readonly Weekday[];
  value: readonly Slot[];
  findOccupant: (slot: Slot) => Registration | undefined;
  onChange: (slots: Slot[]) => void;
};

export function SlotGrid({ days, value, findOccupant, onChange }: SlotGridProps) {
  const styles = useStyles();
  const { formatWeekday } = useFormatters();
  const isSmallScreen = useIsSmallScreen();

  function renderCell(slot: Slot) {
    const otherSlots = value.filter((selectedSlot) => !isSameSlot(selectedSlot, slot));
    const isChecked = otherSlots.length < value.length;
    return (
      <SlotCell
        key={slot.day}
        slot={slot}
        isChecked={isChecked}
        occupant={findOccupant(slot)}
        onPress={() => onChange(isChecked ? otherSlots : [...value, slot])}
      />
    );
  }

  return (
    <View style={isSmallScreen && styles.smallScreenGrid}>
      <View aria-hidden style={styles.row}>
        <View style={styles.period} />
        {days.map((day) => (
          <View key={day} style={styles.day}>
            <AxisLabel text={formatWeekday(day)} />
          </View>
        ))}
      </View>
      {PERIODS.map((period) => (
        <View key={period} style={styles.row}>
          <View aria-hidden style={styles.period}>
            <AxisLabel text={String(period)} />
          </View>
          {days.map((day) => renderCell({ day, period }))}
        </View>
      ))}
    </View>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="caption" weight="bold" color="textSecondary" maxScale={1.3}>
      {text}
    </Text>
  );
}

type SlotCellProps = {
  slot: Slot;
  isChecked: boolean;
  occupant: Registration | undefined;
  onPress: () => void;
};

function SlotCell({ slot: { day, period }, isChecked, occupant, onPress }: SlotCellProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  const { t, joinParts, formatWeekday, formatPeriods, formatCourseTitle } = useFormatters();
  const checkedColor = tints[occupant ? 'warning' : 'accent'].base;

  return (
    <Pressable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={joinParts([
        formatWeekday(day, 'long'),
        formatPeriods({ firstPeriod: period, lastPeriod: period }),
        occupant && t('course.editor.takenBy', { title: formatCourseTitle(occupant.course) }),
      ])}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.fill, isChecked && { backgroundColor: checkedColor }]}>
        {isChecked && (
          <Icon
            icon={occupant ? TriangleAlertIcon : CheckIcon}
            size={18}
            color="surface"
            strokeWidth={2.6}
          />
        )}
        {!isChecked && occupant && (
          <View style={[styles.dot, { backgroundColor: tints[occupant.hue].base }]} />
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Extends into the card's padding, so that six cells are 44 points wide on a 320-point screen.
  smallScreenGrid: { marginHorizontal: -SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  period: { width: 16, alignItems: 'center' },
  day: { flex: 1, alignItems: 'center', paddingBottom: 2 },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, padding: 2 },
  fill: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.cell,
    backgroundColor: colors.surfaceMuted,
  },
  dot: { width: 9, height: 9, borderRadius: RADII.capsule },
}));
