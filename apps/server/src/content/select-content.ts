import { sql, type NotNull, type RawBuilder } from 'kysely';

import type { Building } from '@campus/domain/buildings/building';
import type { AcademicCalendar } from '@campus/domain/calendar/academic-calendar';
import type { Course } from '@campus/domain/courses/course';
import type { Exam } from '@campus/domain/exams/exam';
import type { Quest } from '@campus/domain/quests/quest';
import type { Restaurant } from '@campus/domain/restaurants/restaurant';
import type { LocalDate, LocalTime } from '@campus/domain/time';

import type { Database } from '../database/database.ts';

export function selectCourses(database: Database, academicYear: number): Promise<Course[]> {
  return database
    .selectFrom('courses')
    .select(['id', 'academic_year as academicYear', 'code', 'title', 'title_en as titleEn'])
    .select(['instructor', 'credits', 'room', 'remarks', 'schedules'])
    .where('academic_year', '=', academicYear)
    .orderBy('id', (order) => order.collate('C'))
    .execute();
}

export function selectExams(database: Database, academicYear: number): Promise<Exam[]> {
  const startsAt = sql<string>`to_char(date + start_time, 'YYYY-MM-DD"T"HH24:MI:SS"+09:00"')`;
  return database
    .selectFrom('exams')
    .select(['id', 'course_id as courseId', 'academic_year as academicYear', 'term'])
    .select([startsAt.as('startsAt'), 'duration_min as durationMin', 'room'])
    .where('academic_year', '=', academicYear)
    .orderBy('id')
    .execute();
}

export function selectRestaurants(database: Database): Promise<Restaurant[]> {
  return database
    .selectFrom('restaurants')
    .select(['id', 'name', 'name_en as nameEn', 'lat', 'lng', 'cuisine'])
    .select(['price_band as priceBand', 'hours', 'note', 'note_en as noteEn'])
    .orderBy('id')
    .execute();
}

export function selectQuests(database: Database): Promise<Quest[]> {
  return database
    .selectFrom('quests')
    .select(['id', 'title', 'title_en as titleEn', 'metric', 'target', 'points'])
    .orderBy('id')
    .execute();
}

export function selectBuildings(database: Database): Promise<Building[]> {
  return database
    .selectFrom('buildings')
    .select(['id', 'name', 'name_en as nameEn', 'lat', 'lng', 'room_prefixes as roomPrefixes'])
    .orderBy('id')
    .execute();
}

/** Returns the calendar of each year that has term ranges and period times. */
export async function selectCalendars(database: Database): Promise<AcademicCalendar[]> {
  const publishedYears = await database
    .selectFrom('term_ranges')
    .select('academic_year')
    .intersect(database.selectFrom('period_times').select('academic_year'))
    .execute();
  const calendars: AcademicCalendar[] = [];
  for (const { academic_year: academicYear } of publishedYears) {
    calendars.push(await selectCalendar(database, academicYear));
  }
  return calendars;
}

async function selectCalendar(database: Database, academicYear: number): Promise<AcademicCalendar> {
  const days = database
    .selectFrom('calendar_days')
    .select(formatDate('date').as('date'))
    .where('academic_year', '=', academicYear)
    .orderBy('date');
  return {
    academicYear,
    termRanges: await database
      .selectFrom('term_ranges')
      .select([
        'term',
        formatDate('start_date').as('startDate'),
        formatDate('end_date').as('endDate'),
      ])
      .where('academic_year', '=', academicYear)
      .orderBy('start_date')
      .execute(),
    noClassDays: await days
      .select(['label', 'label_en as labelEn'])
      .where('label', 'is not', null)
      .$narrowType<{ label: NotNull }>()
      .execute(),
    substituteDays: await days
      .select('timetable_day as timetableDay')
      .where('timetable_day', 'is not', null)
      .$narrowType<{ timetableDay: NotNull }>()
      .execute(),
    registrationDeadlines: await database
      .selectFrom('registration_deadlines')
      .select(['term', formatDate('date').as('date')])
      .where('academic_year', '=', academicYear)
      .orderBy('date')
      .execute(),
    periods: await database
      .selectFrom('period_times')
      .select([
        'period',
        formatTime('start_time').as('startTime'),
        formatTime('end_time').as('endTime'),
      ])
      .where('academic_year', '=', academicYear)
      .orderBy('period')
      .execute(),
  };
}

// pg parses a date column to a Date in the process's time zone.
function formatDate(column: string): RawBuilder<LocalDate> {
  return sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD')`;
}

function formatTime(column: string): RawBuilder<LocalTime> {
  return sql`to_char(${sql.ref(column)}, 'HH24:MI')`;
}
