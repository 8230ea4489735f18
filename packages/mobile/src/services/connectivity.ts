// Tracks whether the server can be reached, and mirrors the result into React Query's onlineManager.
import { focusManager, onlineManager } from '@tanstack/react-query';

import { getCityConfig } from '../api';
import { REACHABILITY_PROBE_INTERVAL_MS, REACHABILITY_PROBE_TIMEOUT_MS } from '../config/timeouts';
import { parseApiError } from './apiError';
import type { NetworkAdapter } from './device';

let hasNetwork = true;
let isServerReachable = true;
let isProbing = false;

function publishOnlineState(): void {
  onlineManager.setOnline(hasNetwork && isServerReachable);
}

export function isNetworkConnected(): boolean {
  return hasNetwork;
}

export function setServerReachable(isReachable: boolean): void {
  isServerReachable = isReachable;
  publishOnlineState();
}

/**
 * Decides reachability after a request got no response. That request alone must not: one failing
 * endpoint would toggle the online state, and each toggle refetches every query.
 */
export async function probeServer(): Promise<void> {
  if (isProbing) {
    return;
  }
  isProbing = true;
  try {
    await getCityConfig({ timeout: REACHABILITY_PROBE_TIMEOUT_MS });
  } catch (error) {
    setServerReachable(parseApiError(error).code !== 'no_connection');
  } finally {
    isProbing = false;
  }
}

/** Follows the network state and probes an unreachable server. Returns the stop function. */
export function startConnectivityMonitor(network: NetworkAdapter): () => void {
  const unsubscribe = network.subscribe(isConnected => {
    // A new connection gets a new attempt at once, instead of waiting for the next probe.
    isServerReachable ||= isConnected && !hasNetwork;
    hasNetwork = isConnected;
    publishOnlineState();
  });
  const probeTimer = setInterval(() => {
    if (hasNetwork && !isServerReachable) {
      void probeServer();
    }
  }, REACHABILITY_PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(probeTimer);
    hasNetwork = true;
    setServerReachable(true);
  };
}

/** Calls `listener` when the server or the foreground returns. Returns the unsubscribe function. */
export function subscribeToResume(listener: () => void): () => void {
  const subscriptions = [onlineManager, focusManager].map(manager =>
    manager.subscribe(isActive => isActive && listener()),
  );
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
