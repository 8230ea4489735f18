// Converts between the app's camera, which targets the unpadded area, and Leaflet's view.
import L from 'leaflet';

import type { MapCamera, MapPadding } from '../../src/services/device';
import type { GeoPoint } from '../../src/helpers/geometry';

const FIT_MARGIN_PIXELS = 40;
const MAX_FIT_ZOOM = 16;

/** Offset of the unpadded area's centre from the map's centre, in pixels. */
function getCenterOffset({ top, right, bottom, left }: MapPadding): L.Point {
  return L.point((left - right) / 2, (top - bottom) / 2);
}

export function getVisibleCenter(map: L.Map, padding: MapPadding): GeoPoint {
  const centerPoint = map.getSize().divideBy(2).add(getCenterOffset(padding));
  const { lat, lng } = map.containerPointToLatLng(centerPoint);
  return { lat, lng };
}

export function applyCamera(map: L.Map, camera: MapCamera, padding: MapPadding): void {
  if (camera.kind === 'center') {
    const centerPoint = map.project(camera.center, camera.zoom).subtract(getCenterOffset(padding));
    map.setView(map.unproject(centerPoint, camera.zoom), camera.zoom);
  } else if (camera.points.length > 0) {
    map.fitBounds(L.latLngBounds(camera.points), {
      paddingTopLeft: [padding.left + FIT_MARGIN_PIXELS, padding.top + FIT_MARGIN_PIXELS],
      paddingBottomRight: [padding.right + FIT_MARGIN_PIXELS, padding.bottom + FIT_MARGIN_PIXELS],
      maxZoom: MAX_FIT_ZOOM,
    });
  }
}
