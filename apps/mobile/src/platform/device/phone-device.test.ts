import { Appearance, AppState, Linking, Platform } from 'react-native';

import { createFakeClock } from '../../../test/fakes/fake-clock';
import { createPhoneDevice } from './phone-device';

const mockGetLocales = jest.fn();

jest.mock('expo-localization', () => ({ getLocales: () => mockGetLocales() }));

const device = createPhoneDevice(createFakeClock(0), { logError: jest.fn() });

it.each([
  [['ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['zh', 'ja', 'en'], 'ja'],
  [['fr'], 'en'],
])('selects for the device languages %j the language %s', (languageCodes, expectedLanguage) => {
  mockGetLocales.mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));

  expect(device.getLanguage()).toBe(expectedLanguage);
});

it('does not report a system dialog as leaving the foreground', () => {
  const listener = jest.fn();
  device.subscribeToForeground(listener);
  const handleChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  for (const state of ['inactive', 'background', 'active'] as const) handleChange?.(state);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('does not report a closed system dialog as returning to the foreground', () => {
  const listener = jest.fn();
  device.subscribeToForeground(listener);
  const handleChange = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];

  for (const state of ['inactive', 'active'] as const) handleChange?.(state);

  expect(listener).not.toHaveBeenCalled();
});

it("returns native views to the system's colour scheme", () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  device.setColorScheme('system');

  expect(setColorScheme).toHaveBeenCalledWith('auto');
});

it("opens walking directions in the platform's map app", async () => {
  await device.openDirections({ lat: 36.11, lng: 140.1 });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=36.11,140.1&dirflg=w',
      android:
        'https://www.google.com/maps/dir/?api=1&destination=36.11%2C140.1&travelmode=walking',
    }),
  );
});
