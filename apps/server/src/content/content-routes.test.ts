import { gunzipSync } from 'node:zlib';

import { beforeEach, describe, expect, it } from 'vitest';

import type { Exam } from '@campus/domain/exams/exam';
import { CUISINES, type Restaurant } from '@campus/domain/restaurants/restaurant';
import { buildCourse, buildSchedule } from '@campus/domain/test/builders';

import { fetchContent, listIds } from '../../test/content-requests.ts';
import { buildTestApp } from '../../test/test-app.ts';
import { setUpTestDatabase } from '../../test/test-database.ts';
import { importContent } from './import-content.ts';
import { insertCourses, insertExams, insertRestaurants } from './insert-content.ts';
import { readStarterContent } from './starter-content.ts';

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;

const COURSES_PATH = '/courses?academic_year=2026';
const EXAM: Exam = {
  id: 'exam-1',
  courseId: '2026:GB40601',
  academicYear: 2026,
  term: 'fall_C',
  startsAt: '2027-02-09T08:40:00+09:00',
  durationMin: 75,
  room: '3A204',
};
const RESTAURANT: Restaurant = {
  id: 'restaurant-1',
  name: '見本食堂',
  nameEn: 'Sample Diner',
  lat: 36.11053,
  lng: 140.10072,
  cuisine: 'ramen',
  priceBand: 1,
  hours: [{ day: 5, open: '18:00', close: '02:00' }],
  note: '',
  noteEn: null,
};

beforeEach(() =>
  insertCourses(database, [
    buildCourse(),
    buildCourse({
      code: 'AA00001',
      schedules: [buildSchedule(['spring_C', 'fall_A'], { 1: [1] })],
    }),
    buildCourse({ academicYear: 2027 }),
  ]),
);

describe('items', () => {
  it('serves the courses of one year', async () => {
    const app = await buildTestApp(testDatabase);
    expect(listIds(await fetchContent(app, COURSES_PATH))).toEqual([
      '2026:AA00001',
      '2026:GB40601',
    ]);
  });

  it('filters courses by term', async () => {
    const app = await buildTestApp(testDatabase);
    expect((await fetchContent(app, `${COURSES_PATH}&term=fall_C`)).items).toEqual([buildCourse()]);
  });

  it('serves an empty snapshot for a year without a catalog', async () => {
    const app = await buildTestApp(testDatabase);
    expect(await fetchContent(app, '/courses?academic_year=2030')).toMatchObject({
      items: [],
      isFullSnapshot: true,
    });
  });

  it('serves the exams of one term with their start in Japan time', async () => {
    await insertExams(database, [
      EXAM,
      { ...EXAM, id: 'exam-2', term: 'fall_B', startsAt: '2026-12-22T08:40:00+09:00' },
    ]);
    const app = await buildTestApp(testDatabase);
    expect((await fetchContent(app, '/exams?academic_year=2026&term=fall_C')).items).toEqual([
      EXAM,
    ]);
  });

  it.each([RESTAURANT, { ...RESTAURANT, hours: null }])(
    'serves a restaurant with hours $hours',
    async (restaurant) => {
      await insertRestaurants(database, [restaurant]);
      const app = await buildTestApp(testDatabase);
      expect((await fetchContent(app, '/restaurants')).items).toEqual([restaurant]);
    },
  );

  it('serves a restaurant of every cuisine', async () => {
    await insertRestaurants(
      database,
      CUISINES.map((cuisine) => ({ ...RESTAURANT, id: cuisine, cuisine })),
    );
    const app = await buildTestApp(testDatabase);
    expect((await fetchContent(app, '/restaurants')).items).toHaveLength(12);
  });

  it.each([
    [
      '/quests',
      {
        id: 'add-3-courses',
        title: '授業を3つ登録する',
        titleEn: 'Add 3 courses',
        metric: 'add_course',
        target: 3,
        points: 50,
      },
    ],
    [
      '/buildings',
      {
        id: '3a',
        name: '3A棟',
        nameEn: 'Building 3A',
        lat: 36.11053,
        lng: 140.10072,
        roomPrefixes: ['3A'],
      },
    ],
  ])('serves the starter content at %s', async (path, item) => {
    await importContent(database);
    const app = await buildTestApp(testDatabase);
    expect((await fetchContent(app, path)).items).toContainEqual(item);
  });
});

describe('calendar', () => {
  it('serves the calendar as its file has it', async () => {
    await importContent(database);
    const app = await buildTestApp(testDatabase);
    const { calendars } = await readStarterContent();
    expect((await app.inject('/calendar?academic_year=2026')).json()).toEqual(
      calendars.find((calendar) => calendar.academicYear === 2026),
    );
  });

  it('responds 404 for an unpublished year', async () => {
    const app = await buildTestApp(testDatabase);
    expect((await app.inject('/calendar?academic_year=2031')).json()).toEqual({
      statusCode: 404,
      error: 'Not Found',
      message: 'No calendar is published for academic_year 2031.',
    });
  });
});

describe('HTTP', () => {
  it.each([
    ['/courses', 'academic_year'],
    ['/courses?academic_year=next', 'academic_year'],
    ['/calendar?academic_year=99999999999', 'academic_year'],
    ['/exams?academic_year=2026&term=winter', 'term'],
    [`/quests?updated_since=${'x'.repeat(201)}`, 'updated_since'],
  ])('names the invalid parameter in a 400 (%#)', async (url, parameter) => {
    const app = await buildTestApp(testDatabase);
    expect((await app.inject(url)).json()).toEqual({
      statusCode: 400,
      error: 'Bad Request',
      message: expect.stringContaining(parameter),
    });
  });

  it('compresses the same body for a client that accepts gzip', async () => {
    const app = await buildTestApp(testDatabase);
    const response = await app.inject({
      url: COURSES_PATH,
      headers: { 'accept-encoding': 'br, gzip' },
    });
    expect(gunzipSync(response.rawPayload).toString()).toBe((await app.inject(COURSES_PATH)).body);
  });

  it('does not compress for a client that refuses gzip', async () => {
    const app = await buildTestApp(testDatabase);
    const response = await app.inject({
      url: COURSES_PATH,
      headers: { 'accept-encoding': 'gzip;q=0' },
    });
    expect(response.headers['content-encoding']).toBeUndefined();
  });

  it('lets a CDN and a browser of another origin cache the response', async () => {
    const app = await buildTestApp(testDatabase);
    expect((await app.inject(COURSES_PATH)).headers).toMatchObject({
      'cache-control': 'public, max-age=20',
      vary: 'accept-encoding',
      'access-control-allow-origin': '*',
    });
  });

  it('responds 304 to a matching ETag', async () => {
    const app = await buildTestApp(testDatabase);
    const { etag } = (await app.inject(COURSES_PATH)).headers;
    const response = await app.inject({
      url: COURSES_PATH,
      headers: { 'if-none-match': String(etag) },
    });
    expect(response).toMatchObject({ statusCode: 304, body: '' });
  });
});
