// The top of staff's trip sheet: the line, the status, what to do about it, and who drives.

import { StyleSheet } from 'react-native';

import type { StaffTrip, StaffTripRow } from '../../api';
import { useCity } from '../../context/CityContext';
import { joinDetails } from '../../helpers/text';
import {
  describeTripStatus,
  EXCEPTION_TONES,
  formatTripDay,
  formatTripProgress,
} from '../../helpers/tripStatus';
import { t } from '../../strings';
import { CallButton } from '../management/CallButton';
import { AppText, Avatar, Column, Divider, Notice, Plate, Row, StatusPill, Touchable } from '../ui';

interface TripSummaryProps {
  trip: StaffTrip;
  row: StaffTripRow;
  onOpenDriver: (driverId: number) => void;
}

function TripCrew({ trip, onOpenDriver }: Omit<TripSummaryProps, 'row'>) {
  const { driver, vehicle } = trip;
  const content = (
    <Row>
      {driver && <Avatar name={driver.displayName} />}
      <Row flex={1} gap="xs" justify="space-between" isWrapping>
        <Column gap="none" style={styles.names}>
          <AppText variant="label" weight="semibold">
            {driver?.displayName ?? t('today.trip.noDriver')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(
              trip.isSubstituted && t('today.trip.substitute'),
              vehicle?.model,
              vehicle?.colour,
            )}
          </AppText>
        </Column>
        {vehicle && <Plate plate={vehicle.plate} />}
      </Row>
    </Row>
  );
  return driver ? (
    <Row>
      <Touchable onPress={() => onOpenDriver(driver.id)} style={styles.driver}>
        {content}
      </Touchable>
      <CallButton name={driver.displayName} phone={driver.phone} />
    </Row>
  ) : (
    content
  );
}

export function TripSummary({ trip, row, onOpenDriver }: TripSummaryProps) {
  const { today, timeZone } = useCity();
  return (
    <>
      <Column gap="xs">
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(
              t(`driver.directions.${trip.direction}`),
              formatTripDay(row, today, timeZone),
              formatTripProgress(row, timeZone),
            )}
          </AppText>
          <StatusPill {...describeTripStatus(row)} />
        </Row>
        <AppText role="heading" variant="title">
          {trip.lineName}
        </AppText>
      </Column>
      {row.exception && (
        <Notice
          tone={EXCEPTION_TONES[row.exception]}
          message={t(`today.advice.${row.exception}`)}
        />
      )}
      {trip.cancelReason && (
        <Notice
          tone="neutral"
          title={t(`today.cancelReasons.${trip.cancelReason}`)}
          message={trip.cancelNote}
        />
      )}
      <Divider />
      <TripCrew trip={trip} onOpenDriver={onOpenDriver} />
    </>
  );
}

const styles = StyleSheet.create({ driver: { flex: 1 }, names: { flexShrink: 1 } });
