// The frame of the driver's trip screen: the map, its floating buttons and the sheet of riders.
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Siren from 'lucide-react-native/icons/siren';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DriverTrip, TripPickup } from '../../api';
import { PickupList } from '../../components/driver/PickupList';
import { TripMap } from '../../components/driver/TripMap';
import { Divider, IconButton, MapSheetLayout } from '../../components/ui';
import type { DriverStep } from '../../helpers/driverTrips';
import { t } from '../../strings';
import { spacing } from '../../theme';

/** The rows that the collapsed sheet shows; dragging reveals the others. */
const VISIBLE_PICKUP_COUNT = 2;

interface TripLayoutProps {
  trip: DriverTrip;
  step?: DriverStep;
  /** The riders listed under `children`. */
  pickups: TripPickup[];
  passedRiderIds?: readonly string[];
  /** True when an alert in `children` needs extra height above the buttons. */
  hasAlert?: boolean;
  children: ReactNode;
  listFooter?: ReactNode;
  onSelectRider: (riderId: string) => void;
  onEmergency: () => void;
}

export function TripLayout({
  trip,
  step,
  pickups,
  passedRiderIds,
  hasAlert,
  children,
  listFooter,
  onSelectRider,
  onEmergency,
}: TripLayoutProps) {
  const [cameraRevision, setCameraRevision] = useState(0);
  const listProps = {
    trip,
    passedRiderIds,
    onSelect: (pickup: TripPickup) => onSelectRider(pickup.riderId),
  };
  return (
    <MapSheetLayout
      isSummaryPreferred={hasAlert}
      renderMap={padding => (
        <TripMap
          trip={trip}
          step={step}
          padding={padding}
          cameraRevision={cameraRevision}
          onSelectRider={onSelectRider}
        />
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
      summary={
        <>
          {children}
          {pickups.length > 0 && (
            <View style={styles.visibleRows}>
              <Divider />
              <PickupList {...listProps} pickups={pickups.slice(0, VISIBLE_PICKUP_COUNT)} />
            </View>
          )}
        </>
      }
    >
      <PickupList {...listProps} pickups={pickups.slice(VISIBLE_PICKUP_COUNT)} />
      {listFooter}
    </MapSheetLayout>
  );
}

// Cancels the summary's bottom padding, so that both parts read as one list.
const styles = StyleSheet.create({ visibleRows: { marginBottom: -spacing.lg } });
