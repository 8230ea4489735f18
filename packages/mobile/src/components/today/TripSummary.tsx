// The top of staff's trip sheet: the line, the status, what to do about it, and who drives.

import Phone from 'lucide-react-native/icons/phone';

import type { StaffTrip, StaffTripRow } from '../../api';
import { joinDetails } from '../../helpers/text';
import { describeTripStatus, EXCEPTION_TONES, formatTripProgress } from '../../helpers/tripStatus';
import { t } from '../../strings';
import {
  AppText,
  Avatar,
  Column,
  Divider,
  IconButton,
  Notice,
  Plate,
  Row,
  StatusPill,
} from '../ui';

interface TripSummaryProps {
  trip: StaffTrip;
  row: StaffTripRow;
  timeZone: string;
  onCall: (phone: string) => void;
}

function TripCrew({ trip, onCall }: Pick<TripSummaryProps, 'trip' | 'onCall'>) {
  const { driver, vehicle } = trip;
  const phone = driver?.phone;
  return (
    <Row>
      {driver && <Avatar name={driver.displayName} />}
      <Row flex={1} gap="xs" justify="space-between" isWrapping>
        <Column gap="none">
          <AppText variant="label" weight="semibold">
            {driver?.displayName ?? t('today.trip.noDriver')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(
              trip.isSubstituted ? t('today.trip.substitute') : null,
              vehicle?.model,
              vehicle?.colour,
            )}
          </AppText>
        </Column>
        {vehicle && <Plate plate={vehicle.plate} />}
      </Row>
      {!!phone && (
        <IconButton
          icon={Phone}
          label={t('today.trip.callPerson', { name: driver.displayName })}
          onPress={() => onCall(phone)}
        />
      )}
    </Row>
  );
}

export function TripSummary({ trip, row, timeZone, onCall }: TripSummaryProps) {
  return (
    <>
      <Column gap="xs">
        <Row gap="xs" justify="space-between" isWrapping>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(
              t(`liveTrip.directions.${trip.direction}`),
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
      <TripCrew trip={trip} onCall={onCall} />
    </>
  );
}
