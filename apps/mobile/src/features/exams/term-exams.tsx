import type { Term } from '@campus/domain/calendar/term';
import {
  hasCoursesInModule,
  listCoursesWithoutExam,
  type ExamListing,
} from '@campus/domain/exams/exam-list';
import { router } from 'expo-router';
import BookOpenIcon from 'lucide-react-native/icons/book-open';
import CalendarSearchIcon from 'lucide-react-native/icons/calendar-search';
import SearchIcon from 'lucide-react-native/icons/search';

import type { CachedExamSources } from '../../data/exams/exam-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import { EmptyState } from '../../ui/empty-state';
import { CoursesWithoutExam } from './courses-without-exam';
import { DownloadStatus } from './download-status';
import { ExamSection } from './exam-section';
import type { ExamSelection } from './use-exam-selection';

type TermExamsProps = {
  sources: CachedExamSources;
  module: Term;
  listings: ExamListing[];
  selection: ExamSelection;
};

export function TermExams({ sources, module, listings, selection }: TermExamsProps) {
  const { t, formatTerm } = useFormatters();
  const { academicYear, fetchedAt } = sources;
  const courses = listCoursesWithoutExam(sources, module);
  const term = formatTerm(module);
  const isDownloaded = fetchedAt !== null;
  const hasExams = listings.length > 0;

  if (!hasExams && !hasCoursesInModule(sources, module)) {
    return (
      <EmptyState
        icon={BookOpenIcon}
        title={t('exams.noCoursesTitle', { term })}
        hint={t('exams.noCoursesHint')}
        action={{
          label: t('exams.findCourses'),
          icon: SearchIcon,
          onPress: () => router.navigate('/course-search'),
        }}
      />
    );
  }

  const emptyKey = courses.length > 0 ? 'nonePublished' : 'noneInTerm';
  return (
    <>
      <DownloadStatus academicYear={academicYear} fetchedAt={fetchedAt} />
      {hasExams && <ExamSection listings={listings} selection={selection} />}
      {isDownloaded && !hasExams && (
        <EmptyState
          isCompact
          icon={CalendarSearchIcon}
          title={t(`exams.${emptyKey}Title`, { term })}
          hint={t(`exams.${emptyKey}Hint`)}
        />
      )}
      {courses.length > 0 && (
        <CoursesWithoutExam
          title={t(isDownloaded && hasExams ? 'exams.withoutExam' : 'exams.lastClasses')}
          courses={courses}
        />
      )}
    </>
  );
}
