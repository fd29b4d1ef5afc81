import { insertCourses } from '@campus/server/src/content/insert-content.ts';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from '@campus/server/test/temporary-database.ts';
import { afterEach, beforeEach, expect, it } from 'vitest';

import { getSampleCourse } from '../sample-data/courses.ts';
import { seedDatabase } from './seed-database.ts';

let temporary: TemporaryDatabase;

beforeEach(async () => {
  temporary = await createTemporaryDatabase();
});

afterEach(() => temporary.drop());

it('keeps an edited row when it runs again', async () => {
  const { database } = temporary;
  await seedDatabase(database, '2027-01-26');
  await database.updateTable('restaurants').set({ note: 'edited' }).execute();

  await seedDatabase(database, '2027-01-26');

  const rows = await database.selectFrom('restaurants').select('note').distinct().execute();
  expect(rows).toEqual([{ note: 'edited' }]);
});

it('adds exams only for the courses of an imported catalog', async () => {
  const { database } = temporary;
  await insertCourses(database, [getSampleCourse(2026, 'GB40601')]);

  await seedDatabase(database, '2027-01-26');

  const rows = await database.selectFrom('exams').select('course_id').execute();
  expect(rows).toEqual([{ course_id: '2026:GB40601' }]);
});

it('also seeds the next academic year during the spring break', async () => {
  const { database } = temporary;

  await seedDatabase(database, '2029-03-10');

  const query = database.selectFrom('courses').select('academic_year').distinct();
  expect(await query.orderBy('academic_year').execute()).toEqual([
    { academic_year: 2028 },
    { academic_year: 2029 },
  ]);
});
