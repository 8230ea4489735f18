// Map adapter: Google Maps on Android and Apple Maps on iOS.
import { Fragment, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Polyline, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapProps } from '../../services/device';
import { PALETTES } from '../../theme';
import { computeRegion, convertToGeoPoint, convertToLatLng } from './camera';
import { NativeMarker } from './NativeMarker';

const CAMERA_DURATION_MS = 400;
const ROUTE_WIDTH = 5;

function MapSurface(props: MapProps) {
  const { camera, markers = [], route = [], padding, isInteractive = true } = props;
  const scheme = props.isDark ? 'dark' : 'light';
  const mapRef = useRef<MapView>(null);
  // Apple Maps does not report whether a gesture moved the map.
  const hasUserMovedRef = useRef(false);
  // Android detaches the map of a covered screen, and reports it ready again on each return.
  const [readyCount, setReadyCount] = useState(0);
  const isMotionReduced = useReducedMotion();
  const region = computeRegion(camera, useWindowDimensions().width);

  const moveCamera = useEffectEvent(() => {
    if (region && !hasUserMovedRef.current) {
      mapRef.current?.animateToRegion(region, isMotionReduced ? 1 : CAMERA_DURATION_MS);
    }
  });
  const cameraKey = JSON.stringify([camera, padding]);
  useEffect(() => {
    hasUserMovedRef.current = false;
  }, [cameraKey]);
  useEffect(() => {
    if (readyCount > 0) {
      moveCamera();
    }
  }, [readyCount, cameraKey]);

  function reportCenter(visibleRegion: Region): void {
    if (hasUserMovedRef.current) {
      props.onCenterChange?.(convertToGeoPoint(visibleRegion));
    }
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      mapPadding={padding}
      userInterfaceStyle={scheme}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setReadyCount(count => count + 1)}
      onRegionChangeComplete={reportCenter}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          props.onPress?.(convertToGeoPoint(nativeEvent.coordinate));
        }
      }}
      onPanDrag={() => {
        hasUserMovedRef.current = true;
      }}
      onTouchStart={() => {
        hasUserMovedRef.current = true;
      }}
    >
      {route.length > 1 && (
        <Polyline
          coordinates={route.map(convertToLatLng)}
          strokeColor={PALETTES[scheme].accent}
          strokeWidth={ROUTE_WIDTH}
        />
      )}
      {readyCount > 0 && (
        // Android restores an animated marker at its initial position, so the key remounts it.
        <Fragment key={readyCount}>
          {markers.map(marker => (
            <NativeMarker key={marker.id} marker={marker} onPress={props.onMarkerPress} />
          ))}
        </Fragment>
      )}
    </MapView>
  );
}

export function NativeMap(props: MapProps) {
  // Google Maps reads userInterfaceStyle only when it is created.
  const surfaceKey = Platform.OS === 'android' && props.isDark ? 'dark' : 'default';
  return (
    <View style={props.style ?? styles.fill} accessibilityLabel={props.accessibilityLabel}>
      <MapSurface key={surfaceKey} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
