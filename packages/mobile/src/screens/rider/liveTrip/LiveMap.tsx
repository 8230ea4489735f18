// The live trip's map, which subscribes to positions so that the screen does not.

import { useMemo } from 'react';

import { buildMapContent } from '../../../components/liveTrip/mapContent';
import type { MapPadding } from '../../../components/ui';
import { useAppearance } from '../../../context/AppearanceContext';
import { useDevice } from '../../../context/DeviceContext';
import { parseRouteShape } from '../../../helpers/geometry';
import type { RideState } from '../../../helpers/ridePhase';
import { useFollowCamera } from '../../../hooks/useFollowCamera';
import { useOwnLocation } from '../../../hooks/useOwnLocation';
import { useRiderProgress } from '../../../hooks/useRiderTrip';
import { useSignal } from '../../../hooks/useSignal';
import { t } from '../../../strings';

interface LiveMapProps {
  ride: RideState;
  padding: MapPadding;
  /** The number of presses of the recenter button. */
  recenterCount: number;
}

export function LiveMap({ ride, padding, recenterCount }: LiveMapProps) {
  const { Map } = useDevice();
  const { scheme } = useAppearance();
  const progress = useRiderProgress(ride.id);
  const isLive = useSignal(progress) === 'live';
  const ownPosition = useOwnLocation(recenterCount);
  const lineRoute = useMemo(() => parseRouteShape(ride.routePolyline), [ride.routePolyline]);
  const { markers, route, focusPoints } = buildMapContent({
    ride,
    lineRoute,
    progress,
    isLive,
    ownPosition,
  });
  const { camera, stopFollowing } = useFollowCamera(focusPoints, recenterCount);

  return (
    <Map
      accessibilityLabel={t('liveTrip.map')}
      camera={camera}
      isDark={scheme === 'dark'}
      markers={markers}
      route={route}
      padding={{ ...padding, left: 0, right: 0 }}
      onCenterChange={stopFollowing}
    />
  );
}
