// Geographic points, distances and encoded route shapes.

import polyline from '@mapbox/polyline';

export interface GeoPoint {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METERS = 6_371_000;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Decodes an encoded polyline; a missing shape is an empty route. */
export function parseRouteShape(shape: string | null | undefined): GeoPoint[] {
  return polyline.decode(shape ?? '').map(([lat, lng]) => ({ lat, lng }));
}

export function encodeRouteShape(points: readonly GeoPoint[]): string {
  return polyline.encode(points.map(({ lat, lng }) => [lat, lng]));
}

/** Great-circle distance by the haversine formula. */
export function computeDistanceMeters(start: GeoPoint, end: GeoPoint): number {
  const haversine =
    Math.sin(((end.lat - start.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(start.lat * RADIANS_PER_DEGREE) *
      Math.cos(end.lat * RADIANS_PER_DEGREE) *
      Math.sin(((end.lng - start.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}
