import closeWithGrace from 'close-with-grace';

import { buildApp } from './app.ts';
import { createDatabase } from './database/database.ts';
import { parseEnvironment } from './environment.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

const environment = parseEnvironment(process.env);
const database = createDatabase(environment.DATABASE_URL);
const app = await buildApp({ database, environment });

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err: error }) => {
  if (error) app.log.error({ err: error }, 'Shutting down after an uncaught error');
  await app.close();
  await database.destroy();
});

await app.listen({ host: environment.HOST, port: environment.PORT });
