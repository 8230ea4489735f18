// A rider's trip: one cache entry that HTTP loads and the trip's socket keeps current.

import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { RiderProgress, RiderTrip } from '../api';
import { getRiderTripOptions } from '../api/@tanstack/react-query.gen';
import { useSocket } from '../context/useSocket';
import { selectRide } from '../helpers/ridePhase';

function buildOptions(tripId: number) {
  return getRiderTripOptions({ path: { tripId } });
}

function selectProgress(trip: RiderTrip): RiderProgress {
  return trip.progress;
}

/** The trip without its position and ETA, so a new position does not re-render the caller. */
export function useRide(tripId: number) {
  return useQuery({ ...buildOptions(tripId), select: selectRide });
}

/** `useRide`, with the trip's socket open for as long as the trip is scheduled or running. */
export function useLiveRide(tripId: number) {
  const queryClient = useQueryClient();
  const query = useRide(tripId);
  const status = query.data?.status;
  useSocket(status === 'scheduled' || status === 'running' ? `/ws/trips/${tripId}` : null, {
    onMessage: message => {
      if (message.type === 'rider_progress') {
        queryClient.setQueryData(
          buildOptions(tripId).queryKey,
          trip => trip && { ...trip, progress: message.progress },
        );
      }
    },
    onAccessEnded: () => void query.refetch(),
  });
  return query;
}

/** The position and ETA that `useLiveRide` maintains; re-renders the caller on each position. */
export function useRiderProgress(tripId: number): RiderProgress | undefined {
  return useQuery({ ...buildOptions(tripId), select: selectProgress, enabled: false }).data;
}
