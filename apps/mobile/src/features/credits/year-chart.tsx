import { sumCredits, sumYearCredits } from '@campus/domain/courses/credit-totals';
import type { Registration } from '@campus/domain/courses/registration';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/i18n-provider';
import { Card } from '../../ui/card';
import { Pressable } from '../../ui/pressable';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

type YearChartProps = {
  registrations: Registration[];
  years: number[];
  selectedYear: number;
  onSelect: (academicYear: number) => void;
};

export function YearChart({ registrations, years, selectedYear, onSelect }: YearChartProps) {
  const styles = useStyles();
  const { t, formatAcademicYear, formatCredits } = useFormatters();
  const bars = years.map((year) => ({
    year,
    credits: sumYearCredits(registrations, year).credits,
  }));
  const axisCredits = Math.max(1, ...bars.map(({ credits }) => credits));

  return (
    <Section
      title={t('credits.byYear')}
      detail={t('credits.allYears', { credits: formatCredits(sumCredits(registrations).credits) })}
    >
      <Card style={styles.card}>
        {bars.map(({ year, credits }) => {
          const isSelected = year === selectedYear;
          return (
            <Pressable
              key={year}
              role="radio"
              aria-checked={isSelected}
              feedback="dim"
              onPress={() => onSelect(year)}
              style={[styles.row, isSelected && styles.selectedRow]}
            >
              <View style={styles.labels}>
                <Text variant="label" color={isSelected ? 'accent' : 'text'}>
                  {formatAcademicYear(year)}
                </Text>
                <Text variant="label" weight="bold" isTabular>
                  {formatCredits(credits)}
                </Text>
              </View>
              <View style={[styles.bar, { width: `${(credits / axisCredits) * 100}%` }]} />
            </Pressable>
          );
        })}
      </Card>
    </Section>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: SPACING.sm },
  row: { gap: 6, padding: 10, borderRadius: RADII.tile },
  selectedRow: { backgroundColor: colors.accentBackground },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  bar: { height: 8, minWidth: 8, borderRadius: RADII.capsule, backgroundColor: colors.accent },
}));
