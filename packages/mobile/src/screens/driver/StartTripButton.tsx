// Starts a trip, after the location permission and, long before its time, a confirmation.
import Clock from 'lucide-react-native/icons/clock';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';

import type { DriverTrip } from '../../api';
import { Button, ConfirmationSheet } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useDevice } from '../../context/DeviceContext';
import { formatCityTime } from '../../helpers/cityTime';
import { isStartEarly } from '../../helpers/driverTrips';
import { useStartTrip } from '../../hooks/useDriverTrips';
import { getServerTime } from '../../services/citySettings';
import { t } from '../../strings';

export function StartTripButton({ trip }: { trip: DriverTrip }) {
  const { location, links } = useDevice();
  const { timeZone } = useCity();
  const [openSheet, setOpenSheet] = useState<'permission' | 'earlyStart' | null>(null);
  const start = useStartTrip();
  const closeSheet = () => setOpenSheet(null);

  function startTrip(): void {
    closeSheet();
    start.mutate({ path: { tripId: trip.id } });
  }

  async function handlePress(): Promise<void> {
    if ((await location.requestPermission()) !== 'granted') {
      setOpenSheet('permission');
    } else if (isStartEarly(trip, getServerTime())) {
      setOpenSheet('earlyStart');
    } else {
      startTrip();
    }
  }

  return (
    <>
      <Button
        label={t('driver.trip.start')}
        size="driver"
        flex={1}
        isLoading={start.isPending}
        onPress={handlePress}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'permission'}
        onClose={closeSheet}
        icon={MapPinOff}
        title={t('driver.permission.title')}
        message={t('driver.permission.message')}
        confirmLabel={t('driver.permission.openSettings')}
        buttonSize="driver"
        onConfirm={() => {
          closeSheet();
          void links.openSettings();
        }}
      />
      <ConfirmationSheet
        isOpen={openSheet === 'earlyStart'}
        onClose={closeSheet}
        icon={Clock}
        title={t('driver.earlyStart.title')}
        message={t('driver.earlyStart.message', {
          time: formatCityTime(trip.plannedStartAt, timeZone),
        })}
        confirmLabel={t('driver.earlyStart.confirm')}
        buttonSize="driver"
        onConfirm={startTrip}
      />
    </>
  );
}
