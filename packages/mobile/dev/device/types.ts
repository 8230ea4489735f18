// State of the simulated phone, which the dev panel and the end-to-end tests read and change.

/** 'unreachable' is a network that reports a connection but delivers nothing. */
export type NetworkMode = 'online' | 'offline' | 'unreachable';

/** A request that the app made of the operating system. */
export type DeviceEvent =
  | { kind: 'notification'; id: string; title: string; body: string; data: Record<string, string> }
  | { kind: 'share'; message: string; url: string }
  | { kind: 'copy'; text: string }
  | { kind: 'dial'; phoneNumber: string }
  | { kind: 'openUrl'; url: string }
  | { kind: 'openNavigation'; lat: number; lng: number }
  | { kind: 'openSettings' };

export interface DeviceState {
  network: NetworkMode;
  locationPermission: 'granted' | 'denied';
  /** Null while the GPS has no signal. */
  position: { lat: number; lng: number } | null;
  /** While the trip simulator reports the vehicle's positions, a driver's phone reports none. */
  isSimulatorDriving: boolean;
  /** Oldest first. */
  events: DeviceEvent[];
  /** Data of a tapped notification that the app has not received yet. */
  pendingTap: Record<string, string> | null;
}

declare global {
  interface Window {
    previewDevice: {
      getDeviceState(): DeviceState;
      updateDeviceState(changes: Partial<DeviceState>): void;
    };
  }
}
