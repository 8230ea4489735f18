// A still map of a line's two ends and its route.
import { View } from 'react-native';

import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import type { GeoPoint } from '../../helpers/geometry';
import type { MapMarker } from '../../services/device';
import { t } from '../../strings';
import { radius } from '../../theme';
import { createThemedStyles } from '../ui';

interface LineEnds {
  start: GeoPoint;
  destination: GeoPoint;
}

export function buildLineMarkers({ start, destination }: LineEnds): MapMarker[] {
  return [
    { id: 'start', kind: 'pickup', position: start },
    { id: 'destination', kind: 'destination', position: destination },
  ];
}

export function LineMap({ start, destination, route = [] }: LineEnds & { route?: GeoPoint[] }) {
  const { Map } = useDevice();
  const { scheme } = useAppearance();
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <Map
        camera={{ kind: 'fit', points: [start, destination, ...route] }}
        isDark={scheme === 'dark'}
        isInteractive={false}
        markers={buildLineMarkers({ start, destination })}
        route={route}
        accessibilityLabel={t('lines.detail.map')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    height: 200,
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
