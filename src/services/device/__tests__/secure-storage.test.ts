import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, setItemAsync } from 'expo-secure-store';

import { deviceSecureStorage } from '../secure-storage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setItemAsync: jest.fn(),
}));

test('a stored value is readable while locked and stays out of backups', async () => {
  await deviceSecureStorage.setItemAsync('session', '{}');

  expect(setItemAsync).toHaveBeenCalledWith('session', '{}', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
