import { buildAssignment, buildEvent } from '@campus/domain/test/builders';

import { createHeadlessServices } from '../../test/headless-services';
import { seedContext } from '../../test/seed';
import { runOpenJobs } from './open-jobs';

it('deletes at launch the photos that no event refers to', async () => {
  const services = createHeadlessServices();
  await services.photos.writePhoto('photos/saved.jpg', Uint8Array.of(1));
  await services.photos.writePhoto('photos/orphaned.jpg', Uint8Array.of(2));
  const context = await seedContext(services, {
    events: [buildEvent({ photoPath: 'photos/saved.jpg' })],
  });

  await runOpenJobs(context);

  expect(await services.photos.listPhotoPaths()).toEqual(['photos/saved.jpg']);
});

it("keeps an open editor's photo when the app returns from the camera", async () => {
  const services = createHeadlessServices();
  const context = await seedContext(services);
  await runOpenJobs(context);
  await services.photos.pickPhoto('camera');

  await runOpenJobs(context);

  expect(await services.photos.listPhotoPaths()).toEqual(['photos/picked-1.jpg']);
});

it('schedules reminders while cache.db fails to open', async () => {
  const services = createHeadlessServices();
  services.sql.setFault(({ databaseName }) =>
    databaseName === 'cache.db' ? new Error('database or disk is full') : null,
  );
  const context = await seedContext(services, {
    settings: { homeStopName: 'つくばセンター', isLeaveReminderEnabled: true },
    assignments: [buildAssignment({ reminderOffsets: [60] })],
  });

  await runOpenJobs(context);

  expect(services.notifications.listPending()).toHaveLength(1);
});
