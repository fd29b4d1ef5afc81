import type { ClassDate } from '@campus/domain/courses/attendance';
import type { LocalDate } from '@campus/domain/time';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Icon } from '../../../ui/icon';
import { Pressable } from '../../../ui/pressable';
import { Text } from '../../../ui/text';
import { createThemedStyles, useTheme } from '../../../ui/theme';
import { RADII, SPACING } from '../../../ui/tokens';
import { STATUS_STYLES } from './status-styles';

const MAX_TEXT_SCALE = 1.2;

type ClassDateGridProps = {
  classDates: ClassDate[];
  selectedDate: LocalDate;
  onSelect: (date: LocalDate) => void;
};

export function ClassDateGrid({ classDates, selectedDate, onSelect }: ClassDateGridProps) {
  const styles = useStyles();
  const { t } = useFormatters();
  return (
    <View role="radiogroup" aria-label={t('course.attendance.title')} style={styles.grid}>
      {classDates.map((classDate) => (
        <ClassDateCell
          key={classDate.date}
          classDate={classDate}
          isSelected={classDate.date === selectedDate}
          onPress={() => onSelect(classDate.date)}
        />
      ))}
    </View>
  );
}

type ClassDateCellProps = { classDate: ClassDate; isSelected: boolean; onPress: () => void };

function ClassDateCell({ classDate, isSelected, onPress }: ClassDateCellProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  const { t, joinParts, formatMonthDay } = useFormatters();
  const { date, classNumber, status } = classDate;
  const statusStyle = status && STATUS_STYLES[status];
  const monthDay = formatMonthDay(date);

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={joinParts([
        `${classNumber} ${monthDay}`,
        t(`course.attendance.${status ?? 'unmarked'}`),
      ])}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View
          style={[styles.mark, { backgroundColor: tints[statusStyle?.tone ?? 'neutral'].fill }]}
        >
          {statusStyle ? (
            <Icon icon={statusStyle.icon} size={17} color={statusStyle.tone} strokeWidth={2.8} />
          ) : (
            <Text variant="secondary" weight="bold" color="textSecondary" maxScale={MAX_TEXT_SCALE}>
              {classNumber}
            </Text>
          )}
        </View>
      </View>
      <Text
        variant="badge"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'accent' : 'textSecondary'}
        maxScale={MAX_TEXT_SCALE}
      >
        {monthDay}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    marginHorizontal: -SPACING.sm,
  },
  cell: { width: '20%', alignItems: 'center', gap: 1 },
  ring: { padding: 2, borderWidth: 2, borderColor: colors.surface, borderRadius: RADII.capsule },
  selectedRing: { borderColor: colors.accent },
  mark: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.capsule,
  },
}));
