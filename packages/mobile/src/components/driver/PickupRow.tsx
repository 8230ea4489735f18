// One rider in a trip's list: stop number, name, landmark, and the time or the outcome.
import { View } from 'react-native';

import type { DriverTrip, PickupStatus, TripPickup } from '../../api';
import { useCity } from '../../context/CityContext';
import { formatCityTime } from '../../helpers/cityTime';
import { joinDetails } from '../../helpers/text';
import { t } from '../../strings';
import { radius, type Tone, touchTarget } from '../../theme';
import { AppText, Column, createThemedStyles, Row, StatusPill, Touchable } from '../ui';

const STATUS_TONES: Partial<Record<PickupStatus, Tone>> = {
  arrived: 'accent',
  boarded: 'success',
  no_show: 'danger',
  dropped_off: 'neutral',
};

interface PickupRowProps {
  trip: DriverTrip;
  pickup: TripPickup;
  isPassed?: boolean;
  /** False where a button beside the row shows the state. */
  hasOutcome?: boolean;
  onPress: (pickup: TripPickup) => void;
}

export function formatSeat(pickup: TripPickup): string {
  return t('common.seats.label', { number: pickup.seatNumber });
}

function PickupOutcome({ trip, pickup, isPassed }: PickupRowProps) {
  const { timeZone } = useCity();
  const tone = STATUS_TONES[pickup.status];
  if (isPassed) {
    return <StatusPill label={t('driver.pickupStatuses.passed')} tone="warning" />;
  }
  if (tone) {
    return <StatusPill label={t(`driver.pickupStatuses.${pickup.status}`)} tone={tone} />;
  }
  // On the way home everyone boards at the same time.
  return trip.direction === 'home' ? null : (
    <AppText variant="label" color="textSecondary">
      {formatCityTime(pickup.plannedAt, timeZone)}
    </AppText>
  );
}

export function PickupRow(props: PickupRowProps) {
  const { trip, pickup, hasOutcome = true, onPress } = props;
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress(pickup)}>
      <Row style={styles.row}>
        <View style={styles.number}>
          <AppText variant="caption" weight="bold" isCentered>
            {trip.pickups.indexOf(pickup) + 1}
          </AppText>
        </View>
        <Column flex={1} gap="none">
          <AppText variant="heading" weight="medium" numberOfLines={2}>
            {pickup.fullName}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {joinDetails(formatSeat(pickup), pickup.note)}
          </AppText>
        </Column>
        {hasOutcome && <PickupOutcome {...props} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: { minHeight: touchTarget.driver },
  number: {
    minWidth: 30,
    minHeight: 30,
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
