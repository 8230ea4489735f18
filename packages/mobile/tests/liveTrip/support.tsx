// Builds a rider's trip and opens its live screen in the whole app.

import { act } from '@testing-library/react-native';

import type { Notification, RiderProgress, RiderTrip } from '../../src/api';
import { buildLocalNotification } from '../../src/services/localNotifications';
import { connectAccountSocket } from '../support/actions';
import type { Routes } from '../support/fakeServer';
import { FakeSocket } from '../support/fakeSocket';
import { buildNotification } from '../support/notifications';
import { advanceTime, renderApp, SERVER_TIME } from '../support/renderApp';

export const TRIP_ID = 7;

function buildProgress(overrides: Partial<RiderProgress> = {}): RiderProgress {
  return {
    status: 'running',
    pickupStatus: 'waiting',
    position: { lat: 33.33, lng: 44.345, updatedAt: SERVER_TIME },
    staleAt: '2027-01-10T04:01:30Z',
    isStale: false,
    isLate: false,
    isPassed: false,
    delayMinutes: 0,
    etaMinutes: 6,
    expectedAt: '2027-01-10T04:06:00Z',
    stopsBefore: 2,
    countdownEndsAt: null,
    serverTime: SERVER_TIME,
    ...overrides,
  };
}

export function buildTrip(progressOverrides: Partial<RiderProgress> = {}): RiderTrip {
  const progress = buildProgress(progressOverrides);
  const destination = { lat: 33.273, lng: 44.377 };
  return {
    id: TRIP_ID,
    lineId: 1,
    lineName: 'المنصور ← جامعة بغداد',
    direction: 'to_dest',
    status: progress.status,
    serviceDate: '2027-01-10',
    plannedStartAt: '2027-01-10T03:50:00Z',
    plannedEndAt: '2027-01-10T05:00:00Z',
    startedAt: '2027-01-10T03:50:00Z',
    finishedAt: null,
    cancelReason: null,
    cancelNote: '',
    destinationName: 'جامعة بغداد',
    destination,
    routePolyline: '',
    driver: { id: 1, displayName: 'حيدر كريم', isVerified: true, phone: '+9647700000002' },
    vehicle: { id: 1, plate: '11 A 24816', model: 'ستاريكس', colour: 'أبيض', seatCount: 11 },
    seatNumber: 4,
    pickupPoint: { lat: 33.315, lng: 44.345 },
    pickupNote: 'أمام الصيدلية',
    pickupAt: '2027-01-10T04:18:00Z',
    dropoffPoint: destination,
    progress,
  };
}

export function buildTripNotification(
  type: Notification['type'],
  payload: Notification['payload'] = {},
): Notification {
  return buildNotification({ id: 1, type, payload: { tripId: TRIP_ID, ...payload } });
}

export async function openLiveTrip(progress: Partial<RiderProgress> = {}, routes: Routes = {}) {
  const app = await renderApp({
    routes: {
      [`GET /trips/${TRIP_ID}`]: buildTrip(progress),
      'POST /notifications/1/read': {},
      ...routes,
    },
  });
  await connectAccountSocket();
  const { data } = buildLocalNotification(buildTripNotification('trip_started'), 'Asia/Baghdad');
  act(() => app.adapters.tapNotification(data));
  await advanceTime(100);
  await advanceTime(100);
  return app;
}

export async function receiveProgress(overrides: Partial<RiderProgress>): Promise<void> {
  const message = { type: 'rider_progress', tripId: TRIP_ID, progress: buildProgress(overrides) };
  act(() => FakeSocket.getLatest(`/ws/trips/${TRIP_ID}`).receive(message));
  await advanceTime(0);
}
