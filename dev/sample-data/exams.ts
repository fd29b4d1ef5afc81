import type { AcademicCalendar } from '@campus/domain/calendar/academic-calendar';
import { getPeriodTime, getTermRange } from '@campus/domain/calendar/resolve-calendar';
import { MODULES } from '@campus/domain/calendar/term';
import type { Course } from '@campus/domain/courses/course';
import { listTermSlots } from '@campus/domain/courses/slots';
import type { Exam } from '@campus/domain/exams/exam';
import { addDays, getWeekStart, toInstant, toIsoString } from '@campus/domain/time';

import { listSampleCourses } from './courses.ts';

const EXAM_DURATION_MIN = 75;

// As in the real catalog, most courses have no published exam.
const EXAMINED_COURSE_CODES = [
  ...['GB11931', '31LA012', 'GB40601', 'GB13024', 'FA01511', 'GB10601', 'GB10804', 'FA01411'],
  ...['GA15111', 'GA15211', 'GA12111', 'FA01311', 'GB30101', 'GB30411', 'FC11001', 'FG20204'],
];

/** The exam is in the course's first slot, in the last full week of its last module. */
function createExam(course: Course, calendar: AcademicCalendar): Exam {
  const term = MODULES.findLast((module) => listTermSlots(course.schedules, module).length > 0);
  const slot = term && listTermSlots(course.schedules, term)[0];
  if (!term || !slot) throw new Error(`Sample course ${course.code} has no weekly slot.`);

  const weekStart = getWeekStart(addDays(getTermRange(calendar, term).endDate, -4));
  const { startTime } = getPeriodTime(calendar, slot.period);
  return {
    id: `sample:${course.id}`,
    courseId: course.id,
    academicYear: course.academicYear,
    term,
    startsAt: toIsoString(toInstant(addDays(weekStart, slot.day - 1), startTime)),
    durationMin: EXAM_DURATION_MIN,
    room: course.room,
  };
}

export function listSampleExams(calendar: AcademicCalendar): Exam[] {
  return listSampleCourses(calendar.academicYear)
    .filter(({ code }) => EXAMINED_COURSE_CODES.includes(code))
    .map((course) => createExam(course, calendar));
}
