import type { ContentResponse } from '@campus/domain/api/content';
import type { Building } from '@campus/domain/buildings/building';
import type { Exam } from '@campus/domain/exams/exam';
import type { Quest } from '@campus/domain/quests/quest';
import type { Instant } from '@campus/domain/time';
import type { Kysely } from 'kysely';

import type { CacheSchema } from '../../database/cache-schema';
import { readDocument, writeDocument } from './document-repository';

type CacheDatabase = Kysely<CacheSchema>;

/** Both the key of the cached document and the resource name in query keys. */
export type CollectionKey = 'restaurants' | 'quests' | 'buildings' | `exams:${number}`;

type StoredCollection<Item> = { items: Item[]; cursor: string };

/** `cursor` and `fetchedAt` are null, and `items` is empty, before the first download. */
export type Collection<Item> = { items: Item[]; cursor: string | null; fetchedAt: Instant | null };

export async function readCollection<Item>(
  database: CacheDatabase,
  key: CollectionKey,
): Promise<Collection<Item>> {
  const document = await readDocument<StoredCollection<Item>>(database, key);
  if (!document) return { items: [], cursor: null, fetchedAt: null };
  return { ...document.value, fetchedAt: document.fetchedAt };
}

/** Merges `changes` into the stored items, which stay sorted by id. */
export async function applyCollectionChanges<Item extends { id: string }>(
  transaction: CacheDatabase,
  key: CollectionKey,
  changes: ContentResponse<Item>,
  fetchedAt: Instant,
): Promise<void> {
  const { items: storedItems } = await readCollection<Item>(transaction, key);
  const outdatedIds = new Set([...changes.deletedIds, ...changes.items.map(({ id }) => id)]);
  const unchangedItems = changes.isFullSnapshot
    ? []
    : storedItems.filter(({ id }) => !outdatedIds.has(id));
  const items = [...unchangedItems, ...changes.items].sort((left, right) =>
    left.id < right.id ? -1 : 1,
  );
  const value: StoredCollection<Item> = { items, cursor: changes.cursor };
  await writeDocument(transaction, { key, value, fetchedAt });
}

export function readQuests(database: CacheDatabase): Promise<Collection<Quest>> {
  return readCollection(database, 'quests');
}

export function readBuildings(database: CacheDatabase): Promise<Collection<Building>> {
  return readCollection(database, 'buildings');
}

export function readExams(
  database: CacheDatabase,
  academicYear: number,
): Promise<Collection<Exam>> {
  return readCollection(database, `exams:${academicYear}`);
}
