// When the near and arrived banner appears and disappears.

import { fireEvent, screen } from '@testing-library/react-native';

import type { Notification } from '../../src/api';
import { receiveAccountMessage } from '../support/actions';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildTripNotification, buildTrip, openLiveTrip, TRIP_ID } from './support';

const TRIP_ROUTE = `GET /trips/${TRIP_ID}`;
const NEAR = buildTripNotification('driver_near', { etaMinutes: 3 });
const ARRIVED = buildTripNotification('driver_arrived', { deadline: '2027-01-10T04:03:00Z' });

async function deliverMessage(message: object): Promise<void> {
  receiveAccountMessage(message);
  await advanceTime(500);
}

async function renderBanner(notification: Notification) {
  const app = await renderApp({ routes: { [TRIP_ROUTE]: buildTrip() } });
  await advanceTime(100);
  await deliverMessage({ type: 'notification', notification });
  return app;
}

test('the near banner carries the ETA', async () => {
  await renderBanner(NEAR);
  expect(screen.getByText(/يصل خلال 3 دقائق/)).toBeOnTheScreen();
});

test('the near banner leaves after 15 s', async () => {
  await renderBanner(NEAR);
  await advanceTime(15_000);
  expect(screen.queryByText('سائقك قريب')).toBeNull();
});

test('the arrived banner stays during the countdown', async () => {
  await renderBanner(ARRIVED);
  await advanceTime(20_000);
  expect(screen.getByText('2:40')).toBeOnTheScreen();
});

test('the arrived banner leaves when the rider boards', async () => {
  const { server } = await renderBanner(ARRIVED);
  server.routes[TRIP_ROUTE] = buildTrip({ pickupStatus: 'boarded' });
  await deliverMessage({ type: 'changed', topics: ['trips'] });
  expect(screen.queryByText('وصل سائقك')).toBeNull();
});

test('a press opens the live trip', async () => {
  await renderBanner(NEAR);
  fireEvent.press(screen.getByText('سائقك قريب'));
  await advanceTime(100);
  expect(screen.getByText('حيدر كريم')).toBeOnTheScreen();
});

test('the banner does not cover the live trip', async () => {
  await openLiveTrip();
  await deliverMessage({ type: 'notification', notification: NEAR });
  expect(screen.queryByText('سائقك قريب')).toBeNull();
});
