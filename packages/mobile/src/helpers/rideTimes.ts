// The rule and the text of an arrival time with its return time.
import { t } from '../strings';
import { formatTimeOfDay } from './timeOfDay';

export interface RideTimes {
  arrivalTime: string;
  returnTime: string;
  endsNextDay: boolean;
}

/** Returns the server's error code unless the return follows the arrival by at most 24 hours. */
export function findRideTimesError({ arrivalTime, returnTime, endsNextDay }: RideTimes) {
  if (endsNextDay) {
    return returnTime > arrivalTime ? 'ride_too_long' : null;
  }
  return returnTime <= arrivalTime ? 'return_not_after_arrival' : null;
}

export function formatRideTimes({ arrivalTime, returnTime, endsNextDay }: RideTimes): string {
  return t(endsNextDay ? 'requests.rideTimesNextDay' : 'requests.rideTimes', {
    start: formatTimeOfDay(arrivalTime),
    end: formatTimeOfDay(returnTime),
  });
}
