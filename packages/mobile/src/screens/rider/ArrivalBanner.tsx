// Slides the near and arrived notifications in over any rider screen except the live trip.

import { NavigationContainerRefContext, useNavigation } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState, useSyncExternalStore } from 'react';

import type { Notification } from '../../api';
import { ArrivalCard } from '../../components/liveTrip/ArrivalCard';
import { useAccountMessage } from '../../context/AccountSocketContext';
import { isEndedPhase } from '../../helpers/ridePhase';
import { useRide } from '../../hooks/useRiderTrip';
import type { RiderNavigation } from '../../navigation/parameters';
import { getServerTime } from '../../services/citySettings';

const NEAR_DURATION_MS = 15_000;

function useIsLiveTripOpen(): boolean {
  const container = useContext(NavigationContainerRefContext);
  const subscribe = useCallback(
    (onChange: () => void) => container?.addListener('state', onChange) ?? (() => {}),
    [container],
  );
  return useSyncExternalStore(subscribe, () => container?.getCurrentRoute()?.name === 'LiveTrip');
}

interface ActiveBannerProps {
  tripId: number;
  notification: Notification;
  onDismiss: () => void;
}

function ActiveBanner({ tripId, notification: { payload }, onDismiss }: ActiveBannerProps) {
  const navigation = useNavigation<RiderNavigation>();
  const phase = useRide(tripId).data?.phase;
  const isLiveTripOpen = useIsLiveTripOpen();
  const isObsolete =
    isLiveTripOpen || (phase !== undefined && (phase === 'onBoard' || isEndedPhase(phase)));

  useEffect(() => {
    const durationMs = payload.deadline
      ? Date.parse(payload.deadline) - getServerTime()
      : NEAR_DURATION_MS;
    const timer = setTimeout(onDismiss, isLiveTripOpen ? 0 : durationMs);
    return () => clearTimeout(timer);
  }, [payload.deadline, isLiveTripOpen, onDismiss]);

  if (isObsolete) {
    return null;
  }
  return (
    <ArrivalCard
      payload={payload}
      onPress={() => navigation.navigate('LiveTrip', { tripId })}
      onDismiss={onDismiss}
    />
  );
}

export function ArrivalBanner() {
  const [notification, setNotification] = useState<Notification | null>(null);
  const dismissBanner = useCallback(() => setNotification(null), []);
  useAccountMessage('notification', message => {
    if (['driver_near', 'driver_arrived'].includes(message.notification.type)) {
      setNotification(message.notification);
    }
  });

  const tripId = notification?.payload.tripId;
  if (!notification || tripId === undefined) {
    return null;
  }
  return (
    <ActiveBanner
      key={notification.id}
      tripId={tripId}
      notification={notification}
      onDismiss={dismissBanner}
    />
  );
}
