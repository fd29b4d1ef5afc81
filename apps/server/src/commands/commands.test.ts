import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { buildCatalogRow, buildCsvFile } from '../../test/catalog-files.ts';
import { writeTemporaryFile } from '../../test/temporary-file.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';

const { databaseUrl } = await setUpTestDatabase();

function runScript(fileName: string, ...scriptArguments: string[]): SpawnSyncReturns<string> {
  return spawnSync(process.execPath, [join(import.meta.dirname, fileName), ...scriptArguments], {
    env: { DATABASE_URL: databaseUrl },
    encoding: 'utf8',
  });
}

it('db:migrate reports a current schema', () => {
  expect(runScript('migrate.ts')).toMatchObject({
    status: 0,
    stdout: 'The schema is up to date.\n',
  });
});

it('import:content prints its report', () => {
  expect(runScript('import-content.ts')).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('quests: 9 added'),
  });
});

it('import:catalog prints its counts and warnings', async () => {
  const filePath = await writeTemporaryFile(
    'catalog.csv',
    buildCsvFile([['情報学群'], buildCatalogRow({ slots: '夜間' })]),
  );
  expect(runScript('import-catalog.ts', filePath, '--academic-year', '2026')).toMatchObject({
    status: 0,
    stdout: [
      'courses: 1 added, 0 changed, 0 removed, 0 unchanged.\n',
      'Unknown schedule tokens, kept as labels: 夜間.\n',
      'Skipped rows without a course code: 1.\n',
    ].join(''),
  });
});

it('import:catalog exits with code 1 and names the row of a fault', async () => {
  const filePath = await writeTemporaryFile(
    'catalog.csv',
    buildCsvFile([buildCatalogRow({ title: '' })]),
  );
  expect(runScript('import-catalog.ts', filePath, '--academic-year', '2026')).toMatchObject({
    status: 1,
    stderr: 'Row 1: 科目名 of GB40601 is empty.\n',
  });
});

it.each([
  [['catalog.csv'], 'Usage: npm run import:catalog'],
  [['catalog.csv', '--academic-year', '26'], 'Expected a year such as 2026'],
  [['absent.csv', '--academic-year', '2026'], 'no such file'],
])('import:catalog rejects the arguments %j', (scriptArguments, message) => {
  expect(runScript('import-catalog.ts', ...scriptArguments)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(message),
  });
});
