// Weekday order and names. Weekdays are numbered as in the API: 0 is Sunday.

import { t } from '../strings';
import { SHORT_WEEKDAY_NAMES, WEEKDAY_NAMES } from '../strings/calendar';

export const WEEKDAYS_FROM_SATURDAY: readonly number[] = [6, 0, 1, 2, 3, 4, 5];

const MIN_RANGE_LENGTH = 3;

export function formatWeekday(weekday: number): string {
  return WEEKDAY_NAMES[weekday] ?? '';
}

export function formatShortWeekday(weekday: number): string {
  return SHORT_WEEKDAY_NAMES[weekday] ?? '';
}

/** Names the weekdays in display order, as a range when three or more are consecutive. */
export function formatWeekdays(weekdays: readonly number[]): string {
  const indexes = WEEKDAYS_FROM_SATURDAY.flatMap((weekday, index) =>
    weekdays.includes(weekday) ? [index] : [],
  );
  if (indexes.length === WEEKDAYS_FROM_SATURDAY.length) {
    return t('common.time.everyDay');
  }
  const names = WEEKDAYS_FROM_SATURDAY.filter(day => weekdays.includes(day)).map(formatWeekday);
  const isConsecutive = Math.max(...indexes) - Math.min(...indexes) + 1 === indexes.length;
  if (isConsecutive && names.length >= MIN_RANGE_LENGTH) {
    return t('common.time.range', { start: names[0], end: names[names.length - 1] });
  }
  return names.join(t('common.listSeparator'));
}
