import { MINUTE_MS, toLocalDate, type Instant, type LocalDate } from '@campus/domain/time';
import { useSyncExternalStore } from 'react';

import { useServices } from './app-context-hooks';

/** Calls `select` with the start of each minute, and renders again only when its result changes. */
export function useClockValue<Value extends string | number | boolean | undefined>(
  select: (now: Instant) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribeToMinutes, () =>
    select(Math.floor(clock.getNow() / MINUTE_MS) * MINUTE_MS),
  );
}

/** Returns the start of the current minute, and renders again each minute. */
export function useNow(): Instant {
  return useClockValue((now) => now);
}

/** Returns the date in Japan, and renders again only when it changes. */
export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

export function useIsInForeground(): boolean {
  const { device } = useServices();
  return useSyncExternalStore(device.subscribeToForeground, device.isInForeground);
}
