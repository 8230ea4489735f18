// A trip that is not running: its plan and Start trip, or how it ended.
import { useState } from 'react';

import type { DriverTrip } from '../../api';
import { StopHeading } from '../../components/driver/StopHeading';
import {
  formatRiderCount,
  formatTripProgress,
  formatTripTitle,
  TripStatusPill,
} from '../../components/driver/TripCards';
import { AppText, Notice, Row } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { formatCityDateTime, formatCityTime, getCityDate } from '../../helpers/cityTime';
import { joinDetails } from '../../helpers/text';
import { getServerTime } from '../../services/citySettings';
import { t } from '../../strings';
import { CallOperationsButton } from './CallOperationsButton';
import { PickupSheet } from './PickupSheet';
import { StartTripButton } from './StartTripButton';
import { TripLayout } from './TripLayout';

function TripOutcome({ trip }: { trip: DriverTrip }) {
  const { timeZone } = useCity();
  if (trip.status === 'cancelled') {
    return (
      <Notice
        tone="danger"
        title={t('driver.trip.cancelledTitle')}
        message={trip.cancelNote || t('driver.trip.cancelledMessage')}
      />
    );
  }
  return (
    trip.finishedAt !== null && (
      <Notice
        tone="success"
        title={t('driver.trip.finishedTitle', { time: formatCityTime(trip.finishedAt, timeZone) })}
        message={t('driver.trip.finishedMessage')}
      />
    )
  );
}

export function IdleTrip({ trip, onEmergency }: { trip: DriverTrip; onEmergency: () => void }) {
  const { today, timeZone } = useCity();
  const [selectedRiderId, setSelectedRiderId] = useState<string | null>(null);
  const canStart =
    trip.status === 'scheduled' && getCityDate(trip.plannedStartAt, timeZone) <= today;
  const startTime = formatCityDateTime(trip.plannedStartAt, getServerTime(), timeZone);

  return (
    <>
      <TripLayout
        trip={trip}
        pickups={trip.pickups}
        onSelectRider={setSelectedRiderId}
        onEmergency={onEmergency}
      >
        <Row justify="space-between">
          <TripStatusPill status={trip.status} />
          <AppText variant="caption" color="textSecondary">
            {trip.startedAt ? formatTripProgress(trip) : formatRiderCount(trip)}
          </AppText>
        </Row>
        <StopHeading
          overline={joinDetails(t(`driver.directions.${trip.direction}`), startTime)}
          title={formatTripTitle(trip)}
        />
        <TripOutcome trip={trip} />
        {trip.status !== 'scheduled' && <CallOperationsButton />}
        {canStart && (
          <Row>
            <StartTripButton trip={trip} />
          </Row>
        )}
      </TripLayout>
      <PickupSheet trip={trip} riderId={selectedRiderId} onClose={() => setSelectedRiderId(null)} />
    </>
  );
}
