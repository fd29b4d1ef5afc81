import type { PersonalDatabase } from '../app-context';
import { processInBatches } from '../batches';
import { putLmsLink, readLmsLink } from '../lms/lms-link-repository';
import { BACKUP_TABLE_NAMES, type BackupTables } from './backup';

const ROWS_PER_STATEMENT = 200;

/**
 * Replaces every backed-up table. A linked phone keeps the synced assignments that `tables` lacks:
 * they are newer than the backup, and would lose their reminders until the next sync.
 */
export async function replaceTables(
  transaction: PersonalDatabase,
  tables: BackupTables,
): Promise<void> {
  const link = await readLmsLink(transaction);
  // The next sync then presents one summary instead of each change since the backup.
  if (link) await putLmsLink(transaction, { ...link, hasSynced: false });

  for (const name of BACKUP_TABLE_NAMES) {
    if (name === 'assignments' && link) {
      await transaction.deleteFrom(name).where('source', '!=', 'lms').execute();
    } else {
      await transaction.deleteFrom(name).execute();
    }
    const rows: BackupTables[typeof name][number][] = tables[name];
    await processInBatches(rows, ROWS_PER_STATEMENT, async (batch) => {
      await transaction.replaceInto(name).values(batch).execute();
    });
  }
}
