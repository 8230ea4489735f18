// The markers of staff's maps.

import type { StaffTrip, StaffTripRow } from '../../api';
import { isAwaitingPickup } from '../../helpers/driverTrips';
import { getVehicleTone } from '../../helpers/tripStatus';
import type { MapMarker } from '../../services/device';

export function buildVehicleMarkers(rows: readonly StaffTripRow[]): MapMarker[] {
  return rows.flatMap(row =>
    row.position
      ? {
          id: String(row.id),
          kind: 'vehicle',
          position: row.position,
          tone: getVehicleTone(row),
          accessibilityLabel: row.lineName,
        }
      : [],
  );
}

/** The destination and every rider's own stop, numbered as in the timeline. */
export function buildStopMarkers(trip: StaffTrip): MapMarker[] {
  const isHome = trip.direction === 'home';
  const remainingPickups = trip.pickups.filter(
    pickup => isAwaitingPickup(pickup) || (isHome && pickup.status === 'boarded'),
  );
  const nextPickup = trip.status === 'running' ? remainingPickups[0] : undefined;
  return [
    {
      id: 'destination',
      kind: 'destination',
      position: trip.destination,
      accessibilityLabel: trip.destinationName,
    },
    ...trip.pickups.map((pickup, index): MapMarker => {
      const state = remainingPickups.includes(pickup) ? 'pending' : 'done';
      return {
        id: pickup.riderId,
        kind: 'stop',
        position: isHome ? pickup.dropoffPoint : pickup.point,
        number: index + 1,
        state: pickup === nextPickup ? 'next' : state,
        accessibilityLabel: pickup.fullName,
      };
    }),
  ];
}
