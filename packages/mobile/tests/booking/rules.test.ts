// The booking rules that the app checks before the server does.
import fc from 'fast-check';

import { NEIGHBOURHOODS } from '../../src/config/places';
import { addDays, countDaysBetween, getWeekday } from '../../src/helpers/dates';
import { classifyGatewayUrl } from '../../src/helpers/gatewayNavigation';
import { countRemainingDays, getLastRidingDate } from '../../src/helpers/periods';
import { findPickupTimeError } from '../../src/helpers/pickup';
import { choosePinForPlace, findPlace } from '../../src/helpers/places';
import { requestSchema } from '../../src/helpers/requestSchema';
import { findRideTimesError } from '../../src/helpers/rideTimes';
import { buildTimeOfDay } from '../../src/helpers/timeOfDay';
import { ERROR_TEXTS } from '../../src/strings';
import { RIDE_DETAILS } from './builders';

const SEEDED = { seed: 1 };
const timesOfDay = fc.tuple(fc.nat(23), fc.nat(59)).map(parts => buildTimeOfDay(...parts));

test('any two times are valid with exactly one setting of the next-day switch', () => {
  fc.assert(
    fc.property(timesOfDay, timesOfDay, (arrivalTime, returnTime) => {
      const errors = [false, true].map(endsNextDay =>
        findRideTimesError({ arrivalTime, returnTime, endsNextDay }),
      );
      expect(errors.filter(error => error === null)).toHaveLength(1);
    }),
    SEEDED,
  );
});

test.each([
  [{ returnTime: '07:00' }, 'returnTime', ERROR_TEXTS.return_not_after_arrival],
  [{ destination: { lat: 33.3194, lng: 44.345 } }, 'destination', ERROR_TEXTS.points_too_close],
  [{ start: null }, 'start', 'حرّك الخريطة حتى يقف الدبوس على المكان.'],
  [{ startLabel: '  ' }, 'startLabel', 'اكتب اسم منطقتك أو اخترها من القائمة.'],
])('the request form refuses %j', (changes, field, message) => {
  const { error } = requestSchema.safeParse({ ...RIDE_DETAILS, ...changes });

  expect(error?.issues).toMatchObject([{ path: [field], message }]);
});

test('the last riding day is the latest operating day before the end date', () => {
  const weekdaySets = fc.uniqueArray(fc.nat(6), { minLength: 1 });
  fc.assert(
    fc.property(fc.nat(800), weekdaySets, (dayOffset, operatingDays) => {
      const endDate = addDays('2027-01-01', dayOffset);
      const lastDate = getLastRidingDate(endDate, operatingDays);
      const datesUntilEnd = Array.from(
        { length: countDaysBetween(lastDate, endDate) },
        (_, index) => addDays(lastDate, index),
      );
      expect(datesUntilEnd.filter(date => operatingDays.includes(getWeekday(date)))).toEqual([
        lastDate,
      ]);
    }),
    SEEDED,
  );
});

test.each([
  ['2027-01-01', 31],
  ['2027-02-09', 1],
  ['2027-02-12', 0],
])('on %s a period from 10 January has %i days left', (today, expected) => {
  const period = { startDate: '2027-01-10', endDate: '2027-02-10' };

  expect(countRemainingDays(period, today)).toBe(expected);
});

test.each([
  ['07:18', '08:00', true],
  ['23:40', '00:15', true],
  ['08:00', '08:00', false],
  ['19:18', '08:00', false],
])('a pickup at %s for an arrival at %s is valid: %s', (pickupTime, arrivalTime, expected) => {
  expect(findPickupTimeError(pickupTime, arrivalTime) === null).toBe(expected);
});

test('a neighbourhood is found in any spelling', () => {
  expect(findPlace(NEIGHBOURHOODS, ' الاعظميه ')?.name).toBe('الأعظمية');
});

test.each([
  ['inside', { lat: 33.318, lng: 44.342 }, { lat: 33.318, lng: 44.342 }],
  ['outside', { lat: 33.4, lng: 44.4 }, { lat: 33.3165, lng: 44.3405 }],
])('naming a neighbourhood with the pin %s it', (_case, pin, expected) => {
  expect(choosePinForPlace(pin, findPlace(NEIGHBOURHOODS, 'المنصور')!)).toEqual(expected);
});

test.each([
  ['https://api.test/payments/return?status=ok', 'return'],
  ['https://gateway.test/pay?next=https://api.test/payments/return', 'page'],
  ['about:blank', 'page'],
  ['HTTPS://bank.test/3ds', 'page'],
  ['zaincash://pay/1', 'external'],
])('the gateway URL %s is handled as %s', (url, expected) => {
  expect(classifyGatewayUrl(url, 'https://api.test/payments/return')).toBe(expected);
});
