import type { Device } from '@campus/mobile/src/platform/device/device';

import type { Conditions } from '../conditions';
import { subscribeToValue, type Store } from '../store';

export type DeviceActivity = {
  isSplashScreenVisible: boolean;
  /** The last request that would leave the app on a phone. The control panel shows it. */
  externalRequest: { description: string; url: string | null } | null;
};

export function createFakeDevice(
  conditions: Store<Conditions>,
  activity: Store<DeviceActivity>,
): Device {
  async function recordRequest(description: string, url: string | null): Promise<void> {
    activity.update({ externalRequest: { description, url } });
  }

  return {
    getLanguage: () =>
      conditions.getState().language ?? (navigator.language.startsWith('ja') ? 'ja' : 'en'),
    getUtcOffsetMinutes: () => conditions.getState().utcOffsetMinutes,
    getAppVersion: () => '1.0.0',
    createUuid: () => crypto.randomUUID(),
    isInForeground: () => conditions.getState().isInForeground,
    subscribeToForeground: (listener) =>
      subscribeToValue(conditions, ({ isInForeground }) => isInForeground, listener),
    setColorScheme(colorScheme) {
      document.documentElement.style.colorScheme = colorScheme === 'system' ? '' : colorScheme;
    },
    hideSplashScreen: () => activity.update({ isSplashScreenVisible: false }),
    // A computer has no haptic engine.
    playHaptic: () => {},
    openSystemSettings: () => recordRequest('System settings', null),
    openInAppBrowser: (url) => recordRequest('In-app browser', url),
    openDirections: ({ lat, lng }) => recordRequest(`Directions to ${lat}, ${lng}`, null),
  };
}
