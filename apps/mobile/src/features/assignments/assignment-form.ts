import type { Assignment } from '@campus/domain/assignments/assignment';
import type { ReminderOffset } from '@campus/domain/reminders/reminder-offset';
import {
  addDays,
  toInstant,
  toLocalDate,
  toLocalTime,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '@campus/domain/time';
import type { TFunction } from 'i18next';
import { boolean, object, string, type ObjectSchema } from 'yup';

import {
  createMemoSchema,
  createTitleSchema,
  REMINDER_OFFSETS_SCHEMA,
} from '../../ui/form-schemas';

const DEFAULT_DUE_DAY_COUNT = 7;
const DEFAULT_DUE_TIME = '23:59';

export type AssignmentFormValues = {
  title: string;
  courseId: string | null;
  courseTitle: string | null;
  hasDeadline: boolean;
  dueDate: LocalDate;
  dueTime: LocalTime;
  memo: string;
  reminderOffsets: ReminderOffset[];
};

/** A synced title is read-only and can exceed the limit, so it is not validated. */
export function createAssignmentSchema(
  t: TFunction,
  source: Assignment['source'],
): ObjectSchema<AssignmentFormValues> {
  return object({
    title: source === 'manual' ? createTitleSchema(t) : string().defined(),
    courseId: string().nullable().defined(),
    courseTitle: string().nullable().defined(),
    hasDeadline: boolean().defined(),
    dueDate: string().defined(),
    dueTime: string().defined(),
    memo: createMemoSchema(t),
    reminderOffsets: REMINDER_OFFSETS_SCHEMA,
  });
}

export function getDefaultDueAt(today: LocalDate): Instant {
  return toInstant(addDays(today, DEFAULT_DUE_DAY_COUNT), DEFAULT_DUE_TIME);
}

export function toAssignmentFormValues(
  { title, courseId, courseTitle, dueAt, memo, reminderOffsets }: Assignment,
  today: LocalDate,
): AssignmentFormValues {
  const displayedDueAt = dueAt ?? getDefaultDueAt(today);
  return {
    title,
    courseId,
    courseTitle,
    hasDeadline: dueAt !== null,
    dueDate: toLocalDate(displayedDueAt),
    dueTime: toLocalTime(displayedDueAt),
    memo,
    reminderOffsets,
  };
}

export function applyAssignmentFormValues(
  assignment: Assignment,
  { hasDeadline, dueDate, dueTime, ...fields }: AssignmentFormValues,
): Assignment {
  return { ...assignment, ...fields, dueAt: hasDeadline ? toInstant(dueDate, dueTime) : null };
}
