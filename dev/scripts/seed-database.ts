import { resolveCalendar } from '@campus/domain/calendar/resolve-calendar';
import { getCurrentTerm } from '@campus/domain/calendar/selected-term';
import { getAcademicYear } from '@campus/domain/calendar/term';
import type { LocalDate } from '@campus/domain/time';
import { importContent } from '@campus/server/src/content/import-content.ts';
import {
  insertCourses,
  insertExams,
  insertRestaurants,
} from '@campus/server/src/content/insert-content.ts';
import type { Database } from '@campus/server/src/database/database.ts';

import { listSampleCourses } from '../sample-data/courses.ts';
import { listSampleExams } from '../sample-data/exams.ts';
import { SAMPLE_RESTAURANTS } from '../sample-data/restaurants.ts';
import { STARTER_CALENDAR } from '../sample-data/starter-content.ts';

async function listCourseIds(database: Database, academicYear: number): Promise<string[]> {
  const rows = await database
    .selectFrom('courses')
    .select('id')
    .where('academic_year', '=', academicYear)
    .execute();
  return rows.map(({ id }) => id);
}

async function seedAcademicYear(database: Database, academicYear: number): Promise<void> {
  if ((await listCourseIds(database, academicYear)).length === 0) {
    await insertCourses(database, listSampleCourses(academicYear));
  }

  const existingExam = await database
    .selectFrom('exams')
    .select('id')
    .where('course_id', 'like', `${academicYear}:%`)
    .executeTakeFirst();
  if (existingExam) return;

  // A real catalog has only some of the sample courses' codes.
  const courseIds = await listCourseIds(database, academicYear);
  const exams = listSampleExams(resolveCalendar([STARTER_CALENDAR], academicYear));
  await insertExams(
    database,
    exams.filter(({ courseId }) => courseIds.includes(courseId)),
  );
}

/** Fills each empty table, so rows that a developer has edited or imported are kept. */
export async function seedDatabase(database: Database, today: LocalDate): Promise<void> {
  await importContent(database);
  if (!(await database.selectFrom('restaurants').select('id').executeTakeFirst())) {
    await insertRestaurants(database, SAMPLE_RESTAURANTS);
  }

  // During the spring break, the app opens on the next academic year.
  const { academicYear: displayedYear } = getCurrentTerm([STARTER_CALENDAR], today);
  for (const academicYear of new Set([getAcademicYear(today), displayedYear])) {
    await seedAcademicYear(database, academicYear);
  }
}
