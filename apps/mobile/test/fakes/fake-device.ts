import type { Coordinates } from '@campus/domain/geography';
import type { Language } from '@campus/domain/language';

import type { Device } from '../../src/platform/device/device';
import { createEmitter } from '../../src/platform/subscription';

export type FakeDevice = Device & {
  language: Language;
  utcOffsetMinutes: number;
  haptics: string[];
  openedUrls: string[];
  openedDirections: Coordinates[];
  systemSettingsOpenCount: number;
  setInForeground: (isInForeground: boolean) => void;
};

export function createFakeDevice(): FakeDevice {
  const foregroundChanges = createEmitter<boolean>();
  let isInForeground = true;
  let uuidCount = 0;
  const device: FakeDevice = {
    language: 'en',
    utcOffsetMinutes: 540,
    haptics: [],
    openedUrls: [],
    openedDirections: [],
    systemSettingsOpenCount: 0,
    setInForeground(nextIsInForeground) {
      isInForeground = nextIsInForeground;
      foregroundChanges.emit(isInForeground);
    },
    getLanguage: () => device.language,
    getUtcOffsetMinutes: () => device.utcOffsetMinutes,
    getAppVersion: () => '1.0.0',
    createUuid: () => `uuid-${++uuidCount}`,
    isInForeground: () => isInForeground,
    subscribeToForeground: foregroundChanges.subscribe,
    setColorScheme: () => {},
    hideSplashScreen: () => {},
    playHaptic: (kind) => void device.haptics.push(kind),
    openSystemSettings: async () => void (device.systemSettingsOpenCount += 1),
    openInAppBrowser: async (url) => void device.openedUrls.push(url),
    openDirections: async (destination) => void device.openedDirections.push(destination),
  };
  return device;
}
