// The rule and the text of a rider's pickup.
import type { AssignedPickup, PickupInputRequest } from '../api';
import { ERROR_TEXTS } from '../strings';
import { joinDetails } from './text';
import { formatTimeOfDay, getMinutesSinceMidnight } from './timeOfDay';

export const MAX_PICKUP_NOTE_LENGTH = 120;
const MAX_PICKUP_LEAD_MINUTES = 180;
const MINUTES_PER_DAY = 24 * 60;

export function computePickupLeadMinutes(pickupTime: string, arrivalTime: string): number {
  const difference = getMinutesSinceMidnight(arrivalTime) - getMinutesSinceMidnight(pickupTime);
  return (difference + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Returns the message for a pickup that is not shortly before the line's arrival, or null. */
export function findPickupTimeError(pickupTime: string, arrivalTime: string): string | null {
  const leadMinutes = computePickupLeadMinutes(pickupTime, arrivalTime);
  return leadMinutes > 0 && leadMinutes <= MAX_PICKUP_LEAD_MINUTES
    ? null
    : ERROR_TEXTS.pickup_time_invalid;
}

export function formatPickup({ note, time }: AssignedPickup): string {
  return joinDetails(note, formatTimeOfDay(time));
}

export function buildPickupBody({ point, time, note }: AssignedPickup): PickupInputRequest {
  return { pickup: point, pickupTime: time, pickupNote: note };
}
