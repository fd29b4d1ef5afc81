import type { PermissionStatus } from '../permission';

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { kind: 'picked'; photoPath: string } | { kind: 'canceled' } | { kind: 'permission_denied' };

/** A `photoPath` has the form `photos/<uuid>.jpg`, relative to the app's storage. */
export type Photos = {
  getPermission: (source: PhotoSource) => Promise<PermissionStatus>;
  /** Asks for permission if needed, then stores a resized JPEG copy of the chosen photo. */
  pickPhoto: (source: PhotoSource) => Promise<PhotoPickResult>;
  getPhotoUri: (photoPath: string) => string;
  listPhotoPaths: () => Promise<string[]>;
  readPhoto: (photoPath: string) => Promise<Uint8Array>;
  writePhoto: (photoPath: string, bytes: Uint8Array) => Promise<void>;
  /** Succeeds when the photo is already absent. */
  deletePhoto: (photoPath: string) => Promise<void>;
};
