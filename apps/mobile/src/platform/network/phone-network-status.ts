import NetInfo from '@react-native-community/netinfo';

import { createEmitter } from '../subscription';
import type { NetworkStatus } from './network-status';

export function createPhoneNetworkStatus(): NetworkStatus {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // By default NetInfo polls a Google host. Without that probe only `isConnected` is meaningful.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const isNowOnline = isConnected !== false;
    if (isNowOnline === isOnline) return;
    isOnline = isNowOnline;
    changes.emit(isOnline);
  });

  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
