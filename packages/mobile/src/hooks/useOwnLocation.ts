// Watches the user's own position, if the permission is granted.

import { useEffect, useState } from 'react';

import { useDevice } from '../context/DeviceContext';
import type { GeoPoint } from '../helpers/geometry';

/** Prompts for the permission each time that `promptCount` rises above 0, and never before. */
export function useOwnLocation(promptCount: number): GeoPoint | null {
  const { location } = useDevice();
  const [isGranted, setIsGranted] = useState(false);
  const [position, setPosition] = useState<GeoPoint | null>(null);

  useEffect(() => {
    const permission = promptCount > 0 ? location.requestPermission() : location.getPermission();
    void permission.then(result => setIsGranted(result === 'granted'));
  }, [location, promptCount]);

  useEffect(
    () =>
      isGranted ? location.watchFixes(({ lat, lng }) => setPosition({ lat, lng })) : undefined,
    [location, isGranted],
  );

  return isGranted ? position : null;
}
