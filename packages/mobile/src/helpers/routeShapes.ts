// Reads a line's route of one direction, and measures routes.
import type { Direction, StaffLineDetail } from '../api';
import { computeDistanceMeters, type GeoPoint, parseRouteShape } from './geometry';

export function getLineRoute(line: StaffLineDetail, direction: Direction): GeoPoint[] {
  return parseRouteShape(direction === 'to_dest' ? line.routeToDest : line.routeHome);
}

export function computeRouteLengthMeters(route: GeoPoint[]): number {
  return route.reduce(
    (length, point, index) => length + computeDistanceMeters(route[index - 1] ?? point, point),
    0,
  );
}
