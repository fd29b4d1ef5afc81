import { expect, test } from '@playwright/test';

import { findPrivacyViolation } from './privacy-guard.ts';

const ORIGINS = {
  previewUrl: 'http://127.0.0.1:1',
  apiUrl: 'http://127.0.0.1:2',
  lmsBridgeUrl: 'http://127.0.0.1:3',
};

const CASES = [
  { url: 'http://127.0.0.1:2/courses?academic_year=2026', expected: null },
  { url: 'http://127.0.0.1:4/', expected: 'contacts the origin http://127.0.0.1:4' },
  { url: 'http://127.0.0.1:2/exams?term=2026:GB40601', expected: 'carries a course' },
  { url: 'http://127.0.0.1:2/bus/departures?stopId=36.1076', expected: 'carries a position' },
  { url: 'http://127.0.0.1:2/quests?title=Essay', expected: 'has the unknown parameter title' },
  { url: 'http://127.0.0.1:2/quests/Essay', expected: 'has an unknown path' },
];

for (const { url, expected } of CASES) {
  test(`the privacy guard returns ${expected} for ${url}`, () => {
    expect(findPrivacyViolation({ url, method: 'GET', body: null }, ORIGINS)).toBe(expected);
  });
}

test('the privacy guard rejects a request body sent to the API', () => {
  const request = { url: 'http://127.0.0.1:2/quests', method: 'POST', body: 'Essay' };

  expect(findPrivacyViolation(request, ORIGINS)).toBe('sends a body to the read-only API');
});
