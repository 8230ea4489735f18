// Route shapes and distances.

import {
  computeDistanceMeters,
  encodeRouteShape,
  parseRouteShape,
} from '../../src/helpers/geometry';

const PICKUP = { lat: 33.315, lng: 44.345 };

test('an encoded route parses to its points', () => {
  const points = [PICKUP, { lat: 33.27311, lng: 44.37752 }];
  expect(parseRouteShape(encodeRouteShape(points))).toEqual(points);
});

test('a line without a route has no points', () => {
  expect(parseRouteShape('')).toEqual([]);
});

test('0.008 degrees of latitude measure 890 meters', () => {
  expect(computeDistanceMeters(PICKUP, { ...PICKUP, lat: 33.323 })).toBeCloseTo(890, 0);
});
