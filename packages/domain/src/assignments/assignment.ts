import type { ReminderOffset } from '../reminders/reminder-offset.ts';
import type { Instant } from '../time.ts';

export type Assignment = {
  id: string;
  source: 'manual' | 'lms';
  /** The last path segment of the item's manaba link. Null for a manual assignment. */
  externalId: string | null;
  /** The course that the student chose. A synced item is otherwise matched by `courseTitle`. */
  courseId: string | null;
  courseTitle: string | null;
  title: string;
  dueAt: Instant | null;
  memo: string;
  reminderOffsets: ReminderOffset[];
  /** Null while the assignment is open. */
  completedAt: Instant | null;
  /** `unlisted` means that the item disappeared from manaba. Null while the assignment is open. */
  completionReason: 'student' | 'unlisted' | null;
  updatedAt: Instant;
};
