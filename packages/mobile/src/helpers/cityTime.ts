// Converts instants to the city's date and time. The phone's clock and time zone are never read.

import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone';
import utc from 'dayjs/plugin/utc';

import { t } from '../strings';
import { DATE_FORMAT, formatRelativeDate } from './dates';
import { formatLargestUnit } from './durations';
import { formatTimeOfDay } from './timeOfDay';

dayjs.extend(utc);
dayjs.extend(timezone);

/** An ISO 8601 timestamp with an offset, or milliseconds since the epoch. */
export type Instant = string | number;

const JUST_NOW_SECONDS = 10;
const RELATIVE_TIME_LIMIT_SECONDS = 6 * 3600;

export function getCityDate(instant: Instant, timeZone: string): string {
  return dayjs(instant).tz(timeZone).format(DATE_FORMAT);
}

/** Returns `HH:MM`. */
export function getCityTimeOfDay(instant: Instant, timeZone: string): string {
  return dayjs(instant).tz(timeZone).format('HH:mm');
}

/** Fractional, and negative when `end` precedes `start`. */
export function countSecondsBetween(start: Instant, end: Instant): number {
  return dayjs(end).diff(start, 'second', true);
}

export function formatCityTime(instant: Instant, timeZone: string): string {
  return formatTimeOfDay(getCityTimeOfDay(instant, timeZone));
}

/** The date relative to `now`, followed by the time. */
export function formatCityDateTime(instant: Instant, now: Instant, timeZone: string): string {
  const date = formatRelativeDate(getCityDate(instant, timeZone), getCityDate(now, timeZone));
  return `${date} ${formatCityTime(instant, timeZone)}`;
}

/** The elapsed time for the last six hours; the date and time for anything older. */
export function formatTimeAgo(instant: Instant, now: Instant, timeZone: string): string {
  const elapsedSeconds = countSecondsBetween(instant, now);
  if (elapsedSeconds < JUST_NOW_SECONDS) {
    return t('common.time.now');
  }
  if (elapsedSeconds < RELATIVE_TIME_LIMIT_SECONDS) {
    return t('common.time.ago', { duration: formatLargestUnit(elapsedSeconds) });
  }
  return formatCityDateTime(instant, now, timeZone);
}
