import type { PermissionStatus } from '../../src/platform/permission';
import type { Photos } from '../../src/platform/photos/photos';

export type FakePhotos = Photos & { permission: PermissionStatus; files: Map<string, Uint8Array> };

/** Picked photos are `photos/picked-1.jpg`, `photos/picked-2.jpg` and so on. */
export function createFakePhotos(): FakePhotos {
  let pickCount = 0;
  const photos: FakePhotos = {
    permission: 'granted',
    files: new Map(),
    getPermission: async () => photos.permission,
    async pickPhoto() {
      if (photos.permission === 'denied') return { kind: 'permission_denied' };
      pickCount += 1;
      const photoPath = `photos/picked-${pickCount}.jpg`;
      photos.files.set(photoPath, Uint8Array.of(0xff, 0xd8, pickCount));
      return { kind: 'picked', photoPath };
    },
    getPhotoUri: (photoPath) => `file:///container/${photoPath}`,
    listPhotoPaths: async () => [...photos.files.keys()],
    async readPhoto(photoPath) {
      const bytes = photos.files.get(photoPath);
      if (!bytes) throw new Error(`No photo is stored at ${photoPath}.`);
      return bytes;
    },
    writePhoto: async (photoPath, bytes) => void photos.files.set(photoPath, bytes),
    deletePhoto: async (photoPath) => void photos.files.delete(photoPath),
  };
  return photos;
}
