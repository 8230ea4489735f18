// Map stand-in: Leaflet on the schematic tiles of the development server.
import 'leaflet/dist/leaflet.css';
import './map.css';

import L from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MapProps } from '../../src/services/device';
import { PALETTES } from '../../src/theme';
import { DEFAULT_POSITION } from '../device/state';
import { applyCamera, getVisibleCenter } from './camera';
import { LeafletMarker } from './LeafletMarker';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

export function LeafletMap({
  camera,
  isDark,
  markers = [],
  route,
  padding = NO_PADDING,
  isInteractive = true,
  onPress,
  onMarkerPress,
  onCenterChange,
  accessibilityLabel,
  style = StyleSheet.absoluteFill,
}: MapProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<L.Map>();
  const [sizeKey, setSizeKey] = useState('');
  const scheme = isDark ? 'dark' : 'light';

  const handleClick = useEffectEvent(({ latlng }: L.LeafletMouseEvent) =>
    onPress?.({ lat: latlng.lat, lng: latlng.lng }),
  );
  const handleDragEnd = useEffectEvent((draggedMap: L.Map) =>
    onCenterChange?.(getVisibleCenter(draggedMap, padding)),
  );
  const moveCamera = useEffectEvent((targetMap: L.Map) => applyCamera(targetMap, camera, padding));

  useEffect(() => {
    const container = containerRef.current!;
    const createdMap = L.map(container, {
      center: DEFAULT_POSITION,
      zoom: 12,
      minZoom: 9,
      maxZoom: 18,
      zoomSnap: 0.25,
      attributionControl: false,
      zoomControl: false,
      keyboard: false,
      inertia: false,
      fadeAnimation: false,
      zoomAnimation: false,
      dragging: isInteractive,
      doubleClickZoom: false,
      // Zooming about the centre leaves it unchanged, so only a drag reports a new one.
      scrollWheelZoom: isInteractive && 'center',
      touchZoom: isInteractive && 'center',
    });
    createdMap.on('click', event => handleClick(event));
    createdMap.on('dragend', () => handleDragEnd(createdMap));
    const resizeObserver = new ResizeObserver(() => {
      // A screen below the top of the stack has no size.
      if (container.clientHeight > 0) {
        createdMap.invalidateSize();
        setSizeKey(createdMap.getSize().toString());
      }
    });
    resizeObserver.observe(container);
    setMap(createdMap);
    return () => {
      resizeObserver.disconnect();
      createdMap.remove();
    };
  }, [isInteractive]);

  useEffect(() => {
    const tiles = map && L.tileLayer(`/dev/tiles/${scheme}/{z}/{x}/{y}.svg`).addTo(map);
    return () => void tiles?.remove();
  }, [map, scheme]);

  const viewKey = JSON.stringify([camera, padding]);
  useEffect(() => {
    if (map && sizeKey) {
      moveCamera(map);
    }
  }, [map, sizeKey, viewKey]);

  useEffect(() => {
    const options = { color: PALETTES[scheme].accent, weight: 5, interactive: false };
    const line = map && route && L.polyline(route, options).addTo(map);
    return () => void line?.remove();
  }, [map, route, scheme]);

  return (
    <View style={style} role="group" aria-label={accessibilityLabel} testID="map">
      <div className="map" dir="ltr" data-scheme={scheme}>
        <div ref={containerRef} />
      </div>
      {map &&
        markers.map(marker => (
          <LeafletMarker
            key={marker.id}
            map={map}
            marker={marker}
            colors={PALETTES[scheme]}
            onPress={onMarkerPress}
          />
        ))}
    </View>
  );
}
