import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildCourse } from '@campus/domain/test/builders';

import {
  executeSql,
  fetchContent,
  listIds,
  WAIT_OPTIONS,
  waitUntilCurrent,
} from '../test/content-requests.ts';
import { executeAsAdministrator } from '../test/temporary-database.ts';
import { buildTestApp } from '../test/test-app.ts';
import { setUpTestDatabase } from '../test/test-database.ts';
import { importContent } from './content/import-content.ts';
import { insertCourses } from './content/insert-content.ts';

const testDatabase = await setUpTestDatabase();
const { database, databaseUrl } = testDatabase;

const COURSES_PATH = '/courses?academic_year=2026';

describe('with PostgreSQL unreachable', () => {
  const databaseName = new URL(databaseUrl).pathname.slice(1);

  async function endOutage(): Promise<void> {
    await executeAsAdministrator(
      sql`alter database ${sql.id(databaseName)} allow_connections true`,
    );
  }

  async function startOutage(): Promise<void> {
    onTestFinished(endOutage);
    await executeAsAdministrator(
      sql`alter database ${sql.id(databaseName)} allow_connections false`,
    );
    await executeAsAdministrator(sql`select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = ${databaseName} and usename = current_user`);
  }

  it('keeps serving the content that it has', async () => {
    await insertCourses(database, [buildCourse()]);
    const app = await buildTestApp(testDatabase);
    await startOutage();
    await vi.waitFor(async () => {
      expect((await app.inject('/health')).json()).toMatchObject({ status: 'stale' });
    }, WAIT_OPTIONS);
    expect(listIds(await fetchContent(app, COURSES_PATH))).toEqual(['2026:GB40601']);
  });

  it.each(['/health', COURSES_PATH])('responds 503 at %s before the first load', async (url) => {
    await startOutage();
    const app = await buildTestApp(testDatabase);
    expect(await app.inject(url)).toMatchObject({
      statusCode: 503,
      headers: { 'cache-control': 'no-store' },
    });
  });

  it('serves new content after the outage', async () => {
    const app = await buildTestApp(testDatabase);
    await startOutage();
    await endOutage();
    await insertCourses(database, [buildCourse()]);
    await waitUntilCurrent(app, database);
    expect(listIds(await fetchContent(app, COURSES_PATH))).toEqual(['2026:GB40601']);
  });
});

it.each([COURSES_PATH, '/quests', '/calendar?academic_year=2026'])(
  'gives the same body and ETag at %s on two replicas that started at different times',
  async (url) => {
    const firstReplica = await buildTestApp(testDatabase);
    await importContent(database);
    await insertCourses(database, [buildCourse()]);
    await waitUntilCurrent(firstReplica, database);
    const secondReplica = await buildTestApp(testDatabase);
    const { body, headers } = await firstReplica.inject(url);
    expect(await secondReplica.inject(url)).toMatchObject({
      statusCode: 200,
      body,
      headers: { etag: headers.etag },
    });
  },
);

it('reports stale while a changed bus schedule cannot be loaded', async () => {
  const app = await buildTestApp(testDatabase);
  await executeSql(
    database,
    `insert into bus_feeds (id, schedule) values ('f', '{"feeds": [{"id": "f"}]}')`,
  );
  await vi.waitFor(async () => {
    expect((await app.inject('/health')).json()).toMatchObject({ status: 'stale' });
  }, WAIT_OPTIONS);
});

it('lists the routes in /openapi.json', async () => {
  const app = await buildTestApp(testDatabase);
  const { paths } = (await app.inject('/openapi.json')).json<{ paths: object }>();
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining([
      '/courses',
      '/exams',
      '/restaurants',
      '/quests',
      '/buildings',
      '/calendar',
      '/health',
    ]),
  );
});

it('logs no client address and no query string', async () => {
  const logLines: string[] = [];
  const app = await buildTestApp(testDatabase, {
    environment: { LOG_LEVEL: 'info' },
    logStream: { write: (line) => logLines.push(line) },
  });
  const stopId = randomUUID();
  for (const path of ['/quests', '/courses', '/unknown', '/%zz']) {
    await app.inject({ url: `${path}?stopId=${stopId}`, remoteAddress: '192.0.2.7' });
  }
  expect(logLines.filter((line) => line.includes(stopId) || line.includes('192.0.2.7'))).toEqual(
    [],
  );
});

describe('rate limit', () => {
  it('allows 200,000 requests a minute from one address by default', async () => {
    const app = await buildTestApp(testDatabase);
    expect((await app.inject('/quests')).headers['x-ratelimit-limit']).toBe('200000');
  });

  it('responds 429 above the limit', async () => {
    const app = await buildTestApp(testDatabase, { environment: { RATE_LIMIT_PER_MINUTE: 1 } });
    await app.inject('/quests');
    expect((await app.inject('/quests')).json()).toMatchObject({
      statusCode: 429,
      error: 'Too Many Requests',
    });
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const app = await buildTestApp(testDatabase, {
      environment: { RATE_LIMIT_PER_MINUTE: 1, TRUSTED_PROXIES: '127.0.0.1' },
    });
    await app.inject({ url: '/quests', headers: { 'x-forwarded-for': '192.0.2.1' } });
    const response = await app.inject({
      url: '/quests',
      headers: { 'x-forwarded-for': '192.0.2.2' },
    });
    expect(response.statusCode).toBe(200);
  });
});
