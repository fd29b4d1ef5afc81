import { expect, it } from 'vitest';

import { buildCourse } from '@campus/domain/test/builders';
import { createApiClient } from '@campus/mobile/src/data/api/api-client';
import { getAppContext, type AppContext } from '@campus/mobile/src/data/app-context';
import { readCalendars } from '@campus/mobile/src/data/calendar/calendars';
import { findCourse } from '@campus/mobile/src/data/catalog/catalog-repository';
import {
  readBuildings,
  readCollection,
  readExams,
  readQuests,
} from '@campus/mobile/src/data/content/content-repository';
import { createHttpSharedDataSource } from '@campus/mobile/src/data/content/http-shared-data-source';
import { refreshCatalog } from '@campus/mobile/src/jobs/content-refresh/refresh-catalog';
import { refreshContent } from '@campus/mobile/src/jobs/content-refresh/refresh-content';
import { createHeadlessServices } from '@campus/mobile/test/headless-services';
import { importContent } from '@campus/server/src/content/import-content.ts';
import { insertCourses } from '@campus/server/src/content/insert-content.ts';
import { executeSql, waitUntilCurrent } from '@campus/server/test/content-requests.ts';
import { getGuideSql, readGuide } from '@campus/server/test/guide-sql.ts';
import { buildTestApp } from '@campus/server/test/test-app.ts';
import { setUpTestDatabase } from '@campus/server/test/test-database.ts';

const testDatabase = await setUpTestDatabase();
const { database } = testDatabase;

const guide = await readGuide('maintainers.md');

/** Runs each section's SQL, with a refresh of one phone before the first and after each. */
async function applyGuideSections(...headings: string[]): Promise<AppContext> {
  await importContent(database);
  await insertCourses(database, [buildCourse()]);
  const server = await buildTestApp(testDatabase);
  const apiClient = createApiClient(await server.listen({ host: '127.0.0.1', port: 0 }));
  const services = {
    ...createHeadlessServices(),
    sharedData: createHttpSharedDataSource(apiClient),
  };
  const phone = await getAppContext(services);
  await refreshContent(phone);
  for (const heading of headings) {
    await executeSql(database, getGuideSql(guide, heading));
    await waitUntilCurrent(server, database);
    await refreshContent(phone);
  }
  expect(services.logger.messages).toEqual([]);
  return phone;
}

it('has one SQL block for each test of this file', () => {
  expect(guide.match(/```sql/g)).toHaveLength(14);
});

it('publishes an exam', async () => {
  const { cacheDatabase } = await applyGuideSections('Publish an exam');
  expect((await readExams(cacheDatabase, 2026)).items).toMatchObject([
    {
      courseId: '2026:GB40601',
      startsAt: '2027-02-09T12:15:00+09:00',
      durationMin: 75,
      room: '3A204',
    },
  ]);
});

it('moves an exam', async () => {
  const { cacheDatabase } = await applyGuideSections('Publish an exam', 'Move an exam');
  expect((await readExams(cacheDatabase, 2026)).items).toMatchObject([
    { startsAt: '2027-02-12T13:45:00+09:00', room: '3A202' },
  ]);
});

it('withdraws an exam', async () => {
  const { cacheDatabase } = await applyGuideSections('Publish an exam', 'Withdraw an exam');
  expect((await readExams(cacheDatabase, 2026)).items).toEqual([]);
});

it('publishes a restaurant', async () => {
  const { cacheDatabase } = await applyGuideSections('Publish a restaurant');
  expect((await readCollection(cacheDatabase, 'restaurants')).items).toMatchObject([
    {
      nameEn: 'Mihon Ramen',
      hours: expect.arrayContaining([
        { day: 5, open: '11:30', close: '14:00' },
        { day: 5, open: '18:00', close: '02:00' },
      ]),
    },
  ]);
});

it('corrects a restaurant', async () => {
  const { cacheDatabase } = await applyGuideSections(
    'Publish a restaurant',
    'Correct a restaurant',
  );
  expect((await readCollection(cacheDatabase, 'restaurants')).items).toMatchObject([
    { priceBand: 2, hours: [{ day: 6 }, { day: 7 }] },
  ]);
});

it('removes a restaurant', async () => {
  const { cacheDatabase } = await applyGuideSections('Publish a restaurant', 'Remove a restaurant');
  expect((await readCollection(cacheDatabase, 'restaurants')).items).toEqual([]);
});

it('publishes a quest', async () => {
  const { cacheDatabase } = await applyGuideSections('Publish a quest');
  expect((await readQuests(cacheDatabase)).items).toContainEqual(
    expect.objectContaining({ id: 'check-bus-10-days', points: 80 }),
  );
});

it('corrects a quest', async () => {
  const { cacheDatabase } = await applyGuideSections('Publish a quest', 'Correct a quest');
  expect((await readQuests(cacheDatabase)).items).toContainEqual(
    expect.objectContaining({ id: 'check-bus-10-days', points: 100 }),
  );
});

it("cancels a day's classes", async () => {
  const [calendar] = await readCalendars(await applyGuideSections("Cancel a day's classes"));
  expect(calendar.noClassDays).toContainEqual({
    date: '2027-01-26',
    label: '大雪のため休講',
    labelEn: 'Closed for heavy snow',
  });
});

it("runs another weekday's timetable", async () => {
  const [calendar] = await readCalendars(
    await applyGuideSections("Run another weekday's timetable"),
  );
  expect(calendar.substituteDays).toContainEqual({ date: '2027-02-16', timetableDay: 2 });
});

it('restores an ordinary day', async () => {
  const [calendar] = await readCalendars(
    await applyGuideSections("Cancel a day's classes", 'Restore an ordinary day'),
  );
  expect(calendar.noClassDays.map(({ date }) => date)).not.toContain('2027-01-26');
});

it('moves the boundary of two terms', async () => {
  const [calendar] = await readCalendars(
    await applyGuideSections('Move the boundary of two terms'),
  );
  expect(calendar.termRanges).toContainEqual({
    term: 'fall_B',
    startDate: '2026-11-13',
    endDate: '2026-12-24',
  });
});

it('adds a room prefix', async () => {
  const { cacheDatabase } = await applyGuideSections('Add a room prefix');
  expect((await readBuildings(cacheDatabase)).items).toContainEqual(
    expect.objectContaining({ id: '3a', roomPrefixes: ['3A', '3A棟'] }),
  );
});

it('corrects a course', async () => {
  const phone = await applyGuideSections('Correct a course');
  await refreshCatalog(phone, 2026, { isForced: true });
  expect(await findCourse(phone.cacheDatabase, '2026:GB40601')).toMatchObject({
    remarks: '初回はオンライン',
  });
});
