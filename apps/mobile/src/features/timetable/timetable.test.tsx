import { BUILDING_3A, BUILDING_7A } from '@campus/domain/test/map-builders';
import {
  buildCourse,
  buildEvent,
  buildRegistration,
  buildSchedule,
} from '@campus/domain/test/builders';
import { toInstant } from '@campus/domain/time';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { launchApp, renderApp, waitForDerivedState } from '../../../test/render-app';
import { seedContext } from '../../../test/seed';
import { createTestServices } from '../../../test/test-services';

const registration = buildRegistration({ typedRoom: '3A202' });
const TUESDAY_CELL = 'Tuesday, Periods 3–4, Information Theory, 3A202';

function createServicesAt(date, time) {
  const services = createTestServices({ now: toInstant(date, time) });
  services.sharedData.buildings.publish([BUILDING_3A, BUILDING_7A]);
  return services;
}

describe('grid', () => {
  it('reads a cell as day, periods, course and room', async () => {
    await renderApp({ registrations: [registration] });

    expect(screen.getByRole('button', { name: TUESDAY_CELL })).toBeVisible();
  });

  it('labels a substitute day in its header', async () => {
    await renderApp({ services: createServicesAt('2027-01-13', '08:00') });

    expect(
      screen.getByRole('button', { name: 'Wednesday, Jan 13, Today, Monday’s timetable' }),
    ).toBeVisible();
  });

  it('says that a course does not meet on a holiday', async () => {
    const course = buildCourse({ schedules: [buildSchedule(['fall_C'], { 1: [3] })] });
    await renderApp({
      registrations: [buildRegistration({ course })],
      services: createServicesAt('2027-01-12', '08:00'),
    });

    expect(
      screen.getByRole('button', { name: /^Monday, Period 3, .*Does not meet on this date$/ }),
    ).toBeVisible();
  });

  it('labels a canceled class in its cell', async () => {
    await renderApp({
      registrations: [{ ...registration, attendance: { '2027-01-26': 'canceled' } }],
    });

    expect(
      screen.getByRole('button', { name: 'Tuesday, Periods 3–4, Information Theory, Canceled' }),
    ).toHaveTextContent(/Canceled/);
  });

  it('opens one screen on a double tap', async () => {
    const { user } = await renderApp({ registrations: [registration] });
    const cell = screen.getByRole('button', { name: TUESDAY_CELL });

    await act(async () => {
      await fireEvent.press(cell);
      await fireEvent.press(cell);
    });
    await user.press(await screen.findByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('tab', { name: 'Timetable' })).toBeVisible();
  });

  it('offers both a course and the event that overlaps it', async () => {
    const events = [buildEvent({ title: 'Quiz', startTime: '12:15', endTime: '13:30' })];
    const { user } = await renderApp({ registrations: [registration], events });

    await user.press(screen.getByRole('button', { name: `${TUESDAY_CELL}, also Quiz` }));

    expect(await screen.findByRole('button', { name: /^Quiz/ })).toBeOnTheScreen();
  });

  it('shows the dated events of the next week', async () => {
    const events = [buildEvent({ recurrence: { kind: 'once', date: '2027-02-02' } })];
    const { user } = await renderApp({ events });

    await user.press(screen.getByRole('button', { name: 'More actions' }));
    await user.press(await screen.findByRole('button', { name: 'Next week' }));

    expect(
      await screen.findByRole('button', { name: /Tuesday, Period 6, Band practice/ }),
    ).toBeVisible();
  });

  it('shows the term chosen in the picker', async () => {
    const { user } = await renderApp({ registrations: [registration] });

    await user.press(screen.getByRole('button', { name: 'Fall C' }));
    await user.press(await screen.findByRole('radio', { name: /Fall A/ }));

    expect(await screen.findByRole('button', { name: 'Tuesday, Period 3, empty' })).toBeVisible();
  });

  it('moves to the new date when midnight passes', async () => {
    const { services } = await renderApp({ services: createServicesAt('2027-01-26', '23:59') });

    await act(() => services.clock.advanceMinutes(1));

    expect(screen.getByText('Wed, Jan 27 · Week 4')).toBeVisible();
  });

  it('draws after a cold start with at most 10 SQL statements and no catalog read', async () => {
    const installedServices = createTestServices();
    await seedContext(installedServices, {
      registrations: [registration],
      settings: { homeStopName: '平砂学生宿舎前' },
    });
    const services = { ...installedServices };
    services.sharedData.pauseResponses();
    services.sql.statements.length = 0;
    // The jobs start on the frame after the first one.
    const frameSpy = jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0);

    await launchApp(services);
    await screen.findByRole('button', { name: TUESDAY_CELL });
    frameSpy.mockRestore();

    const statements = services.sql.statements.map(({ statement }) => statement);
    expect(statements.length).toBeLessThanOrEqual(10);
    expect(statements.join()).not.toMatch(/"course(s|_\w+)"/);
  });
});

