// Reads and requests the permission to use the location while the app is in use.
import { Platform } from 'react-native';
import { checkMultiple, PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

import type { LocationPermission } from '../services/device';

/** The first entry is the precise location. Android requires the coarse one in the same request. */
function listPermissions() {
  return Platform.OS === 'android'
    ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
}

// An approximate location counts as denied: the server would drop all of a trip's positions.
async function resolvePermission(getStatuses: typeof checkMultiple): Promise<LocationPermission> {
  const permissions = listPermissions();
  const statuses = await getStatuses(permissions);
  return statuses[permissions[0]] === RESULTS.GRANTED ? 'granted' : 'denied';
}

export function getPermission(): Promise<LocationPermission> {
  return resolvePermission(checkMultiple);
}

export function requestPermission(): Promise<LocationPermission> {
  return resolvePermission(requestMultiple);
}

/** Returns whether any fix can be read. An approximate one still helps an emergency report. */
export async function canReadLocation(): Promise<boolean> {
  return Object.values(await checkMultiple(listPermissions())).includes(RESULTS.GRANTED);
}
