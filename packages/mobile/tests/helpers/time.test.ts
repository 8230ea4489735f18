// City time, calendar dates, weekdays and durations.

import fc from 'fast-check';

import {
  formatCityDateTime,
  formatCityTime,
  formatTimeAgo,
  getCityDate,
} from '../../src/helpers/cityTime';
import {
  addDays,
  addOneMonth,
  countDaysBetween,
  formatCalendarDate,
  formatRelativeDate,
  getWeekday,
  getWeekStart,
} from '../../src/helpers/dates';
import { formatCountdown, formatMinutes } from '../../src/helpers/durations';
import { formatTimeOfDay } from '../../src/helpers/timeOfDay';
import { formatWeekdays } from '../../src/helpers/weekdays';

const TIME_ZONE = 'Asia/Baghdad';
const NOW = '2027-01-10T07:00:00+03:00';
const dateArbitrary = fc
  .integer({ min: 0, max: 3000 })
  .map(offset => addDays('2027-01-01', offset));

describe('city time', () => {
  test('the date changes at midnight in the city', () => {
    expect(getCityDate('2027-01-30T21:30:00Z', TIME_ZONE)).toBe('2027-01-31');
  });

  test('an instant is shown on the 12-hour clock of the city', () => {
    expect(formatCityTime('2027-01-10T11:30:00Z', TIME_ZONE)).toBe('2:30\u00a0م');
  });

  test('an instant on the previous city date is named yesterday', () => {
    expect(formatCityDateTime('2027-01-09T13:12:00Z', NOW, TIME_ZONE)).toBe('أمس 4:12\u00a0م');
  });

  test.each([
    ['2027-01-10T07:00:05+03:00', 'الآن'],
    ['2027-01-10T06:59:20+03:00', 'قبل 40 ثانية'],
    ['2027-01-10T06:58:00+03:00', 'قبل دقيقتين'],
    ['2027-01-10T04:00:00+03:00', 'قبل 3 ساعات'],
    ['2027-01-09T20:00:00+03:00', 'أمس 8:00\u00a0م'],
  ])('the time since %s is %s', (instant, expected) => {
    expect(formatTimeAgo(instant, NOW, TIME_ZONE)).toBe(expected);
  });

  test.each([
    ['00:05', '12:05\u00a0ص'],
    ['12:00', '12:00\u00a0م'],
    ['23:59', '11:59\u00a0م'],
  ])('%s is shown as %s', (time, expected) => {
    expect(formatTimeOfDay(time)).toBe(expected);
  });
});

describe('calendar dates', () => {
  test.each([
    ['2027-01-31', '2027-02-28'],
    ['2027-02-28', '2027-03-28'],
    ['2028-01-31', '2028-02-29'],
    ['2027-03-31', '2027-04-30'],
  ])('one month after %s is %s', (date, expected) => {
    expect(addOneMonth(date)).toBe(expected);
  });

  test('a date uses the Iraqi month name', () => {
    expect(formatCalendarDate('2027-11-02', { withWeekday: true })).toBe('الثلاثاء 2 تشرين الثاني');
  });

  test('a date in another year includes the year', () => {
    expect(formatRelativeDate('2026-12-20', '2027-01-10')).toBe('20 كانون الأول 2026');
  });

  test('a week starts on the latest Saturday', () => {
    fc.assert(
      fc.property(dateArbitrary, date => {
        const weekStart = getWeekStart(date);
        expect(getWeekday(weekStart)).toBe(6);
        expect([0, 1, 2, 3, 4, 5, 6]).toContain(countDaysBetween(weekStart, date));
      }),
      { seed: 1 },
    );
  });

  test.each([
    [[0, 1, 2, 3, 4], 'الأحد إلى الخميس'],
    [[0, 1, 6], 'السبت إلى الاثنين'],
    [[0, 2, 6], 'السبت، الأحد، الثلاثاء'],
    [[0, 1, 2, 3, 4, 5, 6], 'كل الأيام'],
  ])('the weekdays %j are named %s', (weekdays, expected) => {
    expect(formatWeekdays(weekdays)).toBe(expected);
  });
});

describe('durations', () => {
  test.each([
    [0, 'أقل من دقيقة'],
    [1, 'دقيقة'],
    [2, 'دقيقتين'],
    [6, '6 دقائق'],
    [12, '12 دقيقة'],
    [60, 'ساعة'],
    [125, 'ساعتين و5 دقائق'],
  ])('%i minutes are %s', (minuteCount, expected) => {
    expect(formatMinutes(minuteCount)).toBe(expected);
  });

  test.each([
    [180, '3:00'],
    [0.2, '0:01'],
    [-5, '0:00'],
  ])('a countdown of %d seconds shows %s', (seconds, expected) => {
    expect(formatCountdown(seconds)).toBe(expected);
  });
});
