import { toInstant, toIsoString, type Instant } from '@campus/domain/time';
import type { Clock } from '@campus/mobile/src/platform/clock/clock';
import { systemClock } from '@campus/mobile/src/platform/clock/system-clock';

import type { Conditions } from '../conditions';
import { subscribeToValue, type Store } from '../store';

/** Parses `YYYY-MM-DDTHH:mm` as Japan time. */
export function parseLocalDateTime(dateTime: string): Instant {
  return toInstant(dateTime.slice(0, 10), dateTime.slice(11, 16));
}

export function formatLocalDateTime(instant: Instant): string {
  return toIsoString(instant).slice(0, 16);
}

export function createFakeClock(conditions: Store<Conditions>): Clock {
  return {
    getNow() {
      const { now } = conditions.getState();
      return now === null ? systemClock.getNow() : parseLocalDateTime(now);
    },
    subscribeToMinutes(listener) {
      const unsubscribeFromTicks = systemClock.subscribeToMinutes(listener);
      const unsubscribeFromJumps = subscribeToValue(conditions, ({ now }) => now, listener);
      return () => {
        unsubscribeFromTicks();
        unsubscribeFromJumps();
      };
    },
  };
}
