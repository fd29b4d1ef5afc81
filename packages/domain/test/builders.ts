import type { Assignment } from '../src/assignments/assignment.ts';
import type { AcademicCalendar } from '../src/calendar/academic-calendar.ts';
import type { Term } from '../src/calendar/term.ts';
import { getCourseId, type Course, type CourseSchedule } from '../src/courses/course.ts';
import type { Registration } from '../src/courses/registration.ts';
import type { CalendarEvent } from '../src/events/calendar-event.ts';
import { toInstant } from '../src/time.ts';

/** `buildSchedule(['fall_C'], { 2: [3, 4] })` is Tuesday, periods 3 and 4, in fall C. */
export function buildSchedule(
  terms: Term[],
  periodsByDay: Record<number, number[]>,
  nonWeeklyLabels: string[] = [],
): CourseSchedule {
  const slots = Object.entries(periodsByDay).flatMap(([day, periods]) =>
    periods.map((period) => ({ day: Number(day), period })),
  );
  return { terms, slots, nonWeeklyLabels };
}

export function buildCourse(overrides: Partial<Course> = {}): Course {
  const { academicYear = 2026, code = 'GB40601' } = overrides;
  return {
    id: getCourseId(academicYear, code),
    academicYear,
    code,
    title: '情報理論',
    titleEn: overrides.title === undefined ? 'Information Theory' : null,
    instructor: '担当教員A',
    credits: 2,
    room: null,
    remarks: '',
    schedules: [buildSchedule(['fall_C'], { 2: [3, 4], 5: [3, 4] })],
    ...overrides,
  };
}

export function buildRegistration(overrides: Partial<Registration> = {}): Registration {
  const { course = buildCourse() } = overrides;
  return {
    courseId: course.id,
    course,
    previousCourse: null,
    catalogStatus: 'listed',
    hue: 'pink',
    typedRoom: null,
    importedRoom: null,
    scheduleOverride: null,
    memo: '',
    reminderOffsets: [],
    attendance: {},
    absenceLimit: null,
    createdAt: toInstant('2027-01-06'),
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<CalendarEvent> = {}): CalendarEvent {
  return {
    id: 'event-1',
    kind: 'personal',
    title: 'Band practice',
    courseId: null,
    examId: null,
    recurrence: { kind: 'once', date: '2027-01-26' },
    startTime: '16:45',
    endTime: '18:00',
    location: null,
    url: null,
    memo: '',
    photoPath: null,
    hue: 'violet',
    reminderOffsets: [],
    ...overrides,
  };
}

export function buildAssignment(overrides: Partial<Assignment> = {}): Assignment {
  return {
    id: 'assignment-1',
    source: 'manual',
    externalId: null,
    courseId: null,
    courseTitle: null,
    title: 'Report 4',
    dueAt: toInstant('2027-01-28', '23:55'),
    memo: '',
    reminderOffsets: [],
    completedAt: null,
    completionReason: null,
    updatedAt: toInstant('2027-01-20'),
    ...overrides,
  };
}

/** The 2026 term ranges, with the exceptions of January 2027 only. */
export function buildCalendar(overrides: Partial<AcademicCalendar> = {}): AcademicCalendar {
  return {
    academicYear: 2026,
    termRanges: [
      { term: 'spring_break', startDate: '2026-04-01', endDate: '2026-04-05' },
      { term: 'spring_A', startDate: '2026-04-06', endDate: '2026-05-25' },
      { term: 'spring_B', startDate: '2026-05-26', endDate: '2026-07-01' },
      { term: 'spring_C', startDate: '2026-07-02', endDate: '2026-08-07' },
      { term: 'summer_break', startDate: '2026-08-08', endDate: '2026-09-30' },
      { term: 'fall_A', startDate: '2026-10-01', endDate: '2026-11-11' },
      { term: 'fall_B', startDate: '2026-11-12', endDate: '2026-12-24' },
      { term: 'fall_C', startDate: '2027-01-06', endDate: '2027-02-16' },
      { term: 'spring_break', startDate: '2027-02-17', endDate: '2027-03-31' },
    ],
    noClassDays: [
      { date: '2027-01-11', label: '成人の日', labelEn: 'Coming of Age Day' },
      { date: '2027-01-15', label: '臨時休業', labelEn: 'University closed' },
      { date: '2027-01-18', label: '臨時休業', labelEn: 'University closed' },
    ],
    substituteDays: [{ date: '2027-01-13', timetableDay: 1 }],
    registrationDeadlines: [{ term: 'fall_C', date: '2027-01-15' }],
    periods: [
      { period: 1, startTime: '08:40', endTime: '09:55' },
      { period: 2, startTime: '10:10', endTime: '11:25' },
      { period: 3, startTime: '12:15', endTime: '13:30' },
      { period: 4, startTime: '13:45', endTime: '15:00' },
      { period: 5, startTime: '15:15', endTime: '16:30' },
      { period: 6, startTime: '16:45', endTime: '18:00' },
      { period: 7, startTime: '18:20', endTime: '19:35' },
      { period: 8, startTime: '19:45', endTime: '21:00' },
    ],
    ...overrides,
  };
}
