import type { Course } from '@campus/domain/courses/course';
import { listChangedFields } from '@campus/domain/courses/course-changes';
import type { Registration } from '@campus/domain/courses/registration';

import { writePersonalData, type AppContext } from '../app-context';
import { listRegistrations, putRegistration } from './registration-repository';

function applyCatalogCourse(registration: Registration, course: Course | null): Registration {
  if (course === null) return { ...registration, catalogStatus: 'removed' };
  const lastSeenCourse = registration.previousCourse ?? registration.course;
  const hasChanged = listChangedFields(lastSeenCourse, course).length > 0;
  return {
    ...registration,
    course,
    previousCourse: hasChanged ? lastSeenCourse : null,
    catalogStatus: 'listed',
  };
}

function hasReportableChange(before: Registration, after: Registration): boolean {
  const wasRemoved = before.catalogStatus === 'listed' && after.catalogStatus === 'removed';
  return wasRemoved || listChangedFields(before.course, after.course).length > 0;
}

/**
 * Refreshes the registrations' copies. `catalogCourses` maps a course id to its catalog entry, or
 * to null when the catalog no longer lists it; other registrations stay as they are. Returns the
 * registrations whose change the student should be told about.
 */
export function applyCatalogCourses(
  context: AppContext,
  catalogCourses: ReadonlyMap<string, Course | null>,
): Promise<Registration[]> {
  return writePersonalData(context, async (transaction) => {
    const changedRegistrations: Registration[] = [];
    for (const registration of await listRegistrations(transaction)) {
      const course = catalogCourses.get(registration.courseId);
      if (course === undefined || registration.catalogStatus === 'manual') continue;
      const updated = applyCatalogCourse(registration, course);
      await putRegistration(transaction, updated);
      if (hasReportableChange(registration, updated)) changedRegistrations.push(updated);
    }
    return changedRegistrations;
  });
}
