import type { Instant } from '@campus/domain/time';
import { object } from 'yup';

import type { PickedFile } from '../../platform/files/files';
import {
  extractEntries,
  getTableEntryName,
  MANIFEST_NAME,
  MAX_BACKUP_BYTES,
  readJsonEntry,
  verifyChecksums,
  type ArchiveEntries,
} from './archive';
import {
  BACKUP_TABLE_NAMES,
  BACKUP_VERSION,
  collectTables,
  listPhotoPaths,
  type Backup,
  type ProgressListener,
} from './backup';
import { BackupError, type BackupRejection } from './backup-error';
import { validateRows } from './validate-rows';
import { INSTANT, INTEGER } from './value-schemas';

const MANIFEST_SCHEMA = object({ version: INTEGER.min(1), createdAt: INSTANT });
const CHECKSUM_SHARE_OF_PROGRESS = 0.6;

export type ReadBackupResult =
  { kind: 'ok'; backup: Backup } | { kind: BackupRejection; cause: string };

/** Reads only the manifest, because a later version may store its other entries differently. */
async function readManifest(bytes: Uint8Array): Promise<{ createdAt: Instant }> {
  const entries = extractEntries(bytes, (name) => name === MANIFEST_NAME);
  const manifest = await readJsonEntry(entries, MANIFEST_NAME);
  if (!MANIFEST_SCHEMA.isValidSync(manifest, { strict: true })) {
    throw new BackupError('damaged', 'Manifest: invalid version or createdAt.');
  }
  if (manifest.version > BACKUP_VERSION) {
    const versions = `expected at most ${BACKUP_VERSION}, received ${manifest.version}`;
    throw new BackupError('newer_version', `Backup version: ${versions}.`);
  }
  return manifest;
}

/** Only a validated `photoPath` selects an entry, so an entry's own name never reaches the disk. */
function selectPhotos(entries: ArchiveEntries, photoPaths: string[]): Backup['photos'] {
  return new Map(
    photoPaths.map((photoPath) => {
      const bytes = entries.get(photoPath);
      if (!bytes) throw new BackupError('damaged', `Entry ${photoPath} is missing.`);
      return [photoPath, bytes];
    }),
  );
}

async function parseBackup(file: PickedFile, onProgress: ProgressListener): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    const sizes = `expected at most ${MAX_BACKUP_BYTES}, received ${file.sizeBytes}`;
    throw new BackupError('too_large', `sizeBytes: ${sizes}.`);
  }
  const bytes = await file.readBytes();
  const { createdAt } = await readManifest(bytes);
  const entries = extractEntries(bytes);
  await verifyChecksums(entries, (progress) => onProgress(CHECKSUM_SHARE_OF_PROGRESS * progress));

  let tableCount = 0;
  const tables = await collectTables(async (name) => {
    const rows = await validateRows(name, await readJsonEntry(entries, getTableEntryName(name)));
    tableCount += 1;
    const progress = tableCount / BACKUP_TABLE_NAMES.length;
    onProgress(CHECKSUM_SHARE_OF_PROGRESS + (1 - CHECKSUM_SHARE_OF_PROGRESS) * progress);
    return rows;
  });
  return { createdAt, tables, photos: selectPhotos(entries, listPhotoPaths(tables.events)) };
}

/** Checks the whole file and writes nothing. Rejects only when the system cannot read `file`. */
export async function readBackup(
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<ReadBackupResult> {
  try {
    return { kind: 'ok', backup: await parseBackup(file, onProgress) };
  } catch (error) {
    if (error instanceof BackupError) return { kind: error.kind, cause: error.message };
    throw error;
  }
}
