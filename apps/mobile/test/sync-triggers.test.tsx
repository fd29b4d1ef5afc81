import { HOUR_MS } from '@campus/domain/time';
import { act, screen } from '@testing-library/react-native';

import { listAssignments } from '../src/data/assignments/assignments';
import { runBackgroundJobs } from '../src/jobs/background-jobs';
import { buildLmsItem, seedLinkedContext } from './lms-seed';
import { launchApp } from './render-app';
import { createTestServices } from './test-services';

/** Links an account with an empty list, then lists "Report 5" on manaba. */
async function seedUnsyncedItem() {
  const services = createTestServices();
  const context = await seedLinkedContext(services, []);
  services.lms.setItems([buildLmsItem({ title: 'Report 5' })]);
  return { services, context };
}

/** The app starts its jobs in the frame after its first one. */
function waitForLaunchJobs(): Promise<void> {
  return act(() => new Promise((resolve) => requestAnimationFrame(resolve)));
}

it('syncs at launch', async () => {
  const { services } = await seedUnsyncedItem();

  await launchApp(services, '/deadlines');

  expect(await screen.findByText('Report 5')).toBeVisible();
});

it('syncs when the network returns', async () => {
  const { services } = await seedUnsyncedItem();
  services.network.setOnline(false);
  await launchApp(services, '/deadlines');
  await waitForLaunchJobs();

  await act(() => services.network.setOnline(true));

  expect(await screen.findByText('Report 5')).toBeVisible();
});

it.each([
  { elapsedHours: 2, expectedCount: 0 },
  { elapsedHours: 3, expectedCount: 1 },
])(
  'stores $expectedCount new items in a background run after $elapsedHours hours',
  async ({ elapsedHours, expectedCount }) => {
    const { services, context } = await seedUnsyncedItem();
    services.clock.setNow(services.clock.getNow() + elapsedHours * HOUR_MS);

    await runBackgroundJobs(services);

    expect(await listAssignments(context.personalDatabase)).toHaveLength(expectedCount);
  },
);
