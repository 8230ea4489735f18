// Persists the session: the token in the keychain and the account in storage, for offline starts.
import type { User } from '../api';
import type { DeviceAdapters } from './device';

const USER_STORAGE_KEY = 'session-user';
const SIGN_OUT_TIME_STORAGE_KEY = 'signed-out-at';

export type SessionAdapters = Pick<DeviceAdapters, 'keychain' | 'storage'>;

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

/** In sequence, so that an interruption never pairs the account with an earlier account's token. */
export async function saveSession(device: SessionAdapters, session: StoredSession): Promise<void> {
  await device.storage.removeItem(SIGN_OUT_TIME_STORAGE_KEY);
  await device.keychain.setToken(session.token);
  await saveSessionUser(device, session.user);
}

export async function clearSession(device: SessionAdapters): Promise<void> {
  await Promise.all([
    device.keychain.clearToken(),
    device.storage.removeItem(USER_STORAGE_KEY),
    device.storage.removeItem(SIGN_OUT_TIME_STORAGE_KEY),
  ]);
}

/** Removes the account. The token stays in the keychain, only so that it can be revoked. */
export async function recordSignOut(device: SessionAdapters): Promise<void> {
  await device.storage.removeItem(USER_STORAGE_KEY);
  await device.storage.setItem(SIGN_OUT_TIME_STORAGE_KEY, String(Date.now()));
}

/** The sign-out that the server has not confirmed. `signedOutAt` is on the device's clock. */
export async function loadPendingSignOut(
  device: SessionAdapters,
): Promise<{ token: string; signedOutAt: number } | null> {
  const signedOutAt = await device.storage.getItem(SIGN_OUT_TIME_STORAGE_KEY);
  const token = signedOutAt && (await device.keychain.getToken());
  return token ? { token, signedOutAt: Number(signedOutAt) } : null;
}
