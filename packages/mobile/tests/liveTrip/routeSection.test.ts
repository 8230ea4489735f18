// The section of a route that the live trip draws.

import fc from 'fast-check';

import { computeDistanceMeters, type GeoPoint } from '../../src/helpers/geometry';
import { cutRouteSection } from '../../src/helpers/routeSection';

const CORNER = { lat: 34, lng: 44 };
const ROUTE = [{ lat: 33, lng: 44 }, CORNER, { lat: 34, lng: 45 }];

function measureLength(points: GeoPoint[]): number {
  return points
    .slice(1)
    .reduce((meters, point, index) => meters + computeDistanceMeters(points[index]!, point), 0);
}

test('a section runs between the projections and keeps the corners between them', () => {
  const section = cutRouteSection(ROUTE, { lat: 33.5, lng: 43.99 }, { lat: 34.01, lng: 44.5 });
  expect(section).toEqual([{ lat: 33.5, lng: 44 }, CORNER, { lat: 34, lng: 44.5 }]);
});

test('a start beyond the end gives a section without length', () => {
  const section = cutRouteSection(ROUTE, { lat: 34, lng: 44.5 }, { lat: 33.5, lng: 44 });
  expect(measureLength(section)).toBe(0);
});

test('a section is never longer than its route', () => {
  const point = fc.record({
    lat: fc.integer({ min: 33_250, max: 33_350 }).map(value => value / 1000),
    lng: fc.integer({ min: 44_300, max: 44_400 }).map(value => value / 1000),
  });
  fc.assert(
    fc.property(fc.array(point), point, point, (route, start, end) => {
      expect(measureLength(cutRouteSection(route, start, end))).toBeLessThanOrEqual(
        measureLength(route) + 1,
      );
    }),
    { seed: 1 },
  );
});
