import type { NetworkStatus } from '@campus/mobile/src/platform/network/network-status';

import type { Conditions } from '../conditions';
import { subscribeToValue, type Store } from '../store';

export function createFakeNetworkStatus(conditions: Store<Conditions>): NetworkStatus {
  return {
    isOnline: () => conditions.getState().isOnline,
    subscribe: (listener) => subscribeToValue(conditions, ({ isOnline }) => isOnline, listener),
  };
}
