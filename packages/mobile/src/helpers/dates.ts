// Arithmetic and formatting of calendar dates (`YYYY-MM-DD`), independent of any time zone.

import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { t } from '../strings';
import { MONTH_NAMES } from '../strings/calendar';
import { formatWeekday, WEEKDAYS_FROM_SATURDAY } from './weekdays';

dayjs.extend(utc);

export const DATE_FORMAT = 'YYYY-MM-DD';

export function addDays(date: string, dayCount: number): string {
  return dayjs.utc(date).add(dayCount, 'day').format(DATE_FORMAT);
}

/** Returns the same day of the next month, or that month's last day when it is shorter. */
export function addOneMonth(date: string): string {
  return dayjs.utc(date).add(1, 'month').format(DATE_FORMAT);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), 'day');
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: string): number {
  return dayjs.utc(date).day();
}

export function getDayOfMonth(date: string): number {
  return dayjs.utc(date).date();
}

/** Returns the Saturday on or before `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -WEEKDAYS_FROM_SATURDAY.indexOf(getWeekday(date)));
}

/** Day and month, optionally preceded by the weekday and followed by the year. */
export function formatCalendarDate(
  date: string,
  { withWeekday = false, withYear = false } = {},
): string {
  const day = dayjs.utc(date);
  return [
    withWeekday && formatWeekday(day.day()),
    day.date(),
    MONTH_NAMES[day.month()],
    withYear && day.year(),
  ]
    .filter(Boolean)
    .join(' ');
}

export function formatMonth(date: string): string {
  const day = dayjs.utc(date);
  return [MONTH_NAMES[day.month()], day.year()].join(' ');
}

/** Yesterday, today or tomorrow by name; otherwise the weekday and date. */
export function formatRelativeDate(date: string, today: string): string {
  switch (countDaysBetween(today, date)) {
    case -1:
      return t('common.time.yesterday');
    case 0:
      return t('common.time.today');
    case 1:
      return t('common.time.tomorrow');
    default: {
      const isSameYear = dayjs.utc(date).isSame(dayjs.utc(today), 'year');
      return formatCalendarDate(date, { withWeekday: isSameYear, withYear: !isSameYear });
    }
  }
}

export function getMonthStart(date: string): string {
  return dayjs.utc(date).startOf('month').format(DATE_FORMAT);
}
