import type { NetworkStatus } from '../../src/platform/network/network-status';
import { createEmitter } from '../../src/platform/subscription';

export type FakeNetworkStatus = NetworkStatus & { setOnline: (isOnline: boolean) => void };

export function createFakeNetworkStatus(): FakeNetworkStatus {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe: changes.subscribe,
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      changes.emit(isOnline);
    },
  };
}
