import { cp } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { locateRoom } from '@campus/domain/buildings/locate-room';

import { executeSql } from '../../test/content-requests.ts';
import { writeTemporaryFile } from '../../test/temporary-file.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';
import { importContent } from './import-content.ts';
import { selectLatestRevisionId } from './revision-history.ts';
import { selectCalendars, selectQuests } from './select-content.ts';
import { readStarterContent, type StarterContent } from './starter-content.ts';

const { database } = await setUpTestDatabase();
const content = await readStarterContent();

function setQuestPoints(points: number): StarterContent {
  return { ...content, quests: content.quests.map((quest) => ({ ...quest, points })) };
}

async function selectQuestPoints(): Promise<number | undefined> {
  return (await selectQuests(database)).find((quest) => quest.id === 'add-3-courses')?.points;
}

describe('importContent', () => {
  it('reports what it added', async () => {
    expect(await importContent(database)).toContain('quests: 9 added, 0 changed, 0 unchanged.');
  });

  it('writes no content when it runs again', async () => {
    await importContent(database);
    const revisionId = await selectLatestRevisionId(database);
    await importContent(database);
    expect(await selectLatestRevisionId(database)).toBe(revisionId);
  });

  it('applies a change of the file', async () => {
    await importContent(database);
    await importContent(database, setQuestPoints(7));
    expect(await selectQuestPoints()).toBe(7);
  });

  it('keeps a quest that was edited by SQL', async () => {
    await importContent(database);
    await executeSql(database, `update quests set points = 99 where id = 'add-3-courses'`);
    await importContent(database, setQuestPoints(7));
    expect(await selectQuestPoints()).toBe(99);
  });

  it('does not restore a quest that was deleted by SQL', async () => {
    await importContent(database);
    await executeSql(database, `delete from quests where id = 'add-3-courses'`);
    await importContent(database);
    expect(await selectQuestPoints()).toBeUndefined();
  });

  it('keeps a calendar day that was added by SQL', async () => {
    await importContent(database);
    await executeSql(
      database,
      `insert into calendar_days (date, label) values ('2027-01-26', '大雪')`,
    );
    await importContent(database);
    const noClassDays = (await selectCalendars(database)).flatMap(
      (calendar) => calendar.noClassDays,
    );
    expect(noClassDays).toContainEqual({ date: '2027-01-26', label: '大雪', labelEn: null });
  });

  it('names the items that it kept', async () => {
    await importContent(database);
    await executeSql(database, `update quests set points = 99 where id = 'add-3-courses'`);
    expect(await importContent(database)).toContain('Kept as edited by SQL: add-3-courses.');
  });

  it('names an item that a constraint rejects, and changes nothing', async () => {
    await expect(importContent(database, setQuestPoints(0))).rejects.toThrow(
      /^quests add-first-course: .*quests_points_check/,
    );
    expect(await selectCalendars(database)).toEqual([]);
  });
});

describe('starter content', () => {
  it('has a quest for each metric', () => {
    expect(new Set(content.quests.map((quest) => quest.metric))).toEqual(
      new Set(['add_course', 'complete_assignment', 'add_event', 'check_bus']),
    );
  });

  it.each([
    ['3A204', '3a'],
    ['7A106', '7a'],
    ['自然B118', 'natural-sciences'],
    ['人社A823', 'humanities-a'],
    ['人間A321', 'human-sciences-a'],
  ])('locates room %s in building %s', (room, id) => {
    expect(locateRoom(room, content.buildings)).toMatchObject({ building: { id } });
  });

  it('assigns each room prefix to one building', () => {
    const prefixes = content.buildings.flatMap((building) => building.roomPrefixes);
    expect(prefixes.filter((prefix, index) => prefixes.indexOf(prefix) !== index)).toEqual([]);
  });

  it('names the file and the property that violates the schema', async () => {
    const directory = dirname(await writeTemporaryFile('quests.json', '[{ "id": 1 }]'));
    await cp(join(import.meta.dirname, '../../content'), directory, {
      recursive: true,
      force: false,
    });
    await expect(readStarterContent(directory)).rejects.toThrow(
      /quests\.json: \/0 must have required properties title/,
    );
  });
});
