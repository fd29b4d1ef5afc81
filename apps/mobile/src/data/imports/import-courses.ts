import type { Course } from '@campus/domain/courses/course';

import { writePersonalData, type AppContext } from '../app-context';
import { applyRegisterRequest } from '../registrations/registration-mutations';

export type CourseImport = {
  courses: Course[];
  /** Registered after `courses`, each removing whatever it overlaps. */
  replacingCourses: Course[];
};

/** The net change, from which the import can be undone. */
export type CourseImportResult = { addedIds: string[]; removedIds: string[] };

/** Registers all the courses in one transaction. */
export function importCourses(
  context: AppContext,
  { courses, replacingCourses }: CourseImport,
): Promise<CourseImportResult> {
  const requests = [
    ...courses.map((course) => ({ course, shouldReplace: false })),
    ...replacingCourses.map((course) => ({ course, shouldReplace: true })),
  ];
  return writePersonalData(context, async (transaction) => {
    const addedIds = new Set<string>();
    const removedIds: string[] = [];
    for (const request of requests) {
      const now = context.services.clock.getNow();
      const result = await applyRegisterRequest(transaction, request, now);
      if (result.kind === 'conflict') continue;
      addedIds.add(request.course.id);
      for (const courseId of result.replacedCourseIds) {
        const wasJustAdded = addedIds.delete(courseId);
        if (!wasJustAdded) removedIds.push(courseId);
      }
    }
    return { addedIds: [...addedIds], removedIds };
  });
}
