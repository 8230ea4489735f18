// One native position watch, shared by every consumer.
//
// The library's own multiplexing is unsafe: its watch ids collide after a clearWatch, its
// getCurrentPosition ends a running watch on iOS, and it ignores the timeout on Android.
import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { LocationFix } from '../services/device';

export const FIX_INTERVAL_MS = 5000;

interface Subscriber {
  onFix: (fix: LocationFix) => void;
  onError?: (error: Error) => void;
}

const subscribers = new Set<Subscriber>();
let watchId: number | null = null;
let latestFix: LocationFix | null = null;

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

function stopWatch(): void {
  if (watchId !== null) {
    Geolocation.clearWatch(watchId);
    watchId = null;
  }
}

/** Also revives a watch that Android never started because location services were off. */
function restartWatch(): void {
  stopWatch();
  watchId = Geolocation.watchPosition(
    publishPosition,
    ({ code, message }) => {
      const error = new Error(`Geolocation error ${code}: ${message}`);
      [...subscribers].forEach(subscriber => subscriber.onError?.(error));
    },
    {
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: FIX_INTERVAL_MS,
      fastestInterval: FIX_INTERVAL_MS,
      maximumAge: FIX_INTERVAL_MS,
    },
  );
}

/** Returns the latest fix of the running watch if it is at most `maxAgeMs` old. */
export function getRecentFix(maxAgeMs: number): LocationFix | null {
  return latestFix && Date.now() - latestFix.timestamp <= maxAgeMs ? latestFix : null;
}

/** Returns the unsubscribe function. */
export function subscribeToFixes(subscriber: Subscriber): () => void {
  subscribers.add(subscriber);
  if (watchId === null || !getRecentFix(2 * FIX_INTERVAL_MS)) {
    restartWatch();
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
