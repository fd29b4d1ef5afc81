import { describe, expect, it } from 'vitest';

import { applySyncResult, isSyncAllowed, type LmsLink } from './lms-link.ts';

const THREE_HOURS_MS = 10_800_000;
const LINK: LmsLink = { syncState: 'ok', lastSyncAt: 0, lastAttemptAt: 0, hasSynced: true };

describe('isSyncAllowed', () => {
  it.each(['open', 'manual'] as const)('allows the %s trigger right after a sync', (trigger) => {
    expect(isSyncAllowed(LINK, trigger, 1)).toBe(true);
  });

  it('refuses a background sync 1 ms before 3 hours have passed', () => {
    expect(isSyncAllowed(LINK, 'background', THREE_HOURS_MS - 1)).toBe(false);
  });

  it('allows a background sync after exactly 3 hours', () => {
    expect(isSyncAllowed(LINK, 'background', THREE_HOURS_MS)).toBe(true);
  });

  it('allows a background sync when the last attempt is far in the future', () => {
    expect(isSyncAllowed({ ...LINK, lastAttemptAt: THREE_HOURS_MS }, 'background', 0)).toBe(true);
  });

  it.each(['open', 'background', 'manual'] as const)(
    'refuses the %s trigger after a rejected password',
    (trigger) => {
      const link: LmsLink = { ...LINK, syncState: 'auth_failed' };
      expect(isSyncAllowed(link, trigger, THREE_HOURS_MS)).toBe(false);
    },
  );

  it.each([
    ['unsupported_page', 'open', false],
    ['unsupported_page', 'background', false],
    ['unsupported_page', 'manual', true],
    ['consent_required', 'open', false],
    ['consent_required', 'background', false],
    ['consent_required', 'manual', true],
    ['error', 'open', true],
  ] as const)('in state %s, answers the %s trigger with %s', (syncState, trigger, expected) => {
    expect(isSyncAllowed({ ...LINK, syncState }, trigger, THREE_HOURS_MS)).toBe(expected);
  });
});

describe('applySyncResult', () => {
  it('records the time of a whole list', () => {
    expect(
      applySyncResult({ ...LINK, hasSynced: false }, { kind: 'listed', items: [] }, 5),
    ).toEqual({ syncState: 'ok', lastSyncAt: 5, lastAttemptAt: 5, hasSynced: true });
  });

  it('keeps lastSyncAt after an error', () => {
    expect(applySyncResult(LINK, { kind: 'error', reason: 'timeout' }, 5)).toEqual({
      syncState: 'error',
      lastSyncAt: 0,
      lastAttemptAt: 5,
      hasSynced: true,
    });
  });

  it.each([
    [true, 'unsupported_page'],
    [false, 'error'],
  ])('maps an unsupported page with isPasswordSent %s to %s', (isPasswordSent, expectedState) => {
    const link = applySyncResult(LINK, { kind: 'unsupported_page', isPasswordSent }, 5);
    expect(link.syncState).toBe(expectedState);
  });
});
