// The ride's driver and vehicle, and its line, pickup and seat.

import Armchair from 'lucide-react-native/icons/armchair';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { StyleSheet, View } from 'react-native';

import type { TripDriver, Vehicle } from '../../api';
import { formatCityTime } from '../../helpers/cityTime';
import { getPickupName, type RideState } from '../../helpers/ridePhase';
import { joinDetails } from '../../helpers/text';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { t } from '../../strings';
import { AppText, Avatar, Card, Column, DetailRow, Icon, Plate, Row } from '../ui';

interface RideDriverProps {
  ride: {
    driver: Pick<TripDriver, 'displayName' | 'isVerified'> | null;
    vehicle: Pick<Vehicle, 'plate' | 'model' | 'colour'> | null;
  };
}

export function RideDriver({ ride: { driver, vehicle } }: RideDriverProps) {
  const isNarrow = useIsNarrowWindow();
  const vehicleDescription = vehicle && (
    <AppText variant="caption" color="textSecondary">
      {joinDetails(vehicle.model, vehicle.colour)}
    </AppText>
  );
  return (
    <Column gap="xs">
      <Row isWrapping gap="sm" style={isNarrow && styles.narrowRow}>
        <Row style={[styles.identity, isNarrow && styles.narrowIdentity]}>
          {driver && !isNarrow && <Avatar name={driver.displayName} />}
          <Column flex={1} gap="none">
            <Row gap="xs">
              <AppText variant="heading">{driver?.displayName ?? t('liveTrip.noDriver')}</AppText>
              {driver?.isVerified && (
                <View accessible role="img" aria-label={t('common.verified')}>
                  <Icon icon={BadgeCheck} size={17} color="accent" />
                </View>
              )}
            </Row>
            {!isNarrow && vehicleDescription}
          </Column>
        </Row>
        {vehicle && <Plate plate={vehicle.plate} />}
      </Row>
      {isNarrow && vehicleDescription}
    </Column>
  );
}

export function RideDetails({ ride, timeZone }: { ride: RideState; timeZone: string }) {
  return (
    <Card>
      <DetailRow
        icon={Route}
        label={t(`liveTrip.directions.${ride.direction}`)}
        value={ride.lineName}
      />
      <DetailRow
        icon={MapPin}
        label={t('liveTrip.details.pickup')}
        value={joinDetails(getPickupName(ride), formatCityTime(ride.pickupAt, timeZone))}
      />
      <DetailRow
        icon={Armchair}
        label={t('liveTrip.details.seat')}
        value={t('liveTrip.details.seatNumber', { number: ride.seatNumber })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The plate wraps to its own line when the name would get less than the basis.
  identity: { flexGrow: 1, flexBasis: 190 },
  narrowIdentity: { flexBasis: 105 },
  // A wrapped plate goes above the name, so that it shows in the collapsed sheet.
  narrowRow: { flexWrap: 'wrap-reverse' },
});
