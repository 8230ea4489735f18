// How staff's screens label a trip: its status pill, its detail line and its marker.

import type {
  StaffTrip,
  StaffTripRow,
  TripCounts,
  TripException,
  TripPickup,
  TripStatus,
} from '../api';
import { t } from '../strings';
import type { Tone } from '../theme';
import { formatCityTime, getCityDate } from './cityTime';
import { formatRelativeDate } from './dates';
import { formatMinutes } from './durations';
import { joinDetails } from './text';

export type TripFilter = keyof TripCounts;

export const EXCEPTION_TONES: Record<TripException, Tone> = {
  not_started: 'danger',
  unassigned: 'danger',
  stale: 'warning',
  late: 'warning',
  not_ended: 'warning',
};

const STATUS_TONES: Record<TripStatus, Tone> = {
  scheduled: 'accent',
  running: 'success',
  finished: 'neutral',
  cancelled: 'neutral',
};

export function isTripOpen({ status }: { status: TripStatus }): boolean {
  return status === 'scheduled' || status === 'running';
}

export function describeTripStatus(row: StaffTripRow): { label: string; tone: Tone } {
  if (row.exception === null) {
    return { label: t(`today.statuses.${row.status}`), tone: STATUS_TONES[row.status] };
  }
  return {
    label: t(`today.exceptions.${row.exception}`, { duration: formatMinutes(row.delayMinutes) }),
    tone: EXCEPTION_TONES[row.exception],
  };
}

export function formatBoardedCount({ boardedCount, riderCount }: StaffTripRow): string {
  return t('today.details.boarded', { boardedCount, riderCount });
}

/** The one fact that staff need next to the trip's status. */
export function formatTripProgress(row: StaffTripRow, timeZone: string): string {
  const formatAt = (instant: string) => ({ time: formatCityTime(instant, timeZone) });
  if (row.exception === 'stale') {
    return row.positionUpdatedAt
      ? t('today.details.lastPosition', formatAt(row.positionUpdatedAt))
      : t('today.details.noPosition');
  }
  if (row.exception === 'not_ended' && row.startedAt) {
    return t('today.details.startedAt', formatAt(row.startedAt));
  }
  if (row.status === 'running') {
    return formatBoardedCount(row);
  }
  return row.status === 'finished' && row.finishedAt
    ? t('today.details.finishedAt', formatAt(row.finishedAt))
    : t('today.details.plannedAt', formatAt(row.plannedStartAt));
}

/** Null for a trip that is planned for `today`. */
export function formatTripDay(row: StaffTripRow, today: string, timeZone: string): string | null {
  const date = getCityDate(row.plannedStartAt, timeZone);
  return date === today ? null : formatRelativeDate(date, today);
}

export function formatTripDetail(row: StaffTripRow, timeZone: string): string {
  return joinDetails(
    row.direction === 'home' ? t('today.details.homeLeg') : null,
    row.driverName,
    formatTripProgress(row, timeZone),
  );
}

export function getVehicleTone({ exception }: StaffTripRow): 'normal' | 'late' | 'stale' {
  if (exception === null) {
    return 'normal';
  }
  return exception === 'stale' ? 'stale' : 'late';
}

/** Summarizes a trip as a list row. A running trip's exception follows its live progress. */
export function summarizeTrip(trip: StaffTrip, isStale: boolean): StaffTripRow {
  const { progress, pickups } = trip;
  const countPickups = (...statuses: TripPickup['status'][]) =>
    pickups.filter(pickup => statuses.includes(pickup.status)).length;
  const followsProgress = trip.status === 'running' && trip.exception !== 'not_ended';
  const liveException = isStale ? 'stale' : progress.isLate ? 'late' : null;
  return {
    ...trip,
    exception: followsProgress ? liveException : trip.exception,
    driverName: trip.driver?.displayName ?? null,
    riderCount: pickups.length - countPickups('skipped', 'left'),
    boardedCount: countPickups('boarded', 'dropped_off'),
    delayMinutes: progress.delayMinutes,
    position: progress.position,
    positionUpdatedAt: progress.position?.updatedAt ?? null,
  };
}
