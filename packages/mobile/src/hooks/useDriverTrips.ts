// The driver's trips of today and tomorrow, and the writes that run one. One response holds every
// pickup, so each trip opens offline.
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { DriverTrip, PickupEventKind, TripPickup } from '../api';
import {
  endTripMutation,
  getDriverTripsOptions,
  markPickupMutation,
  startTripMutation,
} from '../api/@tanstack/react-query.gen';
import { replaceTrip } from '../helpers/driverTrips';
import type { MutationCallbacks } from './mutationCallbacks';

// The next action appears under the same thumb, so a double tap must not reach it.
const DOUBLE_TAP_INTERVAL_MS = 600;

export interface PickupMarker {
  markPickup: (pickup: TripPickup, kind: PickupEventKind) => void;
  /** The mark that is being saved. */
  pendingMark?: { riderId: string; kind: PickupEventKind };
  isBusy: boolean;
}

export function useDriverTrips() {
  return useQuery(getDriverTripsOptions());
}

/** Shows a write's response at once, without waiting for the refetch. */
function useTripCaching({ onSuccess, ...callbacks }: MutationCallbacks<DriverTrip> = {}) {
  const queryClient = useQueryClient();
  return {
    ...callbacks,
    onSuccess(trip: DriverTrip) {
      queryClient.setQueryData(
        getDriverTripsOptions().queryKey,
        days => days && replaceTrip(days, trip),
      );
      onSuccess?.(trip);
    },
  };
}

export function useStartTrip(callbacks?: MutationCallbacks<DriverTrip>) {
  return useMutation({ ...startTripMutation(), ...useTripCaching(callbacks) });
}

export function useEndTrip(callbacks?: MutationCallbacks<DriverTrip>) {
  return useMutation({ ...endTripMutation(), ...useTripCaching(callbacks) });
}

export function usePickupMarker(tripId: number, onMarked: () => void): PickupMarker {
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  const { mutate, isPending, variables } = useMutation({
    ...markPickupMutation(),
    ...useTripCaching({
      onSuccess() {
        setIsCoolingDown(true);
        onMarked();
      },
    }),
  });

  useEffect(() => {
    if (isCoolingDown) {
      const timer = setTimeout(() => setIsCoolingDown(false), DOUBLE_TAP_INTERVAL_MS);
      return () => clearTimeout(timer);
    }
  }, [isCoolingDown]);

  return {
    markPickup: ({ riderId }, kind) => mutate({ path: { tripId, riderId }, body: { kind } }),
    pendingMark: isPending
      ? { riderId: variables.path.riderId, kind: variables.body.kind }
      : undefined,
    isBusy: isPending || isCoolingDown,
  };
}
