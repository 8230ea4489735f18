// Whether a running trip's position is stale, without waiting for a server message.

import { useEffect, useState } from 'react';

import { getServerTime } from '../services/citySettings';

interface Staleness {
  isStale: boolean;
  staleAt: string | null;
}

/** Re-renders the caller once, when the server's clock reaches `staleAt`. */
export function useIsStale(progress: Staleness | undefined): boolean {
  const staleAt = progress?.staleAt;
  const [expiredStaleAt, setExpiredStaleAt] = useState<string>();
  useEffect(() => {
    if (!staleAt) {
      return;
    }
    const delayMs = Math.max(0, Date.parse(staleAt) - getServerTime());
    const timer = setTimeout(() => setExpiredStaleAt(staleAt), delayMs);
    return () => clearTimeout(timer);
  }, [staleAt]);
  return !!progress && (progress.isStale || expiredStaleAt === staleAt);
}
