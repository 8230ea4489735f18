// Delivery guarantees of the persistent emergency queue.
import fc from 'fast-check';

import {
  EmergencyQueue,
  FIRST_FIX_WAIT_MS,
  RETRY_INTERVAL_MS,
} from '../../src/services/emergencyQueue/EmergencyQueue';
import { buildQueueKey } from '../../src/services/emergencyQueue/storedFormat';

const FIX = { lat: 33.315, lng: 44.345, accuracyMeters: 12, timestamp: 0 };
const POSITION = { lat: FIX.lat, lng: FIX.lng };

/** A phone and a server that outlive each run of the app. */
function createEnvironment() {
  const storedValues = new Map();
  const serverReports = new Map();
  const network = { mode: 'online' };
  const storage = {
    getItem: jest.fn(async key => storedValues.get(key) ?? null),
    setItem: jest.fn(async (key, value) => void storedValues.set(key, value)),
    removeItem: jest.fn(async key => void storedValues.delete(key)),
  };
  const location = {
    requestPermission: jest.fn(async () => 'granted'),
    getCurrentFix: jest.fn(async () => FIX),
  };
  const sendReport = jest.fn(async report => {
    if (network.mode === 'offline') throw new Error('Network unreachable.');
    serverReports.set(report.id, report);
    if (network.mode === 'responseLost') throw new Error('Request timed out.');
  });
  async function launchApp(accountId = 'rider-1') {
    const queue = new EmergencyQueue({ accountId, storage, location, sendReport });
    await queue.start();
    return queue;
  }
  return { storedValues, serverReports, network, storage, location, sendReport, launchApp };
}

async function raiseReport(queue, tripId = null) {
  void queue.raiseReport(tripId);
  await jest.advanceTimersByTimeAsync(0);
}

function deferFix(location) {
  let resolveFix;
  location.getCurrentFix.mockReturnValue(new Promise(resolve => (resolveFix = resolve)));
  return async () => {
    resolveFix(FIX);
    await jest.advanceTimersByTimeAsync(0);
  };
}

let environment;

beforeEach(() => {
  jest.useFakeTimers();
  environment = createEnvironment();
});

afterEach(() => jest.clearAllTimers());

const listServerReports = () => [...environment.serverReports.values()];

test('sends a report once, with its trip and position, and empties the queue', async () => {
  await raiseReport(await environment.launchApp(), 7);
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(environment.sendReport).toHaveBeenCalledTimes(1);
  expect(listServerReports()).toMatchObject([{ tripId: 7, position: POSITION }]);
  expect(environment.storedValues.size).toBe(0);
});

test('stores a report before the position is known', async () => {
  deferFix(environment.location);

  await raiseReport(await environment.launchApp());

  expect(JSON.parse(environment.storedValues.get(buildQueueKey('rider-1'))).reports).toHaveLength(
    1,
  );
});

test('delivers a report once after the app was killed while it was queued', async () => {
  environment.network.mode = 'offline';
  await raiseReport(await environment.launchApp());
  jest.clearAllTimers();
  environment.network.mode = 'online';

  await environment.launchApp();

  expect(listServerReports()).toMatchObject([{ position: POSITION }]);
});

test('repeats a report under the same id after the response was lost', async () => {
  environment.network.mode = 'responseLost';
  const queue = await environment.launchApp();
  await raiseReport(queue);
  environment.network.mode = 'online';

  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(environment.sendReport.mock.calls.length).toBeGreaterThan(1);
  expect(listServerReports()).toHaveLength(1);
  expect(queue.store.getReports()).toEqual([]);
});

test('sends a report without a position after 3 s when GPS never answers', async () => {
  deferFix(environment.location);
  await raiseReport(await environment.launchApp());

  await jest.advanceTimersByTimeAsync(FIRST_FIX_WAIT_MS);

  expect(listServerReports()).toMatchObject([{ position: null }]);
});

