// Confirms the end of a trip, listing first the riders who are still unresolved.
import Flag from 'lucide-react-native/icons/flag';

import type { DriverTrip, TripPickup } from '../../api';
import { PickupList } from '../../components/driver/PickupList';
import { Column, ConfirmationSheet, Notice } from '../../components/ui';
import { isUnresolved } from '../../helpers/driverTrips';
import { useEndTrip } from '../../hooks/useDriverTrips';
import { showToast } from '../../services/toast';
import { t } from '../../strings';

interface EndTripSheetProps {
  trip: DriverTrip;
  isOpen: boolean;
  onClose: () => void;
  onSelect: (pickup: TripPickup) => void;
  onEnded: () => void;
}

export function EndTripSheet({ trip, isOpen, onClose, onSelect, onEnded }: EndTripSheetProps) {
  const end = useEndTrip({
    onSuccess() {
      showToast(t('driver.trip.ended'));
      onEnded();
    },
  });
  const unresolvedPickups = trip.pickups.filter(pickup => isUnresolved(trip, pickup));
  const dropsOffRiders =
    trip.direction === 'to_dest' && trip.pickups.some(({ status }) => status === 'boarded');
  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      icon={Flag}
      title={t('driver.endTrip.title')}
      message={t(dropsOffRiders ? 'driver.endTrip.messageWithDropoff' : 'driver.endTrip.message')}
      confirmLabel={t('driver.endTrip.confirm')}
      buttonSize="driver"
      isDestructive={unresolvedPickups.length > 0}
      isLoading={end.isPending}
      onConfirm={() => end.mutate({ path: { tripId: trip.id } })}
    >
      {unresolvedPickups.length > 0 && (
        <Column gap="xs">
          <Notice tone="warning" title={t('driver.endTrip.unresolved')} />
          <PickupList trip={trip} pickups={unresolvedPickups} onSelect={onSelect} />
        </Column>
      )}
    </ConfirmationSheet>
  );
}
