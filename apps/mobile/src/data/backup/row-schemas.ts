import { HUES } from '@campus/domain/hue';
import { QUEST_METRICS } from '@campus/domain/quests/quest';
import { object, type Lazy, type ObjectSchema, type Schema, type StringSchema } from 'yup';

import type { PersonalSchema } from '../../database/personal-schema';
import type { BackupTableName } from './backup';
import {
  ATTENDANCE,
  COURSE,
  EXAM,
  INSTANT,
  INTEGER,
  LOCAL_TIME,
  NULLABLE_TEXT,
  RECURRENCE,
  REMINDER_OFFSET_LIST,
  SCHEDULE_LIST,
  SETTING_SCHEMAS,
  TEXT,
} from './value-schemas';

// Bounds the time that one value takes to validate.
const MAX_JSON_COLUMN_LENGTH = 50_000;
// One file name without a separator or a second dot, so the path cannot leave the directory.
const PHOTO_PATH = /^photos\/[\w-]{1,100}\.jpg$/;

/** Text that is not JSON makes validation throw a `SyntaxError`. */
function createJsonColumn(schema: Schema | Lazy<unknown>): StringSchema<string> {
  return TEXT.test(
    'json',
    (text) =>
      text.length <= MAX_JSON_COLUMN_LENGTH &&
      schema.isValidSync(JSON.parse(text), { strict: true }),
  );
}

const HUE = TEXT.oneOf(HUES);
const REMINDER_OFFSETS_COLUMN = createJsonColumn(REMINDER_OFFSET_LIST);
const SETTING_COLUMN_BY_KEY = new Map(
  Object.entries(SETTING_SCHEMAS).map(([key, schema]) => [key, createJsonColumn(schema)]),
);

export const ROW_SCHEMAS: { [Name in BackupTableName]: ObjectSchema<PersonalSchema[Name]> } = {
  settings: object({
    key: TEXT.oneOf([...SETTING_COLUMN_BY_KEY.keys()]),
    value: TEXT.when('key', ([key]) => SETTING_COLUMN_BY_KEY.get(key) ?? TEXT),
  }).exact(),
  registrations: object({
    courseId: TEXT,
    course: createJsonColumn(COURSE),
    previousCourse: createJsonColumn(COURSE.nullable()),
    catalogStatus: TEXT.oneOf(['listed', 'removed', 'manual'] as const),
    hue: HUE,
    typedRoom: NULLABLE_TEXT,
    scheduleOverride: createJsonColumn(SCHEDULE_LIST.nullable()),
    memo: TEXT,
    reminderOffsets: REMINDER_OFFSETS_COLUMN,
    attendance: createJsonColumn(ATTENDANCE),
    absenceLimit: INTEGER.nullable(),
    createdAt: INSTANT,
    removedAt: INSTANT.nullable(),
  }).exact(),
  importedRooms: object({ courseId: TEXT, room: TEXT }).exact(),
  events: object({
    id: TEXT,
    kind: TEXT.oneOf(['personal', 'exam'] as const),
    title: TEXT,
    courseId: NULLABLE_TEXT,
    examId: NULLABLE_TEXT,
    recurrence: createJsonColumn(RECURRENCE),
    startTime: LOCAL_TIME,
    endTime: LOCAL_TIME,
    location: NULLABLE_TEXT,
    url: NULLABLE_TEXT.matches(/^https?:\/\//i),
    memo: TEXT,
    photoPath: NULLABLE_TEXT.matches(PHOTO_PATH),
    hue: HUE,
    reminderOffsets: REMINDER_OFFSETS_COLUMN,
  }).exact(),
  addedExams: object({
    examId: TEXT,
    exam: createJsonColumn(EXAM),
    status: TEXT.oneOf(['published', 'changed', 'withdrawn'] as const),
  }).exact(),
  assignments: object({
    id: TEXT,
    source: TEXT.oneOf(['manual', 'lms'] as const),
    externalId: NULLABLE_TEXT,
    courseId: NULLABLE_TEXT,
    courseTitle: NULLABLE_TEXT,
    title: TEXT,
    dueAt: INSTANT.nullable(),
    memo: TEXT,
    reminderOffsets: REMINDER_OFFSETS_COLUMN,
    completedAt: INSTANT.nullable(),
    completionReason: TEXT.oneOf(['student', 'unlisted'] as const).nullable(),
    updatedAt: INSTANT,
  }).exact(),
  questActions: object({ metric: TEXT.oneOf(QUEST_METRICS), subjectId: TEXT }).exact(),
  questCompletions: object({
    questId: TEXT,
    title: TEXT,
    titleEn: NULLABLE_TEXT,
    points: INTEGER,
    completedAt: INSTANT,
  }).exact(),
};

/** Returns a row's value for each unique constraint of its table. Null conflicts with nothing. */
export const UNIQUE_KEY_GETTERS: {
  [Name in BackupTableName]: ((row: PersonalSchema[Name]) => string | null)[];
} = {
  settings: [({ key }) => key],
  registrations: [({ courseId }) => courseId],
  importedRooms: [({ courseId }) => courseId],
  events: [({ id }) => id, ({ examId }) => examId],
  addedExams: [({ examId }) => examId],
  assignments: [({ id }) => id, ({ externalId }) => externalId],
  questActions: [({ metric, subjectId }) => `${metric}/${subjectId}`],
  questCompletions: [({ questId }) => questId],
};
