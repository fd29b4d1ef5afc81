import type { Coordinates } from '@campus/domain/geography';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { openBrowserAsync } from 'expo-web-browser';
import { Appearance, AppState, Linking, Platform } from 'react-native';

import type { Clock } from '../clock/clock';
import { getErrorMessage, type Logger } from '../logger/logger';
import type { Unsubscribe } from '../subscription';
import type { Device } from './device';

const HAPTIC_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

function getDirectionsUrl({ lat, lng }: Coordinates): string {
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=walking`;
}

// iOS is `inactive` under a system dialog or Control Center, with the app still on screen.
function isForegroundState(state: typeof AppState.currentState): boolean {
  return state !== 'background';
}

function subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
  let isInForeground = isForegroundState(AppState.currentState);
  const subscription = AppState.addEventListener('change', (state) => {
    if (isForegroundState(state) === isInForeground) return;
    isInForeground = !isInForeground;
    listener(isInForeground);
  });
  return () => subscription.remove();
}

export function createPhoneDevice(clock: Clock, logger: Logger): Device {
  return {
    getLanguage: () => {
      const preferredLocale = getLocales().find(
        ({ languageCode }) => languageCode === 'ja' || languageCode === 'en',
      );
      return preferredLocale?.languageCode === 'ja' ? 'ja' : 'en';
    },
    getUtcOffsetMinutes: () => -new Date(clock.getNow()).getTimezoneOffset(),
    getAppVersion: () => Constants.expoConfig?.version ?? '',
    createUuid: () => randomUUID(),
    isInForeground: () => isForegroundState(AppState.currentState),
    subscribeToForeground,
    setColorScheme: (colorScheme) =>
      Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme),
    hideSplashScreen: () => SplashScreen.hide(),
    playHaptic: (kind) => {
      HAPTIC_PLAYERS[kind]().catch((error: unknown) =>
        logger.logError(`Haptic "${kind}" failed: ${getErrorMessage(error)}`),
      );
    },
    openSystemSettings: () => Linking.openSettings(),
    openInAppBrowser: async (url) => {
      await openBrowserAsync(url);
    },
    openDirections: (destination) => Linking.openURL(getDirectionsUrl(destination)),
  };
}
