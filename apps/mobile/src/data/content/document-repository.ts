import type { Instant } from '@campus/domain/time';
import type { Kysely } from 'kysely';

import type { CacheSchema } from '../../database/cache-schema';

/** `value` passed its schema check when it was downloaded, so readers do not check it again. */
export type CachedDocument<Value> = { key: string; value: Value; fetchedAt: Instant };

function parseDocument<Value>(row: CacheSchema['documents']): CachedDocument<Value> {
  return { key: row.key, value: JSON.parse(row.json), fetchedAt: row.fetched_at };
}

export async function readDocument<Value>(
  database: Kysely<CacheSchema>,
  key: string,
): Promise<CachedDocument<Value> | null> {
  const row = await database
    .selectFrom('documents')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirst();
  return row ? parseDocument(row) : null;
}

/** Returns the documents whose key starts with `keyPrefix`, sorted by key. */
export async function listDocuments<Value>(
  database: Kysely<CacheSchema>,
  keyPrefix: string,
): Promise<CachedDocument<Value>[]> {
  const rows = await database
    .selectFrom('documents')
    .selectAll()
    .where('key', '>=', keyPrefix)
    .where('key', '<', `${keyPrefix}\u{10FFFF}`)
    .orderBy('key')
    .execute();
  return rows.map((row) => parseDocument(row));
}

export async function writeDocument<Value>(
  database: Kysely<CacheSchema>,
  { key, value, fetchedAt }: CachedDocument<Value>,
): Promise<void> {
  await database
    .replaceInto('documents')
    .values({ key, json: JSON.stringify(value), fetched_at: fetchedAt })
    .execute();
}
