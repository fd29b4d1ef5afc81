import type { Registration } from '@campus/domain/courses/registration';
import type { Instant } from '@campus/domain/time';

import { parseJsonText, toJsonText } from '../../database/json-column';
import type { PersonalSchema } from '../../database/personal-schema';
import type { PersonalDatabase } from '../app-context';

type RegistrationRow = PersonalSchema['registrations'] & { importedRoom: string | null };

function parseRegistration({ removedAt, ...row }: RegistrationRow): Registration {
  return {
    ...row,
    course: parseJsonText(row.course),
    previousCourse: parseJsonText(row.previousCourse),
    scheduleOverride: parseJsonText(row.scheduleOverride),
    reminderOffsets: parseJsonText(row.reminderOffsets),
    attendance: parseJsonText(row.attendance),
  };
}

function selectRegistrations(database: PersonalDatabase) {
  return database
    .selectFrom('registrations')
    .leftJoin('importedRooms', 'importedRooms.courseId', 'registrations.courseId')
    .selectAll('registrations')
    .select('importedRooms.room as importedRoom');
}

/** Lists the registered courses of every year, oldest registration first. */
export async function listRegistrations(database: PersonalDatabase): Promise<Registration[]> {
  const rows = await selectRegistrations(database)
    .where('removedAt', 'is', null)
    .orderBy('createdAt')
    .orderBy('registrations.courseId')
    .execute();
  return rows.map(parseRegistration);
}

/** Also finds a course that the student removed. */
export async function findStoredRegistration(
  database: PersonalDatabase,
  courseId: string,
): Promise<Registration | null> {
  const row = await selectRegistrations(database)
    .where('registrations.courseId', '=', courseId)
    .executeTakeFirst();
  return row ? parseRegistration(row) : null;
}

/** Inserts or replaces the row, as a registered course. */
export async function putRegistration(
  database: PersonalDatabase,
  { importedRoom, ...registration }: Registration,
): Promise<void> {
  await database
    .replaceInto('registrations')
    .values({
      ...registration,
      course: toJsonText(registration.course),
      previousCourse: toJsonText(registration.previousCourse),
      scheduleOverride: toJsonText(registration.scheduleOverride),
      reminderOffsets: toJsonText(registration.reminderOffsets),
      attendance: toJsonText(registration.attendance),
      removedAt: null,
    })
    .execute();
}

export async function setRemovedAt(
  database: PersonalDatabase,
  courseIds: readonly string[],
  removedAt: Instant | null,
): Promise<void> {
  await database
    .updateTable('registrations')
    .set({ removedAt })
    .where('courseId', 'in', courseIds)
    .execute();
}
