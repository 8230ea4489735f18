// Reduces a rider's trip to its phase and to the parts that a position does not change.

import type { RiderProgress, RiderTrip } from '../api';
import { countSecondsBetween } from './cityTime';
import { computeDistanceMeters } from './geometry';

/** The length of the server's countdown after the driver arrives. */
export const ARRIVAL_COUNTDOWN_SECONDS = 180;

/** A leg is never drawn as complete before the driver confirms its stop. */
const MAX_LEG_PROGRESS = 0.9;

const ACTIVE_PHASES = ['scheduled', 'approaching', 'arrived', 'onBoard'] as const;

export type EndedPhase = 'droppedOff' | 'finished' | 'noShow' | 'skipped' | 'cancelled';
export type RidePhase = (typeof ACTIVE_PHASES)[number] | EndedPhase;

export interface RideState extends Omit<RiderTrip, 'progress'> {
  phase: RidePhase;
  countdownEndsAt: string | null;
}

export function getRidePhase({ status, pickupStatus }: RiderProgress): RidePhase {
  if (status === 'cancelled') {
    return 'cancelled';
  }
  switch (pickupStatus) {
    case 'skipped':
    case 'left':
      return 'skipped';
    case 'no_show':
      return 'noShow';
    case 'dropped_off':
      return 'droppedOff';
  }
  if (status !== 'running') {
    return status;
  }
  if (pickupStatus === 'boarded') {
    return 'onBoard';
  }
  return pickupStatus === 'arrived' ? 'arrived' : 'approaching';
}

export function isEndedPhase(phase: RidePhase): phase is EndedPhase {
  return !ACTIVE_PHASES.some(activePhase => activePhase === phase);
}

export function selectRide({ progress, ...trip }: RiderTrip): RideState {
  return {
    ...trip,
    status: progress.status,
    phase: getRidePhase(progress),
    countdownEndsAt: progress.countdownEndsAt,
  };
}

/** The rider's landmark outbound, and the destination on the trip home. May be empty. */
export function getPickupName(ride: RideState): string {
  return ride.direction === 'home' ? ride.destinationName : ride.pickupNote;
}

/** The delay at this rider's pickup while it is awaited; otherwise the delay of the trip. */
export function getRiderDelayMinutes(ride: RideState, progress: RiderProgress): number {
  return ride.phase === 'approaching' && progress.expectedAt
    ? Math.round(countSecondsBetween(ride.pickupAt, progress.expectedAt) / 60)
    : progress.delayMinutes;
}

function clampLegProgress(fraction: number): number {
  return Number.isFinite(fraction) ? Math.min(MAX_LEG_PROGRESS, Math.max(0, fraction)) : 0;
}

/** Returns the completed fractions of the leg to the pickup and of the leg to the drop-off. */
export function computeLegProgress(
  ride: RideState,
  { position, expectedAt }: RiderProgress,
): [number, number] {
  if (ride.phase === 'onBoard') {
    const legMeters = computeDistanceMeters(ride.pickupPoint, ride.dropoffPoint);
    const remainingMeters = computeDistanceMeters(position ?? ride.pickupPoint, ride.dropoffPoint);
    return [1, clampLegProgress(1 - remainingMeters / legMeters)];
  }
  if (!position || !ride.startedAt) {
    return [0, 0];
  }
  const elapsedSeconds = countSecondsBetween(ride.startedAt, position.updatedAt);
  const legSeconds = countSecondsBetween(ride.startedAt, expectedAt ?? ride.pickupAt);
  return [clampLegProgress(elapsedSeconds / legSeconds), 0];
}
