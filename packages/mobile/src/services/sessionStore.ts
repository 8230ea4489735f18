// Persists the session: the token in the keychain and the account in storage, for offline starts.
import type { User } from '../api';
import type { DeviceAdapters } from './device';

const USER_STORAGE_KEY = 'session-user';

type SessionAdapters = Pick<DeviceAdapters, 'keychain' | 'storage'>;

export interface StoredSession {
  token: string;
  user: User;
}

/** Both parts must exist: iOS keeps the keychain when the app is uninstalled, but not storage. */
export async function loadSession(device: SessionAdapters): Promise<StoredSession | null> {
  const [token, userJson] = await Promise.all([
    device.keychain.getToken(),
    device.storage.getItem(USER_STORAGE_KEY),
  ]);
  return token && userJson ? { token, user: JSON.parse(userJson) as User } : null;
}

export async function saveSessionUser(device: SessionAdapters, user: User): Promise<void> {
  await device.storage.setItem(USER_STORAGE_KEY, JSON.stringify(user));
}

export async function saveSession(device: SessionAdapters, session: StoredSession): Promise<void> {
  await Promise.all([
    device.keychain.setToken(session.token),
    saveSessionUser(device, session.user),
  ]);
}

export async function clearSession(device: SessionAdapters): Promise<void> {
  await Promise.all([device.keychain.clearToken(), device.storage.removeItem(USER_STORAGE_KEY)]);
}
