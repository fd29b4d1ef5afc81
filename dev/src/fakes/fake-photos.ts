import type { Photos } from '@campus/mobile/src/platform/photos/photos';

import type { Conditions } from '../conditions';
import { createPersistedStore, type Persistence } from '../persistence';
import type { Store } from '../store';
import { requestPermission } from './request-permission';
import { drawSamplePhoto } from './sample-photo';

const DATA_URI_PREFIX = 'data:image/jpeg;base64,';

/** The camera and the library both return the same drawn photo. */
export function createFakePhotos(conditions: Store<Conditions>, persistence: Persistence): Photos {
  const dataUris = createPersistedStore<Record<string, string | undefined>>(
    'photos',
    {},
    persistence,
  );

  return {
    getPermission: async () => conditions.getState().photoPermission,
    async pickPhoto() {
      if (requestPermission(conditions, 'photoPermission') !== 'granted') {
        return { kind: 'permission_denied' };
      }
      const photoPath = `photos/${crypto.randomUUID()}.jpg`;
      dataUris.update({ [photoPath]: drawSamplePhoto() });
      return { kind: 'picked', photoPath };
    },
    // A seeded event can name a photo that was never picked.
    getPhotoUri: (photoPath) => dataUris.getState()[photoPath] ?? drawSamplePhoto(),
    listPhotoPaths: async () =>
      Object.entries(dataUris.getState()).flatMap(([photoPath, uri]) => (uri ? [photoPath] : [])),
    async readPhoto(photoPath) {
      const dataUri = dataUris.getState()[photoPath];
      if (!dataUri) throw new Error(`No photo is stored at ${photoPath}.`);
      return Uint8Array.fromBase64(dataUri.slice(DATA_URI_PREFIX.length));
    },
    writePhoto: async (photoPath, bytes) =>
      dataUris.update({ [photoPath]: DATA_URI_PREFIX + bytes.toBase64() }),
    deletePhoto: async (photoPath) => dataUris.update({ [photoPath]: undefined }),
  };
}
