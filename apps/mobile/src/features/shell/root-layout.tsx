import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useTheme } from '../../ui/theme';
import { useAppLifecycle } from './use-app-lifecycle';

// These slide up but stay in the stack, so that a screen opened from one is pushed as usual.
const TASK_ROUTES = new Set([
  'assignment/[id]',
  'assignment/new',
  'bus-stops',
  'course-editor',
  'course-search',
  'event/[id]',
  'event/new',
  'home-stop',
  'import-courses',
  'import-rooms',
  'lms-link',
]);

export function RootLayout() {
  const { colorScheme, colors } = useTheme();
  useAppLifecycle();

  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background, card: colors.surface },
  };

  // ExpoRoot provides insets of its own, which are zero outside a phone.
  return (
    <SafeAreaProvider>
      <ThemeProvider value={navigationTheme}>
        <Stack
          screenOptions={({ route }) => ({
            headerShown: false,
            animation: TASK_ROUTES.has(route.name) ? 'slide_from_bottom' : 'default',
          })}
        />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
