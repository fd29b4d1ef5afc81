import type { FastifyPluginCallbackTypebox } from '@fastify/type-provider-typebox';
import { Type } from 'typebox';

import type { ContentStore } from './content/content-store.ts';
import { ErrorResponseSchema } from './http/http-error.ts';

const HealthSchema = Type.Object({
  status: Type.Enum(['ok', 'stale'], {
    description: '`stale`: the last read of PostgreSQL failed, and older content is being served.',
  }),
});

export const healthRoute: FastifyPluginCallbackTypebox<{ contentStore: ContentStore }> = (
  app,
  { contentStore },
  done,
) => {
  app.get(
    '/health',
    {
      schema: { response: { 200: HealthSchema, 503: ErrorResponseSchema } },
      config: { rateLimit: false },
    },
    (_request, reply) => {
      const status = contentStore.getStatus();
      void reply.header('cache-control', 'no-store').send({ status });
    },
  );
  done();
};
