import { Format } from 'typebox/format';

import type { Database } from '../database/database.ts';

export type Revision = { revision: number; id: string; createdAt: Date };

/** Keyed by revision id, in ascending order of revision. */
export type RevisionHistory = ReadonlyMap<string, Revision>;

/** The state of every database before its first change. */
export const INITIAL_REVISION: Revision = { revision: 0, id: 'initial', createdAt: new Date(0) };

export async function selectRevisionHistory(database: Database): Promise<RevisionHistory> {
  const revisions = await database
    .selectFrom('content_revisions')
    .select(['revision', 'id', 'created_at as createdAt'])
    .orderBy('revision')
    .execute();
  return new Map([INITIAL_REVISION, ...revisions].map((revision) => [revision.id, revision]));
}

export async function selectLatestRevisionId(database: Database): Promise<string> {
  const latestRevision = await database
    .selectFrom('content_revisions')
    .select('id')
    .orderBy('revision', 'desc')
    .limit(1)
    .executeTakeFirst();
  return (latestRevision ?? INITIAL_REVISION).id;
}

/** `scope` names the table and the filters, because a cursor is valid for those only. */
export function formatCursor(scope: string, revisionId: string): string {
  return `${scope}.${revisionId}`;
}

/** Returns the revision that a cursor or an ISO instant stands for, or null if it is unknown. */
export function resolveRevision(
  history: RevisionHistory,
  scope: string,
  updatedSince: string,
): number | null {
  const cursorPrefix = formatCursor(scope, '');
  if (updatedSince.startsWith(cursorPrefix)) {
    return history.get(updatedSince.slice(cursorPrefix.length))?.revision ?? null;
  }
  if (!Format.IsDateTime(updatedSince)) return null;
  const instant = Date.parse(updatedSince);
  const earlierRevision = [...history.values()].findLast(
    ({ createdAt }) => createdAt.getTime() < instant,
  );
  return earlierRevision?.revision ?? null;
}
