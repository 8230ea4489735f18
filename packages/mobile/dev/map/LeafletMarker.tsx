// One marker of the map stand-in. A vehicle animates to each new position.
import L from 'leaflet';
import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../src/services/device';
import type { GeoPoint } from '../../src/helpers/geometry';
import type { Colors } from '../../src/theme';
import { MarkerSymbol } from './MarkerSymbol';

const MOVE_DURATION_MS = 2000;
const Z_INDEX_OFFSETS: Partial<Record<MapMarker['kind'], number>> = {
  vehicle: 1000,
  emergency: 2000,
};

interface LeafletMarkerProps {
  map: L.Map;
  marker: MapMarker;
  colors: Colors;
  onPress?: (markerId: string) => void;
}

/** Returns the function that cancels the animation. */
function animateMarker(layer: L.Marker, target: GeoPoint): () => void {
  const origin = layer.getLatLng();
  const startTime = performance.now();
  let frameId = requestAnimationFrame(function drawFrame() {
    const ratio = Math.min(1, (performance.now() - startTime) / MOVE_DURATION_MS);
    layer.setLatLng([
      origin.lat + (target.lat - origin.lat) * ratio,
      origin.lng + (target.lng - origin.lng) * ratio,
    ]);
    if (ratio < 1) {
      frameId = requestAnimationFrame(drawFrame);
    }
  });
  return () => cancelAnimationFrame(frameId);
}

export function LeafletMarker({ map, marker, colors, onPress }: LeafletMarkerProps) {
  const { id, kind, accessibilityLabel } = marker;
  const { lat, lng } = marker.position;
  const [element] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    L.marker([lat, lng], {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      keyboard: false,
      zIndexOffset: Z_INDEX_OFFSETS[kind] ?? 0,
    }),
  );

  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);

  useEffect(() => {
    const handleClick = () => onPress?.(id);
    layer.on('click', handleClick);
    return () => void layer.off('click', handleClick);
  }, [layer, id, onPress]);

  useEffect(() => {
    if (kind === 'vehicle' && !matchMedia('(prefers-reduced-motion: reduce)').matches) {
      return animateMarker(layer, { lat, lng });
    }
    layer.setLatLng([lat, lng]);
  }, [layer, kind, lat, lng]);

  return createPortal(
    <div
      className="map-marker"
      data-testid={`marker-${kind}`}
      role={accessibilityLabel ? 'img' : undefined}
      aria-label={accessibilityLabel}
    >
      <MarkerSymbol marker={marker} colors={colors} />
    </div>,
    element,
  );
}
