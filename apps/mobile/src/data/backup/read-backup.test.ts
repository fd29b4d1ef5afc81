import { buildCourse, buildSchedule } from '@campus/domain/test/builders';
import * as fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { rewriteBackup, rewriteRows } from '../../../test/backup-builder';
import {
  createBackupBytes,
  ignoreProgress,
  readValidBackup,
  seedRecords,
} from '../../../test/backup-helpers';
import { createHeadlessServices } from '../../../test/headless-services';
import { buildPickedFile } from '../../../test/picked-file-builder';
import { SAMPLE_RECORDS } from '../../../test/student-records';
import { summarizeBackup } from './backup';
import { readBackup, type ReadBackupResult } from './read-backup';

const PHOTO_PATH = 'photos/0b9f3c1e-5a47-4d2b-9c68-7e1f0a2d4b35.jpg';
let backup: Uint8Array;

beforeAll(async () => {
  const services = createHeadlessServices();
  backup = await createBackupBytes(services, await seedRecords(services, SAMPLE_RECORDS));
});

function readBytes(bytes: Uint8Array): Promise<ReadBackupResult> {
  return readBackup(buildPickedFile(bytes), ignoreProgress);
}

it('counts what a backup holds, without removed courses', async () => {
  expect(summarizeBackup(await readValidBackup(backup))).toEqual({
    courses: 2,
    events: 2,
    assignments: 3,
    photos: 1,
  });
});

it('accepts a backup that another ZIP writer stored with the same content', async () => {
  expect(await readBytes(rewriteBackup(backup, {}))).toMatchObject({ kind: 'ok' });
});

