import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { buildSchedule } from '@campus/domain/test/builders';

import { buildTestApp } from '../../test/test-app.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';
import { selectLatestRevisionId } from '../content/revision-history.ts';
import { selectCourses } from '../content/select-content.ts';
import { importCatalogFile, type CatalogImportResult } from './import-catalog.ts';
import { isKnownLabel, parseSchedules } from './parse-schedules.ts';
import { readCatalogFile } from './read-catalog-file.ts';

const { REAL_DATA_DIRECTORY } = process.env;
if (!REAL_DATA_DIRECTORY) throw new Error('REAL_DATA_DIRECTORY is not set.');
const XLSX_PATH = join(REAL_DATA_DIRECTORY, 'kdb/catalog-2026-april.xlsx');
const CSV_PATH = join(REAL_DATA_DIRECTORY, 'kdb/catalog-2026-december.csv');
const SPELLINGS_PATH = join(REAL_DATA_DIRECTORY, 'kdb/spellings-2026.tsv');

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;

function importFile(filePath: string): Promise<CatalogImportResult> {
  return importCatalogFile(database, { filePath, academicYear: 2026 });
}

async function readSpellings(column: string): Promise<string[]> {
  const rows = (await readFile(SPELLINGS_PATH, 'utf8')).split('\n').map((line) => line.split('\t'));
  return rows.filter(([name]) => name === column).map(([, json = '']) => String(JSON.parse(json)));
}

describe.each([
  { format: 'XLSX', filePath: XLSX_PATH, courseCount: 13_460 },
  { format: 'CSV', filePath: CSV_PATH, courseCount: 13_495 },
])('the $format export', ({ filePath, courseCount }) => {
  it(`imports ${courseCount} courses with every schedule understood`, async () => {
    expect(await importFile(filePath)).toMatchObject({
      addedCount: courseCount,
      unknownLabels: [],
      skippedRowNumbers: [],
    });
  });

  it('changes no row when it is imported again', async () => {
    await importFile(filePath);
    const revisionId = await selectLatestRevisionId(database);
    await importFile(filePath);
    expect(await selectLatestRevisionId(database)).toBe(revisionId);
  });

  it('is served in at most 750 KB with gzip', async () => {
    await importFile(filePath);
    const app = await buildTestApp(testDatabase);
    const response = await app.inject({
      url: '/courses?academic_year=2026',
      headers: { 'accept-encoding': 'gzip' },
    });
    expect(response.statusCode).toBe(200);
    expect(response.rawPayload.length).toBeLessThanOrEqual(750_000);
  });
});

it('keeps the characters of the XLSX export when the CSV export follows it', async () => {
  await importFile(XLSX_PATH);
  const xlsxCourses = await selectCourses(database, 2026);
  await importFile(CSV_PATH);
  const instructorsById = new Map(
    (await selectCourses(database, 2026)).map(({ id, instructor }) => [id, instructor.split(',')]),
  );
  const damagedNames = xlsxCourses.flatMap(({ id, instructor }) =>
    instructor.split(',').filter((name) => {
      const lossyName = name.replace(/[髙﨑]/g, '?');
      return lossyName !== name && instructorsById.get(id)?.includes(lossyName);
    }),
  );
  expect(damagedNames).toEqual([]);
});

describe('the courses of the CSV export', async () => {
  const { courses } = await readCatalogFile(CSV_PATH, 2026);

  it.each([
    [
      'GB11956',
      [
        buildSchedule(['fall_A', 'fall_B'], { 1: [3, 4, 5] }),
        buildSchedule(['fall_C'], { 1: [3, 4] }),
      ],
    ],
    ['FA01511', [buildSchedule(['fall_C'], { 3: [5] }), buildSchedule(['fall_C'], { 5: [3] })]],
    ['XJ01112', [buildSchedule(['spring_A'], { 2: [2] }), buildSchedule(['spring_B'], { 2: [2] })]],
    ['GB40601', [buildSchedule(['fall_C'], { 2: [3, 4], 5: [3, 4] })]],
    [
      'CB27083',
      [
        buildSchedule(['spring_A', 'spring_B', 'fall_A', 'fall_B'], { 3: [4] }),
        buildSchedule(['spring_C', 'fall_C'], {}, ['集中']),
      ],
    ],
  ])('include the schedules of %s', (code, schedules) => {
    expect(courses.find((course) => course.code === code)?.schedules).toEqual(schedules);
  });

  it('include 1,694 without a schedule', () => {
    expect(courses.filter((course) => course.schedules.length === 0)).toHaveLength(1694);
  });

  it('include 198 with unknown credits', () => {
    expect(courses.filter((course) => course.credits === null)).toHaveLength(198);
  });
});

it('parses each of the 126 term spellings into terms only', async () => {
  const understoodSpellings = (await readSpellings('実施学期')).filter((spelling) =>
    parseSchedules(spelling, '').every(
      ({ terms, nonWeeklyLabels }) => terms.length > 0 && nonWeeklyLabels.length === 0,
    ),
  );
  expect(understoodSpellings).toHaveLength(126);
});

it('parses each of the 428 slot spellings into slots and known labels', async () => {
  const understoodSpellings = (await readSpellings('曜時限')).filter((spelling) =>
    parseSchedules('', spelling).every(
      ({ slots, nonWeeklyLabels }) =>
        slots.length + nonWeeklyLabels.length > 0 && nonWeeklyLabels.every(isKnownLabel),
    ),
  );
  expect(understoodSpellings).toHaveLength(428);
});
