import { toLocalDate } from '@campus/domain/time';
import { sql } from 'kysely';

import type { PersonalSchema } from '../../database/personal-schema';
import type { AppContext } from '../app-context';
import {
  createLimitChecker,
  encodeJson,
  getTableEntryName,
  MANIFEST_NAME,
  MAX_BACKUP_BYTES,
  writeArchive,
  type ArchiveEntries,
} from './archive';
import {
  BACKUP_TABLE_NAMES,
  BACKUP_VERSION,
  collectTables,
  listPhotoPaths,
  type BackupTableName,
  type BackupTables,
  type ProgressListener,
} from './backup';
import { BackupError } from './backup-error';
import { validateRows } from './validate-rows';

/** Reads in one transaction, so that a concurrent write cannot fall between two tables. */
function readTables({ personalDatabase }: AppContext): Promise<BackupTables> {
  return personalDatabase.transaction().execute((transaction) =>
    collectTables(async <Name extends BackupTableName>(name: Name) => {
      const query = sql<PersonalSchema[Name]>`select * from ${sql.table(name)} order by rowid`;
      return (await query.execute(transaction)).rows;
    }),
  );
}

async function collectEntries(context: AppContext): Promise<ArchiveEntries> {
  const { clock, photos } = context.services;
  const storedTables = await readTables(context);
  const storedPhotoPaths = new Set<string | null>(await photos.listPhotoPaths());
  // An event whose photo file is lost is saved without it.
  const events = storedTables.events.map((event) =>
    storedPhotoPaths.has(event.photoPath) ? event : { ...event, photoPath: null },
  );
  const tables = { ...storedTables, events };

  const entries: ArchiveEntries = new Map();
  // Stops reading photos into memory as soon as they exceed a limit.
  const checkLimits = createLimitChecker();
  function addEntry(name: string, bytes: Uint8Array) {
    checkLimits(name, bytes.length);
    entries.set(name, bytes);
  }

  addEntry(MANIFEST_NAME, encodeJson({ version: BACKUP_VERSION, createdAt: clock.getNow() }));
  for (const name of BACKUP_TABLE_NAMES) {
    // A row that a restore would reject must fail now, while the student still has the data.
    addEntry(getTableEntryName(name), encodeJson(await validateRows(name, tables[name])));
  }
  for (const photoPath of listPhotoPaths(events)) {
    addEntry(photoPath, await photos.readPhoto(photoPath));
  }
  return entries;
}

/** Opens the share sheet with a backup, unless the backup would be too large to restore. */
export async function shareBackup(
  context: AppContext,
  onProgress: ProgressListener,
): Promise<{ kind: 'shared' | 'too_large' }> {
  const { clock, files } = context.services;
  try {
    const bytes = await writeArchive(await collectEntries(context), onProgress);
    if (bytes.length > MAX_BACKUP_BYTES) return { kind: 'too_large' };
    const name = `tsukuba-backup-${toLocalDate(clock.getNow())}.zip`;
    await files.shareFile({ name, mimeType: 'application/zip', bytes });
    return { kind: 'shared' };
  } catch (error) {
    if (error instanceof BackupError && error.kind === 'too_large') return { kind: 'too_large' };
    throw error;
  }
}
