import type { Course } from '@campus/domain/courses/course';
import type { Kysely } from 'kysely';

import type { CacheSchema } from '../../database/cache-schema';
import { toIndexText, toSearchText } from './course-index';

const NO_WEEKLY_SLOT = { day: 0, period: 0 };

function listSlotRows(course: Course, rowId: number): CacheSchema['course_slots'][] {
  return course.schedules.flatMap(({ terms, slots }) =>
    terms.flatMap((term) =>
      (slots.length > 0 ? slots : [NO_WEEKLY_SLOT]).map(({ day, period }) => ({
        row_id: rowId,
        term,
        day,
        period,
      })),
    ),
  );
}

/** Writes `courses`, which must not be empty, to the four course tables. */
export async function insertCourseRows(
  transaction: Kysely<CacheSchema>,
  snapshotId: number,
  courses: Course[],
): Promise<void> {
  const { lastRowId } = await transaction
    .selectFrom('courses')
    .select(({ fn }) => fn.max<number | null>('row_id').as('lastRowId'))
    .executeTakeFirstOrThrow();
  const rows = courses.map((course, index) => ({
    rowId: (lastRowId ?? 0) + index + 1,
    course,
    searchText: toSearchText(course),
  }));

  await transaction
    .insertInto('courses')
    .values(
      rows.map(({ rowId, course, searchText }) => ({
        row_id: rowId,
        snapshot_id: snapshotId,
        code: course.code,
        credits: course.credits,
        search_text: searchText,
      })),
    )
    .execute();
  await transaction
    .insertInto('course_details')
    .values(rows.map(({ rowId, course }) => ({ row_id: rowId, json: JSON.stringify(course) })))
    .execute();
  await transaction
    .insertInto('course_index')
    .values(rows.map(({ rowId, searchText }) => ({ rowid: rowId, text: toIndexText(searchText) })))
    .execute();

  const slotRows = rows.flatMap(({ rowId, course }) => listSlotRows(course, rowId));
  if (slotRows.length === 0) return;
  // Two schedules of one course can name the same term and slot.
  await transaction.insertInto('course_slots').orIgnore().values(slotRows).execute();
}

export async function deleteCourseRows(
  transaction: Kysely<CacheSchema>,
  rowIds: number[],
): Promise<void> {
  await transaction.deleteFrom('course_slots').where('row_id', 'in', rowIds).execute();
  await transaction.deleteFrom('course_index').where('rowid', 'in', rowIds).execute();
  await transaction.deleteFrom('course_details').where('row_id', 'in', rowIds).execute();
  await transaction.deleteFrom('courses').where('row_id', 'in', rowIds).execute();
}
