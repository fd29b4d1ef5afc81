import { setItemAsync } from 'expo-secure-store';

import { phoneSecureStorage } from './phone-secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after first unlock, this device only',
  setItemAsync: jest.fn(),
}));

it('stores an item that is readable in the background and never leaves the device', async () => {
  await phoneSecureStorage.setItem('credentials', 'secret');

  expect(setItemAsync).toHaveBeenCalledWith('credentials', 'secret', {
    keychainAccessible: 'after first unlock, this device only',
  });
});
