import { TERMS } from '@campus/domain/calendar/term';
import { HUES } from '@campus/domain/hue';
import { QUEST_METRICS } from '@campus/domain/quests/quest';
import { REMINDER_OFFSETS } from '@campus/domain/reminders/reminder-offset';
import { buildCourse, buildRegistration } from '@campus/domain/test/builders';
import { addDays, toInstant } from '@campus/domain/time';
import * as fc from 'fast-check';

import { clearAllData } from '../src/jobs/clear-all-data';
import { refreshDerivedState } from '../src/jobs/derived-state';
import { createBackupBytes, readStoredState, restoreBytes, seedRecords } from './backup-helpers';
import { createHeadlessServices } from './headless-services';
import { SAMPLE_RECORDS, type StudentRecords } from './student-records';

function createNullable<Value>(arbitrary: fc.Arbitrary<Value>): fc.Arbitrary<Value | null> {
  return fc.option(arbitrary, { freq: 3 });
}

const text = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.constantFrom('', '"\\\r\n', 'null', '情報理論'),
);
const date = fc.nat(40).map((dayCount) => addDays('2027-01-15', dayCount));
const instant = fc.integer({ min: toInstant('2027-01-15'), max: toInstant('2027-02-25') });
const hue = fc.constantFrom(...HUES);
const reminderOffsets = fc.subarray([...REMINDER_OFFSETS], { maxLength: 3 });
const slotFields = { day: fc.integer({ min: 1, max: 7 }), period: fc.integer({ min: 1, max: 8 }) };
const schedules = fc.array(
  fc.record({
    terms: fc.subarray([...TERMS]),
    slots: fc.array(fc.record(slotFields), { maxLength: 3 }),
    nonWeeklyLabels: fc.subarray(['集中', '応談']),
  }),
  { maxLength: 2 },
);
const course = fc
  .record({
    code: fc.stringMatching(/^[A-Z]{2}\d{5}$/),
    title: text,
    room: createNullable(text),
    schedules,
  })
  .map(buildCourse);

const registration = fc
  .record({
    course,
    previousCourse: createNullable(course),
    catalogStatus: fc.constantFrom('listed', 'removed', 'manual'),
    hue,
    typedRoom: createNullable(text),
    importedRoom: createNullable(text),
    scheduleOverride: createNullable(schedules),
    memo: text,
    reminderOffsets,
    attendance: fc.dictionary(date, fc.constantFrom('present', 'late', 'absent', 'canceled')),
    absenceLimit: createNullable(fc.nat(10)),
    createdAt: instant,
  })
  .map(buildRegistration);

const event = fc.record({
  id: fc.constantFrom('event-1', 'event-2', 'event-3'),
  kind: fc.constantFrom('personal', 'exam'),
  title: text,
  courseId: createNullable(fc.constant('2026:GB40601')),
  examId: createNullable(fc.uuid()),
  recurrence: fc.oneof(
    fc.record({ kind: fc.constant('once' as const), date }),
    fc.record({
      kind: fc.constant('weekly' as const),
      ...slotFields,
      startDate: date,
      endDate: date,
    }),
  ),
  startTime: fc.constantFrom('00:00', '16:45'),
  endTime: fc.constantFrom('18:00', '23:59'),
  location: createNullable(text),
  url: createNullable(fc.webUrl()),
  memo: text,
  photoPath: createNullable(fc.uuid().map((uuid) => `photos/${uuid}.jpg`)),
  hue,
  reminderOffsets,
});

const assignment = fc.record({
  id: fc.uuid(),
  source: fc.constantFrom('manual', 'lms'),
  externalId: createNullable(fc.uuid()),
  courseId: createNullable(fc.constant('2026:GB40601')),
  courseTitle: createNullable(text),
  title: text,
  dueAt: createNullable(instant),
  memo: text,
  reminderOffsets,
  completedAt: fc.oneof(fc.constant(null), instant),
  completionReason: fc.constantFrom(null, 'student', 'unlisted'),
  updatedAt: instant,
});

const photoBytes = fc.array(fc.nat(255), { maxLength: 200 });
const studentRecords: fc.Arbitrary<StudentRecords> = fc.record({
  settings: fc.record(
    {
      language: fc.constantFrom('ja', 'en', 'system'),
      courseReminderOffsets: reminderOffsets,
      isCalendarNoticeEnabled: fc.boolean(),
      favoriteStopNames: fc.array(text),
      homeStopName: createNullable(text),
    },
    { requiredKeys: [] },
  ),
  registrations: fc.array(registration, { maxLength: 4 }),
  removedRegistrations: fc.array(registration, { maxLength: 2 }),
  events: fc.uniqueArray(event, {
    comparator: (left, right) =>
      left.id === right.id || (left.examId !== null && left.examId === right.examId),
    maxLength: 3,
  }),
  addedExams: fc.subarray(SAMPLE_RECORDS.addedExams),
  assignments: fc.array(assignment),
  questActions: fc.array(fc.record({ metric: fc.constantFrom(...QUEST_METRICS), subjectId: text })),
  questCompletions: fc.array(
    fc.record({
      questId: fc.uuid(),
      title: text,
      titleEn: createNullable(text),
      points: fc.nat(500),
      completedAt: instant,
    }),
  ),
  photos: fc.record({ 'event-1': photoBytes, 'event-2': photoBytes, 'event-3': photoBytes }),
});

it('gives identical data and reminders after backup, clear and restore', async () => {
  let reminderCount = 0;
  const property = fc.asyncProperty(studentRecords, async (records) => {
    const services = createHeadlessServices();
    const context = await seedRecords(services, records);
    await refreshDerivedState(context);
    const expectedState = await readStoredState(context);
    const expectedReminders = services.notifications.listPending();
    reminderCount += expectedReminders.length;

    const bytes = await createBackupBytes(services, context);
    await clearAllData(context);
    await restoreBytes(context, bytes);

    expect(await readStoredState(context)).toEqual(expectedState);
    expect(services.notifications.listPending()).toEqual(expectedReminders);
    expect(services.logger.messages).toEqual([]);
  });

  await fc.assert(property, { seed: 2027, numRuns: 60, examples: [[SAMPLE_RECORDS]] });
  expect(reminderCount).toBeGreaterThan(100);
});
