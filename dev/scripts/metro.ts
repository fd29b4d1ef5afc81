import { execa } from 'execa';
import getPort from 'get-port';

import { createExpoOptions } from './expo-cli.ts';

const PREFERRED_METRO_PORT = 8081;

type MetroOptions = {
  projectDirectory: string;
  port: number;
  expoArguments: string[];
  /** Expo inlines each `EXPO_PUBLIC_` variable into the bundle. */
  variables: Record<string, string | undefined>;
};

export function findMetroPort(): Promise<number> {
  return getPort({ port: PREFERRED_METRO_PORT });
}

/** Runs Metro until SIGINT or SIGTERM. Rejects when Metro exits with an error before that. */
export async function runMetro(options: MetroOptions): Promise<void> {
  const controller = new AbortController();
  process.on('SIGINT', () => controller.abort());
  process.on('SIGTERM', () => controller.abort());

  const expoOptions = createExpoOptions(options.projectDirectory);
  const result = await execa(
    'expo',
    ['start', '--port', String(options.port), ...options.expoArguments],
    {
      ...expoOptions,
      env: { ...expoOptions.env, ...options.variables },
      stdio: 'inherit',
      cancelSignal: controller.signal,
      reject: false,
    },
  );
  if (result.failed && !controller.signal.aborted) throw new Error(result.shortMessage);
}
