import * as fc from 'fast-check';
import { sql } from 'kysely';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';

import type { ContentResponse } from '@campus/domain/api/content';
import { buildCourse, buildSchedule } from '@campus/domain/test/builders';

import {
  executeSql,
  fetchContent,
  listIds,
  WAIT_OPTIONS,
  waitUntilCurrent,
} from '../../test/content-requests.ts';
import { createTemporaryDatabase } from '../../test/temporary-database.ts';
import { buildTestApp } from '../../test/test-app.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';
import { insertCourses } from './insert-content.ts';

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;

const PATH = '/courses?academic_year=2026';
const COURSES = [buildCourse({ code: 'A' }), buildCourse({ code: 'B' })];

beforeEach(() => insertCourses(database, COURSES));

/** Returns what a client that was up to date receives after `statement`. */
async function fetchChangesAfter(
  statement: string,
  path = PATH,
): Promise<ContentResponse<{ id: string }>> {
  const app = await buildTestApp(testDatabase);
  const { cursor } = await fetchContent(app, path);
  await executeSql(database, statement);
  await waitUntilCurrent(app, database);
  return fetchContent(app, path, cursor);
}

it.each([
  [`insert into courses (academic_year, code, title) values (2026, 'C', '題名')`, ['2026:C'], []],
  [`update courses set room = '3A204' where code = 'B'`, ['2026:B'], []],
  [`delete from courses where code = 'A'`, [], ['2026:A']],
  [`update courses set code = 'C' where code = 'A'`, ['2026:C'], ['2026:A']],
  [`update courses set academic_year = 2027 where code = 'A'`, [], ['2026:A']],
  [`truncate courses cascade`, [], ['2026:A', '2026:B']],
  [`update courses set title = title`, [], []],
  [`begin; delete from courses; rollback`, [], []],
  [`insert into courses (academic_year, code, title) values (2027, 'C', '題名')`, [], []],
])('sends only the change after: %s', async (statement, itemIds, deletedIds) => {
  expect(await fetchChangesAfter(statement)).toMatchObject({
    items: itemIds.map((id) => ({ id })),
    deletedIds,
    isFullSnapshot: false,
  });
});

it('reports a course that leaves the term as deleted', async () => {
  const changes = await fetchChangesAfter(
    `update courses set schedules = '[]' where code = 'A'`,
    `${PATH}&term=fall_C`,
  );
  expect(changes).toMatchObject({ items: [], deletedIds: ['2026:A'] });
});

it('reports an exam that is deleted with its course', async () => {
  await executeSql(
    database,
    `insert into exams (id, course_id, term, date, start_time)
    values ('exam-1', '2026:A', 'fall_C', '2027-02-09', '12:15')`,
  );
  const changes = await fetchChangesAfter('delete from courses', '/exams?academic_year=2026');
  expect(changes.deletedIds).toEqual(['exam-1']);
});

it('answers an unchanged refresh in under 1 KB, headers included', async () => {
  const app = await buildTestApp(testDatabase);
  const { cursor } = await fetchContent(app, PATH);
  const response = await app.inject(`${PATH}&updated_since=${cursor}`);
  expect(JSON.stringify(response.headers).length + response.rawPayload.length).toBeLessThan(1000);
});

it('sends the change of a transaction that is open while a later one tries to commit', async () => {
  const app = await buildTestApp(testDatabase);
  const earlierTransaction = await database.startTransaction().execute();
  await executeSql(earlierTransaction, `update courses set room = '1A101' where code = 'A'`);
  const laterWrite = executeSql(database, `update courses set room = '2B202' where code = 'B'`);
  await vi.waitFor(async () => {
    const { rows } = await sql`select from pg_stat_activity
      where datname = current_database() and wait_event = 'advisory'`.execute(database);
    expect(rows).toHaveLength(1);
  }, WAIT_OPTIONS);
  const { cursor } = await fetchContent(await buildTestApp(testDatabase), PATH);

  await earlierTransaction.commit().execute();
  await laterWrite;
  await waitUntilCurrent(app, database);

  expect(listIds(await fetchContent(app, PATH, cursor))).toEqual(['2026:A', '2026:B']);
});

