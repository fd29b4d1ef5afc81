import { buildCalendar, buildCourse } from '@campus/domain/test/builders';
import { DAY_MS, toInstant } from '@campus/domain/time';

import { createHeadlessServices, type HeadlessServices } from '../../../test/headless-services';
import { seedContext, type PersonalData } from '../../../test/seed';
import { readCalendars } from '../../data/calendar/calendars';
import { findCourse } from '../../data/catalog/catalog-repository';
import { readQuests } from '../../data/content/content-repository';
import { getRefreshStore } from '../../data/content/refresh-status';
import { refreshCatalog } from './refresh-catalog';
import { refreshContent } from './refresh-content';

const QUEST = {
  id: 'q',
  title: '初',
  titleEn: null,
  metric: 'add_course',
  target: 1,
  points: 5,
} as const;

async function createPhone(data?: PersonalData) {
  const services = createHeadlessServices();
  services.sharedData.courses.publish([buildCourse()]);
  services.sharedData.quests.publish([QUEST]);
  return { services, context: await seedContext(services, data) };
}

function listRequests({ sharedData }: HeadlessServices, endpoint: string) {
  return sharedData.requests.filter((request) => request.endpoint === endpoint);
}

it('downloads an absent catalog', async () => {
  const { context } = await createPhone();

  await refreshContent(context);

  expect(await findCourse(context.cacheDatabase, '2026:GB40601')).toMatchObject({
    title: '情報理論',
  });
});

it('stores a small collection with the time of its download', async () => {
  const { context } = await createPhone();

  await refreshContent(context);

  expect(await readQuests(context.cacheDatabase)).toMatchObject({
    items: [QUEST],
    fetchedAt: toInstant('2027-01-26', '09:52'),
  });
});

it.each([
  ['exactly 7 days', 7 * DAY_MS, 1],
  ['over 7 days', 7 * DAY_MS + 1, 2],
])(
  'requests a catalog again only after 7 days: %s old',
  async (_description, ageMs, expectedRequestCount) => {
    const { context, services } = await createPhone();
    await refreshContent(context);
    services.clock.setNow(services.clock.getNow() + ageMs);

    await refreshContent(context);

    expect(listRequests(services, 'courses')).toHaveLength(expectedRequestCount);
  },
);

it('refreshes a new catalog on request, from its cursor', async () => {
  const { context, services } = await createPhone();
  await refreshContent(context);

  await refreshCatalog(context, 2026, { isForced: true });

  expect(listRequests(services, 'courses').map(({ cursor }) => cursor)).toEqual([null, '1.1']);
});

it('checks the small collections on each open', async () => {
  const { context, services } = await createPhone();
  await refreshContent(context);

  await refreshContent(context);

  expect(listRequests(services, 'quests')).toHaveLength(2);
});

it('finds a catalog that was published since the last open', async () => {
  const { context, services } = await createPhone();
  await refreshCatalog(context, 2027);
  services.sharedData.courses.publish([buildCourse({ academicYear: 2027 })]);

  await refreshCatalog(context, 2027);

  expect(await findCourse(context.cacheDatabase, '2027:GB40601')).not.toBeNull();
});

it('downloads the catalogs of the current and the selected year', async () => {
  const termSelection = { academicYear: 2025, term: 'fall_A', selectedOn: '2027-01-26' } as const;
  const { context, services } = await createPhone({ settings: { termSelection } });

  await refreshContent(context);

  expect(listRequests(services, 'courses').map(({ academicYear }) => academicYear)).toEqual([
    2026, 2025,
  ]);
});

it('stores the next calendar once it is published', async () => {
  const { context, services } = await createPhone();
  services.sharedData.publishCalendar(buildCalendar({ academicYear: 2027 }));

  await refreshContent(context);

  expect((await readCalendars(context)).map(({ academicYear }) => academicYear)).toEqual([
    2026, 2027,
  ]);
});

it('makes no request while offline', async () => {
  const { context, services } = await createPhone();
  services.network.setOnline(false);

  await refreshContent(context);

  expect(services.sharedData.requests).toEqual([]);
});

it('joins two overlapping refreshes into one download', async () => {
  const { context, services } = await createPhone();

  await Promise.all([refreshContent(context), refreshContent(context)]);

  expect(listRequests(services, 'courses')).toHaveLength(1);
});

it('publishes the progress of a catalog download', async () => {
  const { context } = await createPhone();
  const store = getRefreshStore(context);
  const statuses: unknown[] = [];
  store.subscribe(() => statuses.push(store.getStatus('catalog:2026')));

  await refreshCatalog(context, 2026);

  expect(statuses).toEqual([
    { kind: 'refreshing', progress: 0 },
    { kind: 'refreshing', progress: 1 },
    { kind: 'idle' },
  ]);
});
