import { buildEvent } from '@campus/domain/test/builders';

import { createHeadlessServices } from '../../../test/headless-services';
import { seedContext } from '../../../test/seed';
import { deleteEvent, saveEvent } from './events';

const event = buildEvent({ photoPath: 'photos/saved.jpg' });

async function seedEventWithPhoto() {
  const services = createHeadlessServices();
  await services.photos.writePhoto('photos/saved.jpg', Uint8Array.of(1));
  return { services, context: await seedContext(services, { events: [event] }) };
}

it('deletes the photo with its event', async () => {
  const { services, context } = await seedEventWithPhoto();

  await deleteEvent(context, event.id);

  expect(await services.photos.listPhotoPaths()).toEqual([]);
});

it('deletes a photo that is removed from its event', async () => {
  const { services, context } = await seedEventWithPhoto();

  await saveEvent(context, { ...event, photoPath: null });

  expect(await services.photos.listPhotoPaths()).toEqual([]);
});

it('keeps the photo of an edited event', async () => {
  const { services, context } = await seedEventWithPhoto();

  await saveEvent(context, { ...event, title: 'Rehearsal' });

  expect(await services.photos.listPhotoPaths()).toEqual(['photos/saved.jpg']);
});
