// The driver's map: the route, the numbered stops and the vehicle.
import { useMemo, useState } from 'react';

import type { DriverTrip } from '../../api';
import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import { useTrackingFeed } from '../../context/TripTrackingContext';
import {
  type DriverStep,
  getStepPoint,
  getStopPoint,
  isUnresolved,
} from '../../helpers/driverTrips';
import { parseRouteShape } from '../../helpers/geometry';
import type { MapCamera, MapMarker } from '../../services/device';
import { t } from '../../strings';
import type { MapPadding } from '../ui';

interface TripMapProps {
  trip: DriverTrip;
  /** With a step the camera follows the vehicle and that stop; without one it shows the trip. */
  step?: DriverStep;
  padding: MapPadding;
  cameraRevision: number;
  onSelectRider: (riderId: string) => void;
}

function buildStopMarkers(trip: DriverTrip, step: DriverStep | undefined): MapMarker[] {
  const nextPickup = step && 'pickup' in step ? step.pickup : null;
  const stops = trip.pickups.map((pickup, index): MapMarker => {
    const state = isUnresolved(trip, pickup) ? 'pending' : 'done';
    return {
      id: pickup.riderId,
      kind: 'stop',
      number: index + 1,
      state: pickup === nextPickup ? 'next' : state,
      position: getStopPoint(trip, pickup),
      accessibilityLabel: pickup.fullName,
    };
  });
  const { destination: position, destinationName: accessibilityLabel } = trip;
  return [...stops, { id: 'destination', kind: 'destination', position, accessibilityLabel }];
}

export function TripMap({ trip, step, padding, cameraRevision, onSelectRider }: TripMapProps) {
  const { Map } = useDevice();
  const { scheme } = useAppearance();
  const feed = useTrackingFeed();
  const route = useMemo(() => parseRouteShape(trip.routePolyline), [trip.routePolyline]);
  const [heldCamera, setHeldCamera] = useState<{ key: string; camera: MapCamera }>();
  const markers = buildStopMarkers(trip, step);
  const cameraPoints = step ? [getStepPoint(trip, step)] : markers.map(({ position }) => position);

  const vehiclePosition = step && (feed.position ?? feed.progress?.position);
  if (vehiclePosition) {
    const position = { lat: vehiclePosition.lat, lng: vehiclePosition.lng };
    markers.push({
      id: 'vehicle',
      kind: 'vehicle',
      position,
      accessibilityLabel: t('driver.trip.vehicle'),
    });
    cameraPoints.push(position);
  }
  if (step && trip.handoverPoint) {
    const accessibilityLabel = t('driver.trip.handoverMarker');
    markers.push({
      id: 'handover',
      kind: 'vehicle',
      tone: 'stale',
      position: trip.handoverPoint,
      accessibilityLabel,
    });
    cameraPoints.push(trip.handoverPoint);
  }

  // After a pan the camera stops following, until the next stop or the recenter button.
  const followKey = JSON.stringify([cameraRevision, cameraPoints[0]]);
  const camera: MapCamera =
    heldCamera?.key === followKey
      ? heldCamera.camera
      : { kind: 'fit', points: cameraPoints, revision: cameraRevision };

  return (
    <Map
      camera={camera}
      onCenterChange={() => setHeldCamera({ key: followKey, camera })}
      isDark={scheme === 'dark'}
      markers={markers}
      route={route}
      padding={{ ...padding, left: 0, right: 0 }}
      onMarkerPress={onSelectRider}
      accessibilityLabel={t('driver.trip.map')}
    />
  );
}
