// Map adapter: Google Maps on Android and Apple Maps on iOS.
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import MapView, { Polyline, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapProps } from '../../services/device';
import { PALETTES } from '../../theme';
import { computeRegion, convertToCoordinates, convertToLatLng } from './camera';
import { NativeMarker } from './NativeMarker';

const CAMERA_DURATION_MS = 400;
const ROUTE_WIDTH = 5;

function MapSurface(props: MapProps) {
  const { camera, markers = [], route = [], padding, isInteractive = true } = props;
  const scheme = props.isDark ? 'dark' : 'light';
  const mapRef = useRef<MapView>(null);
  // Apple Maps does not report whether a gesture moved the map.
  const isUserMoving = useRef(false);
  const [isReady, setIsReady] = useState(false);
  const isMotionReduced = useReducedMotion();
  const region = computeRegion(camera, useWindowDimensions().width);

  const moveCamera = useEffectEvent(() => {
    if (region) {
      isUserMoving.current = false;
      mapRef.current?.animateToRegion(region, isMotionReduced ? 1 : CAMERA_DURATION_MS);
    }
  });
  const cameraKey = JSON.stringify([camera, padding]);
  useEffect(() => {
    if (isReady) {
      moveCamera();
    }
  }, [isReady, cameraKey]);

  function reportCenter(visibleRegion: Region): void {
    if (isUserMoving.current) {
      props.onCenterChange?.(convertToCoordinates(visibleRegion));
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
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportCenter}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press') {
          props.onPress?.(convertToCoordinates(nativeEvent.coordinate));
        }
      }}
      onPanDrag={() => {
        isUserMoving.current = true;
      }}
      onTouchStart={() => {
        isUserMoving.current = true;
      }}
    >
      {route.length > 1 && (
        <Polyline
          coordinates={route.map(convertToLatLng)}
          strokeColor={PALETTES[scheme].accent}
          strokeWidth={ROUTE_WIDTH}
        />
      )}
      {markers.map(marker => (
        <NativeMarker key={marker.id} marker={marker} onPress={props.onMarkerPress} />
      ))}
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
