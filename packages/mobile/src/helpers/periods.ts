// Days of a paid period, which covers `startDate` up to the day before `endDate`.
import { t } from '../strings';
import { addDays, countDaysBetween, formatCalendarDate, getWeekday } from './dates';

interface Period {
  startDate: string;
  endDate: string;
}

/** Returns the last covered day on which the line operates. `operatingDays` is never empty. */
export function getLastRidingDate(endDate: string, operatingDays: readonly number[]): string {
  const date = addDays(endDate, -1);
  return operatingDays.includes(getWeekday(date)) ? date : getLastRidingDate(date, operatingDays);
}

/** Counts the covered days from `today` on, `today` included. */
export function countRemainingDays({ startDate, endDate }: Period, today: string): number {
  return Math.max(0, countDaysBetween(today > startDate ? today : startDate, endDate));
}

export function formatPeriod({ startDate, endDate }: Period): string {
  return t('common.time.range', {
    start: formatCalendarDate(startDate),
    end: formatCalendarDate(endDate),
  });
}
