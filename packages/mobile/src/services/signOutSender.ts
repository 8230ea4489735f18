// Tells the server of a sign-out, at once or when the network returns.
import { signOut } from '../api';
import { parseApiError } from './apiError';
import { buildAuthorizationHeader } from './httpClient';
import { clearSession, loadPendingSignOut, type SessionAdapters } from './sessionStore';

/** Keeps the sign-out pending unless the server revokes or refuses its token. */
export async function sendPendingSignOut(device: SessionAdapters): Promise<void> {
  const pendingSignOut = await loadPendingSignOut(device);
  if (!pendingSignOut) {
    return;
  }
  const { token, signedOutAt } = pendingSignOut;
  try {
    await signOut({
      headers: { Authorization: buildAuthorizationHeader(token) },
      query: { delaySeconds: Math.max(0, Math.floor((Date.now() - signedOutAt) / 1000)) },
    });
  } catch (error) {
    if (parseApiError(error).status !== 401) {
      return;
    }
  }
  // A sign-in during the request has replaced the token.
  if ((await loadPendingSignOut(device))?.token === token) {
    await clearSession(device);
  }
}
