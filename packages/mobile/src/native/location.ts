// Location adapter: single fixes, foreground watches and a trip's background tracking.
import { Platform } from 'react-native';

import type { LocationAdapter, LocationFix } from '../services/device';
import { canReadLocation, getPermission, requestPermission } from './locationPermission';
import {
  enableBackgroundUpdates,
  FIX_INTERVAL_MS,
  getRecentFix,
  subscribeToFixes,
} from './locationWatch';
import { startLocationService, stopLocationService } from './notifications';

// iOS reports about once a second. The tolerance keeps an Android fix that comes slightly early.
const MIN_TRIP_FIX_INTERVAL_MS = FIX_INTERVAL_MS - 500;

let unsubscribeFromTripFixes: (() => void) | null = null;

function waitForFix(timeoutMs: number): Promise<LocationFix> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      unsubscribe();
      reject(new Error(`No location fix within timeoutMs=${timeoutMs}`));
    }, timeoutMs);
    const unsubscribe = subscribeToFixes({
      onFix() {
        // iOS begins with its cached location, which can be hours old.
        const fix = getRecentFix();
        if (fix) {
          clearTimeout(timeoutId);
          unsubscribe();
          resolve(fix);
        }
      },
    });
  });
}

/** Throttles by the fixes' own timestamps, because timers are unreliable in the background. */
function throttleFixes(onFix: (fix: LocationFix) => void): (fix: LocationFix) => void {
  let lastTimestamp = -Infinity;
  return fix => {
    if (Math.abs(fix.timestamp - lastTimestamp) >= MIN_TRIP_FIX_INTERVAL_MS) {
      lastTimestamp = fix.timestamp;
      onFix(fix);
    }
  };
}

export const location: LocationAdapter = {
  getPermission,
  requestPermission,

  async getCurrentFix({ timeoutMs }) {
    if (!(await canReadLocation())) {
      throw new Error('The location permission is not granted');
    }
    return getRecentFix() ?? waitForFix(timeoutMs);
  },

  watchFixes: onFix => subscribeToFixes({ onFix }),

  async startTripTracking({ notification, onFix, onError }) {
    if (Platform.OS === 'ios') {
      enableBackgroundUpdates();
    }
    // Subscribing before unsubscribing keeps a running watch.
    const unsubscribePrevious = unsubscribeFromTripFixes;
    unsubscribeFromTripFixes = subscribeToFixes({ onFix: throttleFixes(onFix), onError });
    unsubscribePrevious?.();
    if (Platform.OS === 'android') {
      await startLocationService(notification);
    }
  },

  async stopTripTracking() {
    if (unsubscribeFromTripFixes) {
      unsubscribeFromTripFixes();
      unsubscribeFromTripFixes = null;
      await stopLocationService();
    }
  },
};
