// Client of the development server's /dev endpoints.
import { saveSession, type StoredSession } from '../src/services/sessionStore';
import { clearAppData, keychain, storage } from './device/persistence';

/** Sends a POST when `body` is given, and otherwise a GET. */
export async function callDevEndpoint<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetch(
    `/dev/${path}`,
    body && {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    },
  );
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`/dev/${path} returned status ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : (undefined as Result);
}

/** Stores a session of `phone` for the app's next start in this tab. */
export async function signInAs(phone: string): Promise<void> {
  const session = await callDevEndpoint<StoredSession>('sessions', { phone });
  clearAppData();
  await saveSession({ keychain, storage }, session);
}
