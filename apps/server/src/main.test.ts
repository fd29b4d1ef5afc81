import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { get, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';

import { expect, it, onTestFinished, vi } from 'vitest';

import { executeSql, WAIT_OPTIONS } from '../test/content-requests.ts';
import { MAIN_PATH, startServerProcess } from '../test/server-process.ts';
import { setUpTestDatabase } from '../test/test-database.ts';

const { database, databaseUrl } = await setUpTestDatabase();

it('names DATABASE_URL when it is not set', () => {
  expect(spawnSync(process.execPath, [MAIN_PATH], { env: {}, encoding: 'utf8' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("must have required property 'DATABASE_URL'"),
  });
});

it('finishes an open response after SIGTERM, then exits with code 0', async () => {
  // 30 MB exceeds the socket buffers, so the response stays open until the client reads it.
  await executeSql(
    database,
    `insert into courses (academic_year, code, title, remarks)
     select 2026, index, '題名', repeat('x', 1000000) from generate_series(1, 30) as index`,
  );
  const { child, origin } = await startServerProcess(databaseUrl);
  onTestFinished(() => void child.kill('SIGKILL'));
  const response = await new Promise<IncomingMessage>((resolve) =>
    get(`${origin}/courses?academic_year=2026`, resolve),
  );
  const exit = once(child, 'exit');

  child.kill('SIGTERM');
  await vi.waitUntil(async () => (await fetch(`${origin}/health`)).status === 503, WAIT_OPTIONS);

  expect(await json(response)).toHaveProperty('items.length', 30);
  expect(await exit).toEqual([0, null]);
});
