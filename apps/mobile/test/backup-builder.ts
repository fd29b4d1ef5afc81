import { crc32 } from 'node:zlib';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** A string is an entry's text, and null deletes the entry. */
type EntryChanges = Record<string, string | Uint8Array | null>;

/** Returns `backup` with `changes` and with matching checksums, so only its content is at fault. */
export function rewriteBackup(backup: Uint8Array, changes: EntryChanges): Uint8Array {
  const entries: Record<string, Uint8Array> = {};
  const checksums: Record<string, number> = {};
  const contents: EntryChanges = { ...unzipSync(backup), 'checksums.json': null, ...changes };
  for (const [name, content] of Object.entries(contents)) {
    if (content === null) continue;
    const bytes = typeof content === 'string' ? strToU8(content) : content;
    entries[name] = bytes;
    checksums[name] = crc32(bytes);
  }
  return zipSync(
    { ...entries, 'checksums.json': strToU8(JSON.stringify(checksums)) },
    { level: 0 },
  );
}

/** Returns `backup` with `columns` set in every row of the table. */
export function rewriteRows(backup: Uint8Array, tableName: string, columns: object): Uint8Array {
  const entryName = `tables/${tableName}.json`;
  const rows: object[] = JSON.parse(strFromU8(unzipSync(backup)[entryName] ?? new Uint8Array()));
  const changedRows = rows.map((row) => ({ ...row, ...columns }));
  return rewriteBackup(backup, { [entryName]: JSON.stringify(changedRows) });
}
