import { spawn, type ChildProcess } from 'node:child_process';
import { join } from 'node:path';

export type ServerProcess = { child: ChildProcess; origin: string };

export const MAIN_PATH = join(import.meta.dirname, '../src/main.ts');

/** Starts the production entry on a free port, and resolves when it listens. */
export function startServerProcess(
  databaseUrl: string,
  variables: Record<string, string> = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { NODE_ENV: 'production', DATABASE_URL: databaseUrl, PORT: '0', ...variables },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  return new Promise((resolve, reject) => {
    child.on('exit', (exitCode) => reject(new Error(`The server exited with code ${exitCode}.`)));
    child.stdout.on('data', (chunk) => {
      const origin = /listening at (http[^"]+)/.exec(String(chunk))?.[1];
      if (origin) resolve({ child, origin });
    });
  });
}
