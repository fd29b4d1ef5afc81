import { MINUTE_MS, type Instant } from '@campus/domain/time';
import type { Clock } from '@campus/mobile/src/platform/clock/clock';
import { useSyncExternalStore } from 'react';

/** Returns the start of the current minute. */
export function useClockTime(clock: Clock): Instant {
  return useSyncExternalStore(
    clock.subscribeToMinutes,
    () => Math.floor(clock.getNow() / MINUTE_MS) * MINUTE_MS,
  );
}
