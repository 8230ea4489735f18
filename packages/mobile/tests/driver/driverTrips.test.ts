// Which stop is next, and which day a cached trip belongs to.
import fc from 'fast-check';

import {
  findNextStep,
  isUnresolved,
  listOtherPickups,
  listStepPickups,
  regroupTrips,
} from '../../src/helpers/driverTrips';
import { buildPickups, buildTrip } from './builders';

describe('on the way out', () => {
  test('the next stop is the first rider who is still waiting', () => {
    const trip = buildTrip({ pickups: buildPickups('boarded', 'near', 'waiting') });
    expect(findNextStep(trip, [])).toEqual({ kind: 'pickup', pickup: trip.pickups[1] });
  });

  test('a rider whose countdown runs comes before earlier stops', () => {
    const trip = buildTrip({ pickups: buildPickups('waiting', 'arrived') });
    expect(findNextStep(trip, [])).toEqual({ kind: 'pickup', pickup: trip.pickups[1] });
  });

  test('a passed stop is skipped', () => {
    const trip = buildTrip();
    expect(findNextStep(trip, ['rider-0'])).toEqual({ kind: 'pickup', pickup: trip.pickups[1] });
  });

  test('the destination follows the last pickup', () => {
    const trip = buildTrip({ pickups: buildPickups('boarded', 'no_show') });
    expect(findNextStep(trip, [])).toEqual({ kind: 'destination' });
  });
});

describe('on the way home', () => {
  test('everyone boards at one stop', () => {
    const trip = buildTrip({
      direction: 'home',
      pickups: buildPickups('arrived', 'boarded', 'arrived'),
    });
    expect(findNextStep(trip, [])).toEqual({
      kind: 'boarding',
      pickups: [trip.pickups[0], trip.pickups[2]],
    });
  });

  test('drop-offs begin once the vehicle leaves without an unresolved rider', () => {
    const trip = buildTrip({ direction: 'home', pickups: buildPickups('arrived', 'boarded') });
    expect(findNextStep(trip, ['rider-0'])).toEqual({ kind: 'dropoff', pickup: trip.pickups[1] });
  });

  test('the trip is complete after the last drop-off', () => {
    const trip = buildTrip({ direction: 'home', pickups: buildPickups('dropped_off', 'no_show') });
    expect(findNextStep(trip, [])).toEqual({ kind: 'complete' });
  });
});

test('every rider is shown exactly once, and the step holds only unresolved ones', () => {
  const statuses = fc.array(
    fc.constantFrom('waiting', 'near', 'arrived', 'boarded', 'no_show', 'dropped_off'),
  );
  const passedRiderIds = fc.subarray(['rider-0', 'rider-1', 'rider-2']);
  fc.assert(
    fc.property(
      fc.constantFrom('to_dest', 'home'),
      statuses,
      passedRiderIds,
      (direction, values, passedIds) => {
        const trip = buildTrip({ direction, pickups: buildPickups(...values) });
        const step = findNextStep(trip, passedIds);
        const shownPickups = [...listStepPickups(step), ...listOtherPickups(trip, step)];
        expect(shownPickups).toHaveLength(values.length);
        expect(new Set(shownPickups)).toEqual(new Set(trip.pickups));
        expect(listStepPickups(step).every(pickup => isUnresolved(trip, pickup))).toBe(true);
      },
    ),
    { seed: 1 },
  );
});

test("yesterday's response shows its tomorrow as today", () => {
  const earlierTrip = buildTrip({ status: 'finished', plannedStartAt: '2027-01-09T04:00:00Z' });
  const trip = buildTrip({ id: 2, status: 'scheduled' });
  expect(
    regroupTrips({ today: [earlierTrip], tomorrow: [trip] }, '2027-01-10', 'Asia/Baghdad'),
  ).toEqual({ today: [trip], tomorrow: [] });
});

test('a trip that runs past midnight stays today', () => {
  const trip = buildTrip({ plannedStartAt: '2027-01-09T20:30:00Z' });
  expect(regroupTrips({ today: [trip], tomorrow: [] }, '2027-01-10', 'Asia/Baghdad').today).toEqual(
    [trip],
  );
});
