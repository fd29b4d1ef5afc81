import { isDeepStrictEqual } from 'node:util';

import { importCampusLoop } from '../bus/campus-loop.ts';
import type { Database } from '../database/database.ts';
import { insertBuildings, insertQuests, lockContent, replaceCalendar } from './insert-content.ts';
import { selectBuildings, selectCalendars, selectQuests } from './select-content.ts';
import { readStarterContent, type StarterContent } from './starter-content.ts';

type StarterKind<Item> = {
  kind: string;
  fileItems: Item[];
  storedItems: Item[];
  getId: (item: Item) => string;
  writeItem: (item: Item) => Promise<void>;
};

/** Loads the starter content in one transaction and returns a report of one line for each kind. */
export async function importContent(database: Database, content?: StarterContent): Promise<string> {
  const { calendars, quests, buildings } = content ?? (await readStarterContent());
  return database.transaction().execute(async (transaction) => {
    await lockContent(transaction);
    const reportLines = [
      await importItems(transaction, {
        kind: 'calendars',
        fileItems: calendars,
        storedItems: await selectCalendars(transaction),
        getId: (calendar) => String(calendar.academicYear),
        writeItem: (calendar) => replaceCalendar(transaction, calendar),
      }),
      await importItems(transaction, {
        kind: 'quests',
        fileItems: quests,
        storedItems: await selectQuests(transaction),
        getId: (quest) => quest.id,
        writeItem: (quest) => insertQuests(transaction, [quest]),
      }),
      await importItems(transaction, {
        kind: 'buildings',
        fileItems: buildings,
        storedItems: await selectBuildings(transaction),
        getId: (building) => building.id,
        writeItem: (building) => insertBuildings(transaction, [building]),
      }),
      await importCampusLoop(transaction),
    ];
    return reportLines.join('\n');
  });
}

/** A three-way merge: an item that was edited or deleted by SQL since its import is not written. */
async function importItems<Item extends object>(
  transaction: Database,
  { kind, fileItems, storedItems, getId, writeItem }: StarterKind<Item>,
): Promise<string> {
  const storedItemById = new Map(storedItems.map((item) => [getId(item), item]));
  const importedItemById = await selectImportedItems(transaction, kind);
  const counts = { added: 0, changed: 0, unchanged: 0 };
  const editedIds: string[] = [];

  for (const fileItem of fileItems) {
    const id = getId(fileItem);
    const storedItem = storedItemById.get(id);
    if (isDeepStrictEqual(storedItem, fileItem)) {
      counts.unchanged += 1;
    } else if (isDeepStrictEqual(storedItem, importedItemById.get(id))) {
      await writeItem(fileItem).catch((error: unknown) => {
        throw new Error(`${kind} ${id}: ${String(error)}`, { cause: error });
      });
      counts[storedItem ? 'changed' : 'added'] += 1;
    } else {
      editedIds.push(id);
      continue;
    }
    await recordImportedItem(transaction, kind, id, fileItem);
  }

  const summary = `${kind}: ${counts.added} added, ${counts.changed} changed, ${counts.unchanged} unchanged.`;
  return editedIds.length > 0
    ? `${summary} Kept as edited by SQL: ${editedIds.join(', ')}.`
    : summary;
}

async function selectImportedItems(database: Database, kind: string): Promise<Map<string, object>> {
  const rows = await database
    .selectFrom('starter_items')
    .select(['id', 'item'])
    .where('kind', '=', kind)
    .execute();
  return new Map(rows.map(({ id, item }) => [id, item]));
}

async function recordImportedItem(
  database: Database,
  kind: string,
  id: string,
  item: object,
): Promise<void> {
  const itemJson = JSON.stringify(item);
  await database
    .insertInto('starter_items')
    .values({ kind, id, item: itemJson })
    .onConflict((conflict) => conflict.columns(['kind', 'id']).doUpdateSet({ item: itemJson }))
    .execute();
}
