import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { readLmsLink } from '../../src/data/lms/lms-link-repository';
import { startLinkedManaba, type LinkedManaba } from '../manaba-services';
import { launchApp } from '../render-app';

let manaba: LinkedManaba;

beforeEach(async () => {
  manaba = await startLinkedManaba();
  await launchApp(manaba.services, '/deadlines');
  await waitForSyncRequest();
});

afterEach(() => manaba.mock.close());

/** Resolves once a sync has reached the mock and has ended. */
async function waitForSyncRequest(): Promise<void> {
  await waitFor(() => expect(manaba.mock.takeRequests()).not.toEqual([]));
  await waitFor(() => expect(screen.queryByText('Syncing with manaba…')).toBeNull());
}

async function pullToRefresh(): Promise<void> {
  const [refreshControl] = screen.container.queryAll(({ type }) => type === 'RCTRefreshControl');
  if (!refreshControl) throw new Error('The screen has no refresh control.');
  await fireEvent(refreshControl, 'refresh');
  await waitForSyncRequest();
}

it('acceptance check 7: pull to refresh shows a new manaba assignment with the synced badge and notifies once', async () => {
  manaba.mock.applyCommand({ kind: 'add_assignment', now: manaba.services.clock.getNow() });

  await pullToRefresh();
  await pullToRefresh();

  const row = await screen.findByRole('button', { name: /追加レポート1/ });
  expect(within(row).getByText('Synced')).toBeOnTheScreen();
  expect(manaba.services.notifications.presented).toMatchObject([
    { title: 'New assignment: 追加レポート1' },
  ]);
});

it('acceptance check 8: after a password change, the next sync sets auth_failed and shows the relink banner', async () => {
  manaba.mock.applyCommand({ kind: 'change_password' });

  await pullToRefresh();

  expect(await screen.findByText('Can’t sign in to manaba')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Relink' })).toBeOnTheScreen();
  expect(await readLmsLink(manaba.context.personalDatabase)).toMatchObject({
    syncState: 'auth_failed',
  });
});
