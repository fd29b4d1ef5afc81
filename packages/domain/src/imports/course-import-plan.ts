import type { Course, CourseSchedule } from '../courses/course.ts';
import { getMeetingKey, listMeetings } from '../courses/meetings.ts';
import { getSchedules, type Registration } from '../courses/registration.ts';

export type ImportConflict = { course: Course; overlappingCourses: Course[] };

export type CourseImportPlan = {
  /** Courses that overlap neither the timetable nor each other. */
  matched: Course[];
  /** Each overlaps a registered course or an earlier one in `matched`. */
  conflicting: ImportConflict[];
  alreadyRegistered: Course[];
  unknownCodes: string[];
};

type Occupant = { course: Course; meetingKeys: string[] };

function toOccupant(course: Course, schedules: CourseSchedule[]): Occupant {
  return { course, meetingKeys: listMeetings(schedules).map(getMeetingKey) };
}

/** `catalogCourses` and `registrations` belong to one academic year. */
export function planCourseImport(
  codes: readonly string[],
  catalogCourses: readonly Course[],
  registrations: readonly Registration[],
): CourseImportPlan {
  const plan: CourseImportPlan = {
    matched: [],
    conflicting: [],
    alreadyRegistered: [],
    unknownCodes: [],
  };
  const occupants = registrations.map((registration) =>
    toOccupant(registration.course, getSchedules(registration)),
  );

  for (const code of new Set(codes)) {
    const registration = registrations.find(({ course }) => course.code === code);
    const course = catalogCourses.find((candidate) => candidate.code === code);
    if (registration) {
      plan.alreadyRegistered.push(registration.course);
    } else if (!course) {
      plan.unknownCodes.push(code);
    } else {
      const incoming = toOccupant(course, course.schedules);
      const overlappingCourses = occupants
        .filter(({ meetingKeys }) => meetingKeys.some((key) => incoming.meetingKeys.includes(key)))
        .map((occupant) => occupant.course);
      if (overlappingCourses.length > 0) {
        plan.conflicting.push({ course, overlappingCourses });
      } else {
        plan.matched.push(course);
        occupants.push(incoming);
      }
    }
  }
  return plan;
}
