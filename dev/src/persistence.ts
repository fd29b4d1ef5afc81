import { createStore, type Store } from './store';

/** `local_storage` survives a reload. `memory` starts each page load as a fresh install. */
export type Persistence = 'local_storage' | 'memory';

export function createPersistedStore<State>(
  name: string,
  initialState: State,
  persistence: Persistence,
): Store<State> {
  const store = createStore(initialState);
  if (persistence === 'memory') return store;

  const storageKey = `preview-${name}`;
  store.update(JSON.parse(localStorage.getItem(storageKey) ?? '{}'));
  store.subscribe(() => localStorage.setItem(storageKey, JSON.stringify(store.getState())));
  return store;
}
