import { execa } from 'execa';

/** Runs the Expo CLI offline with release settings. Its output appears only in a failure. */
export async function runExpo(projectDirectory: string, expoArguments: string[]): Promise<void> {
  await execa('expo', expoArguments, {
    cwd: projectDirectory,
    preferLocal: true,
    localDir: import.meta.dirname,
    env: {
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // A reserved name: the checked bundles never run.
      EXPO_PUBLIC_API_URL: 'https://api.example',
    },
  });
}
