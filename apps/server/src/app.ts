import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { LogController, type FastifyInstance } from 'fastify';

import type { Instant } from '@campus/domain/time';

import { busRoutes } from './bus/bus-routes.ts';
import { startBusStore } from './bus/bus-store.ts';
import { contentRoutes } from './content/content-routes.ts';
import { createContentStore } from './content/content-store.ts';
import type { Database } from './database/database.ts';
import type { Environment } from './environment.ts';
import { healthRoute } from './health-route.ts';
import { drainResponsesOnClose } from './http/drain-responses.ts';
import { handleError, handleNotFound } from './http/handle-error.ts';
import { tileRoutes } from './tiles/tile-routes.ts';

export type AppOptions = {
  database: Database;
  environment: Environment;
  getNow?: () => Instant;
  logStream?: { write: (line: string) => void };
};

// The first load of the content from PostgreSQL is part of startup.
const STARTUP_TIMEOUT_MS = 120_000;
const REQUEST_TIMEOUT_MS = 10_000;
const BODY_LIMIT_BYTES = 1024;

/** The caller starts the app with `listen`, and destroys `database` after `close`. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { database, environment, getNow = Date.now, logStream = process.stdout } = options;
  const app = Fastify({
    logger: { level: environment.LOG_LEVEL, stream: logStream },
    // Fastify's request log holds the client address and the query string.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: environment.TRUSTED_PROXIES ?? false,
    pluginTimeout: STARTUP_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    bodyLimit: BODY_LIMIT_BYTES,
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleNotFound);
  drainResponsesOnClose(app);

  await app.register(cors, { origin: '*', methods: ['GET', 'HEAD'], exposedHeaders: ['etag'] });
  await app.register(rateLimit, { max: environment.RATE_LIMIT_PER_MINUTE, timeWindow: 60_000 });
  await app.register(etag, { weak: true });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Campus API', version: '1.0.0' } },
  });

  const contentStore = createContentStore(app, database, environment.DATABASE_POLL_INTERVAL_MS);
  await app.register(contentRoutes, { contentStore });
  const busStore = startBusStore({
    database,
    databasePollIntervalMs: environment.DATABASE_POLL_INTERVAL_MS,
    logger: app.log,
    getNow,
  });
  app.addHook('onReady', () => busStore.firstLoad);
  app.addHook('onClose', busStore.stop);
  await app.register(busRoutes, { busStore, getNow });
  await app.register(tileRoutes, { environment });
  await app.register(healthRoute, { contentStore, busStore });
  app.get('/openapi.json', { schema: { hide: true } }, (_request, reply) =>
    reply.header('cache-control', 'public, max-age=300').send(app.swagger()),
  );
  return app;
}
