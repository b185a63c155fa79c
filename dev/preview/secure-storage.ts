import type { SecureStorage } from '@/api/session-manager';

const KEY_PREFIX = 'preview.secureStorage.';

export const previewSecureStorage: SecureStorage = {
  getItemAsync: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItemAsync: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  deleteItemAsync: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
