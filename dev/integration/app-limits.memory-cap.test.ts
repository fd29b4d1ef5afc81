import { Readable } from 'node:stream';

import { readBackup } from '@campus/mobile/src/data/backup/read-backup';
import { readCodeFile } from '@campus/mobile/src/data/imports/read-code-file';
import { readRoomFile } from '@campus/mobile/src/data/imports/read-room-file';
import { createManabaClient } from '@campus/mobile/src/data/lms/manaba/manaba-client';
import { buildPickedFile } from '@campus/mobile/test/picked-file-builder';
import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';

import { SAMPLE_CREDENTIALS } from '../mock-manaba/mock-state.ts';
import { startStubServer, type Handler } from './stub-server.ts';

// As text, this exceeds the heap. A Buffer is outside the heap.
const OVERSIZED_BYTE_COUNT = 200_000_000;

function* generateEndlessBody(): Generator<string> {
  while (true) yield '<p>'.repeat(20_000);
}

const sendEndlessBody: Handler = (response) => Readable.from(generateEndlessBody()).pipe(response);

function ignoreProgress(): void {}

it('runs with the heap cap of vitest.config.ts', () => {
  expect(process.execArgv).toContain('--max-old-space-size=128');
});

it('refuses a manaba page that never ends', async () => {
  const { origin } = await startStubServer(sendEndlessBody);
  const client = createManabaClient({
    manabaOrigin: origin,
    idpOrigin: origin,
    fetch,
    getNow: Date.now,
  });

  const result = await client.fetchAssignments(SAMPLE_CREDENTIALS);

  expect(result).toEqual({ kind: 'error', reason: 'page_too_large' });
});

it('refuses an API response that never ends', async () => {
  const { apiClient } = await startStubServer(sendEndlessBody);

  const result = await apiClient.getJson({ path: '/', isValidBody: Array.isArray });

  expect(result).toEqual({ kind: 'invalid_body', reason: 'too_large' });
});

it('refuses a TWINS file of 200 MB', async () => {
  const file = buildPickedFile(Buffer.alloc(OVERSIZED_BYTE_COUNT, '"GB40601"\n'));

  expect(await readCodeFile(file)).toEqual({ kind: 'too_large' });
});

it('refuses a room file that inflates to 200 MB', async () => {
  const worksheet = Buffer.alloc(
    OVERSIZED_BYTE_COUNT,
    `<row><c><v>${'1'.repeat(2000)}</v></c></row>`,
  );
  const file = buildPickedFile(zipSync({ 'xl/worksheets/sheet1.xml': worksheet }, { level: 1 }));

  const result = await readRoomFile(file, {
    signal: new AbortController().signal,
    onProgress: ignoreProgress,
  });

  expect(result).toEqual({ kind: 'too_large' });
});

it('refuses a backup whose table inflates to 200 MB', async () => {
  const archive = zipSync({
    'tsukuba-backup.json': [strToU8('{"version":1,"createdAt":0}'), { level: 0 }],
    'tables/events.json': [Buffer.alloc(OVERSIZED_BYTE_COUNT, ' '), { level: 1 }],
  });

  const result = await readBackup(buildPickedFile(archive), ignoreProgress);

  expect(result).toMatchObject({ kind: 'too_large' });
});
