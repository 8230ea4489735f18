// The rider's Home: one request, and the live progress of its running trip.
import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { RiderProgress, RiderTrip } from '../api';
import { getHomeOptions, getRiderTripQueryKey } from '../api/@tanstack/react-query.gen';
import { useIsFirstConnectionSettled } from '../context/AccountSocketContext';
import { useCity } from '../context/CityContext';
import { useSocket } from '../context/useSocket';

export function useHome() {
  const { today } = useCity();
  const queryClient = useQueryClient();
  const isEnabled = useIsFirstConnectionSettled();
  const query = useQuery({ ...getHomeOptions(), enabled: isEnabled });
  const { data: home, refetch } = query;

  const isFromEarlierDay = home !== undefined && home.today < today;
  useEffect(() => {
    if (isEnabled && isFromEarlierDay) {
      void refetch({ cancelRefetch: false });
    }
  }, [isEnabled, isFromEarlierDay, refetch]);

  // The Live trip screen then opens at once, and also offline.
  useEffect(() => {
    for (const trip of home?.trips ?? []) {
      const queryKey = getRiderTripQueryKey({ path: { tripId: trip.id } });
      if (queryClient.getQueryData(queryKey) === undefined) {
        queryClient.setQueryData(queryKey, trip, { updatedAt: 0 });
      }
    }
  }, [home, queryClient]);

  return query;
}

/** Follows a running trip's socket while Home is in view. */
export function useHomeTripProgress(trip: RiderTrip): RiderProgress {
  const isFocused = useIsFocused();
  const [liveProgress, setLiveProgress] = useState(trip.progress);
  useSocket(isFocused && trip.status === 'running' ? `/ws/trips/${trip.id}` : null, {
    onMessage: message => {
      if (message.type === 'rider_progress') {
        setLiveProgress(message.progress);
      }
    },
  });
  const isLiveNewer = Date.parse(liveProgress.serverTime) > Date.parse(trip.progress.serverTime);
  return isLiveNewer ? liveProgress : trip.progress;
}
