import type { Assignment } from '@campus/domain/assignments/assignment';
import type { Registration } from '@campus/domain/courses/registration';
import type { CalendarEvent } from '@campus/domain/events/calendar-event';
import type { AddedExam } from '@campus/domain/exams/added-exam';
import type { Settings } from '@campus/domain/settings';
import {
  buildAssignment,
  buildCourse,
  buildEvent,
  buildRegistration,
  buildSchedule,
} from '@campus/domain/test/builders';
import { toInstant } from '@campus/domain/time';

import type { PersonalSchema } from '../src/database/personal-schema';

/** Everything that a student stores, as plain JSON. */
export type StudentRecords = {
  settings: Partial<Settings>;
  registrations: Registration[];
  removedRegistrations: Registration[];
  events: CalendarEvent[];
  addedExams: AddedExam[];
  assignments: Assignment[];
  questActions: PersonalSchema['questActions'][];
  questCompletions: PersonalSchema['questCompletions'][];
  /** The bytes of each event's photo, by event id. */
  photos: Record<string, number[]>;
};

const SETTINGS: Settings = {
  isOnboarded: true,
  language: 'system',
  theme: 'system',
  termSelection: { academicYear: 2026, term: 'fall_B', selectedOn: '2027-01-20' },
  courseReminderOffsets: [10],
  eventReminderOffsets: [30],
  assignmentReminderOffsets: [180, 1440],
  examReminderOffsets: [1440],
  isCalendarNoticeEnabled: false,
  favoriteStopNames: ['第三エリア前', 'つくばセンター'],
  selectedStopName: '第三エリア前',
  homeStopName: '平砂学生宿舎前',
  isLeaveReminderEnabled: true,
  travelMode: 'walk',
};

/** Fills every backed-up table, and every column in at least one row. Lists are in stored order. */
export const SAMPLE_RECORDS: StudentRecords = {
  settings: SETTINGS,
  registrations: [
    buildRegistration({
      previousCourse: buildCourse({ room: '3A203' }),
      importedRoom: '3A204',
      memo: '教科書を持参 📚',
      reminderOffsets: [10],
      attendance: { '2027-01-08': 'present', '2027-01-12': 'late', '2027-01-29': 'canceled' },
      absenceLimit: 3,
    }),
    buildRegistration({
      course: buildCourse({ code: 'manual-1', title: '自主ゼミ', credits: null }),
      catalogStatus: 'manual',
      hue: 'teal',
      typedRoom: '中央図書館',
      scheduleOverride: [buildSchedule(['fall_B', 'fall_C'], { 3: [7, 8] }, ['集中'])],
    }),
  ],
  removedRegistrations: [
    buildRegistration({
      course: buildCourse({ code: 'FA01511', title: '微積分3' }),
      attendance: { '2027-01-08': 'absent' },
    }),
  ],
  events: [
    buildEvent({
      recurrence: {
        kind: 'weekly',
        day: 2,
        period: 6,
        startDate: '2027-01-06',
        endDate: '2027-02-16',
      },
      location: '文サ館',
      url: 'https://example.org/band?a=1&b=2',
      memo: 'Line 1\nLine 2, "quoted"',
      photoPath: 'photos/0b9f3c1e-5a47-4d2b-9c68-7e1f0a2d4b35.jpg',
      reminderOffsets: [30],
    }),
    buildEvent({
      id: 'event-2',
      kind: 'exam',
      title: '情報理論',
      courseId: '2026:GB40601',
      examId: 'exam-1',
      recurrence: { kind: 'once', date: '2027-02-09' },
      startTime: '12:15',
      endTime: '13:30',
      location: '3A204',
    }),
  ],
  addedExams: [
    {
      exam: {
        id: 'exam-1',
        courseId: '2026:GB40601',
        academicYear: 2026,
        term: 'fall_C',
        startsAt: '2027-02-09T12:15:00+09:00',
        durationMin: 75,
        room: '3A204',
      },
      status: 'changed',
    },
  ],
  assignments: [
    buildAssignment({ courseId: '2026:GB40601', reminderOffsets: [60, 1440] }),
    buildAssignment({
      id: 'assignment-2',
      source: 'lms',
      externalId: 'course_1_report_1',
      courseTitle: 'Information Theory',
      title: 'Report 5',
      dueAt: toInstant('2027-02-02', '23:55'),
      memo: 'Chapter 6',
    }),
    buildAssignment({
      id: 'assignment-3',
      title: '小テスト',
      dueAt: null,
      completedAt: toInstant('2027-01-19', '20:00'),
      completionReason: 'student',
    }),
  ],
  questActions: [{ metric: 'check_bus', subjectId: '2027-01-20' }],
  questCompletions: [
    {
      questId: 'first-bus',
      title: 'バスを調べる',
      titleEn: 'Check the bus',
      points: 30,
      completedAt: toInstant('2027-01-20', '08:10'),
    },
  ],
  photos: { 'event-1': [0xff, 0xd8, 0x00, 0x50, 0x4b, 0x03, 0x04, 0xff, 0xd9] },
};
