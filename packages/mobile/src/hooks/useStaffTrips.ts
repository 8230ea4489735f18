// Today's trips for staff: lists, counts, the map, one live trip, and the actions on it.

import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { StaffTrip, TripProgress } from '../api';
import {
  cancelTripMutation,
  finishTripMutation,
  getStaffTripCountsOptions,
  getStaffTripOptions,
  listMapTripsOptions,
  listStaffTripsOptions,
  reopenTripMutation,
  substituteTripMutation,
} from '../api/@tanstack/react-query.gen';
import { useSocket } from '../context/useSocket';
import { isTripOpen, type TripFilter } from '../helpers/tripStatus';
import type { MutationCallbacks } from './mutationCallbacks';
import { usePagedList } from './usePagedList';
import { useSearchQuery } from './useSearchQuery';

// A trip becomes overdue, late or stale without any write, so no change message announces it.
const LIST_POLL_INTERVAL_MS = 15_000;
const MAP_POLL_INTERVAL_MS = 5_000;

function usePolling(intervalMs: number) {
  return { refetchInterval: useIsFocused() && intervalMs };
}

export function useStaffTripCounts() {
  return useQuery({ ...getStaffTripCountsOptions(), ...usePolling(LIST_POLL_INTERVAL_MS) });
}

export function useFirstStaffTrips(filter: TripFilter, limit: number) {
  return useQuery({
    ...listStaffTripsOptions({ query: { filter, limit } }),
    ...usePolling(LIST_POLL_INTERVAL_MS),
  });
}

export function useStaffTrips(filter: TripFilter, searchText: string) {
  const search = useSearchQuery(searchText);
  return usePagedList(listStaffTripsOptions({ query: { filter, search } }), {
    ...usePolling(LIST_POLL_INTERVAL_MS),
    keepsPreviousRows: true,
  });
}

/** The line's trips of today and tomorrow. */
export function useLineTrips(lineId: number) {
  return useQuery({
    ...listStaffTripsOptions({ query: { lineId, includesTomorrow: true } }),
    ...usePolling(LIST_POLL_INTERVAL_MS),
  });
}

export function useMapTrips() {
  return useQuery({ ...listMapTripsOptions(), ...usePolling(MAP_POLL_INTERVAL_MS) });
}

export function useStaffTrip(tripId: number) {
  return useQuery({
    ...getStaffTripOptions({ path: { tripId } }),
    ...usePolling(LIST_POLL_INTERVAL_MS),
  });
}

function joinStatuses(progress: TripProgress): string {
  return [progress.status, ...progress.pickups.map(pickup => pickup.status)].join();
}

/** `useStaffTrip`, with positions from the trip's socket while it is scheduled or running. */
export function useLiveStaffTrip(tripId: number) {
  const queryClient = useQueryClient();
  const query = useStaffTrip(tripId);
  const { queryKey } = getStaffTripOptions({ path: { tripId } });
  useSocket(query.data && isTripOpen(query.data) ? `/ws/trips/${tripId}` : null, {
    onMessage: message => {
      const trip = queryClient.getQueryData(queryKey);
      if (message.type !== 'trip_progress' || !trip) {
        return;
      }
      queryClient.setQueryData(queryKey, { ...trip, progress: message.progress });
      // The socket carries statuses only; the timeline also needs the events' times.
      if (joinStatuses(message.progress) !== joinStatuses(trip.progress)) {
        void query.refetch();
      }
    },
  });
  return query;
}

export function useCancelTrip(callbacks?: MutationCallbacks<StaffTrip>) {
  return useMutation({ ...cancelTripMutation(), ...callbacks });
}

export function useFinishTrip(callbacks?: MutationCallbacks<StaffTrip>) {
  return useMutation({ ...finishTripMutation(), ...callbacks });
}

export function useReopenTrip(callbacks?: MutationCallbacks<StaffTrip>) {
  return useMutation({ ...reopenTripMutation(), ...callbacks });
}

export function useSubstituteTrip(callbacks?: MutationCallbacks<StaffTrip>) {
  return useMutation({ ...substituteTripMutation(), ...callbacks });
}
