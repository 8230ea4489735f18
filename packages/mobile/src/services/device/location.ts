// Interface of the device's location services.
import type { GeoPoint } from '../../helpers/geometry';

export interface LocationFix extends GeoPoint {
  accuracyMeters: number;
  /** Epoch milliseconds of the measurement, on the device's clock. */
  timestamp: number;
}

export type LocationPermission = 'granted' | 'denied';

export interface TripTrackingOptions {
  /** Text of the ongoing notification that Android requires of a foreground service. */
  notification: { title: string; body: string };
  /** Called about every 5 s, also in the background, where JS timers do not run. */
  onFix: (fix: LocationFix) => void;
  onError: (error: Error) => void;
}

export interface LocationAdapter {
  /** Reads the permission without a prompt. A permission that was never requested is 'denied'. */
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<LocationPermission>;
  /** Rejects without permission, or when no fix arrives within `timeoutMs`. */
  getCurrentFix(options: { timeoutMs: number }): Promise<LocationFix>;
  /** Reports fixes while the app is in the foreground. Returns the function that stops the watch. */
  watchFixes(onFix: (fix: LocationFix) => void): () => void;
  /** Reports fixes in the background and with the screen locked. Replaces a running tracking. */
  startTripTracking(options: TripTrackingOptions): Promise<void>;
  stopTripTracking(): Promise<void>;
}
