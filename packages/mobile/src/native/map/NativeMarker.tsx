// One map marker. Images are preferred because Android clips marker views above about 100 pixels.
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useState } from 'react';
import { type ImageRequireSource, Platform, StyleSheet, Text, View } from 'react-native';
import { type MapMarker as MarkerHandle, Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapMarker } from '../../services/device';
import { PALETTES, typography } from '../../theme';
import { convertToLatLng } from './camera';

// Whole seconds: the library divides it by 1000 as an integer on iOS.
const MOVE_DURATION_MS = 2000;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const Z_INDEXES = { stop: 1, pickup: 2, destination: 2, ownLocation: 3, vehicle: 4, emergency: 5 };
const { accentFill, onFill, successFill, text } = PALETTES.light;
const STOP_COLORS = { pending: text, next: accentFill, done: successFill };

const VEHICLE_IMAGES: Record<'normal' | 'late' | 'stale', ImageRequireSource> = {
  normal: require('./images/vehicle.png'),
  late: require('./images/vehicle_late.png'),
  stale: require('./images/vehicle_stale.png'),
};
const PLACE_IMAGES = {
  pickup: require('./images/pickup.png'),
  destination: require('./images/destination.png'),
  emergency: require('./images/emergency.png'),
  ownLocation: require('./images/own_location.png'),
};

interface NativeMarkerProps<Kind = MapMarker['kind']> {
  marker: Extract<MapMarker, { kind: Kind }>;
  onPress?: (markerId: string) => void;
}

function buildMarkerProps({ marker, onPress }: NativeMarkerProps) {
  return {
    identifier: marker.id,
    coordinate: convertToLatLng(marker.position),
    anchor: CENTER_ANCHOR,
    zIndex: Z_INDEXES[marker.kind],
    accessibilityLabel: marker.accessibilityLabel,
    onPress: () => onPress?.(marker.id),
  };
}

function VehicleMarker({ marker, onPress }: NativeMarkerProps<'vehicle'>) {
  const markerRef = useRef<MarkerHandle>(null);
  const navigation = useContext(NavigationContext);
  const isMotionReduced = useReducedMotion();
  // Android throws when it animates a marker that is not on the map yet: during its mount, and
  // after a mount on a covered screen, whose map is detached.
  const [isAnimated] = useState(
    () => !isMotionReduced && (Platform.OS !== 'android' || navigation?.isFocused() !== false),
  );
  const [initialPosition] = useState(marker.position);
  const targetRef = useRef(initialPosition);
  const { lat, lng } = marker.position;

  useEffect(() => {
    if (isAnimated && (lat !== targetRef.current.lat || lng !== targetRef.current.lng)) {
      targetRef.current = { lat, lng };
      const coordinate = convertToLatLng({ lat, lng });
      markerRef.current?.animateMarkerToCoordinate(coordinate, MOVE_DURATION_MS);
    }
  }, [lat, lng, isAnimated]);

  return (
    <Marker
      {...buildMarkerProps({ marker, onPress })}
      ref={markerRef}
      coordinate={convertToLatLng(isAnimated ? initialPosition : marker.position)}
      image={VEHICLE_IMAGES[marker.tone ?? 'normal']}
    />
  );
}

export function NativeMarker({ marker, onPress }: NativeMarkerProps) {
  if (marker.kind === 'vehicle') {
    return <VehicleMarker marker={marker} onPress={onPress} />;
  }
  const markerProps = buildMarkerProps({ marker, onPress });
  if (marker.kind !== 'stop') {
    return <Marker {...markerProps} image={PLACE_IMAGES[marker.kind]} />;
  }
  return (
    <Marker {...markerProps}>
      <View style={[styles.stop, { backgroundColor: STOP_COLORS[marker.state ?? 'pending'] }]}>
        <Text allowFontScaling={false} style={styles.stopNumber}>
          {marker.number}
        </Text>
      </View>
    </Marker>
  );
}

const styles = StyleSheet.create({
  stop: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: onFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  stopNumber: { ...typography.micro, color: onFill },
});
