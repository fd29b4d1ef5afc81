import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';

import { buildCalendar, buildCourse } from '@campus/domain/test/builders';
import { buildExam } from '@campus/domain/test/content-builders';
import { DAY_MS } from '@campus/domain/time';
import { createApiClient, type ApiClient } from '@campus/mobile/src/data/api/api-client';
import { getAppContext, type AppContext } from '@campus/mobile/src/data/app-context';
import { createHttpSharedDataSource } from '@campus/mobile/src/data/content/http-shared-data-source';
import { refreshContent } from '@campus/mobile/src/jobs/content-refresh/refresh-content';
import { createHeadlessServices } from '@campus/mobile/test/headless-services';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

type Handler = (response: ServerResponse, request: IncomingMessage) => void;

const TIMEOUT_MS = 1000;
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

function sendSnapshot(response: ServerResponse, items: unknown[]): void {
  response.end(JSON.stringify({ items, deletedIds: [], cursor: 'c1', isFullSnapshot: true }));
}

const serveContent: Handler = (response, request) => {
  const { pathname, searchParams } = new URL(request.url ?? '', baseUrl);
  if (pathname !== '/calendar') sendSnapshot(response, [ITEM_BY_PATH[pathname]]);
  else if (searchParams.get('academic_year') === '2026')
    response.end(JSON.stringify(buildCalendar()));
  else response.writeHead(404).end();
};

const FAULTS: [name: string, logText: string, handler: Handler][] = [
  ['no response', 'timeout', () => {}],
  ['a stalled body', 'timeout', (response) => response.write('{"items":[')],
  ['HTTP 403', 'HTTP 403', (response) => response.writeHead(403).end('{}')],
  ['HTTP 503', 'HTTP 503', (response) => response.writeHead(503).end()],
  [
    'a captive portal',
    'invalid body (not_json)',
    (response) => response.end('<html>Sign in</html>'),
  ],
  ['a truncated body', 'invalid body (not_json)', (response) => response.end('{"items":[{"id"')],
  [
    'a connection closed during the body',
    'network error',
    (response) => response.write('{"items":[', () => response.destroy()),
  ],
  [
    'an item of the wrong shape',
    'invalid body (schema_mismatch)',
    (response) => sendSnapshot(response, [{ id: 1 }]),
  ],
];

let server: Server;
let baseUrl: string;
let handleRequest: Handler;

beforeEach(async () => {
  handleRequest = serveContent;
  server = createServer((request, response) => handleRequest(response, request));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (typeof address !== 'object' || !address) throw new Error('The server has no TCP address.');
  baseUrl = `http://127.0.0.1:${address.port}`;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

/** Returns a phone that downloaded everything eight days ago. */
async function createPhoneWithStaleCache() {
  const { getJson } = createApiClient(baseUrl);
  const apiClient: ApiClient = {
    getJson: (request) => getJson({ ...request, timeoutMs: TIMEOUT_MS }),
  };
  const services = {
    ...createHeadlessServices(),
    sharedData: createHttpSharedDataSource(apiClient),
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

describe.each(FAULTS)('%s on every endpoint', (_name, logText, faultHandler) => {
  it('keeps the cached data', async () => {
    const { context } = await createPhoneWithStaleCache();
    const cacheBefore = await readCache(context);
    handleRequest = faultHandler;

    await refreshContent(context);

    expect(await readCache(context)).toEqual(cacheBefore);
  });

  it('is logged for each resource', async () => {
    const { context, services } = await createPhoneWithStaleCache();
    handleRequest = faultHandler;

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
});

it('retries each refused request on the next open, with its cursor', async () => {
  const { context } = await createPhoneWithStaleCache();
  handleRequest = (response) => response.writeHead(429).end();
  await refreshContent(context);
  const urls: unknown[] = [];
  handleRequest = (response, request) => {
    urls.push(request.url);
    serveContent(response, request);
  };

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
    handleRequest = (response) => response.write(' '.repeat(2000));

    const result = await createApiClient(baseUrl).getJson({ ...request, maxBodyBytes: 1000 });

    expect(result).toEqual({ kind: 'invalid_body', reason: 'too_large' });
  });

  it('reports the download progress', async () => {
    handleRequest = (response) => response.end('[1,2,3]');
    const reports: unknown[] = [];

    await createApiClient(baseUrl).getJson({
      ...request,
      onProgress: (progress) => reports.push(progress),
    });

    expect(reports.at(-1)).toEqual({ loadedBytes: 7, totalBytes: 7 });
  });
});
