// The driver's home: the next trip with its pickups, then the rest of today and tomorrow.
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Siren from 'lucide-react-native/icons/siren';
import { useEffect, useState } from 'react';

import type { DriverTrip } from '../../api';
import { PickupList } from '../../components/driver/PickupList';
import { NextTripCard, TripCard } from '../../components/driver/TripCards';
import {
  Button,
  Card,
  CardSkeleton,
  Column,
  EmptyState,
  ListSkeleton,
  Notice,
  QueryState,
  Row,
  Screen,
  SectionTitle,
} from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useSession } from '../../context/SessionContext';
import { formatCalendarDate } from '../../helpers/dates';
import { findRunningTrip, regroupTrips } from '../../helpers/driverTrips';
import { useDriverTrips } from '../../hooks/useDriverTrips';
import type { DriverScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { spacing } from '../../theme';
import { NotificationsButton } from '../shared/NotificationsButton';
import { CallOperationsButton } from './CallOperationsButton';
import { PickupSheet } from './PickupSheet';
import { StartTripButton } from './StartTripButton';
import { PermissionNotice } from './TrackingStatus';

interface TripSectionProps {
  title: string;
  trips: DriverTrip[];
  onOpen: (trip: DriverTrip) => void;
}

function TripSection({ title, trips, onOpen }: TripSectionProps) {
  return (
    trips.length > 0 && (
      <Column gap="sm">
        <SectionTitle title={title} />
        {trips.map(trip => (
          <TripCard key={trip.id} trip={trip} onPress={() => onOpen(trip)} />
        ))}
      </Column>
    )
  );
}

function NextTrip({ trip, onOpen }: { trip: DriverTrip; onOpen: () => void }) {
  const [selectedRiderId, setSelectedRiderId] = useState<string | null>(null);
  return (
    <>
      {trip.status === 'running' && <PermissionNotice />}
      <NextTripCard trip={trip} onPress={onOpen} />
      <Column gap="sm">
        <SectionTitle title={t('driver.today.pickups')} />
        <Card style={{ paddingVertical: spacing.xs }}>
          <PickupList trip={trip} onSelect={pickup => setSelectedRiderId(pickup.riderId)} />
        </Card>
      </Column>
      <PickupSheet trip={trip} riderId={selectedRiderId} onClose={() => setSelectedRiderId(null)} />
    </>
  );
}

export function DriverTodayScreen({ navigation }: DriverScreenProps<'DriverToday'>) {
  const { user } = useSession();
  const { today, timeZone } = useCity();
  const query = useDriverTrips();
  const days = query.data && regroupTrips(query.data, today, timeZone);
  const runningTrip = findRunningTrip(days);
  const nextTrip = runningTrip ?? days?.today.find(({ status }) => status === 'scheduled');
  const openTrip = (trip: DriverTrip) => navigation.navigate('DriverTrip', { tripId: trip.id });

  // Opens a trip when it starts, and when the app is opened in the middle of one.
  const runningTripId = runningTrip?.id;
  useEffect(() => {
    if (runningTripId !== undefined && navigation.isFocused()) {
      navigation.navigate('DriverTrip', { tripId: runningTripId });
    }
  }, [navigation, runningTripId]);

  const footer = (
    <Row align="stretch">
      {runningTrip && (
        <Button
          label={t('driver.trip.resume')}
          size="driver"
          flex={1}
          onPress={() => openTrip(runningTrip)}
        />
      )}
      {nextTrip && !runningTrip && <StartTripButton trip={nextTrip} />}
      <Button
        label={t('driver.trip.emergency')}
        icon={Siren}
        variant="dangerTinted"
        size="driver"
        flex={nextTrip ? undefined : 1}
        onPress={() => navigation.navigate('Emergency', { tripId: runningTripId })}
      />
    </Row>
  );

  return (
    <Screen
      overline={formatCalendarDate(today, { withWeekday: true })}
      title={t('driver.today.greeting', { name: user.firstName })}
      headerAction={
        <Row gap="sm">
          <CallOperationsButton isIconOnly />
          <NotificationsButton />
        </Row>
      }
      footer={footer}
      onRefresh={query.refetch}
    >
      <QueryState
        query={{ ...query, data: days }}
        skeleton={
          <>
            <CardSkeleton height={170} />
            <ListSkeleton />
          </>
        }
      >
        {({ today: todayTrips, tomorrow }) => (
          <>
            {nextTrip && <NextTrip trip={nextTrip} onOpen={() => openTrip(nextTrip)} />}
            {!nextTrip && todayTrips.length > 0 && (
              <Notice
                tone="success"
                title={t('driver.today.doneTitle')}
                message={t('driver.today.doneMessage')}
              />
            )}
            {todayTrips.length === 0 && (
              <EmptyState
                illustration="shuttle"
                title={t('driver.today.emptyTitle')}
                message={t('driver.today.emptyMessage')}
                actionLabel={t('driver.today.refresh')}
                actionIcon={RotateCw}
                onAction={query.refetch}
              />
            )}
            <TripSection
              title={t('driver.today.otherTrips')}
              trips={todayTrips.filter(trip => trip !== nextTrip)}
              onOpen={openTrip}
            />
            <TripSection title={t('driver.today.tomorrow')} trips={tomorrow} onOpen={openTrip} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
