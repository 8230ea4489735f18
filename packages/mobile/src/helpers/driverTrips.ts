// Rules of driver mode: which day a trip is on, which stop is next, and what is left to mark.
import type { DriverDays, DriverTrip, PickupEventKind, TripPickup } from '../api';
import { getCityDate } from './cityTime';
import { addDays } from './dates';
import type { GeoPoint } from './geometry';

const EARLY_START_MS = 60 * 60_000;

/** What the driver does next. `boarding` is the one pickup of a trip home. */
export type DriverStep =
  | { kind: 'pickup' | 'dropoff'; pickup: TripPickup }
  | { kind: 'boarding'; pickups: TripPickup[] }
  | { kind: 'destination' | 'complete' };

export function listAllTrips(days: DriverDays | undefined): DriverTrip[] {
  return days ? [...days.today, ...days.tomorrow] : [];
}

/** Groups by date again, because a response cached yesterday lists today's trips as tomorrow's. */
export function regroupTrips(days: DriverDays, today: string, timeZone: string): DriverDays {
  const getDate = (trip: DriverTrip) =>
    trip.status === 'running' ? today : getCityDate(trip.plannedStartAt, timeZone);
  const trips = listAllTrips(days);
  return {
    ...days,
    today: trips.filter(trip => getDate(trip) === today),
    tomorrow: trips.filter(trip => getDate(trip) === addDays(today, 1)),
  };
}

export function findRunningTrip(days: DriverDays | undefined): DriverTrip | undefined {
  return listAllTrips(days).find(trip => trip.status === 'running');
}

export function replaceTrip(days: DriverDays, updatedTrip: DriverTrip): DriverDays {
  const replace = (trip: DriverTrip) => (trip.id === updatedTrip.id ? updatedTrip : trip);
  return { ...days, today: days.today.map(replace), tomorrow: days.tomorrow.map(replace) };
}

export function isStartEarly(trip: DriverTrip, now: number): boolean {
  return Date.parse(trip.plannedStartAt) - now > EARLY_START_MS;
}

export function isAwaitingPickup({ status }: TripPickup): boolean {
  return status === 'waiting' || status === 'near' || status === 'arrived';
}

export function hasBoarded({ status }: TripPickup): boolean {
  return status === 'boarded' || status === 'dropped_off';
}

/** Ending an outbound trip drops off its riders, so only on the way home must each be marked. */
export function isUnresolved(trip: DriverTrip, pickup: TripPickup): boolean {
  return isAwaitingPickup(pickup) || (trip.direction === 'home' && pickup.status === 'boarded');
}

/** The rider's own stop: the pickup on the way out, and the drop-off on the way home. */
export function getStopPoint(trip: DriverTrip, pickup: TripPickup): GeoPoint {
  return trip.direction === 'home' ? pickup.dropoffPoint : pickup.point;
}

export function findNextStep(trip: DriverTrip, passedRiderIds: readonly string[]): DriverStep {
  const isAhead = (pickup: TripPickup) => !passedRiderIds.includes(pickup.riderId);
  const awaiting = trip.pickups.filter(isAwaitingPickup);
  if (trip.direction === 'to_dest') {
    const ahead = awaiting.filter(isAhead);
    const pickup = ahead.find(({ status }) => status === 'arrived') ?? ahead[0];
    return pickup ? { kind: 'pickup', pickup } : { kind: 'destination' };
  }
  if (awaiting.some(isAhead)) {
    return { kind: 'boarding', pickups: awaiting };
  }
  const onBoard = trip.pickups.filter(({ status }) => status === 'boarded');
  const pickup = onBoard.find(isAhead) ?? onBoard[0];
  return pickup ? { kind: 'dropoff', pickup } : { kind: 'complete' };
}

export function listStepPickups(step: DriverStep): TripPickup[] {
  if ('pickup' in step) {
    return [step.pickup];
  }
  return 'pickups' in step ? step.pickups : [];
}

export function getStepPoint(trip: DriverTrip, step: DriverStep): GeoPoint {
  return 'pickup' in step ? getStopPoint(trip, step.pickup) : trip.destination;
}

/** The riders outside `step`: the unresolved ones first, each group in driving order. */
export function listOtherPickups(trip: DriverTrip, step: DriverStep): TripPickup[] {
  const stepPickups = listStepPickups(step);
  const others = trip.pickups.filter(pickup => !stepPickups.includes(pickup));
  return [
    ...others.filter(pickup => isUnresolved(trip, pickup)),
    ...others.filter(pickup => !isUnresolved(trip, pickup)),
  ];
}

/** The marks that the rider's status allows, the usual one first. */
export function listPickupMarks(trip: DriverTrip, pickup: TripPickup): PickupEventKind[] {
  switch (pickup.status) {
    case 'waiting':
    case 'near':
      return ['arrived', 'near'];
    case 'arrived':
      return ['boarded', 'no_show'];
    case 'no_show':
      return ['boarded'];
    case 'boarded':
      return trip.direction === 'home' ? ['dropped_off'] : [];
    default:
      return [];
  }
}
