import { toLocalDate, type Instant } from '@campus/domain/time';
import { buildApp } from '@campus/server/src/app.ts';
import type { Database } from '@campus/server/src/database/database.ts';
import type { Environment } from '@campus/server/src/environment.ts';

import { connectBusSimulator, startBusSimulator } from '../bus-simulator/start-bus-simulator.ts';
import { seedDatabase } from './seed-database.ts';

type BackendOptions = { database: Database; environment: Environment; getNow: () => Instant };

export type Backend = { apiUrl: string; close: () => Promise<void> };

/** Seeds a migrated `database`, then starts the feed simulator and the real server on it. */
export async function startBackend(options: BackendOptions): Promise<Backend> {
  const { database, environment, getNow } = options;
  await seedDatabase(database, toLocalDate(getNow()));

  const simulator = await startBusSimulator({ getNow });
  await connectBusSimulator(database, simulator);

  const app = await buildApp(options);
  const apiUrl = await app.listen({ host: environment.HOST, port: environment.PORT });

  return {
    apiUrl,
    async close() {
      await app.close();
      await simulator.close();
    },
  };
}
