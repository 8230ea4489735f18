// Converts the app's coordinates and camera to those of react-native-maps.
import type { LatLng, Region } from 'react-native-maps';

import type { MapCamera } from '../../services/device';
import type { GeoPoint } from '../../helpers/geometry';

const TILE_SIZE_POINTS = 256;
const FIT_MARGIN_RATIO = 1.4;
// About 500 m, so that one point or two close points do not zoom in to a single building.
const MIN_FIT_SPAN_DEGREES = 0.005;

export function convertToLatLng({ lat, lng }: GeoPoint): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToGeoPoint({ latitude, longitude }: LatLng): GeoPoint {
  return { lat: latitude, lng: longitude };
}

function computeExtent(values: number[]): { center: number; span: number } {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const span = Math.max((maximum - minimum) * FIT_MARGIN_RATIO, MIN_FIT_SPAN_DEGREES);
  return { center: (minimum + maximum) / 2, span };
}

/** Returns undefined for a camera that fits no points. Apple Maps takes regions, not zoom levels. */
export function computeRegion(camera: MapCamera, mapWidth: number): Region | undefined {
  if (camera.kind === 'center') {
    const longitudeDelta = (360 * mapWidth) / (TILE_SIZE_POINTS * 2 ** camera.zoom);
    // A narrow latitude span leaves the zoom to the width, whatever the map's height.
    return { ...convertToLatLng(camera.center), longitudeDelta, latitudeDelta: longitudeDelta / 4 };
  }
  if (camera.points.length === 0) {
    return undefined;
  }
  const latitude = computeExtent(camera.points.map(point => point.lat));
  const longitude = computeExtent(camera.points.map(point => point.lng));
  return {
    latitude: latitude.center,
    longitude: longitude.center,
    latitudeDelta: latitude.span,
    longitudeDelta: longitude.span,
  };
}
