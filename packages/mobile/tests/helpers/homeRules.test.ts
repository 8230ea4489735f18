// The rules by which Home picks its leading trip, its week and the next ride.
import fc from 'fast-check';

import { addDays, getWeekday } from '../../src/helpers/dates';
import { selectHomeTrips } from '../../src/helpers/homeTrips';
import { findNextRideDay, selectWeek } from '../../src/helpers/rideDays';

const TODAY = '2027-01-10';
const SATURDAY = 6;

function buildTrip(id: number, status: string, pickupStatus = 'waiting') {
  return { id, progress: { status, pickupStatus } };
}

function buildRideDays(firstDate: string, states: string[]) {
  return states.map((state, offset) => ({ date: addDays(firstDate, offset), state }));
}

test.each([
  ['scheduled', 'waiting', 1],
  ['running', 'boarded', 1],
  ['scheduled', 'skipped', 2],
  ['running', 'no_show', 2],
  ['cancelled', 'waiting', 2],
  ['finished', 'dropped_off', 2],
])('with the first trip %s and the rider %s, trip %d leads', (status, pickupStatus, expectedId) => {
  const trips = [buildTrip(1, status, pickupStatus), buildTrip(2, 'scheduled')];

  expect(selectHomeTrips({ today: TODAY, trips }, TODAY).leadingTrip?.id).toBe(expectedId);
});

test("yesterday's cached trips are not shown as today's", () => {
  const home = { today: '2027-01-09', trips: [buildTrip(1, 'scheduled')] };

  expect(selectHomeTrips(home, TODAY)).toEqual({ leadingTrip: undefined, otherTrips: [] });
});

test('a cached response supplies the whole week on each of its last 14 days', () => {
  const rideDays = buildRideDays('2027-01-08', Array(15).fill('riding'));
  fc.assert(
    fc.property(fc.constantFrom(...rideDays.slice(1)), ({ date: today }) => {
      const dates = selectWeek(rideDays, today).map(day => day.date);

      expect(dates).toHaveLength(7);
      expect(dates).toContain(today);
      expect(getWeekday(dates[0])).toBe(SATURDAY);
    }),
    { seed: 1 },
  );
});

test('the next ride passes over skipped, closed and free days', () => {
  const rideDays = buildRideDays(TODAY, ['riding', 'skipped', 'closed', 'off', 'riding']);

  expect(findNextRideDay(rideDays, '2027-01-11')?.date).toBe('2027-01-14');
});
