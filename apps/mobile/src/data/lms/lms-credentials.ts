import type { SecureStorage } from '../../platform/secure-storage/secure-storage';
import type { LmsCredentials } from './lms-source';

// One item keeps the pair consistent. It is not JSON, whose parse errors quote the input.
const STORAGE_KEY = 'lms-credentials';
const SEPARATOR = '\n';

export async function readLmsCredentials(storage: SecureStorage): Promise<LmsCredentials | null> {
  const value = await storage.getItem(STORAGE_KEY);
  if (value === null) return null;
  const separatorIndex = value.indexOf(SEPARATOR);
  return { userId: value.slice(0, separatorIndex), password: value.slice(separatorIndex + 1) };
}

export function writeLmsCredentials(
  storage: SecureStorage,
  { userId, password }: LmsCredentials,
): Promise<void> {
  return storage.setItem(STORAGE_KEY, userId + SEPARATOR + password);
}

export function deleteLmsCredentials(storage: SecureStorage): Promise<void> {
  return storage.deleteItem(STORAGE_KEY);
}
