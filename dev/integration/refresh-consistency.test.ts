import { TERMS } from '@campus/domain/calendar/term';
import type { Course } from '@campus/domain/courses/course';
import { buildCourse, buildSchedule } from '@campus/domain/test/builders';
import { getAppContext, type AppContext } from '@campus/mobile/src/data/app-context';
import { yieldToEventLoop } from '@campus/mobile/src/data/batches';
import { searchCourses } from '@campus/mobile/src/data/catalog/search-courses';
import { readBuildings } from '@campus/mobile/src/data/content/content-repository';
import { refreshCatalog } from '@campus/mobile/src/jobs/content-refresh/refresh-catalog';
import { refreshBuildings } from '@campus/mobile/src/jobs/content-refresh/refresh-collections';
import { createHeadlessServices } from '@campus/mobile/test/headless-services';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

function forceCatalogRefresh(context: AppContext) {
  return refreshCatalog(context, 2026, { isForced: true });
}

/** Reads the catalog through its full-text index, its slot table and without either. */
function readSearchResults({ cacheDatabase }: AppContext) {
  const searches = [{}, { text: '旧' }, { text: '新' }, { term: 'fall_C' as const }, { days: [1] }];
  return Promise.all(
    searches.map((search) =>
      searchCourses(cacheDatabase, { academicYear: 2026, text: '', ...search }),
    ),
  );
}

describe.each([
  { kind: 'an incremental', isFullSnapshot: false },
  { kind: 'a full', isFullSnapshot: true },
])('$kind catalog refresh', ({ isFullSnapshot }) => {
  // More courses than one batch holds.
  function buildCourses(title: string): Course[] {
    return Array.from({ length: 60 }, (_, index) => buildCourse({ code: `AA${index}`, title }));
  }

  async function createPhoneBeforeUpdate() {
    const services = createHeadlessServices();
    const context = await getAppContext(services);
    const { courses } = services.sharedData;
    courses.publish(buildCourses('旧'));
    await forceCatalogRefresh(context);
    courses.publish(buildCourses('新'));
    courses.remove(['2026:AA0']);
    if (isFullSnapshot) courses.invalidateCursors();
    return { sql: services.sql, context };
  }

  async function recordUpdate() {
    const { sql, context } = await createPhoneBeforeUpdate();
    const oldState = await readSearchResults(context);
    const startCount = sql.statements.length;
    await forceCatalogRefresh(context);
    const statementCount = sql.statements.length - startCount;
    return { oldState, newState: await readSearchResults(context), statementCount };
  }

  it('replaces the old courses', async () => {
    const { newState } = await recordUpdate();

    expect(newState.map(({ totalCount }) => totalCount)).toEqual([59, 0, 59, 59, 0]);
  });

  it('leaves the old or the new catalog after a failure at any statement', async () => {
    const { oldState, newState, statementCount } = await recordUpdate();
    for (let index = 0; index < statementCount; index += 1) {
      const { sql, context } = await createPhoneBeforeUpdate();
      sql.failStatementAt(index);

      expect(await forceCatalogRefresh(context)).toEqual({ kind: 'failed' });
      expect([oldState, newState]).toContainEqual(await readSearchResults(context));
    }
  });

  it('completes on the retry after a failure at any statement', async () => {
    const { newState, statementCount } = await recordUpdate();
    for (let index = 0; index < statementCount; index += 1) {
      const { sql, context } = await createPhoneBeforeUpdate();
      sql.failStatementAt(index);
      await forceCatalogRefresh(context);

      await forceCatalogRefresh(context);

      expect(await readSearchResults(context)).toEqual(newState);
    }
  });
});

it('answers a search from the old catalog while a full snapshot is written', async () => {
  const services = createHeadlessServices();
  const context = await getAppContext(services);
  const { courses } = services.sharedData;
  courses.publish([buildCourse()]);
  await forceCatalogRefresh(context);
  courses.publish(Array.from({ length: 500 }, (_, index) => buildCourse({ code: `AA${index}` })));
  courses.invalidateCursors();

  const refresh = forceCatalogRefresh(context);
  await yieldToEventLoop();
  const page = await searchCourses(context.cacheDatabase, { academicYear: 2026, text: '' });
  await refresh;

  expect(page.totalCount).toBe(1);
});

const stepArbitrary = fc.record({
  action: fc.constantFrom('publish', 'publish', 'remove', 'refresh', 'fail', 'restore_database'),
  code: fc.constantFrom('AA1', 'AA2', 'AA3', 'AA4'),
  title: fc.constantFrom('旧', '新'),
  term: fc.constantFrom(...TERMS),
  day: fc.integer({ min: 1, max: 2 }),
});

it('equals a full download after any sequence of content changes', async () => {
  const refreshAll = (context: AppContext) =>
    Promise.all([forceCatalogRefresh(context), refreshBuildings(context)]);
  const readAll = (context: AppContext) =>
    Promise.all([readSearchResults(context), readBuildings(context.cacheDatabase)]);

  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 30, size: 'max' }),
    async (steps) => {
      const services = createHeadlessServices();
      const { sharedData } = services;
      const incrementalPhone = await getAppContext(services);
      for (const { action, code, title, term, day } of steps) {
        if (action === 'publish') {
          const schedules = [buildSchedule([term], { [day]: [1] })];
          sharedData.courses.publish([buildCourse({ code, title, schedules })]);
          sharedData.buildings.publish([
            { id: code, name: title, nameEn: null, lat: 36, lng: 140, roomPrefixes: [] },
          ]);
        } else if (action === 'remove') {
          sharedData.courses.remove([`2026:${code}`]);
          sharedData.buildings.remove([code]);
        } else if (action === 'restore_database') {
          sharedData.courses.invalidateCursors();
          sharedData.buildings.invalidateCursors();
        } else {
          sharedData.setFailure(action === 'fail' ? { kind: 'timeout' } : null);
          await refreshAll(incrementalPhone);
        }
      }
      sharedData.setFailure(null);
      const newPhone = await getAppContext({ ...createHeadlessServices(), sharedData });

      await Promise.all([refreshAll(incrementalPhone), refreshAll(newPhone)]);

      expect(await readAll(incrementalPhone)).toEqual(await readAll(newPhone));
    },
  );

  await fc.assert(property, { seed: 2026, numRuns: 50 });
});
