import type { Settings } from '@campus/domain/settings';
import { isJapanOffset } from '@campus/domain/time';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { getLanguage } from '../i18n/formatters';
import { I18nProvider } from '../i18n/i18n-provider';
import type { Services } from '../services';
import { UiProvider } from '../ui/ui-provider';

type Props = { services: Services; settings: Settings; children: ReactNode };

/** Applies the language, the theme and the time zone label. */
export function AppearanceProvider({ services, settings, children }: Props) {
  const { device, DateTimePicker, textScale } = services;
  // The system's language and time zone can change only while the app is in the background.
  const language = useSyncExternalStore(device.subscribeToForeground, () =>
    getLanguage(settings, device),
  );
  const utcOffsetMinutes = useSyncExternalStore(
    device.subscribeToForeground,
    device.getUtcOffsetMinutes,
  );
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = settings.theme === 'system' ? systemColorScheme : settings.theme;

  useEffect(() => device.setColorScheme(settings.theme), [device, settings.theme]);
  useEffect(() => device.hideSplashScreen(), [device]);

  return (
    <I18nProvider language={language} isDeviceInJapan={isJapanOffset(utcOffsetMinutes)}>
      <UiProvider
        colorScheme={colorScheme}
        textScale={textScale}
        DateTimePicker={DateTimePicker}
        playHaptic={device.playHaptic}
      >
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </UiProvider>
    </I18nProvider>
  );
}
