import { MINUTE_MS, toLocalDate, type Instant, type LocalDate } from '@campus/domain/time';
import { useSyncExternalStore } from 'react';

import { useServices } from './app-context-hooks';

/** Returns the start of the current minute, and renders again each minute. */
export function useNow(): Instant {
  const { clock } = useServices();
  return useSyncExternalStore(
    clock.subscribeToMinutes,
    () => Math.floor(clock.getNow() / MINUTE_MS) * MINUTE_MS,
  );
}

/** Returns the date in Japan, and renders again only when it changes. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribeToMinutes, () => toLocalDate(clock.getNow()));
}

export function useIsOnline(): boolean {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
}

export function useIsInForeground(): boolean {
  const { device } = useServices();
  return useSyncExternalStore(device.subscribeToForeground, device.isInForeground);
}
