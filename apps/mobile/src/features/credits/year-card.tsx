import { formatCreditNumber, type CreditTotal } from '@campus/domain/courses/credit-totals';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/i18n-provider';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

export function YearCard({ academicYear, total }: { academicYear: number; total: CreditTotal }) {
  const styles = useStyles();
  const { t, joinParts, formatAcademicYear } = useFormatters();

  return (
    <Card style={styles.card}>
      <Text variant="label" weight="bold" color="accent">
        {joinParts([
          formatAcademicYear(academicYear),
          t('credits.courseCount', { count: total.registrations.length }),
        ])}
      </Text>
      <View accessible style={styles.total}>
        <Text variant="display" color="accent" isTabular>
          {formatCreditNumber(total.credits)}
        </Text>
        <Text variant="headerTitle" color="accent">
          {t('credits.unit')}
        </Text>
      </View>
      {total.unknownCourseCount > 0 && (
        <Text variant="secondary">
          {t('credits.unknownCount', { count: total.unknownCourseCount })}
        </Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingHorizontal: 20, backgroundColor: colors.accentBackground },
  total: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
}));
