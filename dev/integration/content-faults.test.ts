import { buildCalendar, buildCourse } from '@campus/domain/test/builders';
import { buildExam } from '@campus/domain/test/content-builders';
import { DAY_MS } from '@campus/domain/time';
import { getAppContext, type AppContext } from '@campus/mobile/src/data/app-context';
import { createHttpSharedDataSource } from '@campus/mobile/src/data/content/http-shared-data-source';
import { refreshContent } from '@campus/mobile/src/jobs/content-refresh/refresh-content';
import { createHeadlessServices } from '@campus/mobile/test/headless-services';
import { beforeEach, describe, expect, it } from 'vitest';

import { NETWORK_FAULTS, startStubServer, type Handler, type StubServer } from './stub-server.ts';

const POSITION = { lat: 36.11, lng: 140.1 };
const ITEM_BY_PATH: Record<string, object> = {
  '/courses': buildCourse(),
  '/exams': buildExam(),
  '/restaurants': {
    id: 'diner',
    name: '食堂',
    nameEn: null,
    ...POSITION,
    cuisine: 'cafeteria',
    priceBand: 1,
    hours: null,
    note: '',
    noteEn: null,
  },
  '/quests': {
    id: 'first',
    title: '初',
    titleEn: null,
    metric: 'add_course',
    target: 1,
    points: 10,
  },
  '/buildings': { id: '3a', name: '3A棟', nameEn: null, ...POSITION, roomPrefixes: ['3A'] },
};

function sendSnapshot(response, items: unknown[]): void {
  response.end(JSON.stringify({ items, deletedIds: [], cursor: 'c1', isFullSnapshot: true }));
}

const serveContent: Handler = (response, request) => {
  const { pathname, searchParams } = new URL(request.url ?? '', server.origin);
  if (pathname !== '/calendar') sendSnapshot(response, [ITEM_BY_PATH[pathname]]);
  else if (searchParams.get('academic_year') === '2026')
    response.end(JSON.stringify(buildCalendar()));
  else response.writeHead(404).end();
};

let server: StubServer;

beforeEach(async () => {
  server = await startStubServer(serveContent);
});

/** Returns a phone that downloaded everything eight days ago. */
async function createPhoneWithStaleCache() {
  const services = {
    ...createHeadlessServices(),
    sharedData: createHttpSharedDataSource(server.apiClient),
  };
  const context = await getAppContext(services);
  await refreshContent(context);
  expect(services.logger.messages).toEqual([]);
  services.clock.setNow(services.clock.getNow() + 8 * DAY_MS);
  return { services, context };
}

function readCache({ cacheDatabase }: AppContext): Promise<object[][]> {
  const tables = ['documents', 'catalogs', 'course_details'] as const;
  return Promise.all(tables.map((table) => cacheDatabase.selectFrom(table).selectAll().execute()));
}

describe.each(NETWORK_FAULTS)(
  '$name on every content route',
  ({ logText, handleRequest, timeoutMs }) => {
    it('keeps the cached data', async () => {
      const { context } = await createPhoneWithStaleCache();
      const cacheBefore = await readCache(context);
      server.setHandler(handleRequest, timeoutMs);

      await refreshContent(context);

      expect(await readCache(context)).toEqual(cacheBefore);
    });

    it('is logged for each resource', async () => {
      const { context, services } = await createPhoneWithStaleCache();
      server.setHandler(handleRequest, timeoutMs);

      await refreshContent(context);

      expect(services.logger.messages.toSorted()).toEqual(
        [
          'buildings',
          'calendar:2026',
          'calendar:2027',
          'catalog:2026',
          'exams:2026',
          'quests',
          'restaurants',
        ].map((key) => `Refresh of ${key} failed: ${logText}.`),
      );
    });
  },
);

it('retries each refused request on the next open, with its cursor', async () => {
  const { context } = await createPhoneWithStaleCache();
  server.setHandler((response) => response.writeHead(429).end());
  await refreshContent(context);
  const urls: unknown[] = [];
  server.setHandler((response, request) => {
    urls.push(request.url);
    serveContent(response, request);
  });

  await refreshContent(context);

  expect(urls.toSorted()).toEqual([
    '/buildings?updated_since=c1',
    '/calendar?academic_year=2026',
    '/calendar?academic_year=2027',
    '/courses?academic_year=2026&updated_since=c1',
    '/exams?academic_year=2026&updated_since=c1',
    '/quests?updated_since=c1',
    '/restaurants?updated_since=c1',
  ]);
});

describe('createApiClient', () => {
  const request = { path: '/', isValidBody: Array.isArray };

  it('refuses a body over the size limit before it ends', async () => {
    server.setHandler((response) => response.write(' '.repeat(2000)));

    const result = await server.apiClient.getJson({ ...request, maxBodyBytes: 1000 });

    expect(result).toEqual({ kind: 'invalid_body', reason: 'too_large' });
  });

  it('reports the download progress', async () => {
    server.setHandler((response) => response.end('[1,2,3]'));
    const reports: unknown[] = [];

    await server.apiClient.getJson({
      ...request,
      onProgress: (progress) => reports.push(progress),
    });

    expect(reports.at(-1)).toEqual({ loadedBytes: 7, totalBytes: 7 });
  });
});
