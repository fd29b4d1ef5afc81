import { toInstant } from '@campus/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';

import { launchApp, renderApp } from '../../../test/render-app';
import { createTestServices, type TestServices } from '../../../test/test-services';
import { readSettings } from '../../data/settings/settings';

// At the default time, 09:52, this trip is due at the default stop, Area 3, at 10:00.
const NEXT_TRIP_ID = 'clockwise-weekday-0950';

function renderBus(prepare: (services: TestServices) => void = () => {}) {
  const services = createTestServices();
  prepare(services);
  return renderApp({ path: '/bus', services });
}

function delayNextTrip({ bus }: TestServices) {
  bus.setTripDelay(NEXT_TRIP_ID, 240);
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

describe('the board', () => {
  it('says that a stop without a feed has no live delays', async () => {
    await renderBus();
    expect(await screen.findByText('Live delays aren’t available for this stop.')).toBeVisible();
  });

  it("names the timetable's date", async () => {
    await renderBus();
    expect(await screen.findByText('Kanto Railway timetable of Jan 2022')).toBeVisible();
  });

  it('offers to choose a home stop', async () => {
    await renderBus();
    expect(await findButton(/Choose your home stop/)).toBeVisible();
  });

  it('omits that offer once a home stop is set', async () => {
    await renderApp({ path: '/bus', settings: { homeStopName: 'つくばセンター' } });
    await screen.findByText('Kanto Railway timetable of Jan 2022');
    expect(screen.queryByText('Choose your home stop')).toBeNull();
  });

  it('shows a canceled bus', async () => {
    await renderBus(({ bus }) => bus.cancelTrip(NEXT_TRIP_ID));
    expect(await findButton(/10:00.*Canceled/)).toBeVisible();
  });

  it('labels a feed that is over 2 minutes old', async () => {
    await renderBus((services) => {
      delayNextTrip(services);
      services.bus.setFeedTimestamp(toInstant('2027-01-26', '09:49'));
    });
    expect(await screen.findByText('Delays may be outdated')).toBeVisible();
  });

  it('counts down in hours to a bus that is 60 minutes away', async () => {
    await renderBus(({ clock }) => clock.setNow(toInstant('2027-01-26', '05:10')));
    expect(await findButton(/6:10.*1 h 0 min/)).toBeVisible();
  });

  it('says when service has ended', async () => {
    await renderBus(({ clock }) => clock.setNow(toInstant('2027-01-26', '23:30')));
    expect(await screen.findByText('No more buses today')).toBeVisible();
  });

  it('says when the timetable has expired', async () => {
    await renderBus(({ clock }) => clock.setNow(toInstant('2051-01-10', '09:00')));
    expect(await screen.findByText('This timetable has expired')).toBeVisible();
  });

  it('does not claim to show scheduled times when the timetable has expired', async () => {
    await renderBus(({ clock }) => clock.setNow(toInstant('2051-01-10', '09:00')));
    await screen.findByText('This timetable has expired');
    expect(screen.queryByText('Scheduled times')).toBeNull();
  });

  it('does not suggest another stop when the timetable has expired', async () => {
    await renderBus(({ clock }) => clock.setNow(toInstant('2051-01-10', '09:00')));
    await screen.findByText('This timetable has expired');
    expect(screen.queryByText('Try another stop nearby.')).toBeNull();
  });

  it("opens an alert's detail", async () => {
    const { user } = await renderBus(({ bus }) =>
      bus.addAlert({
        informedEntity: [{ routeId: 'clockwise' }],
        headerText: { translation: [{ text: 'Detour' }] },
        descriptionText: { translation: [{ text: 'Buses use Keyaki Street.' }] },
      }),
    );
    await user.press(await findButton('Detour'));
    expect(await screen.findByText('Buses use Keyaki Street.')).toBeOnTheScreen();
  });

  it('shows later buses on request', async () => {
    const { user } = await renderBus();
    await user.press(await findButton(/Campus Loop, clockwise.*Show later buses/));
    expect(await findButton(/12:50/)).toBeVisible();
  });

  it('records the quest action for today', async () => {
    const { context } = await renderBus();
    const selectActions = context.personalDatabase.selectFrom('questActions').selectAll();
    await waitFor(async () =>
      expect(await selectActions.execute()).toMatchObject([{ subjectId: '2027-01-26' }]),
    );
  });
});

describe('faults', () => {
  it.each([
    { kind: 'timeout' },
    { kind: 'http_status', status: 503 },
    { kind: 'invalid_body', reason: 'not_json' },
  ] as const)('shows scheduled times after a $kind failure', async (failure) => {
    await renderBus(({ bus }) => bus.setFailure(failure));
    await screen.findByText('Showing scheduled times. They may be outdated.');
    expect(await findButton(/10:00.*Scheduled/)).toBeVisible();
  });

  it('recovers on Retry', async () => {
    const { services, user } = await renderBus(({ bus }) => bus.setFailure({ kind: 'network' }));
    const retryButton = await findButton('Retry');
    services.bus.setFailure(null);
    delayNextTrip(services);

    await user.press(retryButton);

    expect(await screen.findByText('4 min late')).toBeVisible();
  });

  it('shows the bundled schedule on a first launch offline', async () => {
    await renderBus(({ network }) => network.setOnline(false));
    expect(await findButton(/10:00.*Scheduled/)).toBeVisible();
  });

  it('shows the last board after a relaunch offline', async () => {
    const { services } = await renderBus(delayNextTrip);
    await screen.findByText('4 min late');
    await screen.unmount();
    services.network.setOnline(false);

    await launchApp(services, '/bus');

    expect(await screen.findByText('4 min late')).toBeVisible();
  });
});

describe('the stop picker', () => {
  it('shows the board of a stop that is found by search', async () => {
    const { user } = await renderBus();
    await user.press(await findButton('Find a stop'));
    await user.type(await screen.findByRole('searchbox'), 'ichi');

    await user.press(await findButton(/^Ichinoya Dormitory/));

    expect(
      await screen.findByRole('radio', { name: 'Ichinoya Dormitory', checked: true }),
    ).toBeVisible();
  });

  it('stores a favourite', async () => {
    const { context, user } = await renderApp({ path: '/bus-stops' });
    await user.press(await findButton('Add Kasuga Area to favorites'));
    await findButton('Remove Kasuga Area from favorites');
    expect(await readSettings(context.personalDatabase)).toMatchObject({
      favoriteStopNames: ['筑波大学春日エリア前'],
    });
  });

  it('sets only the home stop when that is its purpose', async () => {
    const { context, user } = await renderApp({ path: '/home-stop' });
    await user.press(await screen.findByRole('radio', { name: /^Kasuga Area/ }));
    await waitFor(async () =>
      expect(await readSettings(context.personalDatabase)).toMatchObject({
        homeStopName: '筑波大学春日エリア前',
        selectedStopName: null,
      }),
    );
  });
});

describe('the nearest stop', () => {
  it('is selected from the position', async () => {
    const { user } = await renderBus();
    await user.press(await findButton('Show the nearest stop'));
    expect(await screen.findByRole('radio', { name: 'Area 1', checked: true })).toBeVisible();
  });

  it('needs the location permission', async () => {
    const { user } = await renderBus(({ location }) => {
      location.permission = 'denied';
    });
    await user.press(await findButton('Show the nearest stop'));
    expect(await screen.findByText('Location access is off')).toBeOnTheScreen();
  });
});

describe('trip detail', () => {
  it('shows the predicted arrival at the terminus', async () => {
    const { user } = await renderBus(delayNextTrip);
    await user.press(await findButton(/4 min late/));
    expect(await screen.findByText('10:29')).toBeVisible();
  });

  it('says that an unknown trip is not in the timetable', async () => {
    await renderApp({ path: '/bus-trip?tripId=unknown&serviceDate=2027-01-26' });
    expect(await screen.findByText('This bus isn’t in the timetable')).toBeVisible();
  });
});

describe('the 30 s refresh', () => {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  async function renderLoadedBus() {
    const app = await renderBus(delayNextTrip);
    await screen.findByText('4 min late');
    return app;
  }

  async function countRequestsDuring({ bus }: TestServices, durationMs: number) {
    bus.requests.length = 0;
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
    return bus.requests.filter((method) => method === 'fetchDepartures').length;
  }

  it('requests the departures twice a minute while the tab is visible', async () => {
    const { services } = await renderLoadedBus();
    expect(await countRequestsDuring(services, 61_000)).toBe(2);
  });

  it('stops while another tab is selected', async () => {
    const { services, user } = await renderLoadedBus();
    await user.press(screen.getByRole('tab', { name: 'More' }));
    expect(await countRequestsDuring(services, 61_000)).toBe(0);
  });

  it('stops in the background', async () => {
    const { services } = await renderLoadedBus();
    await act(() => services.device.setInForeground(false));
    expect(await countRequestsDuring(services, 61_000)).toBe(0);
  });

  it('refreshes at once on return to the foreground', async () => {
    const { services } = await renderLoadedBus();
    await act(() => services.device.setInForeground(false));
    services.bus.setTripDelay(NEXT_TRIP_ID, 420);

    await act(() => services.device.setInForeground(true));

    expect(await screen.findByText('7 min late')).toBeVisible();
  });
});
