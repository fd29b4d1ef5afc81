import { File, Paths } from 'expo-file-system';

import { phonePhotos } from './phone-photos';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'uuid-1' }));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const imagePicker = jest.requireMock('expo-image-picker');
const { manipulate } = jest.requireMock('expo-image-manipulator').ImageManipulator;
const RESIZED_BYTES = new Uint8Array([255, 216]);

function writeCacheFile(name: string, bytes: Uint8Array): { uri: string } {
  const file = new File(Paths.cache, name);
  file.writeSync(bytes);
  return { uri: file.uri };
}

beforeEach(async () => {
  jest.resetAllMocks();
  for (const photoPath of await phonePhotos.listPhotoPaths())
    await phonePhotos.deletePhoto(photoPath);
  imagePicker.launchImageLibraryAsync.mockResolvedValue({
    assets: [writeCacheFile('picked.heic', new Uint8Array(100))],
  });
  const image = { saveAsync: async () => writeCacheFile('resized.jpg', RESIZED_BYTES) };
  manipulate.mockReturnValue({ renderAsync: async () => image });
});

it("returns a path relative to the app's storage", async () => {
  expect(await phonePhotos.pickPhoto('library')).toEqual({
    kind: 'picked',
    photoPath: 'photos/uuid-1.jpg',
  });
});

it('stores the resized copy', async () => {
  await phonePhotos.pickPhoto('library');

  expect([...(await phonePhotos.readPhoto('photos/uuid-1.jpg'))]).toEqual([255, 216]);
});

it('limits both sides to 2048 pixels', async () => {
  await phonePhotos.pickPhoto('library');

  expect(manipulate.mock.lastCall[1]).toEqual({ maxWidth: 2048, maxHeight: 2048 });
});

it("deletes the picker's full-size copy", async () => {
  await phonePhotos.pickPhoto('library');

  expect(new File(Paths.cache, 'picked.heic').exists).toBe(false);
});

it('reports a canceled picker', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phonePhotos.pickPhoto('library')).toEqual({ kind: 'canceled' });
});

it('reports a refused camera permission', async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await phonePhotos.pickPhoto('camera')).toEqual({ kind: 'permission_denied' });
});

it('lists a written photo by its relative path', async () => {
  await phonePhotos.writePhoto('photos/restored.jpg', RESIZED_BYTES);

  expect(await phonePhotos.listPhotoPaths()).toEqual(['photos/restored.jpg']);
});

it('accepts the deletion of an absent photo', async () => {
  await expect(phonePhotos.deletePhoto('photos/absent.jpg')).resolves.toBeUndefined();
});
