import type { Registration } from '../courses/registration.ts';
import { normalizeText } from '../search/normalize-text.ts';
import type { Assignment } from './assignment.ts';

export type RegistrationLookup = (
  assignment: Pick<Assignment, 'courseId' | 'courseTitle'>,
) => Registration | null;

/**
 * manaba lists no course code, so a synced assignment is matched by its normalized course title.
 * Of several years' registrations with one title, the latest matches.
 */
export function createRegistrationLookup(
  registrations: readonly Registration[],
): RegistrationLookup {
  const byCourseId = new Map<string, Registration>();
  const byTitle = new Map<string, Registration>();
  const oldestFirst = [...registrations].sort(
    (left, right) => left.course.academicYear - right.course.academicYear,
  );
  for (const registration of oldestFirst) {
    const { id, title, titleEn } = registration.course;
    byCourseId.set(id, registration);
    if (titleEn) byTitle.set(normalizeText(titleEn), registration);
    byTitle.set(normalizeText(title), registration);
  }
  return ({ courseId, courseTitle }) => {
    if (courseId !== null) return byCourseId.get(courseId) ?? null;
    return courseTitle === null ? null : (byTitle.get(normalizeText(courseTitle)) ?? null);
  };
}
