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
    // iOS is `inactive` under a system dialog or Control Center, with the app still on screen.
    isInForeground: () => AppState.currentState !== 'background',
    subscribeToForeground: (listener) => {
      const subscription = AppState.addEventListener('change', (state) => {
        if (state !== 'inactive') listener(state === 'active');
      });
      return () => subscription.remove();
    },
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
