import { DEFAULT_SETTINGS } from '@campus/domain/settings';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppContextProvider, useServices } from '../data/app-context-hooks';
import { useSettings } from '../data/settings/settings-hooks';
import { StartupFailureScreen } from '../features/shell/failure-screens';
import type { Services } from '../services';
import { AppearanceProvider } from './appearance-provider';
import { startApp, type StartupResult } from './start-app';

function StoredAppearanceProvider({ children }: { children: ReactNode }) {
  return (
    <AppearanceProvider services={useServices()} settings={useSettings()}>
      {children}
    </AppearanceProvider>
  );
}

/** Renders `children`, the router, once the databases are open. The splash screen shows until then. */
export function App({ services, children }: { services: Services; children: ReactNode }) {
  const [startup, setStartup] = useState<StartupResult | null>(null);
  useEffect(() => void startApp(services).then(setStartup), [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          {startup?.kind === 'failed' && (
            <AppearanceProvider services={services} settings={DEFAULT_SETTINGS}>
              <StartupFailureScreen onRetry={() => void startApp(services).then(setStartup)} />
            </AppearanceProvider>
          )}
          {startup?.kind === 'ready' && (
            <AppContextProvider value={startup.context}>
              <QueryClientProvider client={startup.queryClient}>
                <StoredAppearanceProvider>{children}</StoredAppearanceProvider>
              </QueryClientProvider>
            </AppContextProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
