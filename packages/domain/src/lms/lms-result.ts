import type { LmsItem } from './lms-item.ts';

export type LmsErrorReason =
  | 'timeout'
  | 'network'
  | 'untrusted_origin'
  | 'page_too_large'
  | 'too_many_requests'
  | 'unexpected_page'
  | 'malformed_list';

/** `list_not_found` is a signed-in page without the assignment table. */
export type LmsSuccess = { kind: 'listed'; items: LmsItem[] } | { kind: 'list_not_found' };

export type LmsFailure =
  | { kind: 'auth_failed' }
  | { kind: 'consent_required'; attributeNames: string[] }
  | { kind: 'unsupported_page'; isPasswordSent: boolean }
  | { kind: 'error'; reason: LmsErrorReason };

export type LmsResult = LmsSuccess | LmsFailure;

export function isLmsSuccess(result: LmsResult): result is LmsSuccess {
  return result.kind === 'listed' || result.kind === 'list_not_found';
}
