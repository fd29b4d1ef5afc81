import { expect, it } from 'vitest';

import { getDevelopmentDatabase } from './development-database.ts';

it('appends _dev to the database name and keeps the connection options', () => {
  expect(
    getDevelopmentDatabase('postgres://app:secret@127.0.0.1:5433/campus?sslmode=require'),
  ).toEqual({
    databaseName: 'campus_dev',
    databaseUrl: 'postgres://app:secret@127.0.0.1:5433/campus_dev?sslmode=require',
  });
});

it("uses the role's name when the URL names no database", () => {
  expect(getDevelopmentDatabase('postgres://app@127.0.0.1').databaseName).toBe('app_dev');
});
