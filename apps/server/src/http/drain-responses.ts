import type { ServerResponse } from 'node:http';

import type { FastifyInstance } from 'fastify';

/**
 * Makes `app.close()` wait for the open responses. Node treats a connection as idle once its
 * handler has ended the response, and would close it while a slow client is still downloading.
 */
export function drainResponsesOnClose(app: FastifyInstance): void {
  const openResponses = new Set<ServerResponse>();
  app.server.on('request', (_request, response: ServerResponse) => {
    openResponses.add(response);
    response.on('close', () => openResponses.delete(response));
  });
  app.addHook('preClose', async () => {
    await Promise.all(
      [...openResponses].map((response) => new Promise((resolve) => response.on('close', resolve))),
    );
  });
}
