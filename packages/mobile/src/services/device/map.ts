// Props of the declarative map component. A map only displays: it neither searches nor routes.
import type { StyleProp, ViewStyle } from 'react-native';

import type { GeoPoint } from '../../helpers/geometry';

interface MarkerBase {
  /** Stable between renders: a marker with the same id moves instead of being recreated. */
  id: string;
  position: GeoPoint;
  accessibilityLabel?: string;
}

export type MapMarker = MarkerBase &
  (
    | {
        /** Animates to each new position. */
        kind: 'vehicle';
        /** 'stale' is grey and 'late' has the warning colour. Default: 'normal'. */
        tone?: 'normal' | 'late' | 'stale';
      }
    | { kind: 'pickup' }
    | { kind: 'destination' }
    | { kind: 'stop'; number: number; state?: 'pending' | 'next' | 'done' }
    | { kind: 'emergency' }
    | { kind: 'ownLocation' }
  );

/** The camera moves when this value changes by content; the user pans freely in between. */
export type MapCamera = (
  | {
      kind: 'center';
      center: GeoPoint;
      /** Web Mercator level; 15 shows streets. */ zoom: number;
    }
  | { kind: 'fit'; points: GeoPoint[] }
) & {
  /** Change it to move the camera back to the same target, as a recentre button does. */
  revision?: number;
};

/** Points covered by overlays such as a sheet. The camera targets the remaining area. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapProps {
  camera: MapCamera;
  isDark: boolean;
  markers?: MapMarker[];
  route?: GeoPoint[];
  padding?: MapPadding;
  /** False disables gestures, for a map inside a scrolling page. Default: true. */
  isInteractive?: boolean;
  onPress?: (position: GeoPoint) => void;
  onMarkerPress?: (markerId: string) => void;
  /** Called with the centre of the unpadded area when a user's gesture ends. */
  onCenterChange?: (center: GeoPoint) => void;
  accessibilityLabel?: string;
  /** Default: fills its parent. */
  style?: StyleProp<ViewStyle>;
}
