import type { AppContext } from '../data/app-context';
import { deleteUnusedPhotos } from '../data/events/event-photos';

const cleanedContexts = new WeakSet<AppContext>();

/**
 * Deletes the photos left by an edit or a restore that the system ended. Only the first call of a
 * process does so: later, a photo without an event can belong to an open editor or a running restore.
 */
export async function deleteOrphanedPhotos(context: AppContext): Promise<void> {
  if (cleanedContexts.has(context)) return;
  cleanedContexts.add(context);
  await deleteUnusedPhotos(context, await context.services.photos.listPhotoPaths());
}
