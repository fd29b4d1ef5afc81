import { open } from '@op-engineering/op-sqlite';
import { Platform } from 'react-native';

import { phoneSqlDriver } from './phone-sql-driver';

const mockDatabase = { execute: jest.fn(), closeAsync: jest.fn(), delete: jest.fn() };

jest.mock('@op-engineering/op-sqlite', () => ({
  IOS_LIBRARY_PATH: '/container/Library',
  open: jest.fn(() => mockDatabase),
}));

const EXPECTED_CACHE_OPTIONS = Platform.select({
  ios: { name: 'cache.db', location: '/container/Library/Caches' },
  default: { name: 'cache.db' },
});

beforeEach(() => jest.clearAllMocks());

it('opens personal.db without a location key', async () => {
  await phoneSqlDriver.openDatabase('personal.db');

  expect(jest.mocked(open).mock.calls).toStrictEqual([[{ name: 'personal.db' }]]);
});

it('opens cache.db outside device backups', async () => {
  await phoneSqlDriver.openDatabase('cache.db');

  expect(jest.mocked(open).mock.calls).toStrictEqual([[EXPECTED_CACHE_OPTIONS]]);
});

it('keeps temporary data in memory', async () => {
  await phoneSqlDriver.openDatabase('cache.db');

  expect(mockDatabase.execute.mock.calls).toEqual([['pragma temp_store = memory']]);
});

it('returns the rows of a statement with bound parameters', async () => {
  const connection = await phoneSqlDriver.openDatabase('personal.db');
  mockDatabase.execute.mockImplementationOnce(async (_statement, [value]) => ({
    rows: [{ value }],
  }));

  expect(await connection.executeSql('select ? as value', ['情報'])).toEqual([{ value: '情報' }]);
});

it('deletes cache.db where it opens it', async () => {
  await phoneSqlDriver.deleteDatabase('cache.db');

  expect(open).toHaveBeenCalledWith(EXPECTED_CACHE_OPTIONS);
  expect(mockDatabase.delete).toHaveBeenCalledTimes(1);
});