test('sends a report at once when location permission is denied', async () => {
  environment.location.requestPermission.mockResolvedValue('denied');

  await raiseReport(await environment.launchApp());

  expect(listServerReports()).toMatchObject([{ position: null }]);
});

test('attaches a late fix to the delivered report', async () => {
  const resolveFix = deferFix(environment.location);
  await raiseReport(await environment.launchApp());
  await jest.advanceTimersByTimeAsync(FIRST_FIX_WAIT_MS);

  await resolveFix();

  expect(listServerReports()).toMatchObject([{ position: POSITION, isDelivered: true }]);
});

test('sends a fix that arrives while the report is in flight', async () => {
  const resolveFix = deferFix(environment.location);
  let resolveRequest;
  environment.sendReport.mockReturnValueOnce(new Promise(resolve => (resolveRequest = resolve)));
  await raiseReport(await environment.launchApp());
  await jest.advanceTimersByTimeAsync(FIRST_FIX_WAIT_MS);

  await resolveFix();
  resolveRequest();
  await jest.advanceTimersByTimeAsync(0);

  expect(listServerReports()).toMatchObject([{ position: POSITION }]);
});

test("keeps a report for its own account's next sign-in", async () => {
  environment.network.mode = 'offline';
  const firstQueue = await environment.launchApp('rider-1');
  await raiseReport(firstQueue);
  firstQueue.stop();
  environment.network.mode = 'online';

  await environment.launchApp('rider-2');
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
  expect(listServerReports()).toEqual([]);

  await environment.launchApp('rider-1');
  expect(listServerReports()).toHaveLength(1);
});

test('delivers a report from memory when the storage is full', async () => {
  environment.storage.setItem.mockRejectedValue(new Error('Disk full.'));

  await raiseReport(await environment.launchApp());

  expect(listServerReports()).toHaveLength(1);
});

test('does not overwrite stored reports after a failed read', async () => {
  environment.network.mode = 'offline';
  await raiseReport(await environment.launchApp());
  jest.clearAllTimers();
  environment.storage.getItem.mockRejectedValue(new Error('Database locked.'));
  await raiseReport(await environment.launchApp());

  environment.storage.getItem.mockImplementation(async key => environment.storedValues.get(key));
  environment.network.mode = 'online';
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(listServerReports()).toHaveLength(2);
});

test('reads version 1 of the stored format', async () => {
  environment.storedValues.set(
    'emergencyQueue.rider-1',
    '{"version":1,"reports":[{"id":"0b9c1f0e-3c55-4b0e-9d57-6a1f4f0c2d11",' +
      '"reportedAt":"2027-01-10T04:00:00.000Z","tripId":3,"position":{"lat":33.3,"lng":44.3},' +
      '"accuracyMeters":8,"isDelivered":false}]}',
  );

  await environment.launchApp();

  expect(listServerReports()).toMatchObject([{ tripId: 3, position: { lat: 33.3, lng: 44.3 } }]);
});

test('keeps a copy of an unreadable stored value', async () => {
  environment.storedValues.set(buildQueueKey('rider-1'), '{"version":');

  await raiseReport(await environment.launchApp());

  expect([...environment.storedValues.values()]).toEqual(['{"version":']);
});

test('delivers every report once after any sequence of faults and restarts', async () => {
  const steps = ['raise', 'restart', 'retry', 'online', 'offline', 'responseLost'];
  await fc.assert(
    fc.asyncProperty(fc.array(fc.constantFrom(...steps), { maxLength: 20 }), async sequence => {
      environment = createEnvironment();
      let queue = await environment.launchApp();
      for (const step of [...sequence, 'online', 'retry']) {
        if (step === 'raise') await raiseReport(queue);
        else if (step === 'retry') await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
        else if (step === 'restart') {
          jest.clearAllTimers();
          queue = await environment.launchApp();
        } else environment.network.mode = step;
      }
      queue.stop();

      expect(listServerReports()).toHaveLength(sequence.filter(step => step === 'raise').length);
      expect(environment.storedValues.size).toBe(0);
    }),
    { seed: 1, numRuns: 100 },
  );
});
