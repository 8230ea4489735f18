// Riders of a trip as rows.
import type { DriverTrip, TripPickup } from '../../api';
import { isUnresolved } from '../../helpers/driverTrips';
import { Column } from '../ui';
import { PickupRow } from './PickupRow';

interface PickupListProps {
  trip: DriverTrip;
  pickups?: TripPickup[];
  passedRiderIds?: readonly string[];
  onSelect: (pickup: TripPickup) => void;
}

export function PickupList({
  trip,
  pickups = trip.pickups,
  passedRiderIds = [],
  onSelect,
}: PickupListProps) {
  return (
    <Column gap="none">
      {pickups.map(pickup => (
        <PickupRow
          key={pickup.riderId}
          trip={trip}
          pickup={pickup}
          isPassed={passedRiderIds.includes(pickup.riderId) && isUnresolved(trip, pickup)}
          onPress={onSelect}
        />
      ))}
    </Column>
  );
}
