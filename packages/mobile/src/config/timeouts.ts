// Timeouts and intervals of the HTTP client, the sockets and the query cache.

/** A request without a response after this time counts as "no connection". */
export const REQUEST_TIMEOUT_MS = 10_000;

/** A reachability probe without a response after this time marks the server unreachable. */
export const REACHABILITY_PROBE_TIMEOUT_MS = 4_000;

/** Interval between reachability probes while requests get no response. */
export const REACHABILITY_PROBE_INTERVAL_MS = 3_000;

/** A socket that receives nothing for this time, not even a heartbeat, is reopened. */
export const SOCKET_HEARTBEAT_TIMEOUT_MS = 30_000;

/** The reconnection delay grows from the minimum to the maximum; each socket adds random jitter. */
export const SOCKET_MIN_RECONNECTION_DELAY_MS = 1_000;
export const SOCKET_MAX_RECONNECTION_DELAY_MS = 6_000;
export const SOCKET_RECONNECTION_JITTER_MS = 2_000;

/** Topic changes that arrive within this time cause one refetch. */
export const INVALIDATION_BATCH_MS = 100;

/** Minimum time between two refetches of one topic. Staff receive many changes a second at peak. */
export const TOPIC_REFETCH_INTERVAL_MS = 2_000;

/** Time for which Home's first request waits for the account socket to connect. */
export const FIRST_CONNECTION_TIMEOUT_MS = 800;

/** Time for which a response is reused without a refetch. Socket messages end it earlier. */
export const QUERY_STALE_TIME_MS = 15_000;

/** Time for which an unused response stays available offline. */
export const QUERY_CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;
