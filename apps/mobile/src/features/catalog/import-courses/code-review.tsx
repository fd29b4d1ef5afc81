import { useState, type ReactNode } from 'react';

import { useSelectedTerm } from '../../../data/calendar/calendar-hooks';
import { useCoursesByCodeQuery } from '../../../data/catalog/catalog-queries';
import { useFormatters } from '../../../i18n/i18n-provider';
import { toggleValue } from '../../../shared/toggle-value';
import { ErrorState } from '../../../ui/error-state';
import { ListSkeleton } from '../../../ui/skeleton';
import { StackScreen } from '../../../ui/stack-screen';
import { CatalogGate } from '../catalog-gate';
import { ImportPreview } from './import-preview';
import type { CourseCodes } from './use-course-codes';

/** Looks up the codes in the catalog. The selected replacements outlive each lookup. */
export function CodeReview({ courseCodes }: { courseCodes: CourseCodes }) {
  const { t } = useFormatters();
  const { academicYear } = useSelectedTerm();
  const coursesQuery = useCoursesByCodeQuery(academicYear, courseCodes.codes);
  const [replacingIds, setReplacingIds] = useState<string[]>([]);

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
      <ImportPreview
        academicYear={academicYear}
        courseCodes={courseCodes}
        courses={courses}
        replacingIds={replacingIds}
        onToggleReplace={(courseId) => setReplacingIds((ids) => toggleValue(ids, courseId))}
      />
    );
  }

  return (
    <CatalogGate academicYear={academicYear} renderPlaceholder={renderPlaceholder}>
      {renderPreview}
    </CatalogGate>
  );
}
