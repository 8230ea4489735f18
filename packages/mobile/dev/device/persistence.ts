// Keychain and storage stand-ins on sessionStorage: each tab is a separate phone.
import type { KeychainAdapter, StorageAdapter } from '../../src/services/device';

const TOKEN_KEY = 'keychain:token';
const STORAGE_PREFIX = 'storage:';

export const keychain: KeychainAdapter = {
  getToken: async () => sessionStorage.getItem(TOKEN_KEY),
  setToken: async token => sessionStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => sessionStorage.removeItem(TOKEN_KEY),
};

export const storage: StorageAdapter = {
  getItem: async key => sessionStorage.getItem(STORAGE_PREFIX + key),
  setItem: async (key, value) => sessionStorage.setItem(STORAGE_PREFIX + key, value),
  removeItem: async key => sessionStorage.removeItem(STORAGE_PREFIX + key),
};

/** Removes the token and the stored data, as reinstalling the app does. */
export function clearAppData(): void {
  Object.keys(sessionStorage)
    .filter(key => key === TOKEN_KEY || key.startsWith(STORAGE_PREFIX))
    .forEach(key => sessionStorage.removeItem(key));
}
