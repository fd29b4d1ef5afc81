import { sql } from 'kysely';

import { writePersonalData, type AppContext } from '../app-context';

/** Replaces the rooms of `academicYear`. `rooms` maps a course code to its room. */
export function replaceImportedRooms(
  context: AppContext,
  { academicYear, rooms }: { academicYear: number; rooms: ReadonlyMap<string, string> },
): Promise<void> {
  const idPrefix = `${academicYear}:`;
  return writePersonalData(context, async (transaction) => {
    await transaction
      .deleteFrom('importedRooms')
      .where('courseId', 'like', `${idPrefix}%`)
      .execute();
    // One JSON parameter avoids SQLite's limit on the parameter count.
    await sql`
      insert into importedRooms (courseId, room)
      select ${idPrefix} || key, value from json_each(${JSON.stringify(Object.fromEntries(rooms))})
    `.execute(transaction);
  });
}
