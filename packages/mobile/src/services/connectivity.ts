// Tracks whether the server can be reached, and mirrors the result into React Query's onlineManager.
import { onlineManager } from '@tanstack/react-query';

import { getCityConfig } from '../api';
import { REACHABILITY_PROBE_INTERVAL_MS } from '../config/timeouts';
import type { NetworkAdapter } from './device';

let hasNetwork = true;
let isServerReachable = true;

function publishOnlineState(): void {
  onlineManager.setOnline(hasNetwork && isServerReachable);
}

export function isNetworkConnected(): boolean {
  return hasNetwork;
}

/** Records whether the latest request got a response from the server. */
export function setServerReachable(isReachable: boolean): void {
  isServerReachable = isReachable;
  publishOnlineState();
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
      // The HTTP client's interceptor records the outcome.
      void getCityConfig({ throwOnError: false });
    }
  }, REACHABILITY_PROBE_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(probeTimer);
    hasNetwork = true;
    setServerReachable(true);
  };
}
