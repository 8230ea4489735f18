// One native position watch, shared by every consumer.
//
// The library's own multiplexing is unsafe: its watch ids collide after a clearWatch, its
// getCurrentPosition ends a running watch on iOS, and it ignores the timeout on Android.
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { LocationFix } from '../services/device';

export const FIX_INTERVAL_MS = 5000;
const MAX_FIX_AGE_MS = 2 * FIX_INTERVAL_MS;
const MIN_WATCH_AGE_MS = 2000;

interface Subscriber {
  onFix: (fix: LocationFix) => void;
  onError?: (error: Error) => void;
}

const subscribers = new Set<Subscriber>();
let watchId: number | null = null;
let watchStartTime = 0;
let latestFix: LocationFix | null = null;
let restartTimer: ReturnType<typeof setTimeout> | undefined;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  locationProvider: 'playServices',
  authorizationLevel: 'always',
  enableBackgroundLocationUpdates: true,
});

function publishPosition({ coords, timestamp }: GeolocationResponse): void {
  const { latitude: lat, longitude: lng, accuracy: accuracyMeters } = coords;
  // iOS marks an invalid coordinate with a negative accuracy.
  if (accuracyMeters < 0) {
    return;
  }
  // Android may stamp a fix with satellite time, which differs from a wrongly set device clock.
  // `maximumAge` keeps its fixes fresh, so their arrival time serves instead.
  const deviceTimestamp = Platform.OS === 'android' ? Date.now() : timestamp;
  const fix = { lat, lng, accuracyMeters, timestamp: deviceTimestamp };
  latestFix = fix;
  [...subscribers].forEach(subscriber => subscriber.onFix(fix));
}

function publishError({ code, message }: GeolocationError): void {
  // Android never starts a watch while location services are off, nor when they are turned on.
  if (Platform.OS === 'android') {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(restartStalledWatch, FIX_INTERVAL_MS);
  }
  const error = new Error(`Geolocation error ${code}: ${message}`);
  [...subscribers].forEach(subscriber => subscriber.onError?.(error));
}

function startWatch(): void {
  watchId = Geolocation.watchPosition(publishPosition, publishError, {
    enableHighAccuracy: true,
    distanceFilter: 0,
    interval: FIX_INTERVAL_MS,
    fastestInterval: FIX_INTERVAL_MS,
    maximumAge: FIX_INTERVAL_MS,
  });
  watchStartTime = Date.now();
}

function stopWatch(): void {
  clearTimeout(restartTimer);
  if (watchId !== null) {
    Geolocation.clearWatch(watchId);
    watchId = null;
  }
}

/** Skips a new watch: Android registers it asynchronously, and an early clearWatch leaks it. */
function restartStalledWatch(): void {
  if (!getRecentFix() && Date.now() - watchStartTime >= MIN_WATCH_AGE_MS) {
    stopWatch();
    startWatch();
  }
}

/** Returns the latest fix if it is at most MAX_FIX_AGE_MS old. */
export function getRecentFix(): LocationFix | null {
  return latestFix && Date.now() - latestFix.timestamp <= MAX_FIX_AGE_MS ? latestFix : null;
}

/** Returns the unsubscribe function. */
export function subscribeToFixes(subscriber: Subscriber): () => void {
  subscribers.add(subscriber);
  if (watchId === null) {
    startWatch();
  } else {
    restartStalledWatch();
  }
  return () => {
    subscribers.delete(subscriber);
    if (subscribers.size === 0) {
      stopWatch();
    }
  };
}

/** On iOS the library allows background updates only inside a request for 'always'. */
export function enableBackgroundUpdates(): void {
  // The callbacks never run once the user has decided, so nothing waits for them.
  Geolocation.requestAuthorization(undefined, () => {});
}
