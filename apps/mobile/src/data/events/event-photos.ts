import { useQuery } from '@tanstack/react-query';

import type { PhotoPickResult, PhotoSource } from '../../platform/photos/photos';
import type { AppContext } from '../app-context';
import { useServices } from '../app-context-hooks';
import { listEvents } from './events';

const PHOTO_SOURCES: readonly PhotoSource[] = ['camera', 'library'];

/** Returns the sources that only the system settings can allow. They are read on each app open. */
export function useDeniedPhotoSources(): PhotoSource[] {
  const { photos } = useServices();
  const { data: deniedSources = [] } = useQuery({
    queryKey: ['permissions', 'photos'],
    queryFn: async () => {
      const statuses = await Promise.all(
        PHOTO_SOURCES.map((source) => photos.getPermission(source)),
      );
      return PHOTO_SOURCES.filter((_source, index) => statuses[index] === 'denied');
    },
  });
  return deniedSources;
}

export async function pickPhoto(
  context: AppContext,
  source: PhotoSource,
): Promise<PhotoPickResult> {
  const result = await context.services.photos.pickPhoto(source);
  if (result.kind === 'permission_denied') context.changes.emit(['permissions']);
  return result;
}

/** Deletes each of `photoPaths` that no stored event refers to. */
export async function deleteUnusedPhotos(
  context: AppContext,
  photoPaths: readonly string[],
): Promise<void> {
  if (photoPaths.length === 0) return;
  const events = await listEvents(context.personalDatabase);
  const unusedPaths = photoPaths.filter(
    (path) => !events.some((event) => event.photoPath === path),
  );
  await Promise.all(unusedPaths.map((path) => context.services.photos.deletePhoto(path)));
}
