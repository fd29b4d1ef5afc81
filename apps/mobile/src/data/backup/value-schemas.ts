import { TERMS } from '@campus/domain/calendar/term';
import type { Course, CourseSchedule } from '@campus/domain/courses/course';
import type { AttendanceStatus } from '@campus/domain/courses/registration';
import type { Exam } from '@campus/domain/exams/exam';
import { REMINDER_OFFSETS, type ReminderOffset } from '@campus/domain/reminders/reminder-offset';
import type { Settings } from '@campus/domain/settings';
import { isLocalDate, toInstant } from '@campus/domain/time';
import { array, boolean, lazy, number, object, string, type ObjectSchema, type Schema } from 'yup';

const ATTENDANCE_STATUSES: AttendanceStatus[] = ['present', 'late', 'absent', 'canceled'];

export const TEXT = string().defined();
export const NULLABLE_TEXT = TEXT.nullable();
export const INTEGER = number().defined().integer().min(0).max(Number.MAX_SAFE_INTEGER);
// A `LocalDate` has a four-digit year.
export const INSTANT = INTEGER.min(toInstant('0001-01-02')).max(toInstant('9999-12-31'));
export const LOCAL_TIME = TEXT.matches(/^([01]\d|2[0-3]):[0-5]\d$/);
export const REMINDER_OFFSET_LIST = array(
  number<ReminderOffset>().defined().oneOf(REMINDER_OFFSETS),
).defined();

const BOOLEAN = boolean().defined();
const LOCAL_DATE = TEXT.test('local-date', (text) => isLocalDate(text));
const ACADEMIC_YEAR = INTEGER.min(1000).max(9998);
const TERM = TEXT.oneOf(TERMS);
const SLOT = object({ day: INTEGER.min(1).max(7), period: INTEGER.min(1).max(8) }).defined();

const SCHEDULE: ObjectSchema<CourseSchedule> = object({
  terms: array(TERM).defined(),
  slots: array(SLOT).defined(),
  nonWeeklyLabels: array(TEXT).defined(),
});
export const SCHEDULE_LIST = array(SCHEDULE).defined();

export const COURSE: ObjectSchema<Course> = object({
  id: TEXT,
  academicYear: ACADEMIC_YEAR,
  code: TEXT,
  title: TEXT,
  titleEn: NULLABLE_TEXT,
  instructor: TEXT,
  credits: number().defined().min(0).max(Number.MAX_SAFE_INTEGER).nullable(),
  room: NULLABLE_TEXT,
  remarks: TEXT,
  schedules: SCHEDULE_LIST,
});

export const EXAM: ObjectSchema<Exam> = object({
  id: TEXT,
  courseId: TEXT,
  academicYear: ACADEMIC_YEAR,
  term: TERM,
  startsAt: TEXT.datetime({ allowOffset: true }).test(
    'instant',
    (text) => !Number.isNaN(Date.parse(text)),
  ),
  durationMin: INTEGER.min(1),
  room: NULLABLE_TEXT,
});

export const ATTENDANCE = object().test('status-by-date', (attendance) =>
  Object.entries(attendance).every(
    ([date, status]) => isLocalDate(date) && ATTENDANCE_STATUSES.some((known) => known === status),
  ),
);

const ONE_TIME_RECURRENCE = object({ kind: TEXT.oneOf(['once']), date: LOCAL_DATE });
const WEEKLY_RECURRENCE = SLOT.shape({
  kind: TEXT.oneOf(['weekly']),
  startDate: LOCAL_DATE,
  endDate: LOCAL_DATE,
});
export const RECURRENCE = lazy((recurrence?: { kind?: unknown } | null) =>
  recurrence?.kind === 'once' ? ONE_TIME_RECURRENCE : WEEKLY_RECURRENCE,
);

export const SETTING_SCHEMAS: { [Key in keyof Settings]: Schema<Settings[Key]> } = {
  isOnboarded: BOOLEAN,
  language: TEXT.oneOf(['ja', 'en', 'system'] as const),
  theme: TEXT.oneOf(['light', 'dark', 'system'] as const),
  termSelection: object({
    academicYear: ACADEMIC_YEAR,
    term: TERM,
    selectedOn: LOCAL_DATE,
  }).nullable(),
  courseReminderOffsets: REMINDER_OFFSET_LIST,
  eventReminderOffsets: REMINDER_OFFSET_LIST,
  assignmentReminderOffsets: REMINDER_OFFSET_LIST,
  examReminderOffsets: REMINDER_OFFSET_LIST,
  isCalendarNoticeEnabled: BOOLEAN,
  favoriteStopNames: array(TEXT).defined(),
  selectedStopName: NULLABLE_TEXT,
  homeStopName: NULLABLE_TEXT,
  isLeaveReminderEnabled: BOOLEAN,
  travelMode: TEXT.oneOf(['walk', 'bicycle'] as const),
};