it.each([
  ['an empty file', new Uint8Array()],
  ['a CSV file', strToU8('"GB40601"\r\n'.repeat(20))],
  ['another ZIP archive', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') })],
])('reports %s as not a backup', async (_description, bytes) => {
  expect(await readBytes(bytes)).toMatchObject({ kind: 'not_backup' });
});

it('reports a newer version before it reads the tables', async () => {
  const bytes = rewriteBackup(backup, {
    'tsukuba-backup.json': '{"version":999,"createdAt":0}',
    'tables/events.json': null,
  });

  expect(await readBytes(bytes)).toMatchObject({ kind: 'newer_version' });
});

describe('a damaged file', () => {
  it('is reported at any truncation', async () => {
    const property = fc.asyncProperty(
      fc.integer({ min: 50, max: backup.length - 22 }),
      async (length) => {
        expect(await readBytes(backup.slice(0, length))).toMatchObject({ kind: 'damaged' });
      },
    );
    await fc.assert(property, { seed: 5, numRuns: 100 });
  });

  it('is refused or read unchanged after any flipped bit', async () => {
    const expected = await readValidBackup(backup);
    const property = fc.asyncProperty(fc.nat(backup.length - 1), fc.nat(7), async (offset, bit) => {
      const bytes = backup.map((byte, index) => (index === offset ? byte ^ (1 << bit) : byte));
      const result = await readBytes(bytes);
      expect(result).toEqual(
        result.kind === 'ok'
          ? { kind: 'ok', backup: expected }
          : { kind: result.kind, cause: expect.any(String) },
      );
    });
    await fc.assert(property, { seed: 5, numRuns: 200 });
  });

  it('is reported when a photo does not match its checksum', async () => {
    const bytes = zipSync({ ...unzipSync(backup), [PHOTO_PATH]: Uint8Array.of(1) }, { level: 0 });

    expect(await readBytes(bytes)).toEqual({
      kind: 'damaged',
      cause: 'Entry 9: checksum mismatch.',
    });
  });

  it.each([
    ['a missing photo', { [PHOTO_PATH]: null }],
    ['a missing table', { 'tables/assignments.json': null }],
    ['a table that is not JSON', { 'tables/events.json': '[{' }],
    ['a table that is not an array', { 'tables/events.json': '{}' }],
    ['a null row', { 'tables/events.json': '[null]' }],
    ['a manifest without a version', { 'tsukuba-backup.json': '{}' }],
  ])('is reported for %s', async (_description, changes) => {
    expect(await readBytes(rewriteBackup(backup, changes))).toMatchObject({ kind: 'damaged' });
  });

  const period9Course = buildCourse({ schedules: [buildSchedule(['fall_C'], { 1: [9] })] });
  it.each([
    ['registrations', { hue: 'gold' }, 'invalid hue'],
    ['registrations', { course: '{' }, 'invalid JSON column'],
    ['registrations', { course: JSON.stringify(period9Course) }, 'invalid course'],
    ['registrations', { attendance: '{"2027-02-30":"late"}' }, 'invalid attendance'],
    ['registrations', { attendance: '{"2027-02-03":"asleep"}' }, 'invalid attendance'],
    ['registrations', { attendance: 'null' }, 'invalid attendance'],
    ['registrations', { createdAt: '1' }, 'invalid createdAt'],
    ['registrations', { extraColumn: 1 }, 'invalid row'],
    ['events', { recurrence: '{"kind":"once"}' }, 'invalid recurrence'],
    ['events', { recurrence: 'null' }, 'invalid recurrence'],
    ['events', { url: 'file:///notes.txt' }, 'invalid url'],
    ['events', { title: undefined }, 'invalid title'],
    ['events', { id: 'same' }, 'duplicate key'],
    ['addedExams', { exam: '{}' }, 'invalid exam'],
    ['assignments', { reminderOffsets: '[7]' }, 'invalid reminderOffsets'],
    ['assignments', { dueAt: 1e17 }, 'invalid dueAt'],
    ['assignments', { externalId: 'same' }, 'duplicate key'],
    ['settings', { key: 'theme', value: '"sepia"' }, 'invalid value'],
    ['settings', { key: '__proto__' }, 'invalid key'],
    ['questCompletions', { points: 1.5 }, 'invalid points'],
  ])('is reported for %s with %j', async (tableName, columns, cause) => {
    expect(await readBytes(rewriteRows(backup, tableName, columns))).toEqual({
      kind: 'damaged',
      cause: `Table ${tableName}: ${cause}.`,
    });
  });

  it.each([
    '../personal.db',
    'photos/../a.jpg',
    '/photos/a.jpg',
    'photos/a/b.jpg',
    'photos/%2e%2e.jpg',
  ])('is reported for the photo path %s', async (photoPath) => {
    const bytes = rewriteBackup(rewriteRows(backup, 'events', { photoPath }), { [photoPath]: 'x' });

    expect(await readBytes(bytes)).toEqual({
      kind: 'damaged',
      cause: 'Table events: invalid photoPath.',
    });
  });
});

describe('limits', () => {
  it('refuses a file over 200 MB without reading it', async () => {
    const file = { name: 'video.mp4', sizeBytes: 200_000_001, readBytes: jest.fn() };

    const result = await readBackup(file, ignoreProgress);

    expect([result.kind, file.readBytes.mock.calls]).toEqual(['too_large', []]);
  });

  it('refuses more than 2000 entries', async () => {
    const photos = Array.from({ length: 2000 }, (_, index) => [`photos/${index}.jpg`, 'x']);

    const result = await readBytes(rewriteBackup(backup, Object.fromEntries(photos)));

    expect(result).toMatchObject({ kind: 'too_large' });
  });

  function buildCompressedTable(byteCount: number): Uint8Array {
    const table = new Uint8Array(byteCount);
    return zipSync(
      { ...unzipSync(backup), 'tables/events.json': [table, { level: 1 }] },
      { level: 0 },
    );
  }

  it('refuses a table that would decompress to over 10 MB', async () => {
    expect(await readBytes(buildCompressedTable(10_000_001))).toMatchObject({ kind: 'too_large' });
  });

  it('inflates no entry', async () => {
    expect(await readBytes(buildCompressedTable(1000))).toEqual({
      kind: 'damaged',
      cause: 'Invalid archive: compression: expected 0, received 8.',
    });
  });
});
