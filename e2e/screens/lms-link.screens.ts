import { SAMPLE_CREDENTIALS } from '@campus/dev/mock-manaba/mock-state.ts';

import type { ScreenState, ScreenStates } from '../screenshots/screen-state.ts';
import type { StepHelpers } from '../screenshots/step-helpers.ts';

const route = '/lms-link';

async function submitCredentials({ fill, tap }: StepHelpers): Promise<void> {
  await fill('統一認証ID', 'UTID or UTID-NAME', SAMPLE_CREDENTIALS.userId);
  await fill('パスワード', 'Password', SAMPLE_CREDENTIALS.password);
  await tap('連携する', 'Link account');
}

function createLinkedState(syncState: string): ScreenState {
  return {
    route,
    lmsLinked: true,
    sqlStatements: [`update lmsLink set syncState = '${syncState}'`],
  };
}

export const states: ScreenStates = {
  form: { route },
  'validation-errors': { route, steps: ({ tap }) => tap('連携する', 'Link account') },
  'signing-in': { route, sourceFaults: { lms: 'hang' }, steps: submitCredentials },
  'wrong-password': { route, lms: { password: 'changed' }, steps: submitCredentials },
  unreachable: { route, sourceFaults: { lms: 'fail' }, steps: submitCredentials },
  'unsupported-sign-in-page': { route, lms: { fault: 'one_time_code' }, steps: submitCredentials },
  consent: { route, lms: { fault: 'consent' }, steps: submitCredentials },
  linked: { route, lmsLinked: true },
  'linked-offline': { route, lmsLinked: true, isOnline: false },
  suspended: createLinkedState('consent_required'),
  loading: { route, statementFault: { pattern: 'from "lmsLink"', fault: 'hang' } },
  failure: { route, statementFault: { pattern: 'from "lmsLink"', fault: 'fail' } },
  relink: createLinkedState('auth_failed'),
  'unlink-prompt': { route, lmsLinked: true, steps: ({ tap }) => tap('連携を解除', 'Unlink') },
};
