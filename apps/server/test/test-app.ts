import type { FastifyInstance } from 'fastify';
import { onTestFinished } from 'vitest';

import { buildApp, type AppOptions } from '../src/app.ts';
import { parseEnvironment, type Environment } from '../src/environment.ts';
import type { TemporaryDatabase } from './temporary-database.ts';

type TestAppOptions = Pick<AppOptions, 'getNow' | 'logStream'> & {
  environment?: Partial<Environment>;
};

/** Call inside a test. The app has loaded the database, polls it often and closes with the test. */
export async function buildTestApp(
  { database, databaseUrl }: Pick<TemporaryDatabase, 'database' | 'databaseUrl'>,
  { environment, ...options }: TestAppOptions = {},
): Promise<FastifyInstance> {
  const app = await buildApp({
    ...options,
    database,
    environment: parseEnvironment({
      DATABASE_URL: databaseUrl,
      LOG_LEVEL: 'silent',
      DATABASE_POLL_INTERVAL_MS: 25,
      ...environment,
    }),
  });
  onTestFinished(() => app.close());
  await app.ready();
  return app;
}
