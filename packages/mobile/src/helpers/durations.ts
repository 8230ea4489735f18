// Formats lengths of time with Arabic plural forms.

import { t } from '../strings';
import { MINUTES_PER_HOUR, padTwoDigits } from './timeOfDay';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 86_400;

/** Formats the largest whole unit only: seconds, minutes, hours or days. */
export function formatLargestUnit(seconds: number): string {
  if (seconds < SECONDS_PER_MINUTE) {
    return t('common.seconds', { count: Math.max(0, Math.floor(seconds)) });
  }
  if (seconds < SECONDS_PER_HOUR) {
    return t('common.minutes', { count: Math.floor(seconds / SECONDS_PER_MINUTE) });
  }
  if (seconds < SECONDS_PER_DAY) {
    return t('common.hours', { count: Math.floor(seconds / SECONDS_PER_HOUR) });
  }
  return t('common.days', { count: Math.floor(seconds / SECONDS_PER_DAY) });
}

/** Formats whole minutes exactly, as hours and minutes from 60 upward. */
export function formatMinutes(minuteCount: number): string {
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const remainder = minuteCount % MINUTES_PER_HOUR;
  const major = t('common.hours', { count: hourCount });
  const minor = t('common.minutes', { count: remainder });
  if (hourCount === 0) {
    return minor;
  }
  return remainder === 0 ? major : t('common.time.compoundDuration', { major, minor });
}

/** Formats `M:SS`, rounding up so that `0:00` appears only at the deadline. */
export function formatCountdown(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.ceil(seconds));
  const minuteCount = Math.floor(wholeSeconds / SECONDS_PER_MINUTE);
  return `${minuteCount}:${padTwoDigits(wholeSeconds % SECONDS_PER_MINUTE)}`;
}
