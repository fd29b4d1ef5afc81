import type { Term } from '@campus/domain/calendar/term';
import {
  listRegisteredYears,
  sumTermCredits,
  sumYearCredits,
} from '@campus/domain/courses/credit-totals';
import { router } from 'expo-router';
import ChartColumnIcon from 'lucide-react-native/icons/chart-column';
import SearchIcon from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { useSelectedTerm } from '../../data/calendar/calendar-hooks';
import { useRegistrations } from '../../data/registrations/registration-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { EmptyState } from '../../ui/empty-state';
import { Section } from '../../ui/section';
import { StackScreen } from '../../ui/stack-screen';
import { CreditCourseList } from './credit-course-list';
import { TermChart } from './term-chart';
import { YearCard } from './year-card';
import { YearChart } from './year-chart';

export function CreditsScreen() {
  const { t, formatTerm } = useFormatters();
  const registrations = useRegistrations();
  const [requestedYear, setRequestedYear] = useState(useSelectedTerm().academicYear);
  const [term, setTerm] = useState<Term | null>(null);
  const years = listRegisteredYears(registrations);
  const academicYear = years.includes(requestedYear) ? requestedYear : years.at(-1);

  if (academicYear === undefined) {
    return (
      <StackScreen title={t('credits.title')}>
        <EmptyState
          icon={ChartColumnIcon}
          title={t('credits.emptyTitle')}
          hint={t('credits.emptyHint')}
          action={{
            label: t('credits.findCourses'),
            icon: SearchIcon,
            onPress: () => router.navigate('/course-search'),
          }}
        />
      </StackScreen>
    );
  }

  const yearTotal = sumYearCredits(registrations, academicYear);
  return (
    <StackScreen title={t('credits.title')}>
      <YearCard academicYear={academicYear} total={yearTotal} />
      {years.length > 1 && (
        <YearChart
          registrations={registrations}
          years={years}
          selectedYear={academicYear}
          onSelect={(year) => {
            setRequestedYear(year);
            setTerm(null);
          }}
        />
      )}
      <Section title={t('credits.byTerm')} footnote={t('credits.byTermFootnote')}>
        <TermChart yearTotal={yearTotal} selectedTerm={term} onSelect={setTerm} />
      </Section>
      <CreditCourseList
        title={
          term ? t('credits.termCourses', { term: formatTerm(term) }) : t('credits.yearCourses')
        }
        total={term ? sumTermCredits(yearTotal, term) : yearTotal}
      />
    </StackScreen>
  );
}
