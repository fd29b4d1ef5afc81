import { expect, it } from 'vitest';

import { toLocalTime } from '../time.ts';
import { getDelayStatus, getDisplayedTime } from './delay-status.ts';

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

it.each([
  { delaySec: 59, expected: '09:00' },
  { delaySec: 150, expected: '09:03' },
  { delaySec: -60, expected: '08:59' },
])('displays 09:00 with a delay of $delaySec seconds as $expected', ({ delaySec, expected }) => {
  const displayedTime = getDisplayedTime({
    stopId: 'f:A',
    stopSequence: 1,
    scheduledTime: '2027-01-12T09:00:00+09:00',
    delaySec,
    status: 'live',
    fetchedAt: null,
  });
  expect(toLocalTime(displayedTime)).toBe(expected);
});
