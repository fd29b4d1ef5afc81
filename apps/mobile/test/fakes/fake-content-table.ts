import type { ContentResponse } from '@campus/domain/api/content';

export type FakeContentTable<Item> = {
  /** Inserts each item, or replaces the item with the same id. */
  publish: (items: Item[]) => void;
  remove: (ids: string[]) => void;
  /** Acts like a restored database: every cursor issued so far yields a full snapshot. */
  invalidateCursors: () => void;
  readChanges: (
    cursor: string | null,
    isInScope?: (item: Item) => boolean,
  ) => ContentResponse<Item>;
};

export function createFakeContentTable<Item extends { id: string }>(): FakeContentTable<Item> {
  const rows = new Map<string, { item: Item; revision: number; isDeleted: boolean }>();
  let revision = 0;
  let epoch = 1;

  return {
    publish(items) {
      revision += 1;
      for (const item of items) rows.set(item.id, { item, revision, isDeleted: false });
    },
    remove(ids) {
      revision += 1;
      for (const id of ids) {
        const row = rows.get(id);
        if (row) rows.set(id, { ...row, revision, isDeleted: true });
      }
    },
    invalidateCursors() {
      epoch += 1;
    },
    readChanges(cursor, isInScope = () => true) {
      const [cursorEpoch, cursorRevision = 0] = cursor?.split('.').map(Number) ?? [];
      const isFullSnapshot = cursorEpoch !== epoch;
      const changedRows = [...rows.values()].filter(
        (row) =>
          isInScope(row.item) && (isFullSnapshot ? !row.isDeleted : row.revision > cursorRevision),
      );
      return {
        items: changedRows.filter((row) => !row.isDeleted).map((row) => row.item),
        deletedIds: changedRows.filter((row) => row.isDeleted).map((row) => row.item.id),
        cursor: `${epoch}.${revision}`,
        isFullSnapshot,
      };
    },
  };
}
