import { isLmsSuccess, type LmsResult } from '@campus/domain/lms/lms-result';
import type { Instant } from '@campus/domain/time';

import type { LmsCredentials, LmsSignInOptions, LmsSource } from '../lms-source.ts';
import { createCookieJar, type CookieJar } from './cookie-jar.ts';
import type { Fetch } from './fetch-adapter.ts';
import { createHttpSession, type ManabaOrigins } from './http-session.ts';
import { ManabaError } from './manaba-error.ts';
import { LIST_PATH, parseManabaContent, runSignInFlow } from './sign-in-flow.ts';

const DEFAULT_TIMEOUT_MS = 20_000;

export type ManabaClientOptions = ManabaOrigins & {
  fetch: Fetch;
  getNow: () => Instant;
  /** Covers all requests of one call. */
  timeoutMs?: number;
};

export function createManabaClient(options: ManabaClientOptions): LmsSource {
  const { manabaOrigin, idpOrigin, fetch, getNow, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const origins = { manabaOrigin, idpOrigin };
  let signedInCookieJar: CookieJar | null = null;

  async function signIn(
    credentials: LmsCredentials,
    signInOptions: LmsSignInOptions,
    signal: AbortSignal,
  ): Promise<LmsResult> {
    // With old cookies, the IdP can skip the password check or reject the oversized header.
    signedInCookieJar = null;
    const cookieJar = createCookieJar(getNow);
    const session = createHttpSession({ ...origins, fetch, cookieJar, signal });
    const result = await runSignInFlow(session, { ...origins, ...credentials, ...signInOptions });
    if (isLmsSuccess(result)) signedInCookieJar = cookieJar;
    return result;
  }

  async function fetchAssignments(
    credentials: LmsCredentials,
    signal: AbortSignal,
  ): Promise<LmsResult> {
    if (signedInCookieJar !== null) {
      const session = createHttpSession({
        ...origins,
        fetch,
        cookieJar: signedInCookieJar,
        signal,
      });
      const page = await session.requestPage(new URL(LIST_PATH, manabaOrigin));
      const result = parseManabaContent(page);
      const isSignedOut =
        page.status < 500 && result.kind === 'error' && result.reason === 'unexpected_page';
      if (!isSignedOut) return result;
    }
    return signIn(credentials, { isConsentGranted: false }, signal);
  }

  return {
    signIn: (credentials, signInOptions) =>
      runWithTimeout(timeoutMs, (signal) => signIn(credentials, signInOptions, signal)),
    fetchAssignments: (credentials) =>
      runWithTimeout(timeoutMs, (signal) => fetchAssignments(credentials, signal)),
    clearSession: async () => {
      signedInCookieJar = null;
    },
    getAssignmentUrl: (externalId) => `${manabaOrigin}/ct/${encodeURIComponent(externalId)}`,
  };
}

async function runWithTimeout(
  timeoutMs: number,
  operation: (signal: AbortSignal) => Promise<LmsResult>,
): Promise<LmsResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await operation(controller.signal);
  } catch (error) {
    if (error instanceof ManabaError) return { kind: 'error', reason: error.reason };
    throw error;
  } finally {
    clearTimeout(timer);
  }
}
