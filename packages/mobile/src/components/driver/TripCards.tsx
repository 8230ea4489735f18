// A trip on the driver's Today screen: the next one as a hero card, the others as rows.
import House from 'lucide-react-native/icons/house';
import MapPinned from 'lucide-react-native/icons/map-pinned';

import type { DriverTrip, TripStatus } from '../../api';
import { useCity } from '../../context/CityContext';
import { formatCityTime } from '../../helpers/cityTime';
import { hasBoarded } from '../../helpers/driverTrips';
import { joinDetails } from '../../helpers/text';
import { t } from '../../strings';
import type { Tone } from '../../theme';
import {
  AppText,
  Card,
  Column,
  HeroCard,
  ListRow,
  Plate,
  ProgressBar,
  Row,
  StatusPill,
} from '../ui';

const STATUS_TONES: Record<TripStatus, Tone> = {
  scheduled: 'accent',
  running: 'success',
  finished: 'neutral',
  cancelled: 'danger',
};

interface TripCardProps {
  trip: DriverTrip;
  onPress: () => void;
}

/** A line's name describes the way out, so the trip home is named after its start. */
export function formatTripTitle({ direction, lineName, destinationName }: DriverTrip): string {
  return direction === 'home'
    ? t('driver.trip.homeTitle', { destination: destinationName })
    : lineName;
}

export function formatRiderCount(trip: DriverTrip): string {
  return t('common.riderCount', { count: trip.pickups.length });
}

/** Counts boardings, and on the way home the drop-offs once they begin. */
export function formatTripProgress({ direction, pickups }: DriverTrip): string {
  const boardedCount = pickups.filter(hasBoarded).length;
  const droppedOffCount = pickups.filter(({ status }) => status === 'dropped_off').length;
  return direction === 'home' && droppedOffCount > 0
    ? t('driver.trip.droppedOffCount', { droppedOffCount, boardedCount })
    : t('driver.trip.boardedCount', { boardedCount, riderCount: pickups.length });
}

export function TripStatusPill({ status }: { status: TripStatus }) {
  return <StatusPill label={t(`driver.tripStatuses.${status}`)} tone={STATUS_TONES[status]} />;
}

export function NextTripCard({ trip, onPress }: TripCardProps) {
  const { timeZone } = useCity();
  const isRunning = trip.status === 'running';
  const direction = t(`driver.directions.${trip.direction}`);
  const heading = isRunning ? t('driver.tracking.notificationTitle') : t('driver.today.nextTrip');
  const progress = formatTripProgress(trip);
  return (
    <HeroCard onPress={onPress}>
      <Column gap="none">
        <AppText variant="caption" color="onHeroSecondary">
          {joinDetails(heading, direction)}
        </AppText>
        <AppText variant="title" color="onFill">
          {formatTripTitle(trip)}
        </AppText>
      </Column>
      <Row justify="space-between" align="flex-end" isWrapping>
        <Column gap="none">
          <AppText variant="display" color="onFill">
            {formatCityTime(trip.plannedStartAt, timeZone)}
          </AppText>
          <AppText variant="caption" color="onHeroSecondary">
            {joinDetails(
              isRunning ? progress : formatRiderCount(trip),
              t('driver.trip.arrivesAt', { time: formatCityTime(trip.plannedEndAt, timeZone) }),
            )}
          </AppText>
        </Column>
        {trip.vehicle && <Plate plate={trip.vehicle.plate} />}
      </Row>
      {isRunning && (
        <ProgressBar
          isOnHero
          label={progress}
          progress={trip.pickups.filter(hasBoarded).length / Math.max(trip.pickups.length, 1)}
        />
      )}
    </HeroCard>
  );
}

export function TripCard({ trip, onPress }: TripCardProps) {
  const { timeZone } = useCity();
  const time = formatCityTime(trip.plannedStartAt, timeZone);
  return (
    <Card onPress={onPress}>
      <ListRow
        icon={trip.direction === 'home' ? House : MapPinned}
        title={joinDetails(t(`driver.directions.${trip.direction}`), time)}
        subtitle={joinDetails(formatTripTitle(trip), formatRiderCount(trip))}
        trailing={trip.status !== 'scheduled' && <TripStatusPill status={trip.status} />}
        hasChevron={trip.status === 'scheduled'}
      />
    </Card>
  );
}
