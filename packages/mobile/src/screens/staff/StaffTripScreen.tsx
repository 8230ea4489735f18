// One trip for staff: the live map under a sheet with its status, driver and pickup timeline.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState } from 'react';

import type { StaffTrip } from '../../api';
import { PickupTimeline } from '../../components/today/PickupTimeline';
import { buildStopMarkers, buildVehicleMarkers } from '../../components/today/tripMarkers';
import { TripSummary } from '../../components/today/TripSummary';
import {
  AppText,
  CardSkeleton,
  IconButton,
  MapSheetLayout,
  ProgressBar,
  QueryState,
  RowSkeleton,
  Screen,
  SectionTitle,
} from '../../components/ui';
import { useAppearance } from '../../context/AppearanceContext';
import { useCity } from '../../context/CityContext';
import { useDevice } from '../../context/DeviceContext';
import { parseRouteShape } from '../../helpers/geometry';
import { formatBoardedCount, isTripOpen, summarizeTrip } from '../../helpers/tripStatus';
import { useDialer } from '../../hooks/useDialer';
import { useIsStale } from '../../hooks/useIsStale';
import { useLiveStaffTrip } from '../../hooks/useStaffTrips';
import type { StaffScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { TripActions } from './today/TripActions';

function TripView({ trip, onOpenLine }: { trip: StaffTrip; onOpenLine: () => void }) {
  const { Map } = useDevice();
  const { scheme } = useAppearance();
  const { timeZone } = useCity();
  const openDialer = useDialer();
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
          <TripSummary trip={trip} row={row} timeZone={timeZone} onCall={openDialer} />
          <SectionTitle
            title={t(trip.direction === 'home' ? 'today.trip.dropoffs' : 'today.trip.pickups')}
            actionLabel={t('today.trip.openLine')}
            onAction={onOpenLine}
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
        <PickupTimeline trip={trip} timeZone={timeZone} onCall={openDialer} />
      ) : (
        <AppText color="textSecondary">{t('today.trip.noRiders')}</AppText>
      )}
    </MapSheetLayout>
  );
}

const SKELETON = (
  <>
    <CardSkeleton height={300} />
    <RowSkeleton />
    <RowSkeleton />
  </>
);

export function StaffTripScreen({ navigation, route }: StaffScreenProps<'StaffTrip'>) {
  const query = useLiveStaffTrip(route.params.tripId);
  const trip = query.data;
  if (!trip) {
    return (
      <Screen title={t('today.trip.title')}>
        <QueryState query={query} skeleton={SKELETON}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }
  return (
    <TripView
      key={trip.id}
      trip={trip}
      onOpenLine={() => navigation.navigate('LineDetail', { lineId: trip.lineId })}
    />
  );
}
