import { useSyncExternalStore } from 'react';

import { useAppContext } from '../app-context-hooks';
import { getRefreshStore, type RefreshKey, type RefreshStatus } from './refresh-status';

export function useRefreshStatus(key: RefreshKey): RefreshStatus {
  const store = getRefreshStore(useAppContext());
  return useSyncExternalStore(store.subscribe, () => store.getStatus(key));
}
