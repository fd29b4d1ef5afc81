import { HOUR_MS, type Instant } from '../time.ts';
import type { LmsResult } from './lms-result.ts';

const BACKGROUND_SYNC_INTERVAL_MS = 3 * HOUR_MS;

/** `consent_required` and `unsupported_page` suspend automatic sync until the student retries. */
export type LmsSyncState =
  'ok' | 'list_not_found' | 'error' | 'auth_failed' | 'consent_required' | 'unsupported_page';

export type LmsLink = {
  syncState: LmsSyncState;
  /** When a whole list was last read. */
  lastSyncAt: Instant | null;
  lastAttemptAt: Instant | null;
  /** False from each sign-in on the link screen until the first whole list. */
  hasSynced: boolean;
};

export type LmsSyncTrigger = 'open' | 'background' | 'manual';

export function isSyncAllowed(link: LmsLink, trigger: LmsSyncTrigger, now: Instant): boolean {
  if (link.syncState === 'auth_failed') return false;
  if (trigger === 'manual') return true;
  if (link.syncState === 'consent_required' || link.syncState === 'unsupported_page') return false;
  if (trigger === 'open' || link.lastAttemptAt === null) return true;
  // The absolute value keeps a corrected device clock from postponing sync indefinitely.
  return Math.abs(now - link.lastAttemptAt) >= BACKGROUND_SYNC_INTERVAL_MS;
}

/** Returns `link` as it is after an attempt at `now` that ended with `result`. */
export function applySyncResult(link: LmsLink, result: LmsResult, now: Instant): LmsLink {
  if (result.kind === 'listed') {
    return { syncState: 'ok', lastSyncAt: now, lastAttemptAt: now, hasSynced: true };
  }
  // A form before the password POST cannot lock the account, so it does not suspend sync.
  const isTransient = result.kind === 'unsupported_page' && !result.isPasswordSent;
  return { ...link, syncState: isTransient ? 'error' : result.kind, lastAttemptAt: now };
}
