import type { Course } from '@campus/domain/courses/course';
import { buildCourse, buildRegistration, buildSchedule } from '@campus/domain/test/builders';
import { DAY_MS } from '@campus/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/render-app';
import type { PersonalData } from '../../../../test/seed';
import { seedCatalog } from '../../../../test/seed-catalog';
import { createTestServices } from '../../../../test/test-services';
import { getAppContext, type AppContext } from '../../../data/app-context';
import { listRegistrations } from '../../../data/registrations/registration-repository';

const theory = buildCourse();
const exercises = buildCourse({
  code: 'FG20204',
  titleEn: 'Information Exercises',
  schedules: [buildSchedule(['fall_C'], { 2: [3] })],
});
const biology = buildCourse({
  code: 'EB00001',
  titleEn: 'Biology',
  credits: 1,
  room: '5C216',
  schedules: [buildSchedule(['fall_C'], { 2: [5] })],
});
const springAlgebra = buildCourse({
  code: 'FA01611',
  titleEn: 'Algebra',
  schedules: [buildSchedule(['spring_A'], { 1: [1] })],
});
const CATALOG = [theory, exercises, biology, springAlgebra];
const WITH_THEORY = { registrations: [buildRegistration({ course: theory })] };

function createServices(courses: Course[] = CATALOG) {
  const services = createTestServices();
  services.sharedData.courses.publish(courses);
  return services;
}

async function searchFor(text: string, data: PersonalData = {}, services = createServices()) {
  const app = await renderApp({ path: '/course-search', services, ...data });
  await fireEvent.changeText(screen.getByRole('searchbox'), text);
  return app;
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function waitForRegisteredCodes(context: AppContext, expected: string[]): Promise<void> {
  await waitFor(async () => {
    const registrations = await listRegistrations(context.personalDatabase);
    expect(registrations.map(({ course }) => course.code)).toEqual(expected);
  });
}

describe('adding', () => {
  it('registers a result', async () => {
    const { user, context } = await searchFor('theory');

    await user.press(await findButton('Add Information Theory'));

    await waitForRegisteredCodes(context, ['GB40601']);
  });

  it('warns of a conflict on the result', async () => {
    await searchFor('exercises', WITH_THEORY);

    expect(await screen.findByText('Clashes with Information Theory')).toBeVisible();
  });

  it('replaces the conflicting course on request', async () => {
    const { user, context } = await searchFor('exercises', WITH_THEORY);
    await user.press(await findButton('Add Information Exercises'));

    await user.press(await findButton('Replace'));

    await waitForRegisteredCodes(context, ['FG20204']);
  });

  it('restores the replaced course on undo', async () => {
    const { user, context } = await searchFor('exercises', WITH_THEORY);
    await user.press(await findButton('Add Information Exercises'));
    await user.press(await findButton('Replace'));

    await user.press(await findButton('Undo'));

    await waitForRegisteredCodes(context, ['GB40601']);
  });

  it('warns of a room too far from the previous class', async () => {
    const services = createServices();
    services.sharedData.buildings.publish([
      { id: '3a', name: '3A', nameEn: null, lat: 36.11, lng: 140.1, roomPrefixes: ['3A'] },
      { id: '5c', name: '5C', nameEn: null, lat: 36.1, lng: 140.1, roomPrefixes: ['5C'] },
    ]);
    const registrations = [buildRegistration({ course: theory, typedRoom: '3A204' })];

    await searchFor('biology', { registrations, settings: { travelMode: 'walk' } }, services);

    expect(await screen.findByText(/^\d+ min from Information Theory/)).toBeVisible();
  });
});

describe('filters', () => {
  it('offers to search without filters when the selected term has no match', async () => {
    const { user } = await searchFor('algebra');

    await user.press(await findButton('Search without filters'));

    expect(await findButton('Add Algebra')).toBeVisible();
  });

  it('starts from the day and period of the route', async () => {
    await renderApp({ path: '/course-search?day=2&period=5', services: createServices() });

    expect(await screen.findByText('1 course')).toBeVisible();
    expect(await findButton('Add Biology')).toBeVisible();
  });

  it('lists only courses that fit the free slots', async () => {
    const { user } = await searchFor('', WITH_THEORY);

    await user.press(screen.getByRole('checkbox', { name: 'Free slots only' }));

    expect(await screen.findByText('1 course')).toBeVisible();
    expect(await findButton('Add Biology')).toBeVisible();
  });

  it('filters by credits', async () => {
    const { user } = await searchFor('');
    await user.press(await findButton('Credits'));

    await user.press(await screen.findByRole('radio', { name: '2.0 credits' }));

    expect(await screen.findByText('2 courses')).toBeVisible();
  });
});

it('does not render a remaining row again on a keystroke', async () => {
  await searchFor('information ');
  const propsBefore = (await findButton('Add Information Theory')).props;

  await fireEvent.changeText(screen.getByRole('searchbox'), 'information th');
  await screen.findByText('1 course');

  // Every render of the row's button creates a new style array.
  expect((await findButton('Add Information Theory')).props.style).toBe(propsBefore.style);
});

describe('catalog states', () => {
  it('shows progress during the first download', async () => {
    const services = createServices();
    const resumeResponses = services.sharedData.pauseResponses();

    await searchFor('theory', {}, services);

    expect(await screen.findByRole('progressbar', { name: 'Catalog download' })).toBeVisible();
    resumeResponses();
    expect(await findButton('Add Information Theory')).toBeVisible();
  });

  it('downloads the catalog when the connection returns', async () => {
    const services = createServices();
    services.network.setOnline(false);
    await searchFor('theory', {}, services);
    await screen.findByText('Connect to get the catalog');

    await act(() => services.network.setOnline(true));

    expect(await findButton('Add Information Theory')).toBeVisible();
  });

  it('retries a failed first download', async () => {
    const services = createServices();
    services.sharedData.setFailure({ kind: 'timeout' });
    const { user } = await searchFor('theory', {}, services);
    await screen.findByText('Couldn’t get the catalog');
    services.sharedData.setFailure(null);

    await user.press(await findButton('Retry'));

    expect(await findButton('Add Information Theory')).toBeVisible();
  });

  it('says that the year is not published', async () => {
    await searchFor('theory', {}, createServices([]));

    expect(await screen.findByText('No AY 2026 catalog yet')).toBeVisible();
  });

  it('searches the saved copy and names its date when a refresh fails', async () => {
    const services = createServices();
    await seedCatalog(await getAppContext(services), CATALOG);
    services.clock.setNow(services.clock.getNow() + 8 * DAY_MS);
    services.sharedData.setFailure({ kind: 'http_status', status: 503 });

    await searchFor('theory', {}, services);

    expect(await findButton('Add Information Theory')).toBeVisible();
    expect(await screen.findByText('Showing data from Jan 26.')).toBeVisible();
  });
});
