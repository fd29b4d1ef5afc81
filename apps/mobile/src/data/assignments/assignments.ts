import type { Assignment } from '@campus/domain/assignments/assignment';
import { sql } from 'kysely';

import { parseJsonText, toJsonText } from '../../database/json-column';
import { writePersonalData, type AppContext, type PersonalDatabase } from '../app-context';

/** Lists open and completed assignments by deadline, with undated ones last. */
export async function listAssignments(database: PersonalDatabase): Promise<Assignment[]> {
  const rows = await database
    .selectFrom('assignments')
    .selectAll()
    .orderBy(sql`dueAt nulls last`)
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, reminderOffsets: parseJsonText(row.reminderOffsets) }));
}

/** Inserts the assignment, or replaces the one with the same `id` or `externalId`. */
export async function putAssignment(
  database: PersonalDatabase,
  assignment: Assignment,
): Promise<void> {
  await database
    .replaceInto('assignments')
    .values({ ...assignment, reminderOffsets: toJsonText(assignment.reminderOffsets) })
    .execute();
}

export function saveAssignment(context: AppContext, assignment: Assignment): Promise<void> {
  const updatedAt = context.services.clock.getNow();
  return writePersonalData(context, (transaction) =>
    putAssignment(transaction, { ...assignment, updatedAt }),
  );
}

export type AssignmentNotes = Pick<Assignment, 'id' | 'courseId' | 'memo' | 'reminderOffsets'>;

/** Writes only the student's own fields, so it cannot undo a sync that ran during the edit. */
export async function saveAssignmentNotes(
  context: AppContext,
  { id, courseId, memo, reminderOffsets }: AssignmentNotes,
): Promise<void> {
  const updatedAt = context.services.clock.getNow();
  await writePersonalData(context, (transaction) =>
    transaction
      .updateTable('assignments')
      .set({ courseId, memo, reminderOffsets: toJsonText(reminderOffsets), updatedAt })
      .where('id', '=', id)
      .execute(),
  );
}

export async function setAssignmentDone(
  context: AppContext,
  { id, isDone }: { id: string; isDone: boolean },
): Promise<void> {
  const now = context.services.clock.getNow();
  await writePersonalData(context, (transaction) =>
    transaction
      .updateTable('assignments')
      .set({
        completedAt: isDone ? now : null,
        completionReason: isDone ? 'student' : null,
        updatedAt: now,
      })
      .where('id', '=', id)
      .execute(),
  );
}

export async function deleteAssignment(context: AppContext, id: string): Promise<void> {
  await writePersonalData(context, (transaction) =>
    transaction.deleteFrom('assignments').where('id', '=', id).execute(),
  );
}
