// Runs the device's background location tracking for as long as a trip is running.
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { LocationFix } from '../services/device';
import { t } from '../strings';
import { useDevice } from './DeviceContext';

/** `failed` means that the system reported an error and no fix has arrived since. */
export type LocationStatus = 'active' | 'denied' | 'failed';

export function useBackgroundLocation(
  tripId: number | null,
  onFix: (fix: LocationFix) => void,
): LocationStatus {
  const { location } = useDevice();
  const [status, setStatus] = useState<LocationStatus>('active');
  const handleFix = useEffectEvent((fix: LocationFix) => {
    setStatus('active');
    onFix(fix);
  });

  useEffect(() => {
    if (tripId === null) {
      return;
    }
    let isCurrent = true;
    const markFailed = () => setStatus('failed');

    async function startTracking(getPermission: typeof location.getPermission): Promise<void> {
      const permission = await getPermission();
      if (!isCurrent) {
        return;
      }
      setStatus(permission === 'granted' ? 'active' : 'denied');
      if (permission === 'granted') {
        await location.startTripTracking({
          notification: {
            title: t('driver.tracking.notificationTitle'),
            body: t('driver.tracking.notificationBody'),
          },
          onFix: fix => handleFix(fix),
          onError: markFailed,
        });
      }
    }

    // A substitute driver never pressed Start, so the prompt may still be needed here.
    startTracking(() => location.requestPermission()).catch(markFailed);
    // The driver may return from the settings, and Android starts a service only in the foreground.
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        startTracking(() => location.getPermission()).catch(markFailed);
      }
    });
    return () => {
      isCurrent = false;
      subscription.remove();
      void location.stopTripTracking();
    };
  }, [location, tripId]);

  return status;
}
