import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { toPermissionStatus } from '../phone-permission';
import type { PhotoPickResult, Photos, PhotoSource } from './photos';

const PHOTO_DIRECTORY_NAME = 'photos';
// A photo of a handout or a blackboard stays legible at this size.
const MAX_PHOTO_SIZE = { maxWidth: 2048, maxHeight: 2048 };
const JPEG_QUALITY = 0.8;

function getPhotoFile(photoPath: string): File {
  return new File(Paths.document, photoPath);
}

function createPhotoDirectory(): Directory {
  const directory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  return directory;
}

/** Encoding the image again also drops its metadata, which includes the position. */
async function storeResizedCopy(sourceUri: string): Promise<string> {
  const image = await ImageManipulator.manipulate(sourceUri, MAX_PHOTO_SIZE).renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  const photoPath = `${PHOTO_DIRECTORY_NAME}/${randomUUID()}.jpg`;
  createPhotoDirectory();
  await new File(uri).move(getPhotoFile(photoPath));
  return photoPath;
}

async function pickPhoto(source: PhotoSource): Promise<PhotoPickResult> {
  if (source === 'camera') {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { kind: 'permission_denied' };
  }
  const launchPicker =
    source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launchPicker({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) return { kind: 'canceled' };

  const photoPath = await storeResizedCopy(asset.uri);
  // A `file:` URI is the picker's full-size copy in the app's cache. Any other is the original.
  if (asset.uri.startsWith('file:')) new File(asset.uri).delete();
  return { kind: 'picked', photoPath };
}

export const phonePhotos: Photos = {
  // The system's library picker runs outside the app and needs no permission.
  getPermission: async (source) =>
    source === 'camera'
      ? toPermissionStatus(await ImagePicker.getCameraPermissionsAsync())
      : 'granted',
  pickPhoto,
  getPhotoUri: (photoPath) => getPhotoFile(photoPath).uri,
  listPhotoPaths: async () =>
    createPhotoDirectory()
      .list()
      .map((file) => `${PHOTO_DIRECTORY_NAME}/${file.name}`),
  readPhoto: (photoPath) => getPhotoFile(photoPath).bytes(),
  writePhoto: async (photoPath, bytes) => {
    createPhotoDirectory();
    await getPhotoFile(photoPath).write(bytes);
  },
  deletePhoto: async (photoPath) => {
    const file = getPhotoFile(photoPath);
    if (file.exists) file.delete();
  },
};
