import { buildAssignment } from '@campus/domain/test/builders';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderApp } from './render-app';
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
