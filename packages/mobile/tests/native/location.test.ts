// The location adapter's shared watch, permissions and trip tracking.
import { Platform } from 'react-native';

const mockGeolocation = {
  setRNConfiguration: jest.fn(),
  requestAuthorization: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
};
const mockService = { startLocationService: jest.fn(), stopLocationService: jest.fn() };
let mockGrantedPermissions: string[];

jest.mock('@react-native-community/geolocation', () => mockGeolocation);
jest.mock('../../src/native/notifications', () => mockService);
jest.mock('react-native-permissions', () => {
  const getStatuses = async (permissions: string[]) =>
    Object.fromEntries(
      permissions.map(name => [
        name,
        mockGrantedPermissions.includes(name) ? 'granted' : 'blocked',
      ]),
    );
  const { PERMISSIONS, RESULTS } = jest.requireActual('react-native-permissions/mock');
  return { PERMISSIONS, RESULTS, checkMultiple: getStatuses, requestMultiple: getStatuses };
});

const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const NOTIFICATION = { title: 'رحلة جارية', body: 'موقعك يُرسل' };

/** Loads the adapter with fresh module state. */
function loadLocation(platform: typeof Platform.OS = 'android') {
  jest.resetModules();
  jest.doMock('react-native', () => ({ Platform: { OS: platform } }));
  return jest.requireActual<typeof import('../../src/native/location')>('../../src/native/location')
    .location;
}

function emitPosition({ ageMs = 0, accuracy = 5 } = {}) {
  const [onPosition] = mockGeolocation.watchPosition.mock.lastCall;
  onPosition({
    coords: { latitude: 33.3, longitude: 44.4, accuracy },
    timestamp: Date.now() - ageMs,
  });
}

function emitError() {
  const [, onError] = mockGeolocation.watchPosition.mock.lastCall;
  onError({ code: 2, message: 'Location not available' });
}

async function startTracking(location: ReturnType<typeof loadLocation>) {
  const callbacks = { onFix: jest.fn(), onError: jest.fn() };
  await location.startTripTracking({ notification: NOTIFICATION, ...callbacks });
  return callbacks;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  mockGeolocation.watchPosition.mockReturnValue(1000);
  mockGrantedPermissions = [COARSE, FINE];
});

test('an approximate location does not count as the permission', async () => {
  mockGrantedPermissions = [COARSE];
  expect(await loadLocation().requestPermission()).toBe('denied');
});

test('iOS reads the when-in-use permission', async () => {
  mockGrantedPermissions = ['ios.permission.LOCATION_WHEN_IN_USE'];
  expect(await loadLocation('ios').getPermission()).toBe('granted');
});

test('a single fix is refused without any permission', async () => {
  mockGrantedPermissions = [];
  await expect(loadLocation().getCurrentFix({ timeoutMs: 3000 })).rejects.toThrow('permission');
});

test('a single fix times out and stops the watch', async () => {
  const result = loadLocation()
    .getCurrentFix({ timeoutMs: 3000 })
    .catch(error => error.message);
  await jest.advanceTimersByTimeAsync(3000);
  expect(await result).toContain('timeoutMs=3000');
  expect(mockGeolocation.clearWatch).toHaveBeenCalled();
});

test('a single fix skips an old cached location', async () => {
  mockGrantedPermissions = ['ios.permission.LOCATION_WHEN_IN_USE'];
  const fix = loadLocation('ios').getCurrentFix({ timeoutMs: 3000 });
  await jest.advanceTimersByTimeAsync(0);
  emitPosition({ ageMs: 3_600_000 });
  emitPosition();
  expect(await fix).toEqual({ lat: 33.3, lng: 44.4, accuracyMeters: 5, timestamp: Date.now() });
});

test('a single fix during a trip leaves the tracking running', async () => {
  const location = loadLocation();
  await startTracking(location);
  emitPosition();
  await location.getCurrentFix({ timeoutMs: 3000 });
  expect(mockGeolocation.clearWatch).not.toHaveBeenCalled();
});

test('tracking reports one fix in five seconds when the system reports every second', async () => {
  const { onFix } = await startTracking(loadLocation('ios'));
  for (let second = 0; second <= 10; second += 1) {
    emitPosition();
    jest.advanceTimersByTime(1000);
  }
  expect(onFix).toHaveBeenCalledTimes(3);
});

test('tracking ignores a coordinate that iOS marks as invalid', async () => {
  const { onFix } = await startTracking(loadLocation('ios'));
  emitPosition({ accuracy: -1 });
  expect(onFix).not.toHaveBeenCalled();
});

test('tracking runs under the foreground service on Android', async () => {
  await startTracking(loadLocation('android'));
  expect(mockService.startLocationService).toHaveBeenCalledWith(NOTIFICATION);
});

test('tracking enables background updates on iOS', async () => {
  await startTracking(loadLocation('ios'));
  expect(mockGeolocation.requestAuthorization).toHaveBeenCalled();
});

test('a second tracking replaces the first', async () => {
  const location = loadLocation();
  const first = await startTracking(location);
  const second = await startTracking(location);
  emitPosition();
  expect([first.onFix.mock.calls.length, second.onFix.mock.calls.length]).toEqual([0, 1]);
});

test('stopping the tracking ends the watch and the service', async () => {
  const location = loadLocation();
  await startTracking(location);
  await location.stopTripTracking();
  expect(mockGeolocation.clearWatch).toHaveBeenCalledWith(1000);
  expect(mockService.stopLocationService).toHaveBeenCalled();
});

test('a second tracking does not clear a watch that is still starting', async () => {
  const location = loadLocation();
  await startTracking(location);
  await startTracking(location);
  expect(mockGeolocation.clearWatch).not.toHaveBeenCalled();
});

test('Android restarts a watch that failed while location services were off', async () => {
  await startTracking(loadLocation());
  emitError();
  jest.advanceTimersByTime(5000);
  expect(mockGeolocation.watchPosition).toHaveBeenCalledTimes(2);
});

test('a failed watch is not restarted after the tracking stops', async () => {
  const location = loadLocation();
  await startTracking(location);
  emitError();
  await location.stopTripTracking();
  jest.advanceTimersByTime(5000);
  expect(mockGeolocation.watchPosition).toHaveBeenCalledTimes(1);
});
