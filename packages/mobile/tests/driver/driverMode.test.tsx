// Starting a trip, sending its positions and marking its riders, through the whole app.
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import type { DriverTrip } from '../../src/api';
import { t } from '../../src/strings';
import { pressButton } from '../support/actions';
import { createFakeAdapters, type FakeAdapters } from '../support/fakeAdapters';
import { ErrorResponse } from '../support/fakeServer';
import { FakeSocket } from '../support/fakeSocket';
import { advanceTime, buildUser, renderApp, SERVER_TIME } from '../support/renderApp';
import { buildPickups, buildTrip } from './builders';

const TRIPS_ROUTE = 'GET /driver/trips';
const START_ROUTE = 'POST /driver/trips/1/start';
const POSITION_ROUTE = 'POST /driver/trips/1/positions';

async function renderDriverApp(trip: DriverTrip, adapters = createFakeAdapters()) {
  const app = await renderApp({
    user: buildUser({ role: 'driver' }),
    adapters,
    routes: { [TRIPS_ROUTE]: { today: [trip], tomorrow: [] }, [POSITION_ROUTE]: {} },
  });
  // First the trips load, then the running trip's socket opens.
  await advanceTime(100);
  await advanceTime(100);
  return app;
}

async function emitFix({ location }: FakeAdapters, ageMs = 0) {
  const [{ onFix }] = location.startTripTracking.mock.lastCall;
  await act(async () =>
    onFix({ lat: 33.3, lng: 44.4, accuracyMeters: 7, timestamp: Date.now() - ageMs }),
  );
}

function connectTripSocket() {
  const socket = FakeSocket.getLatest('/ws/trips/1');
  act(() => socket.receive({ type: 'trip_progress', tripId: 1, progress: buildTrip().progress }));
  return socket;
}

function createDeniedAdapters() {
  const adapters = createFakeAdapters();
  adapters.location.requestPermission.mockResolvedValue('denied');
  return adapters;
}

test('a scheduled trip is not tracked', async () => {
  const { adapters } = await renderDriverApp(buildTrip({ status: 'scheduled' }));
  expect(adapters.location.startTripTracking).not.toHaveBeenCalled();
});

test('a trip does not start without the location permission', async () => {
  const { server } = await renderDriverApp(
    buildTrip({ status: 'scheduled' }),
    createDeniedAdapters(),
  );
  await pressButton(t('driver.trip.start'));
  expect(server.listRequests(START_ROUTE)).toEqual([]);
});

test('a running trip sends each fix over its socket', async () => {
  const { adapters } = await renderDriverApp(buildTrip());
  const socket = connectTripSocket();
  await emitFix(adapters);
  expect(socket.sentMessages.at(-1)).toMatchObject({
    type: 'position',
    tripId: 1,
    lat: 33.3,
    lng: 44.4,
    accuracy: 7,
  });
});

test('a fix goes by HTTP while the socket is down', async () => {
  const { adapters, server } = await renderDriverApp(buildTrip());
  await emitFix(adapters);
  expect(server.listRequests(POSITION_ROUTE)).toMatchObject([{ body: { lat: 33.3, lng: 44.4 } }]);
});

test("a fix is dated by the server's clock", async () => {
  jest.setSystemTime(new Date('2020-01-01'));
  const { adapters, server } = await renderDriverApp(buildTrip());
  await emitFix(adapters, 2000);
  const { recordedAt } = server.listRequests(POSITION_ROUTE)[0].body as { recordedAt: string };
  expect((Date.parse(SERVER_TIME) - Date.parse(recordedAt)) / 1000).toBeCloseTo(2, 0);
});

test('tracking stops when the server closes the socket of a reassigned trip', async () => {
  const { adapters, server } = await renderDriverApp(buildTrip());
  const socket = connectTripSocket();
  server.routes[TRIPS_ROUTE] = { today: [], tomorrow: [] };
  act(() => socket.closeFromServer(4403));
  await advanceTime(100);
  expect(adapters.location.stopTripTracking).toHaveBeenCalled();
});

test('tracking stops when a position sent by HTTP is refused', async () => {
  const { adapters, server } = await renderDriverApp(buildTrip());
  server.routes[TRIPS_ROUTE] = { today: [buildTrip({ status: 'cancelled' })], tomorrow: [] };
  server.routes[POSITION_ROUTE] = new ErrorResponse(409, 'trip_not_running');
  await emitFix(adapters);
  await advanceTime(100);
  expect(adapters.location.stopTripTracking).toHaveBeenCalled();
});

test('tracking begins on return from the settings with the permission', async () => {
  const { adapters } = await renderDriverApp(buildTrip(), createDeniedAdapters());
  expect(adapters.location.startTripTracking).not.toHaveBeenCalled();
  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  await act(async () => onChange('active'));
  expect(adapters.location.startTripTracking).toHaveBeenCalled();
});

test('the status turns to a weak signal when no position is delivered', async () => {
  await renderDriverApp(buildTrip());
  expect(screen.getByText(t('driver.tracking.sending'))).toBeOnTheScreen();
  await advanceTime(26_000);
  expect(screen.getByText(t('driver.tracking.searching'))).toBeOnTheScreen();
});

test("no-show becomes available at the server's deadline", async () => {
  await renderDriverApp(buildTrip({ pickups: buildPickups('arrived') }));
  const getButton = () => screen.getByRole('button', { name: t('driver.actions.no_show') });
  expect(getButton()).toBeDisabled();
  jest.setSystemTime(Date.now() + 180_000);
  await advanceTime(1000);
  expect(getButton()).toBeEnabled();
});

test('a double tap on Arrived does not mark the rider as boarded', async () => {
  const { server } = await renderDriverApp(buildTrip());
  const markRoute = 'POST /driver/trips/1/pickups/rider-0';
  const arrivedTrip = buildTrip({ pickups: buildPickups('arrived', 'waiting') });
  Object.assign(server.routes, {
    [markRoute]: arrivedTrip,
    [TRIPS_ROUTE]: { today: [arrivedTrip], tomorrow: [] },
  });
  await pressButton(t('driver.actions.arrived'));
  await pressButton(t('driver.actions.boarded'));
  expect(server.listRequests(markRoute)).toMatchObject([{ body: { kind: 'arrived' } }]);
});

test('the map stops following the vehicle after a pan', async () => {
  const { adapters } = await renderDriverApp(buildTrip());
  const getMapProps = () => (adapters.Map as jest.Mock).mock.lastCall[0];
  const { camera } = getMapProps();
  act(() => getMapProps().onCenterChange({ lat: 33, lng: 44 }));
  await emitFix(adapters);
  expect(getMapProps().camera).toEqual(camera);
});
