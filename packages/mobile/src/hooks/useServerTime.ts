// The server's current time, for text that changes as time passes.
import { useEffect, useState } from 'react';

import { useCity } from '../context/CityContext';
import { getServerTime } from '../services/citySettings';

/** Returns epoch milliseconds, and re-renders the calling component every `intervalMs`. */
export function useServerTime(intervalMs = 30_000): number {
  const { clockOffsetMs } = useCity();
  const [serverTime, setServerTime] = useState(getServerTime);

  useEffect(() => {
    setServerTime(getServerTime());
    const timer = setInterval(() => setServerTime(getServerTime()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, clockOffsetMs]);

  return serverTime;
}
