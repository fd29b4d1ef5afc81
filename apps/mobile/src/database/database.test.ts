import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { sql } from 'kysely';

import { createNodeSqlDriver } from '../../test/fakes/node-sql-driver';
import { openCacheConnection } from './cache-connection';
import { createKysely } from './kysely';
import { openMigratedConnection } from './migrate';
import { PERSONAL_MIGRATIONS } from './personal-migrations';

const LIST_TABLES = "select name from sqlite_schema where type = 'table'";
const logger = { logError: () => {} };
// The version query, begin, each statement, the version update and commit.
const migrationStatementIndexes = [...Array(PERSONAL_MIGRATIONS.flat().length + 4).keys()];

let directory;
beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'campus-database-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

it.each(migrationStatementIndexes)(
  'leaves the old schema when migration statement %i fails',
  async (index) => {
    const driver = createNodeSqlDriver();
    driver.failStatementAt(index);

    await expect(
      openMigratedConnection(driver, 'personal.db', PERSONAL_MIGRATIONS),
    ).rejects.toThrow('disk is full');

    const connection = await driver.openDatabase('personal.db');
    expect(await connection.executeSql(LIST_TABLES, [])).toEqual([]);
  },
);

it('applies only the migrations that a database lacks', async () => {
  const driver = createNodeSqlDriver();
  const versions = [['create table a (x)'], ['create table b (x)']];
  await openMigratedConnection(driver, 'personal.db', versions.slice(0, 1));

  const connection = await openMigratedConnection(driver, 'personal.db', versions);

  expect(await connection.executeSql(LIST_TABLES, [])).toEqual([{ name: 'a' }, { name: 'b' }]);
});

it('refuses a database written by a newer version', async () => {
  const driver = createNodeSqlDriver();
  await openMigratedConnection(driver, 'personal.db', [[], []]);

  await expect(openMigratedConnection(driver, 'personal.db', [[]])).rejects.toThrow(
    'Schema version: expected at most 1, found 2.',
  );
});

it('rebuilds a cache.db that is not a database', async () => {
  const cachePath = path.join(directory, 'cache.db');
  writeFileSync(cachePath, 'not a database'.repeat(100));

  const connection = await openCacheConnection(
    createNodeSqlDriver({ 'cache.db': cachePath }),
    logger,
  );

  expect(await connection.executeSql('select * from documents', [])).toEqual([]);
});

it('rebuilds a cache.db whose data pages are damaged', async () => {
  const cachePath = path.join(directory, 'cache.db');
  await openCacheConnection(createNodeSqlDriver({ 'cache.db': cachePath }), logger);
  writeFileSync(cachePath, readFileSync(cachePath).fill(0xff, 4096, 8192));
  const connection = await openCacheConnection(
    createNodeSqlDriver({ 'cache.db': cachePath }),
    logger,
  );
  await expect(connection.executeSql('select * from documents', [])).rejects.toThrow('malformed');

  expect(await connection.executeSql('select * from documents', [])).toEqual([]);
});

it('reports a full disk after SQLite has rolled the transaction back by itself', async () => {
  const migrations = [['create table notes (text)']];
  const connection = await openMigratedConnection(createNodeSqlDriver(), 'personal.db', migrations);
  await connection.executeSql('pragma max_page_count = 2', []);

  const write = createKysely(connection)
    .transaction()
    .execute((transaction) =>
      sql`insert into notes values (zeroblob(100000))`.execute(transaction),
    );

  await expect(write).rejects.toThrow('database or disk is full');
});

it('reports the corruption that ends a transaction on cache.db', async () => {
  const driver = createNodeSqlDriver();
  const database = createKysely(await openCacheConnection(driver, logger));
  driver.setFault(({ statement }) =>
    statement === 'delete from documents' ? new Error('database disk image is malformed') : null,
  );

  const write = database
    .transaction()
    .execute((transaction) => sql`delete from documents`.execute(transaction));

  await expect(write).rejects.toThrow('malformed');
});

it('opens cache.db at a later statement when the disk was full at launch', async () => {
  const driver = createNodeSqlDriver();
  driver.setFault(() => new Error('database or disk is full'));
  const connection = await openCacheConnection(driver, logger);

  driver.setFault(null);

  expect(await connection.executeSql('select * from documents', [])).toEqual([]);
});