it('sends a full snapshot for the cursor of another database', async () => {
  const otherDatabase = await createTemporaryDatabase();
  onTestFinished(otherDatabase.drop);
  await insertCourses(otherDatabase.database, COURSES);
  const { cursor } = await fetchContent(await buildTestApp(otherDatabase), PATH);
  const app = await buildTestApp(testDatabase);
  expect(await fetchContent(app, PATH, cursor)).toMatchObject({
    items: COURSES,
    isFullSnapshot: true,
  });
});

it('sends a full snapshot for a cursor whose revision number a restored database has reused', async () => {
  const app = await buildTestApp(testDatabase);
  const { cursor } = await fetchContent(app, PATH);
  await executeSql(database, 'update content_revisions set id = gen_random_uuid()');
  await waitUntilCurrent(app, database);
  expect(await fetchContent(app, PATH, cursor)).toMatchObject({
    items: COURSES,
    isFullSnapshot: true,
  });
});

it('sends a full snapshot for the cursor of another filter', async () => {
  const app = await buildTestApp(testDatabase);
  const { cursor } = await fetchContent(app, `${PATH}&term=spring_A`);
  expect(await fetchContent(app, PATH, cursor)).toMatchObject({
    items: COURSES,
    isFullSnapshot: true,
  });
});

it.each(['1', 'courses.2026.all.', '2027-13-45T00:00:00Z'])(
  'sends a full snapshot for updated_since=%s',
  async (updatedSince) => {
    const app = await buildTestApp(testDatabase);
    expect(await fetchContent(app, PATH, updatedSince)).toMatchObject({
      items: COURSES,
      isFullSnapshot: true,
    });
  },
);

it('sends the changes after an ISO instant', async () => {
  await executeSql(database, `update content_revisions set created_at = '2020-01-01 00:00+09'`);
  await executeSql(database, `update courses set room = '3A204' where code = 'B'`);
  const app = await buildTestApp(testDatabase);
  expect(listIds(await fetchContent(app, PATH, '2020-01-01T00:00:01+09:00'))).toEqual(['2026:B']);
});

it('gives an incremental client the content of a full download after any sequence of changes', async () => {
  const code = fc.constantFrom('A', 'B', 'C');
  const year = fc.constantFrom(2026, 2027);
  const schedules = fc
    .constantFrom('fall_B', 'fall_C')
    .map((term) => JSON.stringify([buildSchedule([term], {})]));
  const statement = fc.oneof(
    {
      weight: 4,
      arbitrary: fc.tuple(year, code, schedules).map(
        ([
          academicYear,
          courseCode,
          json,
        ]) => `insert into courses (academic_year, code, title, schedules)
          values (${academicYear}, '${courseCode}', '題名', '${json}')
          on conflict (id) do update set schedules = excluded.schedules`,
      ),
    },
    code.map(
      (courseCode) => `update courses set remarks = remarks || '.' where code = '${courseCode}'`,
    ),
    code.map((courseCode) => `delete from courses where code = '${courseCode}'`),
    code.map(
      (courseCode) => `delete from courses where id = '2027:${courseCode}';
        update courses set academic_year = 2027 where id = '2026:${courseCode}'`,
    ),
    fc.constantFrom('truncate courses cascade', 'begin; delete from courses; rollback'),
  );
  const batches = fc.array(fc.array(statement, { maxLength: 4 }), { minLength: 2, maxLength: 6 });
  const app = await buildTestApp(testDatabase);

  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(PATH, `${PATH}&term=fall_C`),
      batches,
      async (path, statementBatches) => {
        const itemById = new Map<string, { id: string }>();
        let cursor: string | undefined;
        for (const statements of statementBatches) {
          for (const text of statements) await executeSql(database, text);
          await waitUntilCurrent(app, database);
          const changes = await fetchContent(app, path, cursor);
          for (const id of changes.deletedIds) itemById.delete(id);
          for (const item of changes.items) itemById.set(item.id, item);
          cursor = changes.cursor;

          const { items } = await fetchContent(app, path);
          expect(itemById).toEqual(new Map(items.map((item) => [item.id, item])));
        }
      },
    ),
    { seed: 1, numRuns: 30 },
  );
}, 120_000);
