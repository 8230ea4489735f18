// The rider's live trip: the map under a sheet with the ETA, the driver and the actions.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Siren from 'lucide-react-native/icons/siren';
import { useState } from 'react';

import { ArrivalCountdown } from '../../components/liveTrip/ArrivalCountdown';
import { RideDetails, RideDriver } from '../../components/liveTrip/RideDetails';
import { RideHeadline } from '../../components/liveTrip/RideHeadline';
import { RideOutcome } from '../../components/liveTrip/RideOutcome';
import {
  Button,
  CardSkeleton,
  Divider,
  EmptyState,
  IconButton,
  MapSheetLayout,
  QueryState,
  RowSkeleton,
  Screen,
  Skeleton,
} from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { getPickupName, isEndedPhase, type RideState } from '../../helpers/ridePhase';
import { joinDetails } from '../../helpers/text';
import { useLiveRide } from '../../hooks/useRiderTrip';
import type { RiderScreenProps } from '../../navigation/parameters';
import { parseApiError } from '../../services/apiError';
import { t } from '../../strings';
import { LiveEta } from './liveTrip/LiveEta';
import { LiveMap } from './liveTrip/LiveMap';
import { RideActions } from './liveTrip/RideActions';

function RideStatus({ ride }: { ride: RideState }) {
  if (isEndedPhase(ride.phase)) {
    return <RideOutcome ride={ride} phase={ride.phase} />;
  }
  if (ride.phase !== 'arrived') {
    return <LiveEta ride={ride} />;
  }
  return (
    <RideHeadline
      title={t('liveTrip.arrived')}
      detail={joinDetails(
        getPickupName(ride) || t('liveTrip.waitingAtPickup'),
        t('liveTrip.yourSeat', { number: ride.seatNumber }),
      )}
      trailing={ride.countdownEndsAt && <ArrivalCountdown deadline={ride.countdownEndsAt} />}
    />
  );
}

function LiveRide({ ride }: { ride: RideState }) {
  const { timeZone } = useCity();
  const [recenterCount, setRecenterCount] = useState(0);
  return (
    <MapSheetLayout
      renderMap={padding => <LiveMap ride={ride} padding={padding} recenterCount={recenterCount} />}
      actions={
        <IconButton
          icon={LocateFixed}
          label={t('common.map.recenter')}
          variant="floating"
          onPress={() => setRecenterCount(count => count + 1)}
        />
      }
      summary={
        <>
          <RideStatus ride={ride} />
          {ride.phase !== 'cancelled' && (
            <>
              <Divider />
              <RideDriver ride={ride} />
            </>
          )}
        </>
      }
      footer={<RideActions ride={ride} />}
    >
      <RideDetails ride={ride} timeZone={timeZone} />
    </MapSheetLayout>
  );
}

const SKELETON = (
  <>
    <CardSkeleton height={340} />
    <Skeleton width="65%" height={32} />
    <Skeleton />
    <RowSkeleton />
  </>
);

export function LiveTripScreen({ navigation, route }: RiderScreenProps<'LiveTrip'>) {
  const query = useLiveRide(route.params.tripId);
  // A 404 means that the rider is no longer on this trip, so the cached copy is hidden too.
  const isUnavailable = query.error !== null && parseApiError(query.error).status === 404;
  if (query.data && !isUnavailable) {
    return <LiveRide key={query.data.id} ride={query.data} />;
  }
  return (
    <Screen
      title={t('liveTrip.title')}
      footer={
        <Button
          label={t('liveTrip.emergency')}
          icon={Siren}
          variant="dangerTinted"
          onPress={() => navigation.navigate('Emergency')}
        />
      }
    >
      {isUnavailable ? (
        <EmptyState
          illustration="route"
          title={t('liveTrip.unavailable.title')}
          message={t('liveTrip.unavailable.message')}
          actionLabel={t('liveTrip.home')}
          onAction={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      ) : (
        <QueryState query={query} skeleton={SKELETON}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
