import type { Term } from '@campus/domain/calendar/term';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { toggleValue } from '../../../shared/toggle-value';
import { Chip, ChipWrap } from '../../../ui/chip';
import { FieldError } from '../../../ui/field-error';
import { SPACING } from '../../../ui/tokens';

const TERM_ROWS: readonly Term[][] = [
  ['spring_A', 'spring_B', 'spring_C'],
  ['fall_A', 'fall_B', 'fall_C'],
  ['summer_break', 'spring_break'],
];

type TermChipsProps = { value: Term[]; error?: string; onChange: (terms: Term[]) => void };

export function TermChips({ value, error, onChange }: TermChipsProps) {
  const { formatTerm } = useFormatters();

  return (
    <View style={styles.rows}>
      {TERM_ROWS.map((terms) => (
        <ChipWrap key={terms[0]}>
          {terms.map((term) => (
            <View key={term} style={styles.cell}>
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

const styles = StyleSheet.create({ rows: { gap: SPACING.sm }, cell: { flexGrow: 1 } });
