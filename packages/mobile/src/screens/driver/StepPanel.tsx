// The driver's current step, with its large buttons.
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';

import type { DriverTrip, TripPickup } from '../../api';
import { formatSeat, PickupRow } from '../../components/driver/PickupRow';
import { StopHeading } from '../../components/driver/StopHeading';
import { Button, Column, CountdownRing, IconButton, Row } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { formatCityTime } from '../../helpers/cityTime';
import { type DriverStep, getStopPoint } from '../../helpers/driverTrips';
import type { GeoPoint } from '../../helpers/geometry';
import { ARRIVAL_COUNTDOWN_SECONDS } from '../../helpers/ridePhase';
import { joinDetails } from '../../helpers/text';
import { useDialer } from '../../hooks/useDialer';
import type { PickupMarker } from '../../hooks/useDriverTrips';
import { useNavigationApp } from '../../hooks/useNavigationApp';
import { getServerTime } from '../../services/citySettings';
import { t } from '../../strings';
import { touchTarget } from '../../theme';
import { MarkButton, PickupMarkButtons } from './PickupMarkButtons';

interface StepProps {
  trip: DriverTrip;
  marker: PickupMarker;
  onSelect: (pickup: TripPickup) => void;
}

/** Navigation to the stop, replaced by the countdown once the vehicle is there. */
function StopControl({ point, pickup }: { point: GeoPoint; pickup?: TripPickup }) {
  const openNavigation = useNavigationApp();
  if (pickup?.status === 'arrived' && pickup.countdownEndsAt) {
    return (
      <CountdownRing
        key={pickup.riderId}
        deadline={pickup.countdownEndsAt}
        totalSeconds={ARRIVAL_COUNTDOWN_SECONDS}
        getCurrentTime={getServerTime}
        size={touchTarget.driver}
      />
    );
  }
  return (
    <IconButton
      icon={Navigation}
      label={t('driver.actions.navigate')}
      size="driver"
      onPress={() => openNavigation(point)}
    />
  );
}

function RiderStep({ trip, marker, pickup }: StepProps & { pickup: TripPickup }) {
  const { timeZone } = useCity();
  const openDialer = useDialer();
  const overline =
    trip.direction === 'home'
      ? t('driver.steps.dropoff')
      : joinDetails(
          t(pickup.status === 'arrived' ? 'driver.steps.waiting' : 'driver.steps.next'),
          formatCityTime(pickup.plannedAt, timeZone),
        );
  return (
    <>
      <StopHeading
        overline={joinDetails(overline, formatSeat(pickup))}
        title={pickup.fullName}
        note={pickup.note}
      >
        <IconButton
          icon={Phone}
          label={t('driver.actions.call')}
          size="driver"
          onPress={() => openDialer(pickup.phone)}
        />
        <StopControl point={getStopPoint(trip, pickup)} pickup={pickup} />
      </StopHeading>
      <PickupMarkButtons trip={trip} pickup={pickup} marker={marker} />
    </>
  );
}

/** One Arrived for everyone, then a Boarded button per rider. */
function BoardingStep({ trip, marker, pickups, onSelect }: StepProps & { pickups: TripPickup[] }) {
  const { timeZone } = useCity();
  const firstPickup = pickups.find(({ status }) => status !== 'arrived') ?? pickups[0];
  const hasArrived = firstPickup.status === 'arrived';
  return (
    <>
      <StopHeading
        overline={joinDetails(
          t('driver.steps.boarding'),
          formatCityTime(trip.plannedStartAt, timeZone),
        )}
        title={trip.destinationName}
      >
        <StopControl point={trip.destination} pickup={firstPickup} />
      </StopHeading>
      {!hasArrived && <PickupMarkButtons trip={trip} pickup={firstPickup} marker={marker} />}
      <Column gap="sm">
        {pickups.map(pickup => (
          <Row key={pickup.riderId}>
            <Column flex={2.4}>
              <PickupRow trip={trip} pickup={pickup} hasOutcome={false} onPress={onSelect} />
            </Column>
            {hasArrived && (
              <MarkButton
                pickup={pickup}
                marker={marker}
                kind="boarded"
                variant="tinted"
                isInList
              />
            )}
          </Row>
        ))}
      </Column>
    </>
  );
}

export function StepPanel({
  step,
  onEnd,
  ...props
}: StepProps & { step: DriverStep; onEnd: () => void }) {
  const { timeZone } = useCity();
  const { trip, marker } = props;
  if ('pickup' in step) {
    return <RiderStep {...props} pickup={step.pickup} />;
  }
  if ('pickups' in step) {
    return <BoardingStep {...props} pickups={step.pickups} />;
  }
  return (
    <>
      {step.kind === 'destination' ? (
        <StopHeading
          overline={joinDetails(
            t('driver.steps.destination'),
            formatCityTime(trip.plannedEndAt, timeZone),
          )}
          title={trip.destinationName}
        >
          <StopControl point={trip.destination} />
        </StopHeading>
      ) : (
        <StopHeading
          title={t('driver.steps.completeTitle')}
          note={t('driver.steps.completeMessage')}
        />
      )}
      <Button
        label={t('driver.trip.end')}
        size="driver"
        isDisabled={marker.isBusy}
        onPress={onEnd}
      />
    </>
  );
}
