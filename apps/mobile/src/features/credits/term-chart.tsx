import { isModule, TERMS, type Term } from '@campus/domain/calendar/term';
import {
  formatCreditNumber,
  sumTermCredits,
  type CreditTotal,
} from '@campus/domain/courses/credit-totals';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/i18n-provider';
import { Card } from '../../ui/card';
import { Pressable } from '../../ui/pressable';
import { Text } from '../../ui/text';
import { createThemedStyles, useTheme } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

const MAX_BAR_HEIGHT = 140;
// Keeps a single small course from filling the chart.
const MIN_AXIS_CREDITS = 6;
const MAX_TEXT_SCALE = 1.15;

type TermChartProps = {
  yearTotal: CreditTotal;
  selectedTerm: Term | null;
  /** Receives null when the selected term is pressed again. */
  onSelect: (term: Term | null) => void;
};

/** One bar a term, stacked by course. A break has a bar only when it has a course. */
export function TermChart({ yearTotal, selectedTerm, onSelect }: TermChartProps) {
  const styles = useStyles();
  const bars = TERMS.map((term) => ({ term, total: sumTermCredits(yearTotal, term) })).filter(
    ({ term, total }) => isModule(term) || total.registrations.length > 0,
  );
  const axisCredits = Math.max(MIN_AXIS_CREDITS, ...bars.map(({ total }) => total.credits));

  return (
    <Card style={styles.chart}>
      {bars.map(({ term, total }) => (
        <TermBar
          key={term}
          term={term}
          total={total}
          height={(total.credits / axisCredits) * MAX_BAR_HEIGHT}
          isSelected={term === selectedTerm}
          onPress={() => onSelect(term === selectedTerm ? null : term)}
        />
      ))}
    </Card>
  );
}

type TermBarProps = {
  term: Term;
  total: CreditTotal;
  height: number;
  isSelected: boolean;
  onPress: () => void;
};

function TermBar({ term, total, height, isSelected, onPress }: TermBarProps) {
  const styles = useStyles();
  const { tints } = useTheme();
  const { t, formatTerm } = useFormatters();
  const credits = formatCreditNumber(total.credits);

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={t('credits.barLabel', { credits, term: formatTerm(term) })}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selectedColumn]}
    >
      <Text
        variant="caption"
        weight="bold"
        color={total.credits > 0 ? 'text' : 'textSecondary'}
        maxScale={MAX_TEXT_SCALE}
        isTabular
      >
        {credits}
      </Text>
      <View style={[styles.bar, total.credits === 0 && styles.emptyBar, { height }]}>
        {total.registrations.map(({ courseId, course, hue }) =>
          course.credits ? (
            <View
              key={courseId}
              style={[
                styles.segment,
                { flex: course.credits / total.credits, backgroundColor: tints[hue].base },
              ]}
            />
          ) : null,
        )}
      </View>
      <Text
        variant="badge"
        color={isSelected ? 'accent' : 'textSecondary'}
        align="center"
        maxScale={MAX_TEXT_SCALE}
      >
        {t(`course.compactTerms.${term}`)}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', padding: SPACING.sm },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.tile,
  },
  selectedColumn: { backgroundColor: colors.accentBackground },
  bar: { flexDirection: 'column-reverse', gap: 2, width: '58%', minHeight: 4 },
  emptyBar: { borderRadius: 4, backgroundColor: colors.surfaceMuted },
  segment: { borderRadius: 4 },
}));
