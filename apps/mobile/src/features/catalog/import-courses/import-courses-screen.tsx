import { useState, type ReactNode } from 'react';

import { useSelectedTerm } from '../../../data/calendar/calendar-hooks';
import { useCoursesByCodeQuery } from '../../../data/catalog/catalog-queries';
import { useFormatters } from '../../../i18n/i18n-provider';
import { ErrorState } from '../../../ui/error-state';
import { ListSkeleton } from '../../../ui/skeleton';
import { StackScreen } from '../../../ui/stack-screen';
import { CatalogGate } from '../catalog-gate';
import { CodeEntry } from './code-entry';
import { ImportPreview } from './import-preview';
import { useCourseCodes } from './use-course-codes';

export function ImportCoursesScreen() {
  const { t } = useFormatters();
  const { academicYear } = useSelectedTerm();
  const courseCodes = useCourseCodes();
  const [text, setText] = useState('');
  const coursesQuery = useCoursesByCodeQuery(academicYear, courseCodes.codes);

  if (courseCodes.codes.length === 0) {
    return <CodeEntry courseCodes={courseCodes} text={text} onChangeText={setText} />;
  }

  function renderPlaceholder(placeholder: ReactNode) {
    return (
      <StackScreen navigation="close" title={t('imports.courses.title')}>
        {placeholder}
      </StackScreen>
    );
  }

  function renderPreview() {
    const { data: courses, isError, isFetching, refetch } = coursesQuery;
    if (isError) return renderPlaceholder(<ErrorState onRetry={refetch} />);
    // While it is fetched again after a catalog download, the old result lists no course.
    if (!courses || isFetching) return renderPlaceholder(<ListSkeleton />);
    return (
      <ImportPreview academicYear={academicYear} courseCodes={courseCodes} courses={courses} />
    );
  }

  return (
    <CatalogGate academicYear={academicYear} renderPlaceholder={renderPlaceholder}>
      {renderPreview}
    </CatalogGate>
  );
}
