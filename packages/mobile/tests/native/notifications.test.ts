// The notification adapter's taps, text escaping and foreground service.
import notifeeModule, { EventType } from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import {
  notifications,
  registerNotificationHandlers,
  startLocationService,
  stopLocationService,
} from '../../src/native/notifications';
import { buildLocalNotification } from '../../src/services/localNotifications';
import { buildNotification } from '../support/notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'));

const notifee = jest.mocked(notifeeModule);
const DATA = { notificationId: '7' };

function emitBackgroundEvent(type: EventType, id = '7') {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall!;
  return handleEvent({ type, detail: { notification: { id, data: DATA } } });
}

function recordTaps() {
  const listener = jest.fn();
  unsubscribe = notifications.subscribeToTaps(listener);
  return listener;
}

let unsubscribe = () => {};

beforeEach(() => registerNotificationHandlers());
afterEach(() => {
  unsubscribe();
  jest.restoreAllMocks();
});

test('a tap in the background reaches the subscriber', async () => {
  const listener = recordTaps();
  await emitBackgroundEvent(EventType.PRESS);
  expect(listener).toHaveBeenCalledWith(DATA);
});

test('a dismissal is not a tap', async () => {
  const listener = recordTaps();
  await emitBackgroundEvent(EventType.DISMISSED);
  expect(listener).not.toHaveBeenCalled();
});

test('a tap on the tracking notification opens no target', async () => {
  const listener = recordTaps();
  await emitBackgroundEvent(EventType.PRESS, 'trip_tracking');
  expect(listener).not.toHaveBeenCalled();
});

test('a tap before the app subscribes is the initial tap, once', async () => {
  await emitBackgroundEvent(EventType.PRESS);
  expect([await notifications.getInitialTap(), await notifications.getInitialTap()]).toEqual([
    DATA,
    null,
  ]);
});

test('Android reads the initial tap from the launch intent', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: { id: '7', data: DATA },
    pressAction: { id: 'default' },
  });
  expect(await notifications.getInitialTap()).toEqual(DATA);
});

test('Android delivers the launch intent once', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const initial = { notification: { id: '8', data: DATA }, pressAction: { id: 'default' } };
  notifee.getInitialNotification.mockResolvedValueOnce(initial).mockResolvedValueOnce(initial);
  await notifications.getInitialTap();
  expect(await notifications.getInitialTap()).toBeNull();
});

test.each([
  ['active', 'general', false],
  ['background', 'trip', true],
] as const)(
  'in app state %s, an arrival uses channel %s with iOS banner=%s',
  async (currentState, channelId, banner) => {
    Object.assign(AppState, { currentState });
    const arrival = buildNotification({ type: 'driver_arrived' });
    await notifications.display(buildLocalNotification(arrival, 'Asia/Baghdad'));
    expect(notifee.displayNotification.mock.lastCall![0]).toMatchObject({
      android: { channelId },
      ios: { sound: 'default', foregroundPresentationOptions: { banner } },
    });
  },
);

test("a user's text is not rendered as HTML on Android", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await notifications.display({
    id: '7',
    channelId: 'general',
    title: 'A',
    body: '<b>&',
    data: DATA,
  });
  expect(notifee.displayNotification.mock.lastCall![0].body).toBe('&lt;b>&amp;');
});

test('the service task runs until the service is stopped', async () => {
  await startLocationService({ title: 'A', body: 'B' });
  const [runTask] = notifee.registerForegroundService.mock.lastCall!;
  const onFinish = jest.fn();
  const task = runTask({}).then(onFinish);
  await Promise.resolve();
  expect(onFinish).not.toHaveBeenCalled();
  await stopLocationService();
  await task;
  expect(onFinish).toHaveBeenCalled();
});
