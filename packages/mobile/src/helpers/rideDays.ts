// Formats ride times, and derives the week and the next ride from a list of dates.
import type { RideDay, Shift } from '../api';
import { t } from '../strings';
import { addDays, getWeekStart } from './dates';
import type { RideTimes } from './rideTimes';
import { formatTimeOfDay } from './timeOfDay';

export function formatScheduleTimes({ arrivalTime, returnTime, endsNextDay }: RideTimes): string {
  return t(endsNextDay ? 'schedule.timesNextDay' : 'schedule.times', {
    arrival: formatTimeOfDay(arrivalTime),
    return: formatTimeOfDay(returnTime),
  });
}

/** Returns the days from Saturday to Friday of the week that holds `today`. */
export function selectWeek(rideDays: RideDay[], today: string): RideDay[] {
  const firstDate = getWeekStart(today);
  const lastDate = addDays(firstDate, 6);
  return rideDays.filter(({ date }) => date >= firstDate && date <= lastDate);
}

export function findNextRideDay(rideDays: RideDay[], firstDate: string): RideDay | undefined {
  return rideDays.find(({ date, state }) => date >= firstDate && state === 'riding');
}

export function formatShiftTimes({
  startTime,
  endTime,
}: Pick<Shift, 'startTime' | 'endTime'>): string {
  return t('common.time.range', {
    start: formatTimeOfDay(startTime),
    end: formatTimeOfDay(endTime),
  });
}
