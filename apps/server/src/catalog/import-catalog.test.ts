import { beforeEach, describe, expect, it } from 'vitest';

import type { Course } from '@campus/domain/courses/course';
import { buildCourse } from '@campus/domain/test/builders';

import { executeSql } from '../../test/content-requests.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';
import { selectLatestRevisionId } from '../content/revision-history.ts';
import { selectCourses, selectExams } from '../content/select-content.ts';
import { importCatalog, type CatalogImportResult } from './import-catalog.ts';

const { database } = await setUpTestDatabase();

const FIVE_COURSES = ['AA00001', 'AA00002', 'AA00003', 'AA00004', 'AA00005'].map((code) =>
  buildCourse({ code }),
);

function importCourses(
  courses: Course[],
  { academicYear = 2026, allowMassDeletion = false, allowExamDeletion = false } = {},
): Promise<CatalogImportResult> {
  const catalog = { courses, unknownLabels: [], skippedRowNumbers: [] };
  return importCatalog(database, catalog, { academicYear, allowMassDeletion, allowExamDeletion });
}

it('stores every field of a course', async () => {
  await importCourses([buildCourse()]);
  expect(await selectCourses(database, 2026)).toEqual([buildCourse()]);
});

it('counts added, changed, removed and unchanged courses', async () => {
  await importCourses(FIVE_COURSES);
  const result = await importCourses([
    ...FIVE_COURSES.slice(0, 3),
    buildCourse({ code: 'AA00004', schedules: [] }),
    buildCourse({ code: 'AA00006' }),
  ]);
  expect(result).toMatchObject({
    addedCount: 1,
    changedCount: 1,
    removedCount: 1,
    unchangedCount: 3,
  });
});

it('writes nothing when the same courses are imported again', async () => {
  await importCourses(FIVE_COURSES);
  const revisionId = await selectLatestRevisionId(database);
  await importCourses(FIVE_COURSES);
  expect(await selectLatestRevisionId(database)).toBe(revisionId);
});

it('leaves the courses of another year', async () => {
  await importCourses(FIVE_COURSES);
  await importCourses([buildCourse({ academicYear: 2027 })], { academicYear: 2027 });
  expect(await selectCourses(database, 2026)).toHaveLength(5);
});

it('refuses to remove over 20% of the courses', async () => {
  await importCourses(FIVE_COURSES);
  await expect(importCourses(FIVE_COURSES.slice(2))).rejects.toThrow(
    'The file would remove 2 of 5 courses, over 20%.',
  );
});

it('removes over 20% of the courses with allowMassDeletion', async () => {
  await importCourses(FIVE_COURSES);
  await importCourses(FIVE_COURSES.slice(2), { allowMassDeletion: true });
  expect(await selectCourses(database, 2026)).toHaveLength(3);
});

it('changes nothing when a later statement fails', async () => {
  await importCourses(FIVE_COURSES);
  await executeSql(
    database,
    `create table course_references as select '2026:AA00001' as id;
    alter table course_references add foreign key (id) references courses`,
  );
  const failedImport = importCourses([...FIVE_COURSES.slice(1), buildCourse()]);
  await expect(failedImport).rejects.toThrow('violates foreign key constraint');
  await executeSql(database, 'drop table course_references');
  expect(await selectCourses(database, 2026)).toEqual(FIVE_COURSES);
});

describe('when a course that has an exam is absent from the file', () => {
  beforeEach(async () => {
    await importCourses(FIVE_COURSES);
    await executeSql(
      database,
      `insert into exams (course_id, term, date, start_time)
    values ('2026:AA00001', 'fall_C', '2027-02-09', '12:15')`,
    );
  });

  it('refuses the import and names the course', async () => {
    await expect(importCourses(FIVE_COURSES.slice(1))).rejects.toThrow(
      'The file would remove courses that have exams: 2026:AA00001.',
    );
  });

  it('removes the exam with allowExamDeletion', async () => {
    await importCourses(FIVE_COURSES.slice(1), { allowExamDeletion: true });
    expect(await selectExams(database, 2026)).toEqual([]);
  });

  it('reports the removed exam', async () => {
    const result = await importCourses(FIVE_COURSES.slice(1), { allowExamDeletion: true });
    expect(result.removedExamCount).toBe(1);
  });
});

it('keeps a room that a maintainer published', async () => {
  await importCourses([buildCourse()]);
  await executeSql(database, `update courses set room = '3A204'`);
  await importCourses([buildCourse({ credits: 1 })]);
  expect(await selectCourses(database, 2026)).toMatchObject([{ credits: 1, room: '3A204' }]);
});

it('keeps a stored character that the CSV export lost', async () => {
  await importCourses([buildCourse({ instructor: '髙橋 一郎' })]);
  await importCourses([buildCourse({ instructor: '?橋 一郎,春日 花子' })]);
  expect(await selectCourses(database, 2026)).toMatchObject([
    { instructor: '髙橋 一郎,春日 花子' },
  ]);
});
