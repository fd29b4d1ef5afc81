import type { Kysely, Transaction } from 'kysely';

import { openCacheConnection } from '../database/cache-connection';
import type { CacheSchema } from '../database/cache-schema';
import { createKysely } from '../database/kysely';
import { openMigratedConnection } from '../database/migrate';
import { PERSONAL_MIGRATIONS } from '../database/personal-migrations';
import type { PersonalSchema } from '../database/personal-schema';
import { createEmitter, type Emitter } from '../platform/subscription';
import type { Services } from '../services';

/** The database or one of its transactions. */
export type PersonalDatabase = Kysely<PersonalSchema>;

/** What changed, as the prefix of the query keys that are now stale. */
export type ChangeKey = ['personal'] | ['cache', resource: string] | ['permissions'];

export type AppContext = {
  services: Services;
  personalDatabase: PersonalDatabase;
  cacheDatabase: Kysely<CacheSchema>;
  changes: Emitter<ChangeKey>;
};

async function openAppContext(services: Services): Promise<AppContext> {
  const personalDatabase = createKysely<PersonalSchema>(
    await openMigratedConnection(services.sql, 'personal.db', PERSONAL_MIGRATIONS),
  );
  const cacheDatabase = createKysely<CacheSchema>(
    await openCacheConnection(services.sql, services.logger),
  );
  return { services, personalDatabase, cacheDatabase, changes: createEmitter() };
}

const contextByServices = new WeakMap<Services, Promise<AppContext>>();

/**
 * Opens the databases once for `services`. The interface and the background task can run in one
 * JavaScript runtime, where they must share the connections. A failed attempt can be retried.
 */
export function getAppContext(services: Services): Promise<AppContext> {
  const context =
    contextByServices.get(services) ??
    openAppContext(services).catch((error: unknown) => {
      contextByServices.delete(services);
      throw error;
    });
  contextByServices.set(services, context);
  return context;
}

/** Runs `write` in one transaction, then announces the change to queries and derived jobs. */
export async function writePersonalData<Result>(
  context: AppContext,
  write: (transaction: Transaction<PersonalSchema>) => Promise<Result>,
): Promise<Result> {
  const result = await context.personalDatabase.transaction().execute(write);
  context.changes.emit(['personal']);
  return result;
}

/** As `writePersonalData`, for the queries whose key starts with `['cache', resource]`. */
export async function writeCachedData<Result>(
  context: AppContext,
  resource: string,
  write: (transaction: Transaction<CacheSchema>) => Promise<Result>,
): Promise<Result> {
  const result = await context.cacheDatabase.transaction().execute(write);
  context.changes.emit(['cache', resource]);
  return result;
}
