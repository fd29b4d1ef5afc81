import { getWeekday } from '@campus/domain/time';
import type { GridCell, GridDay } from '@campus/domain/timetable/week-grid';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { Pressable } from '../../../ui/pressable';
import { createThemedStyles } from '../../../ui/theme';
import { RADII } from '../../../ui/tokens';
import { getCellLayout, getColumnWeight, type RowLayout } from './grid-layout';
import { ItemCell } from './item-cell';

type Props = {
  gridDay: GridDay;
  rows: RowLayout[];
  isDimmed: boolean;
  onCellPress: (cell: GridCell) => void;
  children?: ReactNode;
};

export function DayColumn({ gridDay, rows, isDimmed, onCellPress, children }: Props) {
  const styles = useStyles();
  const { t, formatWeekday, formatPeriods } = useFormatters();
  const { date } = gridDay.academicDay;
  const day = getWeekday(date);

  function renderEmptyCell(period: number): ReactNode {
    const range = { firstPeriod: period, lastPeriod: period };
    return (
      <Pressable
        key={period}
        aria-label={t('timetable.emptyCell', {
          weekday: formatWeekday(day, 'long'),
          periods: formatPeriods(range),
        })}
        onPress={() => router.navigate(`/event/new?date=${date}&day=${day}&period=${period}`)}
        style={[styles.emptyCell, getCellLayout(rows, range), isDimmed && styles.dimmed]}
      />
    );
  }

  function renderItemCell(cell: GridCell): ReactNode {
    return (
      <ItemCell
        key={`${cell.firstPeriod}/${cell.laneIndex}`}
        cell={cell}
        date={date}
        layout={getCellLayout(rows, cell)}
        isDayDimmed={isDimmed}
        onPress={onCellPress}
      />
    );
  }

  // Rendering in period order is what makes a screen reader read the day from top to bottom.
  return (
    <View style={{ flex: getColumnWeight(gridDay) }}>
      {rows.flatMap((_, index) =>
        gridDay.emptyPeriods.includes(index + 1)
          ? [renderEmptyCell(index + 1)]
          : gridDay.cells
              .filter(({ firstPeriod }) => firstPeriod === index + 1)
              .map(renderItemCell),
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emptyCell: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: RADII.cell,
    backgroundColor: `${colors.surface}A6`,
  },
  dimmed: { opacity: 0.45 },
}));
