import { buildAssignment } from '@campus/domain/test/builders';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getAppContext } from '../src/data/app-context';
import { launchApp, renderApp, waitForDerivedState } from './render-app';
import { createTestServices } from './test-services';

async function launchFromNotification() {
  const services = createTestServices();
  services.notifications.launchPath = '/assignment/assignment-1';
  await renderApp({ services, assignments: [buildAssignment({ title: 'Report 4' })] });
}

it('opens the item of the notification that launched the app', async () => {
  await launchFromNotification();

  expect(await screen.findByDisplayValue('Report 4')).toBeVisible();
});

it('has the tabs behind the item of the notification that launched the app', async () => {
  await launchFromNotification();
  await screen.findByDisplayValue('Report 4');

  await act(() => router.back());

  expect(await screen.findByRole('tab', { name: 'Timetable', selected: true })).toBeVisible();
});

it("opens a notification's tab without a second tab navigator", async () => {
  const { services } = await renderApp({ path: '/settings' });

  await act(() => services.notifications.tap('/deadlines'));

  await screen.findByRole('tab', { name: 'Deadlines', selected: true });
  expect(
    screen.getAllByRole('tab', { name: 'Timetable', includeHiddenElements: true }),
  ).toHaveLength(1);
});

it("opens a notification's tab from another tab", async () => {
  const { services } = await renderApp();

  await act(() => services.notifications.tap('/deadlines'));

  expect(await screen.findByRole('tab', { name: 'Deadlines', selected: true })).toBeVisible();
});

it('shows the timetable while cache.db fails to open', async () => {
  const services = createTestServices();
  services.sql.setFault(({ databaseName }) =>
    databaseName === 'cache.db' ? new Error('database or disk is full') : null,
  );

  await renderApp({ services });

  expect(await screen.findByRole('tab', { name: 'Timetable', selected: true })).toBeVisible();
});

describe('a first launch offline', () => {
  async function continueAsGuestOffline() {
    const services = createTestServices();
    services.network.setOnline(false);
    await launchApp(services);
    await userEvent.press(await screen.findByRole('button', { name: 'Continue as guest' }));
    await screen.findByRole('tab', { name: 'Timetable', selected: true });
    return services;
  }

  it('shows the current term from the bundled calendar', async () => {
    await continueAsGuestOffline();

    expect(screen.getByRole('button', { name: /Fall C/ })).toBeVisible();
  });

  it('logs no error', async () => {
    const services = await continueAsGuestOffline();

    await waitForDerivedState(await getAppContext(services));

    expect(services.logger.messages).toEqual([]);
  });
});

it('shows the timetable while the calendar request has no response', async () => {
  const services = createTestServices();
  const fetchCalendar = jest.spyOn(services.sharedData, 'fetchCalendar');
  fetchCalendar.mockReturnValue(new Promise(() => {}));

  await renderApp({ services });

  await waitFor(() => expect(fetchCalendar).toHaveBeenCalled());
  expect(screen.getByRole('button', { name: 'Tuesday, Period 3, empty' })).toBeVisible();
});

it('applies the stored theme to native views', async () => {
  const services = createTestServices();
  const setColorScheme = jest.spyOn(services.device, 'setColorScheme');

  await renderApp({ services, settings: { theme: 'dark' } });

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

it('logs a refused request for bus departures', async () => {
  const services = createTestServices();
  services.bus.setFailure({ kind: 'http_status', status: 403 });

  await renderApp({ services, path: '/bus' });

  await waitFor(() =>
    expect(services.logger.messages).toContain('Query realtime/departures failed: HTTP 403'),
  );
});