describe('week swipe', () => {
  async function swipeWeek(translationX: number, state: State = State.END): Promise<void> {
    await act(() =>
      fireGestureHandler(getByGestureTestId('week-swipe'), [
        { translationX, state: State.ACTIVE },
        { translationX, state },
      ]),
    );
  }

  it.each([
    { translationX: -120, expectedText: 'Feb 1–6 · Week 5' },
    { translationX: 120, expectedText: 'Jan 18–23 · Week 3' },
    { translationX: -40, expectedText: 'Tue, Jan 26 · Week 4' },
  ])('shows "$expectedText" after $translationX points', async ({ translationX, expectedText }) => {
    await renderApp();

    await swipeWeek(translationX);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('keeps the week when the system cancels the gesture', async () => {
    await renderApp();

    await swipeWeek(-120, State.CANCELLED);

    expect(screen.getByText('Tue, Jan 26 · Week 4')).toBeVisible();
  });

  it('returns to this week', async () => {
    const { user } = await renderApp();
    await swipeWeek(-120);

    await user.press(await screen.findByRole('button', { name: 'Back to this week' }));

    expect(screen.getByText('Tue, Jan 26 · Week 4')).toBeVisible();
  });
});

describe('next-class card', () => {
  it('counts down to the next class', async () => {
    await renderApp({
      registrations: [registration],
      services: createServicesAt('2027-01-26', '11:57'),
    });

    expect(
      screen.getByRole('button', { name: /Information Theory.*3A202.*18.*min.*12:15/ }),
    ).toBeVisible();
  });

  it('names an earlier bus after a cancellation', async () => {
    const services = createServicesAt('2027-01-26', '11:20');
    await renderApp({
      services,
      registrations: [registration],
      settings: { homeStopName: 'つくばセンター' },
    });
    await screen.findByText('Take the 11:50 bus');

    services.bus.cancelTrip('counterclockwise-weekday-1150');
    await act(() => services.device.setInForeground(false));
    await act(() => services.device.setInForeground(true));

    expect(await screen.findByText('Disruption: take the 11:40 bus')).toBeVisible();
  });

  it('schedules a reminder to leave for that bus', async () => {
    const { services, context } = await renderApp({
      services: createServicesAt('2027-01-26', '11:20'),
      registrations: [registration],
      settings: { homeStopName: 'つくばセンター', isLeaveReminderEnabled: true },
    });
    await screen.findByText('Take the 11:50 bus');

    await waitForDerivedState(context);

    expect(services.notifications.listPending()[0]).toMatchObject({
      fireAt: toInstant('2027-01-26', '11:40'),
      title: 'Time to leave',
      body: 'The 11:50 bus from Tsukuba Center (Campus Loop, counterclockwise) is the last one in time for Information Theory',
      path: '/agenda?date=2027-01-26',
    });
  });
});

describe('agenda', () => {
  it('lists a Sunday event', async () => {
    await renderApp({
      path: '/agenda',
      events: [buildEvent({ recurrence: { kind: 'once', date: '2027-01-31' } })],
    });

    expect(screen.getByRole('button', { name: /Band practice/ })).toBeVisible();
  });

  it('offers the notification permission to a student who was never asked', async () => {
    const services = createTestServices();
    services.notifications.permission = 'undetermined';
    const { user } = await renderApp({ services, path: '/agenda', registrations: [registration] });

    await user.press(await screen.findByRole('button', { name: 'Turn on' }));

    await waitFor(() => expect(services.notifications.promptCount).toBe(1));
  });

  it('lists the registration deadline', async () => {
    await renderApp({ path: '/agenda?date=2027-01-15' });

    expect(await screen.findByRole('link', { name: /Fall C registration closes/ })).toBeVisible();
  });

  it('is the target of the registration deadline notice', async () => {
    const { services, context } = await renderApp({
      services: createServicesAt('2027-01-14', '12:00'),
      registrations: [registration],
    });

    await waitForDerivedState(context);

    expect(services.notifications.listPending()).toMatchObject([
      { fireAt: toInstant('2027-01-14', '20:00'), path: '/agenda?date=2027-01-15' },
    ]);
  });

  it('names the route and the alighting stop of the bus to the first class', async () => {
    await renderApp({
      path: '/agenda',
      services: createServicesAt('2027-01-26', '11:20'),
      registrations: [registration],
      settings: { homeStopName: 'つくばセンター' },
    });

    const name = /11:50.*Campus Loop, counterclockwise.*To .+ · \d+ min walk/;
    expect(await screen.findByRole('button', { name })).toBeVisible();
  });

  it('warns of a tight transfer', async () => {
    const course = buildCourse({
      code: 'X',
      room: '7A106',
      schedules: [buildSchedule(['fall_C'], { 2: [5] })],
    });
    await renderApp({
      path: '/agenda',
      services: createServicesAt('2027-02-09', '09:00'),
      registrations: [registration, buildRegistration({ course })],
    });

    expect(await screen.findByText('21 min by bicycle, 15 min break')).toBeVisible();
  });

  it('opens from a tapped notification', async () => {
    const { services } = await renderApp();

    await act(() => services.notifications.tap('/agenda?date=2027-01-13'));

    await waitFor(() => expect(screen.getByRole('heading', { name: 'Agenda' })).toBeVisible());
  });
});
