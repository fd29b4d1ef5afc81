import { expect, it } from 'vitest';

import { getDelayStatus } from './delay-status.ts';

it.each([
  { delaySec: null, expected: { kind: 'unknown' } },
  { delaySec: 0, expected: { kind: 'on_time' } },
  { delaySec: 59, expected: { kind: 'on_time' } },
  { delaySec: -59, expected: { kind: 'on_time' } },
  { delaySec: 60, expected: { kind: 'late', delayMinutes: 1 } },
  { delaySec: 150, expected: { kind: 'late', delayMinutes: 3 } },
  { delaySec: -90, expected: { kind: 'early', delayMinutes: 2 } },
])('reports a delay of $delaySec seconds as $expected.kind', ({ delaySec, expected }) => {
  expect(getDelayStatus(delaySec)).toEqual(expected);
});
