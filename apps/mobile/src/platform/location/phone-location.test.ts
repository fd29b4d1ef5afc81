import { createPhoneLocation } from './phone-location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const nativeModule = jest.requireMock('expo-location');
const location = createPhoneLocation({ logError: jest.fn() });

beforeEach(() => {
  jest.useFakeTimers();
  nativeModule.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
});
afterEach(() => jest.useRealTimers());

it('returns the coordinates', async () => {
  nativeModule.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 36.11, longitude: 140.1 },
  });

  expect(await location.getPosition()).toEqual({
    kind: 'found',
    coordinates: { lat: 36.11, lng: 140.1 },
  });
});

it('reports a refused permission', async () => {
  nativeModule.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await location.getPosition()).toEqual({ kind: 'permission_denied' });
});

it('is unavailable when location services are off', async () => {
  nativeModule.getCurrentPositionAsync.mockRejectedValue(
    new Error('Location services are disabled'),
  );

  expect(await location.getPosition()).toEqual({ kind: 'unavailable' });
});

it('is unavailable when no position arrives within 15 seconds', async () => {
  nativeModule.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));

  const result = location.getPosition();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await result).toEqual({ kind: 'unavailable' });
});
