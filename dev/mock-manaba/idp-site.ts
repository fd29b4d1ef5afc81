import { randomBytes, randomUUID } from 'node:crypto';

import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { formatCookie, readCookies } from './cookies.ts';
import { sendHtml, sendMessagePage } from './html.ts';
import {
  renderConsentPage,
  renderLocalStoragePage,
  renderOneTimeCodePage,
  renderPasswordPage,
  renderSamlPage,
} from './idp-pages.ts';
import { ASSERTION_PATH, SSO_PATH, type FormFields, type MockContext } from './mock-context.ts';
import { SAMPLE_CREDENTIALS, type MockFault } from './mock-state.ts';

type Step = 'read_storage' | 'password' | 'write_storage' | 'consent' | 'one_time_code' | 'saml';

/** One sign-in. `stepNumber` is part of each form's action, so a repeated step is stale. */
type Flow = {
  relayState: string;
  csrfToken: string;
  step: Step;
  stepNumber: number;
  isPasswordRejected: boolean;
};

type SsoRoute = { Querystring: { RelayState?: string; execution?: string }; Body: FormFields };

const COOKIE_PATH = '/idp';
const STORAGE_FIELD_NAMES = [
  'shib_idp_ls_exception.shib_idp_session_ss',
  'shib_idp_ls_success.shib_idp_session_ss',
  'shib_idp_ls_supported',
  '_eventId_proceed',
];
const FIELD_NAMES_BY_STEP: Partial<Record<Step, string[]>> = {
  read_storage: STORAGE_FIELD_NAMES,
  write_storage: STORAGE_FIELD_NAMES,
  password: ['csrf_token', 'j_username', 'j_password', '_eventId_proceed'],
  consent: ['_shib_idp_consentIds', '_shib_idp_consentOptions', '_eventId_proceed'],
};
const STEP_AFTER_PASSWORD_BY_FAULT: Partial<Record<MockFault, Step>> = {
  consent: 'consent',
  one_time_code: 'one_time_code',
  local_storage_after_password: 'write_storage',
};

export function registerIdpSite(app: FastifyInstance, context: MockContext): void {
  const flowsById = new Map<string, Flow>();
  const signedInSessionIds = new Set<string>();

  function findFlow(request: FastifyRequest<SsoRoute>): Flow | null {
    const flow = flowsById.get(readCookies(request).JSESSIONID ?? '');
    const isCurrent = flow && request.query.execution === `e1s${flow.stepNumber}`;
    return isCurrent && context.state.fault !== 'stale_request' ? flow : null;
  }

  function checkPassword(flow: Flow, fields: FormFields, reply: FastifyReply): FastifyReply {
    const { fault, password } = context.state;
    if (fields.csrf_token !== flow.csrfToken) return sendMessagePage(reply, 400, 'Invalid token');
    if (fault === 'third_origin_redirect_after_password') {
      return reply.redirect(context.origins.thirdOrigin, 307);
    }
    if (fields.j_username !== SAMPLE_CREDENTIALS.userId || fields.j_password !== password) {
      if (fault === 'unauthorized_status') return sendMessagePage(reply, 401, 'Unauthorized');
      flow.isPasswordRejected = true;
      return advanceFlow(flow, 'password', reply);
    }
    const sessionId = randomUUID();
    signedInSessionIds.add(sessionId);
    reply.header('set-cookie', formatCookie('shib_idp_session', sessionId, COOKIE_PATH));
    return advanceFlow(flow, (fault && STEP_AFTER_PASSWORD_BY_FAULT[fault]) ?? 'saml', reply);
  }

  app.get<SsoRoute>(SSO_PATH, (request, reply) => {
    if (request.query.RelayState === undefined) {
      const flow = findFlow(request);
      return flow
        ? sendHtml(reply, renderStep(flow, context))
        : sendMessagePage(reply, 400, 'Stale Request');
    }
    const flowId = randomUUID();
    const flow = createFlow(request.query.RelayState);
    flowsById.set(flowId, flow);
    reply.header('set-cookie', formatCookie('JSESSIONID', flowId, COOKIE_PATH));
    const isSignedIn = signedInSessionIds.has(readCookies(request).shib_idp_session ?? '');
    return advanceFlow(flow, isSignedIn ? 'saml' : 'read_storage', reply);
  });

  app.post<SsoRoute>(SSO_PATH, (request, reply) => {
    const flow = findFlow(request);
    if (!flow) return sendMessagePage(reply, 400, 'Stale Request');
    if (!hasExactFields(request.body, FIELD_NAMES_BY_STEP[flow.step])) {
      return sendMessagePage(reply, 400, 'Unexpected fields');
    }
    if (flow.step === 'password') return checkPassword(flow, request.body, reply);
    if (flow.step === 'consent') context.state = { ...context.state, fault: null };
    return advanceFlow(flow, flow.step === 'read_storage' ? 'password' : 'saml', reply);
  });
}

function createFlow(relayState: string): Flow {
  const csrfToken = randomUUID();
  return { relayState, csrfToken, step: 'read_storage', stepNumber: 0, isPasswordRejected: false };
}

function advanceFlow(flow: Flow, step: Step, reply: FastifyReply): FastifyReply {
  flow.step = step;
  flow.stepNumber += 1;
  return reply.redirect(getStepPath(flow));
}

function getStepPath(flow: Flow): string {
  return `${SSO_PATH}?execution=e1s${flow.stepNumber}`;
}

function hasExactFields(fields: FormFields, expectedNames: string[] | undefined): boolean {
  return (
    Object.keys(fields).length === expectedNames?.length &&
    expectedNames.every((name) => name in fields)
  );
}

function renderStep(flow: Flow, { state, origins, pendingAssertions }: MockContext): string {
  const action = getStepPath(flow);
  switch (flow.step) {
    case 'read_storage':
    case 'write_storage':
      return renderLocalStoragePage(action);
    case 'consent':
      return renderConsentPage(action);
    case 'one_time_code':
      return renderOneTimeCodePage(action);
    case 'password': {
      const origin = state.fault === 'third_origin_password_action' ? origins.thirdOrigin : '';
      return renderPasswordPage(origin + action, flow.csrfToken, flow.isPasswordRejected);
    }
    case 'saml': {
      const origin =
        state.fault === 'third_origin_saml_action' ? origins.thirdOrigin : origins.manabaOrigin;
      // The prefix guarantees the base64 characters that need form encoding.
      const assertion = `+/${randomBytes(31).toString('base64')}`;
      pendingAssertions.add(assertion);
      return renderSamlPage(origin + ASSERTION_PATH, flow.relayState, assertion);
    }
  }
}
