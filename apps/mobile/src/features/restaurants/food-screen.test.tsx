import type { Restaurant } from '@campus/domain/restaurants/restaurant';
import { buildCourse, buildRegistration, buildSchedule } from '@campus/domain/test/builders';
import { buildDailyHours, BUILDING_3A, buildRestaurant } from '@campus/domain/test/map-builders';
import { toInstant } from '@campus/domain/time';
import { act, screen } from '@testing-library/react-native';

import { FailingMapView } from '../../../test/fakes/fake-map-view';
import { renderApp } from '../../../test/render-app';
import { createTestServices, type TestServices } from '../../../test/test-services';

const CAFE = buildRestaurant({ name: 'Cafe', cuisine: 'cafe', priceBand: 2, note: 'Has Wi-Fi.' });
const DISTANT_RAMEN = buildRestaurant({
  name: 'Noodle House',
  cuisine: 'ramen',
  lat: 36.075,
  hours: [
    { day: 2, open: '11:00', close: '14:00' },
    { day: 2, open: '18:00', close: '02:00' },
  ],
});

function createServices(restaurants: Restaurant[] = [CAFE, DISTANT_RAMEN]): TestServices {
  const services = createTestServices();
  services.sharedData.restaurants.publish(restaurants);
  services.sharedData.buildings.publish([BUILDING_3A]);
  return services;
}

async function renderFood(services = createServices(), room?: string | null) {
  const schedules = [buildSchedule(['fall_C'], { 2: [2, 3] })];
  const registrations =
    room === undefined ? [] : [buildRegistration({ course: buildCourse({ schedules, room }) })];
  const app = await renderApp({ path: '/food', services, registrations });
  await screen.findByText('2 places');
  return app;
}

describe('restaurant card', () => {
  it('opens from a pin', async () => {
    const { user } = await renderFood();

    await user.press(screen.getByRole('button', { name: 'Map pin: Cafe' }));

    expect(await screen.findByText('Has Wi-Fi.')).toBeOnTheScreen();
  });

  it("opens from a row with today's split hours", async () => {
    const { user } = await renderFood();

    await user.press(screen.getByText('Noodle House'));

    expect(await screen.findByText('11:00–14:00\n18:00–2:00 next day')).toBeOnTheScreen();
  });

  it('opens directions to the restaurant', async () => {
    const { user, services } = await renderFood();
    await user.press(screen.getByText('Cafe'));

    await user.press(await screen.findByRole('button', { name: 'Directions' }));

    expect(services.device.openedDirections).toEqual([{ lat: 36.11045, lng: 140.10125 }]);
  });

  it('returns to the list when closed', async () => {
    const { user } = await renderFood();
    await user.press(screen.getByText('Cafe'));

    await user.press(await screen.findByRole('button', { name: 'Close' }));

    expect(await screen.findByText('2 places')).toBeOnTheScreen();
  });
});

