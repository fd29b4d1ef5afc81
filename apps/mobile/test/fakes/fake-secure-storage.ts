import type { SecureStorage } from '../../src/platform/secure-storage/secure-storage';

export type FakeSecureStorage = SecureStorage & { items: Map<string, string>; isLocked: boolean };

export function createFakeSecureStorage(): FakeSecureStorage {
  function getUnlockedItems(): Map<string, string> {
    if (storage.isLocked) throw new Error('The keychain is locked.');
    return storage.items;
  }
  const storage: FakeSecureStorage = {
    items: new Map(),
    isLocked: false,
    getItem: async (key) => getUnlockedItems().get(key) ?? null,
    setItem: async (key, value) => void getUnlockedItems().set(key, value),
    deleteItem: async (key) => void getUnlockedItems().delete(key),
  };
  return storage;
}
