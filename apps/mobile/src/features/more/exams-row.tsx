import { findNextExam, listExams } from '@campus/domain/exams/exam-list';
import { countDaysBetween, toLocalDate } from '@campus/domain/time';
import { router } from 'expo-router';
import ClipboardPenIcon from 'lucide-react-native/icons/clipboard-pen';

import { useSelectedTerm } from '../../data/calendar/calendar-hooks';
import { useNow } from '../../data/device-hooks';
import { useExamSourcesQuery } from '../../data/exams/exam-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { SummaryRow } from './summary-row';

export function ExamsRow() {
  const { t, formatDateTime } = useFormatters();
  const now = useNow();
  const sources = useExamSourcesQuery(useSelectedTerm().academicYear).data;
  const nextExam = sources && findNextExam(listExams(sources), now);
  const rowProps = {
    icon: ClipboardPenIcon,
    tint: 'orange',
    title: t('more.exams'),
    onPress: () => router.navigate('/exams'),
  } as const;
  if (!nextExam) return <SummaryRow {...rowProps} summary={t('more.examsHint')} />;

  const count = countDaysBetween(toLocalDate(now), toLocalDate(nextExam.startsAt));
  const label = count > 0 ? t('more.examCountdown', { count }) : t('format.today');
  return (
    <SummaryRow
      {...rowProps}
      summary={t('more.nextExam', { dateTime: formatDateTime(nextExam.startsAt) })}
      badge={{ label, tint: 'orange' }}
    />
  );
}
