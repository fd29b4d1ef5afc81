import type { Term } from '@campus/domain/calendar/term';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { toggleValue } from '../../../shared/toggle-value';
import { Chip, ChipWrap } from '../../../ui/chip';
import { FieldError } from '../../../ui/field-error';
import { SPACING } from '../../../ui/tokens';
import { useIsNarrow } from '../../../ui/use-is-narrow';

const TERM_ROWS: readonly Term[][] = [
  ['spring_A', 'spring_B', 'spring_C'],
  ['fall_A', 'fall_B', 'fall_C'],
  ['summer_break', 'spring_break'],
];
// Three English labels do not fit a narrow row, so each half of the year is a column.
const NARROW_TERM_ROWS: readonly Term[][] = [
  ['spring_A', 'fall_A'],
  ['spring_B', 'fall_B'],
  ['spring_C', 'fall_C'],
  ['summer_break', 'spring_break'],
];

type TermChipsProps = { value: Term[]; error?: string; onChange: (terms: Term[]) => void };

export function TermChips({ value, error, onChange }: TermChipsProps) {
  const { formatTerm } = useFormatters();
  const isNarrow = useIsNarrow();
  const termRows = isNarrow ? NARROW_TERM_ROWS : TERM_ROWS;

  return (
    <View style={styles.rows}>
      {termRows.map((terms) => (
        <ChipWrap key={terms[0]}>
          {terms.map((term) => (
            <View key={term} style={[styles.cell, isNarrow && styles.halfCell]}>
              <Chip
                label={formatTerm(term)}
                isSelected={value.includes(term)}
                isOnCard
                onPress={() => onChange(toggleValue(value, term))}
              />
            </View>
          ))}
        </ChipWrap>
      ))}
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACING.sm },
  cell: { flexGrow: 1 },
  halfCell: { minWidth: '44%' },
});
