import { describe, expect, it } from 'vitest';

import { buildCalendar } from '../../test/builders.ts';
import { findNearestPeriod, moveStartTime } from './event-times.ts';

describe('moveStartTime', () => {
  it('keeps the duration', () => {
    const range = moveStartTime({ startTime: '16:45', endTime: '18:00' }, '07:50');

    expect(range).toEqual({ startTime: '07:50', endTime: '09:05' });
  });

  it('ends by 23:59', () => {
    expect(moveStartTime({ startTime: '16:45', endTime: '18:00' }, '23:00').endTime).toBe('23:59');
  });

  it('keeps the end of an inverted range', () => {
    expect(moveStartTime({ startTime: '16:45', endTime: '12:00' }, '11:00').endTime).toBe('12:00');
  });
});

describe('findNearestPeriod', () => {
  it.each([
    ['06:00', 1],
    ['09:54', 1],
    ['09:55', 2],
    ['11:45', 3],
    ['22:00', 8],
  ])('maps %s to period %i', (time, expectedPeriod) => {
    expect(findNearestPeriod(buildCalendar(), time)).toBe(expectedPeriod);
  });
});
