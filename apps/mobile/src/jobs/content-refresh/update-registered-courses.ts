import type { Course } from '@campus/domain/courses/course';
import { listChangedFields } from '@campus/domain/courses/course-changes';
import type { Registration } from '@campus/domain/courses/registration';
import { getCoursePath } from '@campus/domain/item-paths';

import type { AppContext } from '../../data/app-context';
import { findCoursesByCode } from '../../data/catalog/catalog-repository';
import { applyCatalogCourses } from '../../data/registrations/apply-catalog-courses';
import { listRegistrations } from '../../data/registrations/registration-repository';
import { readSettings } from '../../data/settings/settings';
import { createDeviceFormatters, type Formatters } from '../../i18n/formatters';
import type { NotificationContent } from '../../platform/notifications/notifications';

function isUpToDate(registration: Registration, catalogCourse: Course | null): boolean {
  if (catalogCourse === null) return registration.catalogStatus === 'removed';
  return (
    registration.catalogStatus === 'listed' &&
    JSON.stringify(registration.course) === JSON.stringify(catalogCourse)
  );
}

function describeChange(
  { courseId, course, previousCourse, catalogStatus }: Registration,
  { t, formatCourseTitle, joinParts }: Formatters,
): NotificationContent {
  const title = formatCourseTitle(course);
  const path = getCoursePath(courseId);
  if (catalogStatus === 'removed') {
    return {
      title: t('catalog.update.removed', { title }),
      body: t('catalog.update.removedBody'),
      path,
    };
  }
  const fields = listChangedFields(previousCourse ?? course, course);
  const fieldNames = joinParts(fields.map((field) => t(`catalog.update.field.${field}`)));
  return {
    title: t('catalog.update.changed', { title }),
    // A course that changed back to what the student last saw has no changed field.
    body: fieldNames && t('catalog.update.changedBody', { fields: fieldNames }),
    path,
  };
}

async function notifyOfChanges(context: AppContext, changed: Registration[]): Promise<void> {
  const { notifications, device } = context.services;
  if (changed.length === 0 || (await notifications.getPermission()) !== 'granted') return;
  const formatters = createDeviceFormatters(await readSettings(context.personalDatabase), device);
  for (const registration of changed) {
    await notifications.present(describeChange(registration, formatters));
  }
}

/**
 * Brings the year's registrations in line with its cached catalog, which must be published. Writes
 * nothing when they already agree.
 */
export async function updateRegisteredCourses(
  context: AppContext,
  academicYear: number,
): Promise<void> {
  const registrations = (await listRegistrations(context.personalDatabase)).filter(
    ({ course, catalogStatus }) =>
      course.academicYear === academicYear && catalogStatus !== 'manual',
  );
  const codes = registrations.map(({ course }) => course.code);
  const courses = await findCoursesByCode(context.cacheDatabase, academicYear, codes);

  const outdatedCourses = new Map<string, Course | null>();
  for (const registration of registrations) {
    const course = courses.find(({ id }) => id === registration.courseId) ?? null;
    if (!isUpToDate(registration, course)) outdatedCourses.set(registration.courseId, course);
  }
  if (outdatedCourses.size === 0) return;
  await notifyOfChanges(context, await applyCatalogCourses(context, outdatedCourses));
}
