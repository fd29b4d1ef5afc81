import { createEmitter, type Emitter } from '../../platform/subscription';
import { createContextSingleton } from '../context-singleton';
import type { CollectionKey } from './content-repository';

export type RefreshKey = CollectionKey | `calendar:${number}` | `catalog:${number}`;

export type RefreshStatus =
  | { kind: 'idle' }
  /** `progress` runs from 0 to 1. */
  | { kind: 'refreshing'; progress: number }
  | { kind: 'failed' };

export type RefreshOutcome = Exclude<RefreshStatus, { kind: 'refreshing' }>;

export type RefreshStore = {
  getStatus: (key: RefreshKey) => RefreshStatus;
  setStatus: (key: RefreshKey, status: RefreshStatus) => void;
  subscribe: Emitter<void>['subscribe'];
  pendingRuns: Map<RefreshKey, Promise<RefreshOutcome>>;
};

const IDLE_STATUS: RefreshStatus = { kind: 'idle' };

function createRefreshStore(): RefreshStore {
  const statuses = new Map<RefreshKey, RefreshStatus>();
  const { emit, subscribe } = createEmitter();
  return {
    getStatus: (key) => statuses.get(key) ?? IDLE_STATUS,
    setStatus(key, status) {
      statuses.set(key, status);
      emit();
    },
    subscribe,
    pendingRuns: new Map(),
  };
}

/** The store is in memory, so a failure is forgotten when the app restarts. */
export const getRefreshStore = createContextSingleton(createRefreshStore);
