// The headline and stop track of a ride that is scheduled or under way.

import type { RiderProgress } from '../../api';
import { formatCityTime, getCityDate } from '../../helpers/cityTime';
import { formatRelativeDate } from '../../helpers/dates';
import { formatMinutes } from '../../helpers/durations';
import { getPickupName, getRiderDelayMinutes, type RideState } from '../../helpers/ridePhase';
import { joinDetails } from '../../helpers/text';
import { t } from '../../strings';
import { StatusPill } from '../ui';
import { RideHeadline } from './RideHeadline';
import { StopTrack } from './StopTrack';

/** Why the position is not current, or `live` when it is. */
export type Signal = 'live' | 'stale' | 'offline';

interface RideEtaProps {
  ride: RideState;
  progress: RiderProgress;
  signal: Signal;
  today: string;
  timeZone: string;
}

export function buildRideHeadline({ ride, progress, signal, today, timeZone }: RideEtaProps): {
  title: string;
  detail: string;
} {
  const { position, etaMinutes, isPassed, stopsBefore } = progress;
  const isOnBoard = ride.phase === 'onBoard';
  if (ride.phase === 'scheduled') {
    const date = getCityDate(ride.pickupAt, timeZone);
    return {
      title: t('liveTrip.scheduled', { time: formatCityTime(ride.pickupAt, timeZone) }),
      detail: joinDetails(
        date !== today && formatRelativeDate(date, today),
        t('liveTrip.scheduledMessage'),
      ),
    };
  }
  if (position && signal !== 'live') {
    return {
      title: t('liveTrip.lastUpdated', { time: formatCityTime(position.updatedAt, timeZone) }),
      detail: t(`liveTrip.${signal}Message`),
    };
  }
  if (isPassed && !isOnBoard) {
    return { title: t('liveTrip.passed'), detail: t('liveTrip.passedMessage') };
  }
  if (etaMinutes === null) {
    return {
      title: t(isOnBoard ? 'liveTrip.onBoard' : 'liveTrip.started'),
      detail: t(isPassed ? 'liveTrip.approachingDropoff' : 'liveTrip.awaitingPosition'),
    };
  }
  const duration = formatMinutes(etaMinutes);
  if (isOnBoard) {
    return {
      title: t('liveTrip.dropoffIn', { duration }),
      detail: joinDetails(
        t('liveTrip.onBoard'),
        t('liveTrip.yourSeat', { number: ride.seatNumber }),
      ),
    };
  }
  return {
    title: t('liveTrip.arrivesIn', { duration }),
    detail:
      ride.direction === 'home'
        ? getPickupName(ride)
        : t('liveTrip.stopsBefore', { count: stopsBefore }),
  };
}

export function RidePill({ ride, progress, signal }: RideEtaProps) {
  if (signal !== 'live') {
    return <StatusPill label={t(`liveTrip.pills.${signal}`)} tone="warning" />;
  }
  if (progress.isLate) {
    const delayMinutes = getRiderDelayMinutes(ride, progress);
    const label =
      delayMinutes > 0
        ? t('liveTrip.pills.lateBy', { duration: formatMinutes(delayMinutes) })
        : t('liveTrip.pills.late');
    return <StatusPill label={label} tone="warning" />;
  }
  if (ride.phase === 'scheduled') {
    return <StatusPill label={t('liveTrip.pills.notStarted')} />;
  }
  return (
    progress.etaMinutes !== null && <StatusPill label={t('liveTrip.pills.onTime')} tone="success" />
  );
}

export function RideEta(props: RideEtaProps) {
  const { ride, progress, signal, timeZone } = props;
  return (
    <>
      <RideHeadline {...buildRideHeadline(props)} pill={<RidePill {...props} />} />
      <StopTrack ride={ride} progress={progress} isLive={signal === 'live'} timeZone={timeZone} />
    </>
  );
}
