import { writePersonalData, type AppContext } from '../src/data/app-context';
import type { Backup } from '../src/data/backup/backup';
import { shareBackup } from '../src/data/backup/create-backup';
import { readBackup } from '../src/data/backup/read-backup';
import { setRemovedAt } from '../src/data/registrations/registration-repository';
import { toJsonText } from '../src/database/json-column';
import { PERSONAL_TABLE_NAMES } from '../src/database/personal-schema';
import { restoreBackup } from '../src/jobs/restore-backup';
import type { HeadlessServices } from './headless-services';
import { buildPickedFile } from './picked-file-builder';
import { seedContext } from './seed';
import type { StudentRecords } from './student-records';

export function ignoreProgress(): void {}

export async function seedRecords(
  services: HeadlessServices,
  records: StudentRecords,
): Promise<AppContext> {
  const registrations = [...records.registrations, ...records.removedRegistrations];
  const context = await seedContext(services, { ...records, registrations });
  await writePersonalData(context, async (transaction) => {
    const removedIds = records.removedRegistrations.map(({ courseId }) => courseId);
    await setRemovedAt(transaction, removedIds, services.clock.getNow());
    for (const { courseId, importedRoom: room } of registrations) {
      if (room !== null)
        await transaction.replaceInto('importedRooms').values({ courseId, room }).execute();
    }
    for (const { exam, status } of records.addedExams) {
      const row = { examId: exam.id, exam: toJsonText(exam), status };
      await transaction.replaceInto('addedExams').values(row).execute();
    }
    for (const row of records.questActions) {
      await transaction.replaceInto('questActions').values(row).execute();
    }
    for (const row of records.questCompletions) {
      await transaction.replaceInto('questCompletions').values(row).execute();
    }
  });
  for (const { id, photoPath } of records.events) {
    if (photoPath !== null)
      await services.photos.writePhoto(photoPath, Uint8Array.from(records.photos[id] ?? []));
  }
  return context;
}

/** Returns the file that the share sheet received. */
export async function createBackupBytes(
  services: HeadlessServices,
  context: AppContext,
): Promise<Uint8Array> {
  const { kind } = await shareBackup(context, ignoreProgress);
  const file = services.files.sharedFiles.pop();
  if (!file) throw new Error(`shareBackup: expected a shared file, received ${kind}.`);
  return file.bytes;
}

export async function readValidBackup(bytes: Uint8Array): Promise<Backup> {
  const result = await readBackup(buildPickedFile(bytes), ignoreProgress);
  if (result.kind !== 'ok') throw new Error(`readBackup: ${result.kind}. ${result.cause}`);
  return result.backup;
}

export async function restoreBytes(context: AppContext, bytes: Uint8Array): Promise<void> {
  await restoreBackup(context, await readValidBackup(bytes), ignoreProgress);
}

/** Returns every row of every personal table, in a fixed order, and every stored photo. */
export async function readStoredState({ personalDatabase, services: { photos } }: AppContext) {
  const tables: Record<string, string[]> = {};
  for (const name of PERSONAL_TABLE_NAMES) {
    const rows = await personalDatabase.selectFrom(name).selectAll().execute();
    tables[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  const photoBytes: Record<string, number[]> = {};
  for (const photoPath of await photos.listPhotoPaths()) {
    photoBytes[photoPath] = [...(await photos.readPhoto(photoPath))];
  }
  return { tables, photoBytes };
}
