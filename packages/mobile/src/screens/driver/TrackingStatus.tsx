// Tells the driver whether riders can see the vehicle, and how far the next stop is.
import Radio from 'lucide-react-native/icons/radio';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { DriverAlert } from '../../components/driver/DriverAlert';
import { Row, StatusPill } from '../../components/ui';
import { useDevice } from '../../context/DeviceContext';
import { useTrackingFeed, useTrackingState } from '../../context/TripTrackingContext';
import { formatMinutes } from '../../helpers/durations';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { t } from '../../strings';

const CHECK_INTERVAL_MS = 5000;
// Four missed positions.
const MAX_DELIVERY_AGE_MS = 20_000;

const PILLS = {
  sending: { tone: 'success', icon: Radio },
  searching: { tone: 'warning', icon: SatelliteDish },
  offline: { tone: 'warning', icon: WifiOff },
  stopped: { tone: 'danger', icon: MapPinOff },
} as const;

function useSendingStatus(): keyof typeof PILLS {
  const { locationStatus } = useTrackingState();
  const { deliveredAt } = useTrackingFeed();
  const isOnline = useIsOnline();
  const isDeliveryRecent = useServerTime(CHECK_INTERVAL_MS) - deliveredAt <= MAX_DELIVERY_AGE_MS;
  if (locationStatus === 'denied') {
    return 'stopped';
  }
  if (!isOnline) {
    return 'offline';
  }
  return locationStatus === 'active' && isDeliveryRecent ? 'sending' : 'searching';
}

/** `riderId` selects the stop whose ETA is shown. */
export function TrackingPills({ riderId }: { riderId?: string }) {
  const status = useSendingStatus();
  const { progress } = useTrackingFeed();
  const etaMinutes = progress?.pickups.find(pickup => pickup.riderId === riderId)?.etaMinutes;
  const isLive = status === 'sending';
  return (
    <Row gap="xs" flex={1} isWrapping aria-live="polite">
      <StatusPill label={t(`driver.tracking.${status}`)} {...PILLS[status]} />
      {isLive && progress?.isLate && (
        <StatusPill
          tone="warning"
          label={t('driver.steps.delay', { duration: formatMinutes(progress.delayMinutes) })}
        />
      )}
      {isLive && !progress?.isLate && !!etaMinutes && (
        <StatusPill label={t('driver.steps.eta', { duration: formatMinutes(etaMinutes) })} />
      )}
    </Row>
  );
}

/** Shown when the permission is withdrawn while a trip runs. */
export function PermissionNotice() {
  const { links } = useDevice();
  const { locationStatus } = useTrackingState();
  return (
    locationStatus === 'denied' && (
      <DriverAlert
        tone="danger"
        icon={MapPinOff}
        title={t('driver.permission.runningTitle')}
        actionLabel={t('driver.permission.runningAction')}
        onPress={() => void links.openSettings()}
      />
    )
  );
}