describe('map', () => {
  it('expands a cluster into its pins', async () => {
    const neighbor = buildRestaurant({ name: 'Neighbor', lat: 36.1106 });
    const { user } = await renderFood(createServices([CAFE, neighbor]));

    await user.press(screen.getByRole('button', { name: '2 places here. Zoom in' }));

    expect(await screen.findAllByRole('button', { name: /^Map pin/ })).toHaveLength(2);
  });

  it('links the attribution to the licence', async () => {
    const { user, services } = await renderFood();

    await user.press(screen.getByRole('link', { name: '© OpenStreetMap contributors' }));

    expect(services.device.openedUrls).toEqual(['https://www.openstreetmap.org/copyright']);
  });

  it('keeps the list when the tiles fail', async () => {
    await renderFood({ ...createServices(), MapView: FailingMapView });

    expect(await screen.findByText('The map couldn’t load')).toBeOnTheScreen();
    expect(screen.getByText('Noodle House')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('filters by cuisine', async () => {
    const { user } = await renderFood();
    await user.press(screen.getByRole('button', { name: 'Cuisine' }));

    await user.press(await screen.findByRole('checkbox', { name: 'Ramen' }));

    expect(await screen.findByRole('button', { name: 'Show 1 place' })).toBeOnTheScreen();
  });

  it('restores the list from the no-match state', async () => {
    const { user } = await renderFood();
    await user.press(screen.getByRole('button', { name: 'Price' }));
    await user.press(await screen.findByRole('checkbox', { name: '¥¥¥ A treat' }));
    await user.press(screen.getByRole('button', { name: 'Show 0 places' }));

    await user.press(await screen.findByRole('button', { name: 'Clear filters' }));

    expect(await screen.findByText('2 places')).toBeOnTheScreen();
  });

  it('drops a restaurant from "open now" at its closing minute', async () => {
    const breakfast = buildRestaurant({
      name: 'Breakfast',
      hours: buildDailyHours('07:00', '10:00'),
    });
    const { user, services } = await renderFood(createServices([CAFE, breakfast]));
    await user.press(screen.getByRole('checkbox', { name: 'Open now' }));
    await screen.findByText('2 places open now');

    await act(async () => services.clock.setNow(toInstant('2027-01-26', '10:00')));

    expect(await screen.findByText('1 place open now')).toBeOnTheScreen();
  });
});

describe('lunch that fits', () => {
  it('keeps the reachable restaurant, with its time to eat', async () => {
    const { user } = await renderFood(createServices(), '3A204');

    await user.press(screen.getByRole('checkbox', { name: 'Lunch that fits' }));

    expect(await screen.findByText('48 min to eat')).toBeOnTheScreen();
    expect(screen.queryByText('Noodle House')).not.toBeOnTheScreen();
  });

  it.each([
    [undefined, 'It needs a class before and after lunch, and today doesn’t have both.'],
    [null, 'Information Theory has no room yet.'],
    ['研究室', '“研究室”, the room of Information Theory, isn’t on the map.'],
  ])('explains why it does not apply when the room is %s', async (room, expectedText) => {
    const { user } = await renderFood(createServices(), room);

    await user.press(screen.getByRole('checkbox', { name: 'Lunch that fits' }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('location', () => {
  it('is not requested on opening', async () => {
    const { services } = await renderFood();

    expect(services.location.requestCount).toBe(0);
  });

  it('appears after the locate button', async () => {
    const { user } = await renderFood();

    await user.press(screen.getByRole('button', { name: 'Show my location' }));

    expect(await screen.findByRole('img', { name: 'Your location' })).toBeOnTheScreen();
  });

  it('gives travel times at once when it is already granted', async () => {
    const services = createServices();
    services.location.permission = 'granted';

    await renderFood(services);

    expect(await screen.findByLabelText('2 min by bicycle')).toBeOnTheScreen();
  });

  it.each([
    [{ kind: 'permission_denied' }, 'Location access is off'],
    [{ kind: 'unavailable' }, 'Couldn’t find your location'],
    [
      { kind: 'found', coordinates: { lat: 35.68, lng: 139.77 } },
      'You’re outside the area of the map',
    ],
  ] as const)('explains the result %j', async (result, expectedText) => {
    const { user, services } = await renderFood();
    services.location.result = result;

    await user.press(screen.getByRole('button', { name: 'Show my location' }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('network', () => {
  it('keeps the cached list offline, with its date', async () => {
    const { services } = await renderFood();

    await act(async () => services.network.setOnline(false));

    expect(await screen.findByText('Showing data from Jan 26.')).toBeOnTheScreen();
    expect(screen.getByText('Noodle House')).toBeOnTheScreen();
  });

  it('retries a failed first download', async () => {
    const services = createServices();
    services.sharedData.setFailure({ kind: 'network' });
    const { user } = await renderApp({ path: '/food', services });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    services.sharedData.setFailure(null);

    await user.press(retryButton);

    expect(await screen.findByText('2 places')).toBeOnTheScreen();
  });
});
