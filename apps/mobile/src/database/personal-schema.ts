import type { Assignment } from '@campus/domain/assignments/assignment';
import type { Registration } from '@campus/domain/courses/registration';
import type { CalendarEvent } from '@campus/domain/events/calendar-event';
import type { AddedExam } from '@campus/domain/exams/added-exam';
import type { LmsSyncState } from '@campus/domain/lms/lms-link';
import type { QuestMetric } from '@campus/domain/quests/quest';
import type { QuestCompletion } from '@campus/domain/quests/quest-progress';
import type { Instant } from '@campus/domain/time';

import type { JsonText } from './json-column';

/** The row that stores `Entity`, with the fields in `JsonKey` as JSON text. */
type Row<Entity, JsonKey extends keyof Entity> = Omit<Entity, JsonKey> & {
  [Key in JsonKey]: JsonText<Entity[Key]>;
};

export type PersonalSchema = {
  settings: { key: string; value: JsonText<unknown> };
  registrations: Row<
    Omit<Registration, 'importedRoom'>,
    'course' | 'previousCourse' | 'scheduleOverride' | 'reminderOffsets' | 'attendance'
  > & {
    /** A removed course keeps its row, so that registering it again restores its details. */
    removedAt: Instant | null;
  };
  importedRooms: { courseId: string; room: string };
  events: Row<CalendarEvent, 'recurrence' | 'reminderOffsets'>;
  /** Compared with the cached list, so that each change to an exam is reported once. */
  addedExams: Row<AddedExam, 'exam'> & { examId: string };
  assignments: Row<Assignment, 'reminderOffsets'>;
  /** Holds one row while a manaba account is linked. */
  lmsLink: {
    id: 1;
    syncState: LmsSyncState;
    lastSyncAt: Instant | null;
    lastAttemptAt: Instant | null;
    hasSynced: 0 | 1;
  };
  /** `subjectId` is the course, event, assignment or date that counts once for `metric`. */
  questActions: { metric: QuestMetric; subjectId: string };
  questCompletions: QuestCompletion;
};

export const PERSONAL_TABLE_NAMES = [
  'settings',
  'registrations',
  'importedRooms',
  'events',
  'addedExams',
  'assignments',
  'lmsLink',
  'questActions',
  'questCompletions',
] as const satisfies (keyof PersonalSchema)[];
