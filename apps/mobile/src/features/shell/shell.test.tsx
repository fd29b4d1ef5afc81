import { screen } from '@testing-library/react-native';

import { buildAssignment } from '@campus/domain/test/builders';
import { toInstant } from '@campus/domain/time';

import { launchApp, renderApp } from '../../../test/render-app';
import { createTestServices } from '../../../test/test-services';

it('counts overdue and due-today assignments on the Deadlines tab', async () => {
  await renderApp({
    assignments: [
      buildAssignment({ id: 'overdue', dueAt: toInstant('2027-01-25', '23:59') }),
      buildAssignment({ id: 'today', dueAt: toInstant('2027-01-26', '23:59') }),
      buildAssignment({ id: 'tomorrow', dueAt: toInstant('2027-01-27', '00:00') }),
    ],
  });

  expect(
    await screen.findByRole('tab', { name: 'Deadlines, 2 overdue or due today' }),
  ).toBeVisible();
});

it('selects the pressed tab', async () => {
  const { user } = await renderApp();

  await user.press(screen.getByRole('tab', { name: 'More' }));

  expect(await screen.findByRole('tab', { name: 'More', selected: true })).toBeVisible();
});

it('leads from an unknown route to the timetable', async () => {
  const { user } = await renderApp({ path: '/unknown' });

  await user.press(screen.getByRole('button', { name: 'Open the timetable' }));

  expect(await screen.findByRole('tab', { name: 'Timetable', selected: true })).toBeVisible();
});

it('keeps a personal database that fails to open', async () => {
  const services = createTestServices();
  services.sql.setFault(() => new Error('file is not a database'));

  await launchApp(services);

  expect(screen.getByText('Couldn’t open your data')).toBeVisible();
  expect(services.sql.deletedDatabases).toEqual([]);
});
