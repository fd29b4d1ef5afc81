import { beforeEach, expect, it } from 'vitest';

import { buildCourse } from '@campus/domain/test/builders';

import { executeSql } from '../../test/content-requests.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';
import { insertCourses, replaceCalendar } from './insert-content.ts';
import { readStarterContent } from './starter-content.ts';

const { database } = await setUpTestDatabase();
const { calendars } = await readStarterContent();

beforeEach(async () => {
  await database.transaction().execute(async (transaction) => {
    for (const calendar of calendars) await replaceCalendar(transaction, calendar);
  });
  await insertCourses(database, [buildCourse()]);
  await executeSql(
    database,
    `insert into exams (course_id, term, date, start_time)
       values ('2026:GB40601', 'fall_C', '2027-02-09', '12:15');
     insert into restaurants (name, lat, lng, cuisine, price_band)
       values ('食堂', 36.11, 140.1, 'cafeteria', 1);
     insert into quests values ('quest', '題名', null, 'add_course', 3, 50);
     insert into buildings values ('3a', '3A棟', null, 36.11, 140.1, '{3A}')`,
  );
});

it.each([
  [`courses set code = 'gb 40601'`, 'courses_code_check'],
  [`courses set title = ' '`, 'non_blank_text'],
  [`courses set credits = -1`, 'courses_credits_check'],
  [`courses set credits = 'NaN'`, 'courses_credits_check'],
  [`courses set academic_year = 26`, 'courses_academic_year_check'],
  [`exams set course_id = '2026:GB99999'`, 'exams_course_id_fkey'],
  [`exams set term = 'fall_D'`, 'invalid input value for enum term'],
  [`exams set date = '2026-02-09'`, 'exams_date_in_academic_year'],
  [`exams set start_time = '24:00'`, 'clock_time'],
  [`exams set duration_min = 0`, 'exams_duration_min_check'],
  [`restaurants set lat = lng, lng = lat`, 'latitude'],
  [`restaurants set cuisine = 'ラーメン'`, 'restaurants_cuisine_check'],
  [`restaurants set price_band = 4`, 'restaurants_price_band_check'],
  [`restaurants set hours = 'null'`, 'restaurants_hours_check'],
  [`restaurants set hours = '[{"day": 1, "open": "11:00"}]'`, 'restaurants_hours_check'],
  [
    `restaurants set hours = build_opening_hours('{0}', '11:00', '14:00')`,
    'restaurants_hours_check',
  ],
  [
    `restaurants set hours = build_opening_hours('{1}', '18:00', '26:00')`,
    'restaurants_hours_check',
  ],
  [`quests set id = ''`, 'identifier'],
  [`quests set metric = 'walk'`, 'quests_metric_check'],
  [`quests set target = 0`, 'quests_target_check'],
  [`quests set points = -5`, 'quests_points_check'],
  [`buildings set room_prefixes = '{3A,""}'`, 'buildings_room_prefixes_check'],
  [`buildings set room_prefixes = '{3A,null}'`, 'buildings_room_prefixes_check'],
  [`buildings set room_prefixes = '{{3A},{3B}}'`, 'multidimensional'],
  [
    `term_ranges set end_date = '2026-11-12' where start_date = '2026-10-01'`,
    'term_ranges_no_overlap',
  ],
  [
    `term_ranges set end_date = start_date - 1 where term = 'fall_A'`,
    'term_ranges_end_after_start',
  ],
  [`calendar_days set timetable_day = 1`, 'calendar_days_label_or_timetable_day'],
  [`period_times set end_time = '08:00' where period = 1`, 'period_times_end_after_start'],
  [`period_times set end_time = '10:30' where period = 1`, 'ends after a later one starts'],
  [
    `period_times set academic_year = 2099 where period = 8 and academic_year = 2026`,
    'needs periods 1 to 8',
  ],
])('rejects: update %s', async (statement, cause) => {
  await expect(executeSql(database, `update ${statement}`)).rejects.toThrow(cause);
});

it.each(
  [
    {},
    [null],
    [{ terms: ['fall_C'], slots: [] }],
    [{ terms: 'fall_C', slots: [], nonWeeklyLabels: [] }],
    [{ terms: ['秋C'], slots: [], nonWeeklyLabels: [] }],
    [{ terms: [], slots: [], nonWeeklyLabels: [1] }],
    [{ terms: [], slots: [{ day: 1, period: 9 }], nonWeeklyLabels: [] }],
    [{ terms: [], slots: [{ day: '1', period: 1 }], nonWeeklyLabels: [] }],
    [{ terms: [], slots: [{ day: 1 }], nonWeeklyLabels: [] }],
  ].map((schedules) => JSON.stringify(schedules)),
)('rejects the schedules %s', async (schedules) => {
  await expect(database.updateTable('courses').set({ schedules }).execute()).rejects.toThrow(
    'courses_schedules_check',
  );
});

it('rejects an exam that is inserted twice', async () => {
  const statement = `insert into exams (course_id, term, date, start_time)
    select course_id, term, date, start_time from exams`;
  await expect(executeSql(database, statement)).rejects.toThrow('duplicate key');
});
