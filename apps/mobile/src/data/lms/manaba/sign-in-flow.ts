import type { LmsResult } from '@campus/domain/lms/lms-result';

import type { LmsCredentials, LmsSignInOptions } from '../lms-source.ts';
import { resolveUrl, type HttpSession, type ManabaOrigins, type Page } from './http-session.ts';
import { ManabaError } from './manaba-error.ts';
import { parseAssignmentList } from './parse-assignment-list.ts';
import { CONSENT_FIELD_NAME, parseSignInForm, type SignInForm } from './parse-sign-in-form.ts';

export const LIST_PATH = '/ct/home_library_query';

const UNEXPECTED_PAGE = { kind: 'error', reason: 'unexpected_page' } as const;

type SignInFlowOptions = ManabaOrigins & LmsCredentials & LmsSignInOptions;

/** Follows Shibboleth's forms until manaba answers. `session` limits the number of requests. */
export async function runSignInFlow(
  session: HttpSession,
  options: SignInFlowOptions,
): Promise<LmsResult> {
  let page = await session.navigate(new URL(LIST_PATH, options.manabaOrigin));
  let isPasswordSent = false;

  while (!isManabaContent(page, options.manabaOrigin)) {
    if (page.status >= 500) return UNEXPECTED_PAGE;
    const form = parseSignInForm(page.html);
    if (form === null) return UNEXPECTED_PAGE;
    if (form.kind === 'unsupported') return { kind: 'unsupported_page', isPasswordSent };
    if (form.kind === 'password' && isPasswordSent) return { kind: 'auth_failed' };
    if (form.kind === 'consent' && !options.isConsentGranted) {
      return { kind: 'consent_required', attributeNames: form.fields.getAll(CONSENT_FIELD_NAME) };
    }

    page = await session.navigate(getActionUrl(form, page, options), fillForm(form, options));
    if (form.kind === 'password') {
      if (page.status === 401) return { kind: 'auth_failed' };
      isPasswordSent = true;
    }
  }
  return parseManabaContent(page);
}

function isManabaContent({ url }: Page, manabaOrigin: string): boolean {
  return (
    url.origin === manabaOrigin &&
    url.pathname.startsWith('/ct/') &&
    !url.pathname.startsWith('/ct/login')
  );
}

export function parseManabaContent(page: Page): LmsResult {
  if (page.status !== 200) return UNEXPECTED_PAGE;
  const result = parseAssignmentList(page.html);
  // Other pages use the same table markup, and their rows are not the complete list.
  const isOtherTable = result.kind === 'listed' && page.url.pathname !== LIST_PATH;
  return isOtherTable ? { kind: 'list_not_found' } : result;
}

function getActionUrl(form: SignInForm, page: Page, origins: ManabaOrigins): URL {
  const actionUrl = resolveUrl(form.action, page.url);
  const expectedOrigin = form.kind === 'saml_response' ? origins.manabaOrigin : origins.idpOrigin;
  if (page.url.origin !== origins.idpOrigin || actionUrl.origin !== expectedOrigin) {
    throw new ManabaError('untrusted_origin');
  }
  return actionUrl;
}

function fillForm(form: SignInForm, credentials: LmsCredentials): URLSearchParams {
  const fields = new URLSearchParams(form.fields);
  if (form.kind === 'password') {
    fields.set('j_username', credentials.userId);
    fields.set('j_password', credentials.password);
  }
  // The IdP selects the next step by the name of the submit button.
  if (form.kind === 'password' || form.kind === 'consent') fields.set('_eventId_proceed', '');
  return fields;
}
