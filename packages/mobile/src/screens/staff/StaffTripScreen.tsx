// One trip for staff: the live map under a sheet with its status, driver and pickup timeline.

import { useNavigation } from '@react-navigation/native';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';

import type { StaffTrip } from '../../api';
import { QueryScreen } from '../../components/management/QueryScreen';
import { PickupTimeline } from '../../components/today/PickupTimeline';
import { buildStopMarkers, buildVehicleMarkers } from '../../components/today/tripMarkers';
import { TripSummary } from '../../components/today/TripSummary';
import {
  AppText,
  IconButton,
  MapSheetLayout,
  ProgressBar,
  SectionTitle,
} from '../../components/ui';
import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import { parseRouteShape } from '../../helpers/geometry';
import { formatBoardedCount, isTripOpen, summarizeTrip } from '../../helpers/tripStatus';
import { useIsStale } from '../../hooks/useIsStale';
import { useLiveStaffTrip } from '../../hooks/useStaffTrips';
import type { StaffNavigation, StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { TripActions } from './today/TripActions';

function TripView({ trip }: { trip: StaffTrip }) {
  const navigation = useNavigation<StaffNavigation>();
  const { Map } = useDevice();
  const { scheme } = useAppearance();
  const row = summarizeTrip(trip, useIsStale(trip.progress));
  const route = useMemo(() => parseRouteShape(trip.routePolyline), [trip.routePolyline]);
  const stopMarkers = buildStopMarkers(trip);
  // The camera frames the vehicle as it was at the last recenter, so that positions never move it.
  const [frame, setFrame] = useState({ revision: 0, vehiclePosition: row.position });
  const points = [
    ...route,
    ...stopMarkers.map(marker => marker.position),
    ...(frame.vehiclePosition ? [frame.vehiclePosition] : []),
  ];
  return (
    <MapSheetLayout
      renderMap={padding => (
        <Map
          accessibilityLabel={t('today.trip.map')}
          camera={{ kind: 'fit', points, revision: frame.revision }}
          isDark={scheme === 'dark'}
          markers={[...stopMarkers, ...buildVehicleMarkers([row])]}
          route={route}
          padding={{ ...padding, left: 0, right: 0 }}
        />
      )}
      actions={
        <IconButton
          icon={LocateFixed}
          label={t('common.map.recenter')}
          variant="floating"
          onPress={() => setFrame({ revision: frame.revision + 1, vehiclePosition: row.position })}
        />
      }
      summary={
        <>
          <TripSummary
            trip={trip}
            row={row}
            onOpenDriver={driverId => navigation.navigate('DriverForm', { driverId })}
          />
          <SectionTitle
            title={t(trip.direction === 'home' ? 'today.trip.dropoffs' : 'today.trip.pickups')}
            actionLabel={t('today.trip.openLine')}
            onAction={() => navigation.navigate('LineDetail', { lineId: trip.lineId })}
          />
          <ProgressBar
            progress={row.boardedCount / Math.max(row.riderCount, 1)}
            label={formatBoardedCount(row)}
          />
        </>
      }
      footer={(isTripOpen(trip) || trip.canReopen) && <TripActions trip={trip} />}
    >
      {trip.pickups.length > 0 ? (
        <PickupTimeline
          trip={trip}
          onOpenRider={riderId => navigation.navigate('RiderDetail', { riderId })}
        />
      ) : (
        <AppText color="textSecondary">{t('today.trip.noRiders')}</AppText>
      )}
    </MapSheetLayout>
  );
}

export function StaffTripScreen({ route }: StaffScreenProps<'StaffTrip'>) {
  return (
    <QueryScreen title={t('today.trip.title')} query={useLiveStaffTrip(route.params.tripId)}>
      {trip => <TripView key={trip.id} trip={trip} />}
    </QueryScreen>
  );
}
