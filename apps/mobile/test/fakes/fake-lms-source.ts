import type { LmsItem } from '@campus/domain/lms/lms-item';
import type { LmsResult } from '@campus/domain/lms/lms-result';

import type { LmsCredentials, LmsSource } from '../../src/data/lms/lms-source';

export const FAKE_LMS_CREDENTIALS: LmsCredentials = { userId: 's2610001', password: 'p&ss+w%rd=1' };

export type FakeLmsSource = LmsSource & {
  setItems: (items: LmsItem[]) => void;
  /** Replaces the result of every call. Null restores the normal behaviour. */
  setResult: (result: LmsResult | null) => void;
  setPassword: (password: string) => void;
  /** Keeps calls pending until the returned function is called. */
  blockResponses: () => () => void;
  /** Counts the calls of `signIn` and `fetchAssignments`. */
  getCallCount: () => number;
  hasSession: () => boolean;
};

/** Accepts `FAKE_LMS_CREDENTIALS` and lists no items until `setItems` is called. */
export function createFakeLmsSource(): FakeLmsSource {
  let listedItems: LmsItem[] = [];
  let forcedResult: LmsResult | null = null;
  let validPassword = FAKE_LMS_CREDENTIALS.password;
  let responseGate = Promise.resolve();
  let callCount = 0;
  let hasSession = false;

  async function fetchAssignments({ userId, password }: LmsCredentials): Promise<LmsResult> {
    callCount += 1;
    await responseGate;
    if (forcedResult !== null) return forcedResult;
    hasSession = userId === FAKE_LMS_CREDENTIALS.userId && password === validPassword;
    return hasSession ? { kind: 'listed', items: listedItems } : { kind: 'auth_failed' };
  }

  return {
    signIn: fetchAssignments,
    fetchAssignments,
    clearSession: async () => {
      hasSession = false;
    },
    getAssignmentUrl: (externalId) => `https://manaba.example/ct/${externalId}`,
    setItems: (items) => {
      listedItems = items;
    },
    setResult: (result) => {
      forcedResult = result;
    },
    setPassword: (password) => {
      validPassword = password;
    },
    blockResponses: () => {
      const { promise, resolve } = Promise.withResolvers<void>();
      responseGate = promise;
      return resolve;
    },
    getCallCount: () => callCount,
    hasSession: () => hasSession,
  };
}
