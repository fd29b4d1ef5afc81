import { sql } from 'kysely';

import type { Building } from '@campus/domain/buildings/building';
import type { AcademicCalendar } from '@campus/domain/calendar/academic-calendar';
import type { Course } from '@campus/domain/courses/course';
import type { Exam } from '@campus/domain/exams/exam';
import type { Quest } from '@campus/domain/quests/quest';
import type { Restaurant } from '@campus/domain/restaurants/restaurant';
import { toLocalDate, toLocalTime } from '@campus/domain/time';

import type { Database } from '../database/database.ts';
import type { ItemTable } from './content-tables.ts';

const BATCH_ROW_COUNT = 5000;

/** Makes every other writer of content wait until `transaction` ends. Readers do not wait. */
export async function lockContent(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock('content_revisions'::regclass::bigint)`.execute(
    transaction,
  );
}

export function insertCourses(database: Database, courses: Course[]): Promise<void> {
  const rows = courses.map(({ id: _id, academicYear, titleEn, ...columns }) => ({
    ...columns,
    academic_year: academicYear,
    title_en: titleEn,
  }));
  return upsertRows(database, 'courses', rows);
}

/** The course of each exam must exist. */
export function insertExams(database: Database, exams: Exam[]): Promise<void> {
  const rows = exams.map((exam) => ({
    id: exam.id,
    course_id: exam.courseId,
    term: exam.term,
    date: toLocalDate(Date.parse(exam.startsAt)),
    start_time: toLocalTime(Date.parse(exam.startsAt)),
    duration_min: exam.durationMin,
    room: exam.room,
  }));
  return upsertRows(database, 'exams', rows);
}

export function insertRestaurants(database: Database, restaurants: Restaurant[]): Promise<void> {
  const rows = restaurants.map(({ nameEn, priceBand, noteEn, ...columns }) => ({
    ...columns,
    name_en: nameEn,
    price_band: priceBand,
    note_en: noteEn,
  }));
  return upsertRows(database, 'restaurants', rows);
}

export function insertQuests(database: Database, quests: Quest[]): Promise<void> {
  const rows = quests.map(({ titleEn, ...columns }) => ({ ...columns, title_en: titleEn }));
  return upsertRows(database, 'quests', rows);
}

export function insertBuildings(database: Database, buildings: Building[]): Promise<void> {
  const rows = buildings.map(({ nameEn, roomPrefixes, ...columns }) => ({
    ...columns,
    name_en: nameEn,
    room_prefixes: roomPrefixes,
  }));
  return upsertRows(database, 'buildings', rows);
}

export async function replaceCalendar(
  transaction: Database,
  calendar: AcademicCalendar,
): Promise<void> {
  const { academicYear } = calendar;
  for (const table of [
    'term_ranges',
    'calendar_days',
    'registration_deadlines',
    'period_times',
  ] as const) {
    await transaction.deleteFrom(table).where('academic_year', '=', academicYear).execute();
  }
  for (const { term, startDate, endDate } of calendar.termRanges) {
    const row = { term, start_date: startDate, end_date: endDate };
    await transaction.insertInto('term_ranges').values(row).execute();
  }
  for (const { date, label, labelEn } of calendar.noClassDays) {
    const row = { date, label, label_en: labelEn };
    await transaction.insertInto('calendar_days').values(row).execute();
  }
  for (const { date, timetableDay } of calendar.substituteDays) {
    const row = { date, timetable_day: timetableDay };
    await transaction.insertInto('calendar_days').values(row).execute();
  }
  for (const row of calendar.registrationDeadlines) {
    await transaction.insertInto('registration_deadlines').values(row).execute();
  }
  for (const { period, startTime, endTime } of calendar.periods) {
    const row = { academic_year: academicYear, period, start_time: startTime, end_time: endTime };
    await transaction.insertInto('period_times').values(row).execute();
  }
}

/** Inserts `rows`, whose keys are column names, and updates those whose `id` exists. */
async function upsertRows(database: Database, table: ItemTable, rows: object[]): Promise<void> {
  const columns = Object.keys(rows[0] ?? {}).map((column) => sql.id(column));
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    const batchJson = JSON.stringify(rows.slice(index, index + BATCH_ROW_COUNT));
    await sql`
      insert into ${sql.table(table)} (${sql.join(columns)})
      select ${sql.join(columns)}
      from jsonb_populate_recordset(null::${sql.table(table)}, ${batchJson})
      on conflict (id) do update
      set ${sql.join(columns.map((column) => sql`${column} = excluded.${column}`))}
    `.execute(database);
  }
}
