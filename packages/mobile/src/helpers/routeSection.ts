// Cuts a route down to the section between two points, for display.

import { computeDistanceMeters, type GeoPoint, RADIANS_PER_DEGREE } from './geometry';

interface RouteMatch {
  segmentIndex: number;
  point: GeoPoint;
}

function projectOntoSegment(point: GeoPoint, start: GeoPoint, end: GeoPoint): GeoPoint {
  const lngWeight = Math.cos(start.lat * RADIANS_PER_DEGREE) ** 2;
  const [latSpan, lngSpan] = [end.lat - start.lat, end.lng - start.lng];
  const dotProduct =
    (point.lat - start.lat) * latSpan + (point.lng - start.lng) * lngSpan * lngWeight;
  const squaredLength = latSpan ** 2 + lngSpan ** 2 * lngWeight;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  return { lat: start.lat + fraction * latSpan, lng: start.lng + fraction * lngSpan };
}

function findClosestMatch(route: readonly GeoPoint[], point: GeoPoint): RouteMatch | null {
  let closestMatch: RouteMatch | null = null;
  let closestMeters = Infinity;
  for (const [segmentIndex, start] of route.slice(0, -1).entries()) {
    const projection = projectOntoSegment(point, start, route[segmentIndex + 1] ?? start);
    const meters = computeDistanceMeters(point, projection);
    if (meters < closestMeters) {
      closestMeters = meters;
      closestMatch = { segmentIndex, point: projection };
    }
  }
  return closestMatch;
}

/**
 * Returns the part of `route` from its closest point to `start` up to its closest point to `end`.
 * `start` is matched only before `end`, so the section never runs backward.
 */
export function cutRouteSection(
  route: readonly GeoPoint[],
  start: GeoPoint,
  end: GeoPoint,
): GeoPoint[] {
  const endMatch = findClosestMatch(route, end);
  if (!endMatch) {
    return [];
  }
  const routeToEnd = [...route.slice(0, endMatch.segmentIndex + 1), endMatch.point];
  const startMatch = findClosestMatch(routeToEnd, start) ?? endMatch;
  return [startMatch.point, ...routeToEnd.slice(startMatch.segmentIndex + 1)];
}
