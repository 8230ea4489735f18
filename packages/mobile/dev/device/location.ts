// Location stand-in that reports the simulated phone's position.
import type { LocationAdapter, LocationFix } from '../../src/services/device';
import { getDeviceState, watchDeviceField } from './state';

const FIX_INTERVAL_MS = 5000;
const ACCURACY_METERS = 8;

let stopTracking: (() => void) | undefined;

async function getPermission() {
  return getDeviceState().locationPermission;
}

function watchFixes(onFix: (fix: LocationFix) => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const reportFix = () => {
    clearTimeout(timer);
    timer = setTimeout(reportFix, FIX_INTERVAL_MS);
    const { position, locationPermission } = getDeviceState();
    if (position && locationPermission === 'granted') {
      onFix({ ...position, accuracyMeters: ACCURACY_METERS, timestamp: Date.now() });
    }
  };
  timer = setTimeout(reportFix);
  const unsubscribe = watchDeviceField('position', reportFix);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

async function getCurrentFix({ timeoutMs }: { timeoutMs: number }): Promise<LocationFix> {
  if ((await getPermission()) === 'denied') {
    throw new Error('Location permission is denied.');
  }
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      stopWatch();
      reject(new Error(`No location fix within timeoutMs=${timeoutMs}.`));
    }, timeoutMs);
    const stopWatch = watchFixes(fix => {
      clearTimeout(timer);
      stopWatch();
      resolve(fix);
    });
  });
}

export const location: LocationAdapter = {
  getPermission,
  requestPermission: getPermission,
  getCurrentFix,
  watchFixes,
  async startTripTracking({ onFix }) {
    stopTracking?.();
    stopTracking = watchFixes(fix => {
      if (!getDeviceState().isSimulatorDriving) {
        onFix(fix);
      }
    });
  },
  async stopTripTracking() {
    stopTracking?.();
  },
};
