import { buildRegistration } from '@campus/domain/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, waitForDerivedState } from '../../../../test/render-app';
import { createTestServices } from '../../../../test/test-services';
import { listRegistrations } from '../../../data/registrations/registration-repository';

function renderReminders(services: ReturnType<typeof createTestServices>) {
  const registrations = [buildRegistration()];
  return renderApp({ path: '/course-reminders/2026%3AGB40601', services, registrations });
}

it('asks for permission at the first reminder', async () => {
  const services = createTestServices();
  services.notifications.permission = 'undetermined';
  const { user } = await renderReminders(services);
  expect(services.notifications.promptCount).toBe(0);
  await user.press(await screen.findByRole('checkbox', { name: '10 min before' }));
  await waitFor(() => expect(services.notifications.promptCount).toBe(1));
});

it('saves the offset and shows a banner when permission is denied', async () => {
  const services = createTestServices();
  services.notifications.permission = 'denied';
  const { user } = await renderReminders(services);
  await user.press(await screen.findByRole('checkbox', { name: '10 min before' }));
  expect(await screen.findByText('1 / 5')).toBeOnTheScreen();
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

it('deselects the offset when the save fails', async () => {
  const { services, context, user } = await renderReminders(createTestServices());
  const offsetChip = await screen.findByRole('checkbox', { name: '10 min before' });
  await waitForDerivedState(context);
  services.sql.failStatementAt(1);
  await user.press(offsetChip);
  await screen.findByText(/^Couldn’t save/);
  expect(await screen.findByText('0 / 5')).toBeOnTheScreen();
});

it('saves both offsets when the second is pressed before the first is stored', async () => {
  const { context, user } = await renderReminders(createTestServices());
  await screen.findByText('0 / 5');
  // An open transaction holds the only connection, so both saves wait for its commit.
  const transaction = await context.personalDatabase.startTransaction().execute();
  await user.press(screen.getByRole('checkbox', { name: '10 min before' }));
  await user.press(screen.getByRole('checkbox', { name: '30 min before' }));
  await transaction.commit().execute();
  await waitFor(async () =>
    expect(await listRegistrations(context.personalDatabase)).toMatchObject([
      { reminderOffsets: [10, 30] },
    ]),
  );
});

it('deselects both offsets when two pending saves fail', async () => {
  const { services, context, user } = await renderReminders(createTestServices());
  await screen.findByText('0 / 5');
  services.sql.setFault(({ statement }) =>
    statement.startsWith('replace into "registrations"') ? new Error('disk is full') : null,
  );
  const transaction = await context.personalDatabase.startTransaction().execute();
  await user.press(screen.getByRole('checkbox', { name: '10 min before' }));
  await user.press(screen.getByRole('checkbox', { name: '30 min before' }));
  await transaction.commit().execute();
  expect(await screen.findByText('0 / 5')).toBeOnTheScreen();
});

it('offers the exact-alarm permission', async () => {
  const services = createTestServices();
  services.notifications.hasExactAlarmPermission = false;
  const { user } = await renderReminders(services);
  await user.press(await screen.findByRole('checkbox', { name: '10 min before' }));
  await user.press(await screen.findByRole('button', { name: 'Allow' }));
  expect(services.notifications.hasExactAlarmPermission).toBe(true);
});
