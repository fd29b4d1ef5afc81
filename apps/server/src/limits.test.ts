import { spawnSync } from 'node:child_process';
import { truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { Readable } from 'node:stream';

import { zipSync } from 'fflate';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { WAIT_OPTIONS } from '../test/content-requests.ts';
import { buildGtfsFiles, startFeedServer, writeGtfsArchive } from '../test/gtfs-builders.ts';
import { startServerProcess } from '../test/server-process.ts';
import { writeTemporaryFile } from '../test/temporary-file.ts';
import { setUpTestDatabase } from '../test/test-database.ts';
import { importGtfs } from './bus/import-gtfs.ts';

const { database, databaseUrl } = await setUpTestDatabase();

// V8 aborts the process at this heap size. Buffers are outside the heap, but in the resident size.
const HEAP_CAP_OPTION = '--max-old-space-size=128';
const MAX_RESIDENT_KILOBYTES = 400_000;
const COMMAND_TIMEOUT_MS = 25_000;
const REPORT_MODULE_PATH = join(import.meta.dirname, '../test/report-peak-memory.ts');

function expectRefusal(fileName: string, commandArguments: string[], message: string): void {
  const scriptPath = join(import.meta.dirname, 'commands', fileName);
  const nodeArguments = [HEAP_CAP_OPTION, '--import', REPORT_MODULE_PATH, scriptPath];
  // A direct child would inherit this process's peak resident size, so a shell forks the command.
  const result = spawnSync(
    '/bin/sh',
    ['-c', '"$@" || exit', 'sh', process.execPath, ...nodeArguments, ...commandArguments],
    { env: { DATABASE_URL: databaseUrl }, encoding: 'utf8', timeout: COMMAND_TIMEOUT_MS },
  );
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
  expect(Number.parseInt(result.stdout)).toBeLessThan(MAX_RESIDENT_KILOBYTES);
}

async function writeSparseFile(): Promise<string> {
  const filePath = await writeTemporaryFile('input', '');
  await truncate(filePath, 1_000_000_000);
  return filePath;
}

function writeArchive(memberName: string, content: Uint8Array): Promise<string> {
  return writeTemporaryFile('input', zipSync({ [memberName]: content }, { level: 1 }));
}

describe('import:catalog under a memory cap', () => {
  it.each([
    ['a file of 1 GB', writeSparseFile, 'the limit is 100000000'],
    [
      'an XLSX file that expands to 201 MB',
      () => writeArchive('xl/worksheets/sheet1.xml', new Uint8Array(201_000_000)),
      'exceeds 200000000 expanded bytes',
    ],
    [
      'a CSV file of 2 million empty lines',
      () => writeTemporaryFile('input', '\n'.repeat(2_000_000)),
      'The CSV file has over 1000000 lines.',
    ],
  ])('refuses %s', async (_input, writeInput, message) => {
    expectRefusal('import-catalog.ts', [await writeInput(), '--academic-year', '2026'], message);
  });
});

describe('import:gtfs under a memory cap', () => {
  it.each([
    ['an archive of 1 GB', writeSparseFile, 'the limit is 50000000'],
    [
      'an archive that extracts to 51 MB',
      () => writeArchive('stops.txt', new Uint8Array(51_000_000)),
      'exceed the limit of 50000000 bytes',
    ],
    [
      'a table of 20 million empty lines',
      () => writeGtfsArchive(buildGtfsFiles({ stops: '\n'.repeat(20_000_000) })),
      'stops.txt has over 1000000 lines.',
    ],
    [
      'a table of 20 million empty cells',
      () => writeGtfsArchive(buildGtfsFiles({ stops: ','.repeat(20_000_000) })),
      'stops.txt has over 10000000 delimiters.',
    ],
  ])('refuses %s', async (_input, writeInput, message) => {
    expectRefusal('import-gtfs.ts', [await writeInput(), '--feed-id', 'f'], message);
  });
});

describe('the server under a memory cap', () => {
  async function startCappedServer(variables: Record<string, string> = {}): Promise<string> {
    const { child, origin } = await startServerProcess(databaseUrl, {
      NODE_OPTIONS: HEAP_CAP_OPTION,
      ...variables,
    });
    onTestFinished(() => void child.kill('SIGKILL'));
    return origin;
  }

  function* generateEndlessBody(): Generator<Uint8Array> {
    const chunk = new Uint8Array(65_536);
    while (true) yield chunk;
  }

  it('disconnects from a realtime feed whose body never ends', async () => {
    const feedServer = await startFeedServer(new Uint8Array());
    const sentByteCount = new Promise<number>((resolve) => {
      feedServer.respond = (response) => {
        const { socket } = response;
        response.on('close', () => resolve(Number(socket?.bytesWritten)));
        Readable.from(generateEndlessBody()).pipe(response);
      };
    });
    const archivePath = await writeGtfsArchive(buildGtfsFiles());
    await importGtfs(database, [archivePath, '--feed-id', 'f', '--alerts-url', feedServer.url]);

    const origin = await startCappedServer();

    // The count includes what the socket buffers hold beyond the 2 MB that the server reads.
    expect(await sentByteCount).toBeLessThan(50_000_000);
    await vi.waitFor(async () => {
      const health = await (await fetch(`${origin}/health`)).json();
      expect(health).toMatchObject({ status: 'ok', realtimeFeeds: [{ failureCount: 1 }] });
    }, WAIT_OPTIONS);
  });

  it('responds 413 to a request body over 1 KB', async () => {
    const origin = await startCappedServer();
    const response = await fetch(`${origin}/quests`, { method: 'POST', body: 'x'.repeat(1025) });
    expect(response.status).toBe(413);
  });

  it('responds 429 to every request above the rate limit', async () => {
    const origin = await startCappedServer({ RATE_LIMIT_PER_MINUTE: '10' });
    const responses = await Promise.all(
      Array.from({ length: 100 }, () => fetch(`${origin}/quests`, { method: 'HEAD' })),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(90);
  });
});
