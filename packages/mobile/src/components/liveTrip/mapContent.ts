// Chooses the markers, the route section and the camera's points for a ride's phase.

import type { RiderProgress } from '../../api';
import type { GeoPoint } from '../../helpers/geometry';
import { isEndedPhase, type RideState } from '../../helpers/ridePhase';
import { cutRouteSection } from '../../helpers/routeSection';
import type { MapMarker } from '../../services/device';
import { t } from '../../strings';

interface MapContent {
  markers: MapMarker[];
  route: GeoPoint[];
  focusPoints: GeoPoint[];
}

interface MapInputs {
  ride: RideState;
  lineRoute: GeoPoint[];
  progress: RiderProgress | undefined;
  isLive: boolean;
  ownPosition: GeoPoint | null;
}

export function buildMapContent({
  ride,
  lineRoute,
  progress,
  isLive,
  ownPosition,
}: MapInputs): MapContent {
  const isEnded = isEndedPhase(ride.phase);
  const isOnBoard = ride.phase === 'onBoard';
  const vehiclePosition = isEnded ? null : progress?.position;
  const start = vehiclePosition ?? ride.pickupPoint;
  const end = vehiclePosition && !isOnBoard ? ride.pickupPoint : ride.dropoffPoint;
  const isRouteShown = !isEnded || ride.phase === 'droppedOff';
  const route = isRouteShown ? cutRouteSection(lineRoute, start, end) : [];

  const markers: MapMarker[] = [
    {
      id: 'dropoff',
      kind: 'destination',
      position: ride.dropoffPoint,
      accessibilityLabel: t('liveTrip.track.dropoff'),
    },
  ];
  if (!isOnBoard) {
    markers.push({
      id: 'pickup',
      kind: 'pickup',
      position: ride.pickupPoint,
      accessibilityLabel: t('liveTrip.track.pickup'),
    });
  }
  // On board, the vehicle's marker is the rider's position.
  if (ownPosition && !isOnBoard && !isEnded) {
    markers.push({
      id: 'own',
      kind: 'ownLocation',
      position: ownPosition,
      accessibilityLabel: t('common.map.myLocation'),
    });
  }
  if (vehiclePosition) {
    markers.push({
      id: 'vehicle',
      kind: 'vehicle',
      position: vehiclePosition,
      tone: isLive ? 'normal' : 'stale',
      accessibilityLabel: t('liveTrip.vehicle'),
    });
  }
  return { markers, route, focusPoints: [start, ...route, end] };
}
