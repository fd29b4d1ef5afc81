export { CrashScreen as ErrorBoundary } from '../features/shell/failure-screens';
export { RootLayout as default } from '../features/shell/root-layout';

// A screen opened from a notification or the widget has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
