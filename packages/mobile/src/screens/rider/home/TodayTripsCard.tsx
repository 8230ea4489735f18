// Today's trips on Home: the current or next one, which is live, and a row for each other one.
import Bus from 'lucide-react-native/icons/bus';
import Navigation from 'lucide-react-native/icons/navigation';

import type { Home, RiderTrip } from '../../../api';
import { NextRideRow, OtherTripRow } from '../../../components/home/TripRows';
import { ArrivalCountdown } from '../../../components/liveTrip/ArrivalCountdown';
import { buildRideHeadline, RidePill } from '../../../components/liveTrip/RideEta';
import { AppText, Button, Card, Column, IconTile, Row } from '../../../components/ui';
import { useCity } from '../../../context/CityContext';
import { addDays } from '../../../helpers/dates';
import { selectHomeTrips } from '../../../helpers/homeTrips';
import { findNextRideDay } from '../../../helpers/rideDays';
import { getPickupName, getRidePhase, selectRide } from '../../../helpers/ridePhase';
import { joinDetails } from '../../../helpers/text';
import { useHomeTripProgress } from '../../../hooks/useHome';
import { useSignal } from '../../../hooks/useSignal';
import { t } from '../../../strings';

const COUNTDOWN_SIZE = 52;

/** Only this component re-renders on a position. */
function LeadingTripStatus({ trip }: { trip: RiderTrip }) {
  const { today, timeZone } = useCity();
  const progress = useHomeTripProgress(trip);
  const signal = useSignal(progress);
  const ride = selectRide({ ...trip, progress });
  const status = { ride, progress, signal, today, timeZone };
  const hasArrived = ride.phase === 'arrived';
  return (
    <Row>
      {hasArrived && ride.countdownEndsAt ? (
        <ArrivalCountdown deadline={ride.countdownEndsAt} size={COUNTDOWN_SIZE} />
      ) : (
        <IconTile icon={Bus} tone="accent" isRound />
      )}
      <Column gap="none" flex={1}>
        <Row gap="sm" justify="space-between" isWrapping>
          <AppText variant="heading">
            {hasArrived ? t('liveTrip.arrived') : buildRideHeadline(status).title}
          </AppText>
          {!hasArrived && <RidePill {...status} />}
        </Row>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(t(`liveTrip.directions.${trip.direction}`), getPickupName(ride))}
        </AppText>
      </Column>
    </Row>
  );
}

interface TodayTripsCardProps {
  home: Home;
  onTrack: (tripId: number) => void;
  onSelectDate: (serviceDate: string) => void;
}

export function TodayTripsCard({ home, onTrack, onSelectDate }: TodayTripsCardProps) {
  const { today, timeZone } = useCity();
  const { leadingTrip, otherTrips } = selectHomeTrips(home, today);

  function buildChangeHandler({ serviceDate, direction }: RiderTrip): (() => void) | undefined {
    const day = home.rideDays.find(({ date }) => date === serviceDate);
    return day?.changeableDirections.includes(direction)
      ? () => onSelectDate(serviceDate)
      : undefined;
  }

  const skipLeadingTrip = leadingTrip?.status === 'scheduled' && buildChangeHandler(leadingTrip);
  // The leading trip's button opens a sheet that skips either direction of its service date.
  const isCoveredBySkipButton = ({ serviceDate, progress }: RiderTrip) =>
    !!skipLeadingTrip &&
    serviceDate === leadingTrip.serviceDate &&
    getRidePhase(progress) === 'scheduled';
  const firstUnlistedDate = home.today < today ? today : addDays(today, 1);
  return (
    <Card>
      {leadingTrip ? (
        <>
          <LeadingTripStatus key={leadingTrip.id} trip={leadingTrip} />
          <Row gap="sm">
            <Button
              label={t('home.trips.track')}
              icon={Navigation}
              flex={1}
              onPress={() => onTrack(leadingTrip.id)}
            />
            {skipLeadingTrip && (
              <Button
                label={t('schedule.rideDay.skip')}
                variant="secondary"
                onPress={skipLeadingTrip}
              />
            )}
          </Row>
        </>
      ) : (
        <NextRideRow
          period={home.periods[0]}
          nextRideDate={findNextRideDay(home.rideDays, firstUnlistedDate)?.date}
          hadTripsToday={otherTrips.length > 0}
          today={today}
        />
      )}
      {otherTrips.map(trip => (
        <OtherTripRow
          key={trip.id}
          trip={trip}
          timeZone={timeZone}
          onChange={isCoveredBySkipButton(trip) ? undefined : buildChangeHandler(trip)}
          onOpen={() => onTrack(trip.id)}
        />
      ))}
    </Card>
  );
}
