import { createRegistrationLookup } from '@campus/domain/assignments/assignment-course';
import type { Assignment } from '@campus/domain/assignments/assignment';

import { useRegistrations } from '../../data/registrations/registration-hooks';
import { useFormatters } from '../../i18n/i18n-provider';
import type { Tint } from '../../ui/theme';

export type CourseLabel = { courseTitle: string | null; tint: Tint };

type CourseLookup = (assignment: Pick<Assignment, 'courseId' | 'courseTitle'>) => CourseLabel;

/** An assignment of an unregistered course keeps its stored course title and has no hue. */
export function useCourseLookup(): CourseLookup {
  const { formatCourseTitle } = useFormatters();
  const findRegistration = createRegistrationLookup(useRegistrations());

  return (assignment) => {
    const registration = findRegistration(assignment);
    if (registration === null) return { courseTitle: assignment.courseTitle, tint: 'neutral' };
    return { courseTitle: formatCourseTitle(registration.course), tint: registration.hue };
  };
}
