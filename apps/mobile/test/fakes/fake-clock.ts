import { MINUTE_MS, type Instant } from '@campus/domain/time';

import type { Clock } from '../../src/platform/clock/clock';
import { createEmitter } from '../../src/platform/subscription';

export type FakeClock = Clock & {
  setNow: (now: Instant) => void;
  advanceMinutes: (minuteCount: number) => void;
};

export function createFakeClock(initialNow: Instant): FakeClock {
  const ticks = createEmitter();
  let now = initialNow;
  function setNow(nextNow: Instant): void {
    now = nextNow;
    ticks.emit();
  }
  return {
    getNow: () => now,
    subscribeToMinutes: ticks.subscribe,
    setNow,
    advanceMinutes: (minuteCount) => setNow(now + minuteCount * MINUTE_MS),
  };
}
