import type { Language } from '@campus/domain/language';

import type { Unsubscribe } from '../subscription';

export type Device = {
  /** Japanese when the device prefers it to English, otherwise English. */
  getLanguage: () => Language;
  /** Minutes east of UTC: 540 in Japan. */
  getUtcOffsetMinutes: () => number;
  getAppVersion: () => string;
  createUuid: () => string;
  isInForeground: () => boolean;
  subscribeToForeground: (listener: (isInForeground: boolean) => void) => Unsubscribe;
  /** Applies the theme to native views: the keyboard, pickers and the root background. */
  setColorScheme: (colorScheme: 'light' | 'dark' | 'system') => void;
  hideSplashScreen: () => void;
  playHaptic: (kind: 'selection' | 'success' | 'warning') => void;
  openSystemSettings: () => Promise<void>;
  openInAppBrowser: (url: string) => Promise<void>;
  /** Opens the system's map app with walking directions. */
  openDirections: (destination: { lat: number; lng: number }) => Promise<void>;
};
