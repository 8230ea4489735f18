// A map whose centre is the picked point, with a button that moves it to the device's position.
import { useEffect, useRef, useState } from 'react';

import { CITY_CENTER } from '../../config/places';
import { useAppearance } from '../../context/AppearanceContext';
import { useDevice } from '../../context/DeviceContext';
import type { GeoPoint } from '../../helpers/geometry';
import type { MapCamera, MapMarker } from '../../services/device';
import { t } from '../../strings';
import { PinPickerFrame, showToast } from '../ui';

const CITY_ZOOM = 12;
const STREET_ZOOM = 15;
const LOCATION_TIMEOUT_MS = 8000;

interface PinPickerProps {
  label: string;
  value: GeoPoint | null;
  onChange: (point: GeoPoint) => void;
  hint?: string;
  /** Without a height the picker fills its parent. */
  height?: number;
  markers?: MapMarker[];
  canLocate?: boolean;
}

function buildCamera(point: GeoPoint | null, revision = 0): MapCamera {
  const zoom = point ? STREET_ZOOM : CITY_ZOOM;
  return { kind: 'center', center: point ?? CITY_CENTER, zoom, revision };
}

export function PinPicker({
  label,
  value,
  onChange,
  hint,
  height,
  markers,
  canLocate = false,
}: PinPickerProps) {
  const { Map, location } = useDevice();
  const { scheme } = useAppearance();
  const [camera, setCamera] = useState(() => buildCamera(value));
  const centerRef = useRef(value);

  // The camera follows only a value from outside; after a gesture it keeps the user's zoom.
  useEffect(() => {
    if (value?.lat !== centerRef.current?.lat || value?.lng !== centerRef.current?.lng) {
      centerRef.current = value;
      setCamera(({ revision = 0 }) => buildCamera(value, revision + 1));
    }
  }, [value]);

  function handleCenterChange(center: GeoPoint): void {
    centerRef.current = center;
    onChange(center);
  }

  async function moveToDevicePosition(): Promise<void> {
    try {
      await location.requestPermission();
      const { lat, lng } = await location.getCurrentFix({ timeoutMs: LOCATION_TIMEOUT_MS });
      onChange({ lat, lng });
    } catch {
      showToast(t('requests.form.locationUnavailable'), 'warning');
    }
  }

  return (
    <PinPickerFrame
      height={height}
      hint={hint}
      onLocate={canLocate ? moveToDevicePosition : undefined}
    >
      <Map
        accessibilityLabel={label}
        camera={camera}
        isDark={scheme === 'dark'}
        markers={markers}
        onCenterChange={handleCenterChange}
      />
    </PinPickerFrame>
  );
}
