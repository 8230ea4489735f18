// A map with a marker for each report that has a position.
import type { Point, StaffEmergency } from '../../api';
import { CITY_CENTER } from '../../config/places';
import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import { formatReporterName } from '../../helpers/emergencies';
import type { MapCamera, MapMarker, MapProps } from '../../services/device';
import { t } from '../../strings';
import type { MapPadding } from '../ui';

const CITY_ZOOM = 12;
const STREET_ZOOM = 15;

interface EmergencyMapProps extends Pick<MapProps, 'isInteractive' | 'onMarkerPress'> {
  emergencies: StaffEmergency[];
  padding?: MapPadding;
}

function buildCamera(points: Point[]): MapCamera {
  if (points.length > 1) return { kind: 'fit', points };
  return points[0]
    ? { kind: 'center', center: points[0], zoom: STREET_ZOOM }
    : { kind: 'center', center: CITY_CENTER, zoom: CITY_ZOOM };
}

export function EmergencyMap({ emergencies, padding, ...mapProps }: EmergencyMapProps) {
  const { Map } = useDevice();
  const { scheme } = useAppearance();
  const markers = emergencies.flatMap((emergency): MapMarker[] => {
    const { id, position } = emergency;
    const accessibilityLabel = formatReporterName(emergency);
    return position ? [{ kind: 'emergency', id, position, accessibilityLabel }] : [];
  });
  return (
    <Map
      {...mapProps}
      accessibilityLabel={t('emergencies.staff.map')}
      camera={buildCamera(markers.map(marker => marker.position))}
      isDark={scheme === 'dark'}
      markers={markers}
      padding={padding && { ...padding, left: 0, right: 0 }}
    />
  );
}
