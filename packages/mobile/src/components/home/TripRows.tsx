// The parts of Home's trip card that do not follow the vehicle.
import Coffee from 'lucide-react-native/icons/coffee';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { StyleSheet } from 'react-native';

import type { PaidPeriod, RiderTrip } from '../../api';
import { formatCityTime } from '../../helpers/cityTime';
import { formatRelativeDate } from '../../helpers/dates';
import { getRidePhase } from '../../helpers/ridePhase';
import { joinDetails } from '../../helpers/text';
import { formatTimeOfDay } from '../../helpers/timeOfDay';
import { t } from '../../strings';
import { spacing, touchTarget } from '../../theme';
import { AppText, Column, Divider, ListRow, Row, TextLink } from '../ui';

interface OtherTripRowProps {
  trip: RiderTrip;
  timeZone: string;
  /** Absent when the ride can no longer be skipped or restored. */
  onChange?: () => void;
  onOpen: () => void;
}

export function OtherTripRow({ trip, timeZone, onChange, onOpen }: OtherTripRowProps) {
  const phase = getRidePhase(trip.progress);
  const isMissed = phase === 'cancelled' || phase === 'noShow';
  const leg = t(`home.trips.legs.${trip.direction}`);
  return (
    <Column gap="none" style={styles.otherTrip}>
      <Divider />
      <Row justify="space-between" style={styles.otherTripRow}>
        <AppText variant="caption" color={isMissed ? 'danger' : 'textSecondary'}>
          {phase === 'scheduled'
            ? `${leg} ${formatCityTime(trip.pickupAt, timeZone)}`
            : joinDetails(
                leg,
                t(`home.trips.phases.${phase}`),
                phase === 'cancelled' && trip.cancelNote,
              )}
        </AppText>
        {isMissed && <TextLink label={t('home.trips.details')} onPress={onOpen} />}
        {!isMissed && onChange && (
          <TextLink
            label={t(phase === 'skipped' ? 'schedule.rideDay.undo' : 'schedule.rideDay.skip')}
            onPress={onChange}
          />
        )}
      </Row>
    </Column>
  );
}

interface NextRideRowProps {
  period: PaidPeriod | undefined;
  nextRideDate: string | undefined;
  hadTripsToday: boolean;
  today: string;
}

/** Leads the card when no trip is left today. */
export function NextRideRow({ period, nextRideDate, hadTripsToday, today }: NextRideRowProps) {
  const date = nextRideDate && formatRelativeDate(nextRideDate, today);
  const pickupTime =
    period && t('home.trips.pickup', { time: formatTimeOfDay(period.pickup.time) });
  if (date && period && period.startDate > today) {
    return (
      <ListRow
        icon={CalendarCheck}
        tone="accent"
        title={t('home.trips.firstRide', { date })}
        subtitle={joinDetails(pickupTime, period.pickup.note)}
      />
    );
  }
  return (
    <ListRow
      icon={Coffee}
      title={t(hadTripsToday ? 'home.trips.noneLeft' : 'home.trips.noneToday')}
      subtitle={date && joinDetails(t('home.trips.nextRide', { date }), pickupTime)}
    />
  );
}

const styles = StyleSheet.create({
  // The row's touch target supplies the space that the card's gap and padding would double.
  otherTrip: { marginBottom: -spacing.md },
  otherTripRow: { minHeight: touchTarget.minimum },
});
