import type { CalendarEvent } from '@campus/domain/events/calendar-event';

import { parseJsonText, toJsonText } from '../../database/json-column';
import { writePersonalData, type AppContext, type PersonalDatabase } from '../app-context';

export async function listEvents(database: PersonalDatabase): Promise<CalendarEvent[]> {
  const rows = await database.selectFrom('events').selectAll().orderBy('id').execute();
  return rows.map((row) => ({
    ...row,
    recurrence: parseJsonText(row.recurrence),
    reminderOffsets: parseJsonText(row.reminderOffsets),
  }));
}

/** Inserts the event, or replaces the one with the same `id` or `examId`. */
export async function putEvent(database: PersonalDatabase, event: CalendarEvent): Promise<void> {
  await database
    .replaceInto('events')
    .values({
      ...event,
      recurrence: toJsonText(event.recurrence),
      reminderOffsets: toJsonText(event.reminderOffsets),
    })
    .execute();
}

async function findPhotoPath(database: PersonalDatabase, eventId: string): Promise<string | null> {
  const row = await database
    .selectFrom('events')
    .select('photoPath')
    .where('id', '=', eventId)
    .executeTakeFirst();
  return row?.photoPath ?? null;
}

/** Deletes the photo that the event held before, once the write has committed. */
export async function saveEvent(context: AppContext, event: CalendarEvent): Promise<void> {
  const previousPhotoPath = await writePersonalData(context, async (transaction) => {
    const photoPath = await findPhotoPath(transaction, event.id);
    await putEvent(transaction, event);
    return photoPath;
  });
  if (previousPhotoPath !== null && previousPhotoPath !== event.photoPath) {
    await context.services.photos.deletePhoto(previousPhotoPath);
  }
}

export async function deleteEvent(context: AppContext, eventId: string): Promise<void> {
  const photoPath = await writePersonalData(context, async (transaction) => {
    const storedPhotoPath = await findPhotoPath(transaction, eventId);
    await transaction.deleteFrom('events').where('id', '=', eventId).execute();
    return storedPhotoPath;
  });
  if (photoPath !== null) await context.services.photos.deletePhoto(photoPath);
}
