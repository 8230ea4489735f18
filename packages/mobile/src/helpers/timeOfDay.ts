// Conversion and 12-hour formatting of `HH:MM` times of day.

import { t } from '../strings';

export const MINUTES_PER_HOUR = 60;
export const HOURS_PER_PERIOD = 12;

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function parseTimeOfDay(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

export function buildTimeOfDay(hour: number, minute: number): string {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

export function getMinutesSinceMidnight(time: string): number {
  const { hour, minute } = parseTimeOfDay(time);
  return hour * MINUTES_PER_HOUR + minute;
}

/** Formats `14:30` as `2:30` followed by a no-break space and the Arabic period marker. */
export function formatTimeOfDay(time: string): string {
  const { hour, minute } = parseTimeOfDay(time);
  const period = t(hour < HOURS_PER_PERIOD ? 'common.time.am' : 'common.time.pm');
  return `${hour % HOURS_PER_PERIOD || HOURS_PER_PERIOD}:${padTwoDigits(minute)}\u00a0${period}`;
}
