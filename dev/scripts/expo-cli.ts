import { fileURLToPath } from 'node:url';

type ExpoOptions = { cwd: string; preferLocal: boolean; env: Record<string, string> };

export const PREVIEW_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const MOBILE_DIRECTORY = fileURLToPath(new URL('../../apps/mobile', import.meta.url));

/** Options that run the Expo CLI in `projectDirectory` without any network access. */
export function createExpoOptions(projectDirectory: string): ExpoOptions {
  return {
    cwd: projectDirectory,
    preferLocal: true,
    // Without EXPO_UNSTABLE_HEADLESS, `expo start` downloads React Native DevTools.
    env: { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' },
  };
}
