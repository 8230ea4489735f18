// Sends the position of the driver's running trip, whichever screen is open.
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, useMemo, useState } from 'react';

import type { TripProgress } from '../api';
import { getDriverTripsOptions } from '../api/@tanstack/react-query.gen';
import { findRunningTrip } from '../helpers/driverTrips';
import { getServerTime } from '../services/citySettings';
import type { GeoPoint } from '../helpers/geometry';
import { sendPosition } from '../services/positionSender';
import { invalidateTopics } from '../services/queryClient';
import { type LocationStatus, useBackgroundLocation } from './useBackgroundLocation';
import { useRequiredContext } from './useRequiredContext';
import { useSocket } from './useSocket';

/** Changes a few times per trip. */
interface TrackingState {
  locationStatus: LocationStatus;
  passedRiderIds: string[];
}

/** Changes with every position. */
interface TrackingFeed {
  tripId: number | null;
  /** The phone's own position, which needs no network. */
  position?: GeoPoint;
  progress?: TripProgress;
  /** Server time at which a position last reached the server, or at which the tracking began. */
  deliveredAt: number;
}

const TrackingStateContext = createContext<TrackingState | null>(null);
const TrackingFeedContext = createContext<TrackingFeed | null>(null);

export function TripTrackingProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const runningTrip = findRunningTrip(useQuery(getDriverTripsOptions()).data);
  const tripId = runningTrip?.id ?? null;
  const [feed, setFeed] = useState<TrackingFeed>({ tripId: null, deliveredAt: 0 });
  if (feed.tripId !== tripId) {
    setFeed({ tripId, progress: runningTrip?.progress, deliveredAt: getServerTime() });
  }

  const { send } = useSocket(tripId === null ? null : `/ws/trips/${tripId}`, {
    onMessage(message) {
      if (message.type === 'trip_progress') {
        const { progress } = message;
        const updatedAt = progress.position ? Date.parse(progress.position.updatedAt) : 0;
        setFeed(previous => ({
          ...previous,
          progress,
          deliveredAt: Math.max(previous.deliveredAt, updatedAt),
        }));
      }
    },
    // The trip was ended, cancelled or given to another driver.
    onAccessEnded: () => invalidateTopics(queryClient, ['trips']),
  });

  const locationStatus = useBackgroundLocation(tripId, async fix => {
    setFeed(previous => ({ ...previous, position: { lat: fix.lat, lng: fix.lng } }));
    const outcome = tripId === null ? 'failed' : await sendPosition(tripId, fix, send);
    if (outcome === 'delivered') {
      setFeed(previous => ({ ...previous, deliveredAt: getServerTime() }));
    } else if (outcome === 'refused') {
      invalidateTopics(queryClient, ['trips']);
    }
  });

  const passedPickups = feed.progress?.pickups.filter(pickup => pickup.isPassed) ?? [];
  const passedKey = passedPickups.map(pickup => pickup.riderId).join();
  const state = useMemo(
    () => ({ locationStatus, passedRiderIds: passedKey ? passedKey.split(',') : [] }),
    [locationStatus, passedKey],
  );

  return (
    <TrackingStateContext value={state}>
      <TrackingFeedContext value={feed}>{children}</TrackingFeedContext>
    </TrackingStateContext>
  );
}

export function useTrackingState(): TrackingState {
  return useRequiredContext(TrackingStateContext, 'TripTrackingProvider');
}

export function useTrackingFeed(): TrackingFeed {
  return useRequiredContext(TrackingFeedContext, 'TripTrackingProvider');
}
