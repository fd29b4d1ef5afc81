import { expect, it } from 'vitest';

import { buildCourse } from '@campus/domain/test/builders';

import { setUpTestDatabase } from '../../test/test-database.ts';
import { loadContentSnapshot } from './content-snapshot.ts';
import { insertCourses } from './insert-content.ts';

const { database } = await setUpTestDatabase();

it('returns the previous snapshot when nothing changed', async () => {
  const snapshot = await loadContentSnapshot(database, null);
  expect(await loadContentSnapshot(database, snapshot)).toBe(snapshot);
});

it('keeps a collection and its compressed responses when another one changes', async () => {
  await insertCourses(database, [buildCourse()]);
  const snapshot = await loadContentSnapshot(database, null);
  await insertCourses(database, [buildCourse({ academicYear: 2027 })]);
  const { collections } = await loadContentSnapshot(database, snapshot);
  expect([...collections.keys()].sort()).toEqual(['courses.2026', 'courses.2027']);
  expect(collections.get('courses.2026')).toBe(snapshot.collections.get('courses.2026'));
});
