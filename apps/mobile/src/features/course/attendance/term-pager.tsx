import type { Term } from '@campus/domain/calendar/term';
import type { ClassDate } from '@campus/domain/courses/attendance';
import type { LocalDate } from '@campus/domain/time';
import ChevronLeftIcon from 'lucide-react-native/icons/chevron-left';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../../i18n/i18n-provider';
import { IconButton } from '../../../ui/icon-button';
import { Text } from '../../../ui/text';
import { SPACING } from '../../../ui/tokens';

type TermPagerProps = { classDates: ClassDate[]; term: Term; onSelect: (date: LocalDate) => void };

/** Selects the first class of the term before or after `term`. */
export function TermPager({ classDates, term, onSelect }: TermPagerProps) {
  const { t, formatTerm } = useFormatters();
  const firstClasses = classDates.filter(
    (classDate, index) => classDate.term !== classDates[index - 1]?.term,
  );
  const termIndex = firstClasses.findIndex((classDate) => classDate.term === term);
  const previousClass = firstClasses[termIndex - 1];
  const nextClass = firstClasses[termIndex + 1];

  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeftIcon}
        label={t('course.attendance.previousTerm')}
        isDisabled={!previousClass}
        onPress={() => previousClass && onSelect(previousClass.date)}
      />
      <Text variant="rowTitle">{formatTerm(term)}</Text>
      <IconButton
        icon={ChevronRightIcon}
        label={t('course.attendance.nextTerm')}
        isDisabled={!nextClass}
        onPress={() => nextClass && onSelect(nextClass.date)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -SPACING.sm,
  },
});
