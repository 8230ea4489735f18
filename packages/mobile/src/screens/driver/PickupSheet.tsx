// One rider's sheet: call, navigation and, on a running trip, the marks in any order.
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';

import type { DriverTrip } from '../../api';
import { formatSeat } from '../../components/driver/PickupRow';
import { Avatar, Button, Column, Row, Sheet, ValueRow } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { formatCityTime } from '../../helpers/cityTime';
import { getStopPoint } from '../../helpers/driverTrips';
import { formatPhone, joinDetails } from '../../helpers/text';
import { useDialer } from '../../hooks/useDialer';
import type { PickupMarker } from '../../hooks/useDriverTrips';
import { useNavigationApp } from '../../hooks/useNavigationApp';
import { t } from '../../strings';
import { MarkButton, PickupMarkButtons } from './PickupMarkButtons';

interface PickupSheetProps {
  trip: DriverTrip;
  /** The sheet is closed while this is null or not a rider of `trip`. */
  riderId: string | null;
  marker?: PickupMarker;
  onClose: () => void;
}

export function PickupSheet({ trip, riderId, marker, onClose }: PickupSheetProps) {
  const { timeZone } = useCity();
  const openDialer = useDialer();
  const openNavigation = useNavigationApp();
  const pickup = trip.pickups.find(candidate => candidate.riderId === riderId);
  if (!pickup) {
    return null;
  }
  const canBoardEarly = pickup.status === 'waiting' || pickup.status === 'near';
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={pickup.fullName}
      message={joinDetails(formatSeat(pickup), pickup.note)}
      leading={<Avatar name={pickup.fullName} />}
    >
      <Column gap="sm">
        <ValueRow
          label={t('driver.pickup.plannedAt')}
          value={formatCityTime(pickup.plannedAt, timeZone)}
        />
        {!!pickup.phone && (
          <ValueRow label={t('driver.pickup.phone')} value={formatPhone(pickup.phone)} />
        )}
        {trip.status !== 'scheduled' && (
          <ValueRow
            label={t('driver.pickup.status')}
            value={t(`driver.pickupStatuses.${pickup.status}`)}
          />
        )}
      </Column>
      <Row>
        {!!pickup.phone && (
          <Button
            label={t('driver.actions.call')}
            icon={Phone}
            variant="tinted"
            size="driver"
            flex={1}
            onPress={() => openDialer(pickup.phone)}
          />
        )}
        <Button
          label={t('driver.actions.navigate')}
          icon={Navigation}
          variant="tinted"
          size="driver"
          flex={1}
          onPress={() => openNavigation(getStopPoint(trip, pickup))}
        />
      </Row>
      {marker && <PickupMarkButtons trip={trip} pickup={pickup} marker={marker} />}
      {marker && canBoardEarly && (
        <Row>
          <MarkButton pickup={pickup} marker={marker} kind="boarded" variant="secondary" />
        </Row>
      )}
    </Sheet>
  );
}
