import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '@/api/session-manager';

// A refresh may finish while the phone is locked. A backup must not copy the token to another
// phone, because each phone's refresh would then revoke the other's token.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const deviceSecureStorage: SecureStorage = {
  getItemAsync: (key) => SecureStore.getItemAsync(key, OPTIONS),
  setItemAsync: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  deleteItemAsync: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
