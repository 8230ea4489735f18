// One of the driver's trips, in whichever state it is.
import { CardSkeleton, EmptyState, ListSkeleton, QueryState, Screen } from '../../components/ui';
import { listAllTrips } from '../../helpers/driverTrips';
import { useDriverTrips } from '../../hooks/useDriverTrips';
import type { DriverScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { IdleTrip } from './IdleTrip';
import { RunningTrip } from './RunningTrip';

export function DriverTripScreen({ navigation, route }: DriverScreenProps<'DriverTrip'>) {
  const { tripId } = route.params;
  const query = useDriverTrips();
  const trip = listAllTrips(query.data).find(({ id }) => id === tripId);
  const openEmergency = () => navigation.navigate('Emergency', { tripId });
  const returnToToday = () => navigation.popTo('Tabs', { screen: 'DriverToday' });

  if (trip?.status === 'running') {
    return <RunningTrip trip={trip} onEmergency={openEmergency} onEnded={returnToToday} />;
  }
  if (trip) {
    return <IdleTrip trip={trip} onEmergency={openEmergency} />;
  }
  const skeleton = (
    <>
      <CardSkeleton height={280} />
      <ListSkeleton />
    </>
  );
  return (
    <Screen title={t('driver.trip.title')}>
      <QueryState query={query} skeleton={skeleton}>
        {() =>
          // A notification can name a trip that the cached list does not have yet.
          query.isFetching ? (
            skeleton
          ) : (
            <EmptyState
              illustration="route"
              title={t('driver.trip.unavailableTitle')}
              message={t('driver.trip.unavailableMessage')}
              actionLabel={t('driver.trip.showTrips')}
              onAction={returnToToday}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
