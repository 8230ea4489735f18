// Configures the generated API client: address, timeout, token and reachability reporting.
import { isAxiosError, isCancel } from 'axios';

import { client } from '../api/client.gen';
import { REQUEST_TIMEOUT_MS } from '../config/timeouts';
import { parseApiError } from './apiError';
import { probeServer, setServerReachable } from './connectivity';

client.instance.interceptors.response.use(
  response => {
    setServerReachable(true);
    return response;
  },
  (error: unknown) => {
    if (!isCancel(error) && parseApiError(error).code === 'no_connection') {
      void probeServer();
    }
    throw error;
  },
);

export function configureHttpClient(serverUrl: string): void {
  client.setConfig({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
}

/** Returns the absolute address of an API path, such as `/ratings/1/photo`. */
export function buildServerUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}

export function buildAuthorizationHeader(token: string): string {
  return `Token ${token}`;
}

/** Sends `token` with every request that needs one; null sends none. */
export function setRequestToken(token: string | null): void {
  client.setConfig({ auth: () => (token === null ? undefined : buildAuthorizationHeader(token)) });
}

/** Calls `listener` when the server refuses `token`. Returns the unsubscribe function. */
export function subscribeToTokenRefusal(token: string, listener: () => void): () => void {
  const { response: interceptors } = client.instance.interceptors;
  const interceptorId = interceptors.use(null, (error: unknown) => {
    // The header is compared so that a late response to an earlier session cannot end this one.
    if (
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.Authorization === buildAuthorizationHeader(token)
    ) {
      listener();
    }
    throw error;
  });
  return () => interceptors.eject(interceptorId);
}
