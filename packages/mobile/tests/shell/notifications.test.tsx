// Notifications: their text, local display, the push token, paging and taps.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { buildNotificationText } from '../../src/helpers/notificationText';
import { isolateLeftToRight } from '../../src/helpers/text';
import { NotificationsScreen } from '../../src/screens/shared/NotificationsScreen';
import { notificationsStrings } from '../../src/strings/notifications';
import { createFakeAdapters } from '../support/fakeAdapters';
import { FakeSocket } from '../support/fakeSocket';
import { buildNotification } from '../support/notifications';
import { advanceTime, renderApp, renderWithProviders } from '../support/renderApp';

const TIME_ZONE = 'Asia/Baghdad';

async function renderConnectedApp(options = {}) {
  const app = await renderApp(options);
  await advanceTime(10);
  act(() => FakeSocket.getLatest('/ws/account').receive({ type: 'ready' }));
  await advanceTime(10);
  return app;
}

async function launchByTap(notification) {
  const adapters = createFakeAdapters();
  adapters.notifications.getInitialTap.mockResolvedValue({
    notification: JSON.stringify(notification),
  });
  return renderApp({
    adapters,
    routes: { 'GET /notifications': { results: [], nextOffset: null } },
  });
}

test.each(Object.keys(notificationsStrings.types))('%s is Arabic even without a payload', type => {
  const text = buildNotificationText({ type, payload: {} }, TIME_ZONE);

  expect(Object.values(text).join('')).not.toMatch(/[a-z{}]/i);
});

test('a plate is isolated inside the Arabic text', () => {
  const { details } = buildNotificationText(
    { type: 'trip_substituted', payload: { plate: '11 A 12345' } },
    TIME_ZONE,
  );

  expect(details).toBe(`اللوحة ${isolateLeftToRight('11 A 12345')}`);
});

test('a deadline is written in city time', () => {
  const { details } = buildNotificationText(
    { type: 'hold_expiring', payload: { deadline: '2027-01-12T22:05:00Z' } },
    TIME_ZONE,
  );

  expect(details).toBe('محجوز حتى الأربعاء 13 كانون الثاني 1:05 ص');
});

test("an arrival's deadline is not described as a seat hold", () => {
  const payload = { deadline: '2027-01-10T04:21:00Z' };

  expect(buildNotificationText({ type: 'driver_arrived', payload }, TIME_ZONE).details).toBe('');
});

test('socket and remote messages are displayed alike, under one id', async () => {
  const { adapters } = await renderConnectedApp();
  const notification = buildNotification({ type: 'emergency_acknowledged', payload: {} });

  act(() => FakeSocket.getLatest('/ws/account').receive({ type: 'notification', notification }));
  act(() => adapters.receiveRemoteMessage({ notification: JSON.stringify(notification) }));

  const [[fromSocket], [fromRemote]] = adapters.notifications.display.mock.calls;
  expect(fromSocket).toMatchObject({ id: '7', channelId: 'emergency' });
  expect(fromRemote).toEqual(fromSocket);
});

test("the adapter's push token is registered", async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.getPushToken.mockResolvedValue('vendor-token');

  const { server } = await renderConnectedApp({ adapters });

  expect(server.listRequests('PUT /me/push-token')).toMatchObject([
    { body: { pushToken: 'vendor-token' } },
  ]);
});

test('a tap that launched the app opens its target and marks it read', async () => {
  const { server } = await launchByTap(buildNotification({ type: 'line_closure' }));

  expect(await screen.findByRole('heading', { name: 'جدولي' })).toBeOnTheScreen();
  expect(server.listRequests('POST /notifications/7/read')).toHaveLength(1);
});

test("a target outside the role's screens opens the list instead", async () => {
  await launchByTap(buildNotification({ type: 'refund_required' }));

  expect(await screen.findByText('لا إشعارات بعد')).toBeOnTheScreen();
});

test('the list loads its next page from the offset that the server named', async () => {
  const getPage = ({ query: { offset } }) => ({
    results: [buildNotification({ id: Number(offset), payload: { text: `offset ${offset}` } })],
    nextOffset: offset === '0' ? 20 : null,
  });
  await renderWithProviders(<NotificationsScreen navigation={{}} />, {
    routes: { 'GET /notifications': getPage },
  });
  await screen.findByText('offset 0');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('offset 20')).toBeOnTheScreen();
});
