import type { Instant } from '@campus/domain/time';

import { PERSONAL_TABLE_NAMES, type PersonalSchema } from '../../database/personal-schema';

/** Increases whenever a table, a column, a setting or an allowed value changes. */
export const BACKUP_VERSION = 1;

/** `lmsLink` describes the credentials in one phone's secure storage, so it stays on that phone. */
export const BACKUP_TABLE_NAMES = PERSONAL_TABLE_NAMES.filter((name) => name !== 'lmsLink');

export type BackupTableName = (typeof BACKUP_TABLE_NAMES)[number];
export type BackupTables = { [Name in BackupTableName]: PersonalSchema[Name][] };

export type Backup = {
  createdAt: Instant;
  tables: BackupTables;
  /** The content of each photo, by its `photoPath`. */
  photos: Map<string, Uint8Array>;
};

export type BackupSummary = Record<'courses' | 'events' | 'assignments' | 'photos', number>;

/** Receives the completed fraction of the work, from 0 to 1. */
export type ProgressListener = (progress: number) => void;

export async function collectTables(
  readRows: <Name extends BackupTableName>(name: Name) => Promise<PersonalSchema[Name][]>,
): Promise<BackupTables> {
  return {
    settings: await readRows('settings'),
    registrations: await readRows('registrations'),
    importedRooms: await readRows('importedRooms'),
    events: await readRows('events'),
    addedExams: await readRows('addedExams'),
    assignments: await readRows('assignments'),
    questActions: await readRows('questActions'),
    questCompletions: await readRows('questCompletions'),
  };
}

export function listPhotoPaths(events: readonly { photoPath: string | null }[]): string[] {
  return [...new Set(events.flatMap(({ photoPath }) => photoPath ?? []))];
}

export function summarizeBackup({ tables, photos }: Backup): BackupSummary {
  return {
    courses: tables.registrations.filter(({ removedAt }) => removedAt === null).length,
    events: tables.events.length,
    assignments: tables.assignments.length,
    photos: photos.size,
  };
}
