import { expect, it } from 'vitest';

import { getFreshness } from './stop-visit.ts';

it.each([
  { ageSec: 120, expected: 'current' },
  { ageSec: 121, expected: 'outdated' },
  { ageSec: 600, expected: 'outdated' },
  { ageSec: 601, expected: 'expired' },
])('reports a message that is $ageSec seconds old as $expected', ({ ageSec, expected }) => {
  expect(getFreshness(0, ageSec * 1000)).toBe(expected);
});
