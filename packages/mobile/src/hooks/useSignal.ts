// Whether a trip's position is current, and the reason when it is not.
import type { RiderProgress } from '../api';
import type { Signal } from '../components/liveTrip/RideEta';
import { useIsOnline } from './useIsOnline';
import { useIsStale } from './useIsStale';

export function useSignal(progress: RiderProgress | undefined): Signal {
  const isOnline = useIsOnline();
  const isStale = useIsStale(progress);
  if (!isOnline) {
    return 'offline';
  }
  return isStale ? 'stale' : 'live';
}
