// Searches the bundled place lists in any spelling.
import type { Place } from '../config/places';
import { computeDistanceMeters, type GeoPoint } from './geometry';
import { normalizeSearchText } from './text';

const NEIGHBOURHOOD_RADIUS_METERS = 1200;

export function findPlace(places: readonly Place[], name: string): Place | undefined {
  const query = normalizeSearchText(name);
  return places.find(place => normalizeSearchText(place.name) === query);
}

export function searchPlaces(places: readonly Place[], text: string): Place[] {
  const query = normalizeSearchText(text);
  return places.filter(place => normalizeSearchText(place.name).includes(query));
}

/** Keeps a pin that the user has already set inside the neighbourhood; otherwise centres on it. */
export function choosePinForPlace(pin: GeoPoint | null, place: Place): GeoPoint {
  return pin && computeDistanceMeters(pin, place.point) <= NEIGHBOURHOOD_RADIUS_METERS
    ? pin
    : place.point;
}
