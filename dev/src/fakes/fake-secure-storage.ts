import type { SecureStorage } from '@campus/mobile/src/platform/secure-storage/secure-storage';

import { createPersistedStore, type Persistence } from '../persistence';

export function createFakeSecureStorage(persistence: Persistence): SecureStorage {
  const items = createPersistedStore<Record<string, string | undefined>>(
    'secure-storage',
    {},
    persistence,
  );
  return {
    getItem: async (key) => items.getState()[key] ?? null,
    setItem: async (key, value) => items.update({ [key]: value }),
    deleteItem: async (key) => items.update({ [key]: undefined }),
  };
}
