import type { Assignment } from '../assignments/assignment.ts';
import type { ReminderOffset } from '../reminders/reminder-offset.ts';
import type { Instant } from '../time.ts';
import type { LmsItem } from './lms-item.ts';

export type SyncPlan = {
  added: Assignment[];
  updated: Assignment[];
  /** The members of `updated` whose `dueAt` changed. */
  rescheduled: Assignment[];
};

export type SyncPlanInput = {
  assignments: readonly Assignment[];
  /** The whole list. A synced assignment that is absent from it is marked done. */
  items: readonly LmsItem[];
  defaultReminderOffsets: ReminderOffset[];
  now: Instant;
  createId: () => string;
};

export function planSync(input: SyncPlanInput): SyncPlan {
  const { assignments, items, now } = input;
  const unmatchedItemsById = new Map(items.map((item) => [item.externalId, item]));
  const updated: Assignment[] = [];
  const rescheduled: Assignment[] = [];

  for (const assignment of assignments) {
    if (assignment.externalId === null) continue;
    const item = unmatchedItemsById.get(assignment.externalId);
    unmatchedItemsById.delete(assignment.externalId);
    const next = item ? mergeItem(assignment, item, now) : markUnlisted(assignment, now);
    if (next !== assignment) updated.push(next);
    if (next.dueAt !== assignment.dueAt) rescheduled.push(next);
  }

  const added = [...unmatchedItemsById.values()].map((item) => createAssignment(item, input));
  return { added, updated, rescheduled };
}

/** Returns `assignment` itself when `item` changes nothing. */
function mergeItem(assignment: Assignment, item: LmsItem, now: Instant): Assignment {
  const merged = { ...assignment, ...item, updatedAt: now };
  if (assignment.completionReason === 'unlisted') {
    return { ...merged, completedAt: null, completionReason: null };
  }
  const isUnchanged =
    assignment.title === item.title &&
    assignment.courseTitle === item.courseTitle &&
    assignment.dueAt === item.dueAt;
  return isUnchanged ? assignment : merged;
}

function markUnlisted(assignment: Assignment, now: Instant): Assignment {
  if (assignment.completedAt !== null) return assignment;
  return { ...assignment, completedAt: now, completionReason: 'unlisted', updatedAt: now };
}

function createAssignment(item: LmsItem, input: SyncPlanInput): Assignment {
  return {
    ...item,
    id: input.createId(),
    source: 'lms',
    courseId: null,
    memo: '',
    reminderOffsets: input.defaultReminderOffsets,
    completedAt: null,
    completionReason: null,
    updatedAt: input.now,
  };
}
