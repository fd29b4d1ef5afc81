import type { Instant } from '@campus/domain/time';
import fastifyFormbody from '@fastify/formbody';
import { fastify, type FastifyInstance } from 'fastify';

import { readCookies } from './cookies.ts';
import { registerIdpSite } from './idp-site.ts';
import type { ListLayout } from './manaba-pages.ts';
import { registerManabaSite } from './manaba-site.ts';
import type { FormFields, MockContext } from './mock-context.ts';
import {
  applyMockCommand,
  createMockState,
  type MockCommand,
  type MockState,
} from './mock-state.ts';

type SiteName = 'manaba' | 'idp' | 'third';

export type RecordedRequest = {
  site: SiteName;
  url: string;
  cookieNames: string[];
  hasPassword: boolean;
};

export type MockManaba = {
  origins: Pick<MockContext['origins'], 'manabaOrigin' | 'idpOrigin'>;
  getState: () => MockState;
  updateState: (changes: Partial<MockState>) => void;
  applyCommand: (command: MockCommand) => void;
  setListLayout: (listLayout: ListLayout) => void;
  /** Returns the requests received since the previous call. */
  takeRequests: () => RecordedRequest[];
  close: () => Promise<void>;
};

/** Starts manaba, its IdP and an unrelated third site, each on a free loopback port. */
export async function startMockManaba(now: Instant): Promise<MockManaba> {
  const requests: RecordedRequest[] = [];
  const context: MockContext = {
    state: createMockState(now),
    listLayout: { language: 'ja', columnCount: 6 },
    origins: { manabaOrigin: '', idpOrigin: '', thirdOrigin: '' },
    pendingAssertions: new Set(),
  };
  const manabaSite = await createSite('manaba', requests);
  const idpSite = await createSite('idp', requests);
  const thirdSite = await createSite('third', requests);
  registerManabaSite(manabaSite, context);
  registerIdpSite(idpSite, context);

  const address = { host: '127.0.0.1', port: 0 };
  const origins = {
    manabaOrigin: await manabaSite.listen(address),
    idpOrigin: await idpSite.listen(address),
  };
  context.origins = { ...origins, thirdOrigin: await thirdSite.listen(address) };

  return {
    origins,
    getState: () => context.state,
    updateState: (changes) => {
      context.state = { ...context.state, ...changes };
    },
    applyCommand: (command) => {
      context.state = applyMockCommand(context.state, command);
    },
    setListLayout: (listLayout) => {
      context.listLayout = listLayout;
    },
    takeRequests: () => requests.splice(0),
    close: async () => {
      await Promise.all([manabaSite.close(), idpSite.close(), thirdSite.close()]);
    },
  };
}

async function createSite(site: SiteName, requests: RecordedRequest[]): Promise<FastifyInstance> {
  const app = fastify({ forceCloseConnections: true });
  await app.register(fastifyFormbody);
  app.addHook<{ Body: FormFields | undefined }>('preHandler', async (request) => {
    const hasPassword = request.body?.j_password !== undefined;
    const cookieNames = Object.keys(readCookies(request));
    requests.push({ site, url: request.url, cookieNames, hasPassword });
  });
  return app;
}
