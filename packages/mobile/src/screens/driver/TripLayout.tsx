// The frame of the driver's trip screen: the map, its floating buttons and the sheet.
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactNode, useState } from 'react';

import type { DriverTrip } from '../../api';
import { TripMap } from '../../components/driver/TripMap';
import { IconButton, MapSheetLayout } from '../../components/ui';
import type { DriverStep } from '../../helpers/driverTrips';
import { t } from '../../strings';

/** The rows that the collapsed sheet shows; dragging reveals the others. */
export const VISIBLE_PICKUP_COUNT = 2;

interface TripLayoutProps {
  trip: DriverTrip;
  step?: DriverStep;
  summary: ReactNode;
  children: ReactNode;
  onSelectRider: (riderId: string) => void;
  onEmergency: () => void;
}

export function TripLayout({ summary, children, onEmergency, ...mapProps }: TripLayoutProps) {
  const [cameraRevision, setCameraRevision] = useState(0);
  return (
    <MapSheetLayout
      renderMap={padding => (
        <TripMap {...mapProps} padding={padding} cameraRevision={cameraRevision} />
      )}
      actions={
        <>
          <IconButton
            icon={LocateFixed}
            label={t('common.map.recenter')}
            variant="floating"
            size="driver"
            onPress={() => setCameraRevision(cameraRevision + 1)}
          />
          <IconButton
            icon={Siren}
            label={t('driver.trip.emergency')}
            variant="floating"
            size="driver"
            color="danger"
            onPress={onEmergency}
          />
        </>
      }
      summary={summary}
    >
      {children}
    </MapSheetLayout>
  );
}
