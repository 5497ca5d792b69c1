import type { SecureStorage } from '@/services/secureStorage';

/** A browser has no keychain, so the preview keeps its values in localStorage. */
export const browserStorage: SecureStorage = {
  read: async (key) => JSON.parse(localStorage.getItem(key) ?? 'null'),
  write: async (key, value) => localStorage.setItem(key, JSON.stringify(value)),
  remove: async (key) => localStorage.removeItem(key),
};
