import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';

import { createApiClient, type ApiClient } from '@campus/mobile/src/data/api/api-client';
import { onTestFinished } from 'vitest';

export type Handler = (response: ServerResponse, request: IncomingMessage) => void;

export type NetworkFault = {
  name: string;
  /** How the app's log describes the fault. */
  logText: string;
  handleRequest: Handler;
  /** Replaces the client's timeout, for a response that never ends. */
  timeoutMs?: number;
};

export type StubServer = {
  origin: string;
  /** The app's real client, addressed to this server. */
  apiClient: ApiClient;
  setHandler: (handleRequest: Handler, timeoutMs?: number) => void;
};

export const NETWORK_FAULTS: NetworkFault[] = [
  { name: 'no response', logText: 'timeout', handleRequest: () => {}, timeoutMs: 200 },
  {
    name: 'a stalled body',
    logText: 'timeout',
    handleRequest: (response) => response.write('{"items":['),
    timeoutMs: 200,
  },
  {
    name: 'HTTP 403',
    logText: 'HTTP 403',
    handleRequest: (response) => response.writeHead(403).end('{}'),
  },
  {
    name: 'HTTP 503',
    logText: 'HTTP 503',
    handleRequest: (response) => response.writeHead(503).end(),
  },
  {
    name: 'a captive portal',
    logText: 'invalid body (not_json)',
    handleRequest: (response) => response.end('<html>Sign in</html>'),
  },
  {
    name: 'a truncated body',
    logText: 'invalid body (not_json)',
    handleRequest: (response) => response.end('{"items":[{"id"'),
  },
  {
    name: 'a connection closed during the body',
    logText: 'network error',
    handleRequest: (response) => response.write('{"items":[', () => response.destroy()),
  },
  {
    name: 'an item of the wrong shape',
    logText: 'invalid body (schema_mismatch)',
    handleRequest: (response) =>
      response.end('{"items":[{"id":1}],"deletedIds":[],"cursor":"c1","isFullSnapshot":true}'),
  },
];

/** Listens on a loopback port until the test ends. */
export async function startStubServer(initialHandler: Handler): Promise<StubServer> {
  let handleRequest = initialHandler;
  let timeoutMs: number | undefined;
  const server = createServer((request, response) => handleRequest(response, request));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const address = server.address();
  if (typeof address !== 'object' || !address) throw new Error('The server has no TCP address.');
  const origin = `http://127.0.0.1:${address.port}`;
  const { getJson } = createApiClient(origin);

  return {
    origin,
    apiClient: {
      getJson: (request) => getJson({ ...request, timeoutMs: timeoutMs ?? request.timeoutMs }),
    },
    setHandler(nextHandler, nextTimeoutMs) {
      handleRequest = nextHandler;
      timeoutMs = nextTimeoutMs;
    },
  };
}
