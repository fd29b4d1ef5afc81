import type { Course } from '@campus/domain/courses/course';
import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Keeps the identity of each course that the previous results had, so that its row is reused. */
export function useStableCourses(courses: Course[]): Course[] {
  const [previous, setPrevious] = useState({ courses, stableCourses: courses });
  if (courses === previous.courses) return previous.stableCourses;

  const previousById = new Map(previous.stableCourses.map((course) => [course.id, course]));
  const stableCourses = courses.map((course) =>
    replaceEqualDeep(previousById.get(course.id), course),
  );
  setPrevious({ courses, stableCourses });
  return stableCourses;
}
