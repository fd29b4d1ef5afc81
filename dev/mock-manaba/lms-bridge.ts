import type { LmsCredentials, LmsSignInOptions } from '@campus/mobile/src/data/lms/lms-source.ts';
import { createManabaClient } from '@campus/mobile/src/data/lms/manaba/manaba-client.ts';
import fastifyCors from '@fastify/cors';
import { fastify } from 'fastify';

import { startMockManaba } from './mock-manaba.ts';
import type { MockCommand } from './mock-state.ts';

export type LmsBridge = { url: string; close: () => Promise<void> };

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/**
 * Starts the mock and serves the real client over JSON. A browser hides redirects and cookies from
 * scripts, so the preview cannot run the client itself.
 */
export async function startLmsBridge(): Promise<LmsBridge> {
  const mock = await startMockManaba(Date.now());
  const client = createManabaClient({ ...mock.origins, fetch, getNow: Date.now });
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyCors, { origin: LOOPBACK_ORIGIN_PATTERN });

  app.post<{ Body: { credentials: LmsCredentials; options: LmsSignInOptions } }>(
    '/sign-in',
    ({ body }) => client.signIn(body.credentials, body.options),
  );
  app.post<{ Body: LmsCredentials }>('/fetch-assignments', ({ body }) =>
    client.fetchAssignments(body),
  );
  app.post('/clear-session', async () => {
    await client.clearSession();
    return {};
  });
  app.get<{ Params: { externalId: string } }>('/assignments/:externalId', ({ params }, reply) =>
    reply.redirect(client.getAssignmentUrl(params.externalId)),
  );
  app.post('/read-state', () => mock.getState());
  app.post<{ Body: MockCommand }>('/apply-command', ({ body }) => {
    mock.applyCommand(body);
    return mock.getState();
  });

  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    close: async () => {
      await Promise.all([app.close(), mock.close()]);
    },
  };
}
