import { parseDocument } from 'htmlparser2';

import { findElements, type HtmlElement } from './html-query.ts';

export const CONSENT_FIELD_NAME = '_shib_idp_consentIds';

export type SignInForm = {
  kind: 'password' | 'saml_response' | 'consent' | 'local_storage' | 'unsupported';
  action: string;
  /** The fields that a browser would submit before the user changes anything. */
  fields: URLSearchParams;
};

const BUTTON_TYPES = ['submit', 'button', 'reset', 'image'];
const CHECKABLE_TYPES = ['checkbox', 'radio'];

/** Prefers a known form to any other on the page. Returns null for a page without a form. */
export function parseSignInForm(html: string): SignInForm | null {
  const forms = findElements(parseDocument(html), 'form').map(parseForm);
  return forms.find((form) => form.kind !== 'unsupported') ?? forms[0] ?? null;
}

function parseForm(form: HtmlElement): SignInForm {
  const inputs = findElements(form, 'input');
  const fields = new URLSearchParams();
  for (const { attribs } of inputs.filter(isSubmitted)) {
    if (attribs.name) fields.append(attribs.name, attribs.value ?? '');
  }
  const inputNames = inputs.map((input) => input.attribs.name ?? '');
  return { kind: getFormKind(inputNames), action: form.attribs.action ?? '', fields };
}

function isSubmitted({ attribs }: HtmlElement): boolean {
  const type = attribs.type?.toLowerCase() ?? 'text';
  if (BUTTON_TYPES.includes(type) || attribs.disabled !== undefined) return false;
  return !CHECKABLE_TYPES.includes(type) || attribs.checked !== undefined;
}

function getFormKind(inputNames: string[]): SignInForm['kind'] {
  if (inputNames.includes('j_password')) return 'password';
  if (inputNames.includes('SAMLResponse')) return 'saml_response';
  if (inputNames.includes(CONSENT_FIELD_NAME)) return 'consent';
  if (inputNames.some((name) => name.startsWith('shib_idp_ls_'))) return 'local_storage';
  return 'unsupported';
}
