import type { FastifyPluginCallbackTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';

import { createNullableSchema } from '@campus/domain/api/primitives';

import type { BusStore } from './bus/bus-store.ts';
import type { ContentStore } from './content/content-store.ts';
import { ErrorResponseSchema, HttpError } from './http/http-error.ts';

type HealthOptions = { contentStore: ContentStore; busStore: BusStore };

const HealthSchema = Type.Object({
  status: Type.Enum(['ok', 'stale'], {
    description: '`stale`: the last read of PostgreSQL failed, and older content is being served.',
  }),
  realtimeFeeds: Type.Array(
    Type.Object({
      feedId: Type.String(),
      kind: Type.Enum(['trip_updates', 'alerts']),
      ageSec: createNullableSchema(Type.Number()),
      failureCount: Type.Integer(),
      unmatchedEntityCount: Type.Integer(),
    }),
  ),
});

export const healthRoute: FastifyPluginCallbackTypebox<HealthOptions> = (
  app,
  { contentStore, busStore },
  done,
) => {
  app.get(
    '/health',
    {
      schema: { response: { 200: HealthSchema, 503: ErrorResponseSchema } },
      config: { rateLimit: false },
    },
    (_request, reply) => {
      const contentStatus = contentStore.getStatus();
      if (!busStore.getSnapshot()) {
        throw new HttpError(503, 'The bus schedule has not been loaded from PostgreSQL.');
      }
      const status = busStore.isStale() ? 'stale' : contentStatus;
      void reply
        .header('cache-control', 'no-store')
        .send({ status, realtimeFeeds: busStore.listFeedHealth() });
    },
  );
  done();
};
