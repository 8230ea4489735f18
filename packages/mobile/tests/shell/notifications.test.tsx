// Notifications: local display, the push token, paging and taps.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { NotificationsScreen } from '../../src/screens/shared/NotificationsScreen';
import { connectAccountSocket, receiveAccountMessage } from '../support/actions';
import { createFakeAdapters } from '../support/fakeAdapters';
import { buildNotification } from '../support/notifications';
import { renderApp, renderWithProviders } from '../support/renderApp';

async function renderConnectedApp(options = {}) {
  const app = await renderApp(options);
  await connectAccountSocket();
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

test('socket and remote messages are displayed alike, under one id', async () => {
  const { adapters } = await renderConnectedApp();
  const notification = buildNotification({ type: 'emergency_acknowledged', payload: {} });

  receiveAccountMessage({ type: 'notification', notification });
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
