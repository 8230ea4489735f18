// Decides which of today's trips Home shows, and which of them leads the card.
import type { Home, RiderTrip } from '../api';
import { getRidePhase, isEndedPhase } from './ridePhase';

interface HomeTrips {
  /** The trip that the rider is on or takes next. */
  leadingTrip: RiderTrip | undefined;
  otherTrips: RiderTrip[];
}

export function selectHomeTrips(home: Pick<Home, 'today' | 'trips'>, today: string): HomeTrips {
  // A response cached on an earlier day holds that day's trips.
  const trips = home.today < today ? [] : home.trips;
  const leadingTrip = trips.find(trip => !isEndedPhase(getRidePhase(trip.progress)));
  return { leadingTrip, otherTrips: trips.filter(trip => trip !== leadingTrip) };
}
