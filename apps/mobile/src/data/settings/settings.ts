import { DEFAULT_SETTINGS, type Settings } from '@campus/domain/settings';

import { parseJsonText, toJsonText } from '../../database/json-column';
import { writePersonalData, type AppContext, type PersonalDatabase } from '../app-context';

export async function readSettings(database: PersonalDatabase): Promise<Settings> {
  const rows = await database.selectFrom('settings').selectAll().execute();
  const storedSettings = Object.fromEntries(
    rows.map(({ key, value }) => [key, parseJsonText(value)]),
  );
  return { ...DEFAULT_SETTINGS, ...storedSettings };
}

export async function putSettings(
  database: PersonalDatabase,
  changes: Partial<Settings>,
): Promise<void> {
  const rows = Object.entries(changes).map(([key, value]) => ({ key, value: toJsonText(value) }));
  if (rows.length > 0) await database.replaceInto('settings').values(rows).execute();
}

export function updateSettings(context: AppContext, changes: Partial<Settings>): Promise<void> {
  return writePersonalData(context, (transaction) => putSettings(transaction, changes));
}
