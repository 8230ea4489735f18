// Stores the simulated phone's state in sessionStorage, which a tab shares only with its own frames.
import type { DeviceEvent, DeviceState } from './types';

const STORAGE_KEY = 'device';
const CHANGE_EVENT_TYPE = 'devicestatechange';

export const DEFAULT_POSITION = { lat: 33.3156, lng: 44.3462 };

const DEFAULT_STATE: DeviceState = {
  network: 'online',
  locationPermission: 'granted',
  position: DEFAULT_POSITION,
  isSimulatorDriving: false,
  events: [],
  pendingTap: null,
};

export function getDeviceState(): DeviceState {
  return { ...DEFAULT_STATE, ...JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') };
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getDeviceState(), ...changes }));
  // The browser sends `storage` only to the other frames.
  dispatchEvent(new Event(CHANGE_EVENT_TYPE));
}

export function recordDeviceEvent(event: DeviceEvent): void {
  updateDeviceState({ events: [...getDeviceState().events, event] });
}

/** Calls `listener` after each change of the field `key`. Returns the unsubscribe function. */
export function watchDeviceField<Key extends keyof DeviceState>(
  key: Key,
  listener: (value: DeviceState[Key]) => void,
): () => void {
  let previousJson = JSON.stringify(getDeviceState()[key]);
  const handleChange = () => {
    const value = getDeviceState()[key];
    if (JSON.stringify(value) !== previousJson) {
      previousJson = JSON.stringify(value);
      listener(value);
    }
  };
  const controller = new AbortController();
  addEventListener('storage', handleChange, { signal: controller.signal });
  addEventListener(CHANGE_EVENT_TYPE, handleChange, { signal: controller.signal });
  return () => controller.abort();
}

window.previewDevice = { getDeviceState, updateDeviceState };
