// Interfaces of the device's persistent stores.

/** Secure storage for the session token. */
export interface KeychainAdapter {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

/** Unencrypted key-value storage that survives restarts; a subset of AsyncStorage. */
export interface StorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
