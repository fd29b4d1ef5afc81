import { expect, it } from 'vitest';

import { LMS_USER_ID_PATTERN, normalizeLmsUserId } from './lms-user-id.ts';

it('normalizes width, letter case and surrounding spaces', () => {
  expect(normalizeLmsUserId(' Ｓ２６１０００１　')).toBe('s2610001');
});

it.each(['s2610001', '0012026100010'])('accepts %s', (userId) => {
  expect(userId).toMatch(LMS_USER_ID_PATTERN);
});

it.each(['202610001', 's261000', 's2610001@u.tsukuba.ac.jp', ''])('rejects "%s"', (userId) => {
  expect(userId).not.toMatch(LMS_USER_ID_PATTERN);
});
