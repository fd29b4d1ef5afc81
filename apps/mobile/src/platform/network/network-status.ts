import type { Unsubscribe } from '../subscription';

export type NetworkStatus = {
  /** True until the system reports that there is no connection. */
  isOnline: () => boolean;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
};
