import type { LmsResult } from '@campus/domain/lms/lms-result';
import type { LmsCredentials } from '@campus/mobile/src/data/lms/lms-source';
import type { Clock } from '@campus/mobile/src/platform/clock/clock';

import {
  applyMockCommand,
  createMockState,
  SAMPLE_CREDENTIALS,
  type MockFault,
  type MockState,
} from '../../mock-manaba/mock-state';
import type { PreviewLms } from './preview-lms';

export type LmsScenario = Partial<Pick<MockState, 'password' | 'items' | 'fault'>>;

const RESULT_BY_FAULT: Partial<Record<MockFault, LmsResult>> = {
  consent: { kind: 'consent_required', attributeNames: ['uid', 'mail'] },
  one_time_code: { kind: 'unsupported_page', isPasswordSent: true },
  retired_page: { kind: 'list_not_found' },
};

/** Answers as the real client does against the mock, for a preview without the dev process. */
export function createInMemoryLms(clock: Clock, scenario: LmsScenario = {}): PreviewLms {
  let state = { ...createMockState(clock.getNow()), ...scenario };

  async function fetchAssignments({ userId, password }: LmsCredentials): Promise<LmsResult> {
    if (userId !== SAMPLE_CREDENTIALS.userId || password !== state.password) {
      return { kind: 'auth_failed' };
    }
    if (state.fault === null) return { kind: 'listed', items: state.items };
    return RESULT_BY_FAULT[state.fault] ?? { kind: 'error', reason: 'unexpected_page' };
  }

  return {
    source: {
      signIn(credentials, { isConsentGranted }) {
        if (isConsentGranted && state.fault === 'consent') state = { ...state, fault: null };
        return fetchAssignments(credentials);
      },
      fetchAssignments,
      clearSession: async () => {},
      getAssignmentUrl: (externalId) => `about:blank#${externalId}`,
    },
    readState: async () => state,
    applyCommand: async (command) => {
      state = applyMockCommand(state, command);
      return state;
    },
  };
}
