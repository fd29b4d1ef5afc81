import { sql } from 'kysely';

import type { Database } from '../database/database.ts';
import { prepareResponse, type PreparedResponse } from '../http/prepared-response.ts';
import type { Collection, Item } from './collection.ts';
import { ITEM_TABLES, type ItemTable } from './content-tables.ts';
import {
  selectLatestRevisionId,
  selectRevisionHistory,
  type RevisionHistory,
} from './revision-history.ts';
import {
  selectBuildings,
  selectCalendars,
  selectCourses,
  selectExams,
  selectQuests,
  selectRestaurants,
} from './select-content.ts';

/** All content as of one revision. Requests are answered from it, without SQL. */
export type ContentSnapshot = {
  revisionId: string;
  history: RevisionHistory;
  collections: ReadonlyMap<string, Collection>;
  calendarResponseByYear: ReadonlyMap<number, PreparedResponse>;
};

type CollectionVersion = { table: ItemTable; academicYear: number; revisionId: string };

const SELECT_ITEMS: Record<
  ItemTable,
  (database: Database, academicYear: number) => Promise<Item[]>
> = {
  courses: selectCourses,
  exams: selectExams,
  restaurants: selectRestaurants,
  quests: selectQuests,
  buildings: selectBuildings,
};

export function getCollectionKey(table: ItemTable, academicYear: number): string {
  return `${table}.${academicYear}`;
}

/** Reads only what changed since `previous`, so other collections keep their cached responses. */
export async function loadContentSnapshot(
  database: Database,
  previous: ContentSnapshot | null,
): Promise<ContentSnapshot> {
  if (previous?.revisionId === (await selectLatestRevisionId(database))) return previous;

  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(async (transaction) => {
      // TRUNCATE is not MVCC-safe: without the lock, a later one empties this snapshot's table.
      const tables = sql.join(ITEM_TABLES.map((table) => sql.table(table)));
      await sql`lock table ${tables} in access share mode`.execute(transaction);
      return {
        revisionId: await selectLatestRevisionId(transaction),
        history: await selectRevisionHistory(transaction),
        collections: await loadCollections(transaction, previous),
        calendarResponseByYear: await loadCalendarResponses(transaction),
      };
    });
}

async function loadCollections(
  database: Database,
  previous: ContentSnapshot | null,
): Promise<Map<string, Collection>> {
  const collections = new Map<string, Collection>();
  for (const version of await selectCollectionVersions(database)) {
    const key = getCollectionKey(version.table, version.academicYear);
    const previousCollection = previous?.collections.get(key);
    const isUnchanged = previousCollection?.revisionId === version.revisionId;
    collections.set(
      key,
      isUnchanged ? previousCollection : await loadCollection(database, version),
    );
  }
  return collections;
}

function selectCollectionVersions(database: Database): Promise<CollectionVersion[]> {
  const latestChanges = database
    .selectFrom('content_changes')
    .select(({ fn }) => ['table_name', 'academic_year', fn.max('revision').as('revision')])
    .groupBy(['table_name', 'academic_year']);
  return database
    .selectFrom(latestChanges.as('latest_changes'))
    .innerJoin('content_revisions', 'content_revisions.revision', 'latest_changes.revision')
    .select(['table_name as table', 'academic_year as academicYear', 'id as revisionId'])
    .execute();
}

async function loadCollection(
  database: Database,
  { table, academicYear, revisionId }: CollectionVersion,
): Promise<Collection> {
  const changes = await database
    .selectFrom('content_changes')
    .select(['item_id', 'revision'])
    .where('table_name', '=', table)
    .where('academic_year', '=', academicYear)
    .execute();
  return {
    revisionId,
    items: await SELECT_ITEMS[table](database, academicYear),
    revisionByItemId: new Map(changes.map((change) => [change.item_id, change.revision])),
    responseCache: new Map(),
  };
}

async function loadCalendarResponses(database: Database): Promise<Map<number, PreparedResponse>> {
  const responseByYear = new Map<number, PreparedResponse>();
  for (const calendar of await selectCalendars(database)) {
    responseByYear.set(calendar.academicYear, await prepareResponse(JSON.stringify(calendar)));
  }
  return responseByYear;
}
