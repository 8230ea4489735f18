// The cache, the offline banner, blocked writes and refetching, seen through one list and one form.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { AppText } from '../../src/components/ui';
import { REACHABILITY_PROBE_INTERVAL_MS } from '../../src/config/timeouts';
import { usePaymentTerms } from '../../src/hooks/usePayments';
import { EditProfileScreen } from '../../src/screens/shared/EditProfileScreen';
import { NotificationsScreen } from '../../src/screens/shared/NotificationsScreen';
import { MAX_CACHE_LENGTH, serializeCache } from '../../src/services/queryPersistence';
import { buildNotification } from '../support/notifications';
import { advanceTime, buildUser, renderWithProviders, TOKEN } from '../support/renderApp';

const BANNER = /أنت غير متصل/;
const PERSIST_DELAY_MS = 2000;
const navigation = { goBack: jest.fn() };

function buildPage(text: string) {
  return { results: [buildNotification({ payload: { text } })], nextOffset: null };
}

function renderList(options = {}) {
  return renderWithProviders(<NotificationsScreen navigation={navigation} />, {
    routes: { 'GET /notifications': buildPage('الأول') },
    ...options,
  });
}

async function renderCachedList() {
  const app = await renderList();
  await screen.findByText('الأول');
  await advanceTime(PERSIST_DELAY_MS);
  return app;
}

async function restartOffline(options) {
  screen.unmount();
  await advanceTime(60_000);
  const app = await renderList({ isServerReachable: false, ...options });
  await screen.findByText(BANNER);
  await advanceTime(PERSIST_DELAY_MS);
  return app;
}

test('cached data is shown under the banner after two restarts without a connection', async () => {
  const { adapters } = await renderCachedList();

  await restartOffline({ adapters });
  await restartOffline({ adapters });

  expect(screen.getByText('الأول')).toBeOnTheScreen();
});

test('a failed refetch does not write the token into storage', async () => {
  const { adapters } = await renderCachedList();

  await restartOffline({ adapters });

  expect(JSON.stringify([...adapters.storedItems.values()])).not.toContain(TOKEN);
});

test('an oversized cache keeps its newest responses', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
  const queries = [1, 3, 2].map(dataUpdatedAt => ({ state: { data, dataUpdatedAt } }));

  const { clientState } = JSON.parse(serializeCache({ clientState: { queries } }));

  expect(clientState.queries.map(query => query.state.dataUpdatedAt)).toEqual([3, 2]);
});

test("another account never sees the first account's cache", async () => {
  const { adapters } = await renderCachedList();

  await restartOffline({ adapters, user: buildUser({ id: 'another-id' }) });

  expect(screen.queryByText('الأول')).toBeNull();
});

test('a screen without cached data shows the offline state', async () => {
  await renderList({ isServerReachable: false });

  expect(await screen.findByText(/سنحدّث الصفحة فور عودته/)).toBeOnTheScreen();
});

test('the probe notices that the server is back, and the screen refreshes', async () => {
  const { server } = await renderList({ isServerReachable: false });
  await screen.findByText(BANNER);

  server.isReachable = true;
  await advanceTime(REACHABILITY_PROBE_INTERVAL_MS);

  expect(await screen.findByText('الأول')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER)).toBeNull();
});

test('one failing endpoint causes neither the banner nor a refetch loop', async () => {
  const failRequest = () => Promise.reject(new AxiosError('Network Error'));
  const { server } = await renderList({ routes: { 'GET /notifications': failRequest } });

  await screen.findByText('أعد المحاولة');
  await advanceTime(REACHABILITY_PROBE_INTERVAL_MS * 3);

  expect(screen.queryByText(BANNER)).toBeNull();
  expect(server.listRequests('GET /notifications')).toHaveLength(1);
});

test('fresh data is refetched too when the network returns', async () => {
  const { adapters, server } = await renderCachedList();
  act(() => adapters.setConnected(false));
  server.routes['GET /notifications'] = buildPage('الثاني');

  act(() => adapters.setConnected(true));

  expect(await screen.findByText('الثاني')).toBeOnTheScreen();
});

test('payment terms are not stored for a later visit', async () => {
  function Terms() {
    return <AppText>{usePaymentTerms(1).data?.lineName}</AppText>;
  }
  const { adapters } = await renderWithProviders(<Terms />, {
    routes: { 'PUT /requests/1/pending-subscription': { lineName: 'المنصور' } },
  });
  await screen.findByText('المنصور');

  await advanceTime(PERSIST_DELAY_MS);

  expect(JSON.stringify([...adapters.storedItems.values()])).not.toContain('المنصور');
});

test('a write without a network is blocked and the form keeps its input', async () => {
  const { adapters, server } = await renderWithProviders(
    <EditProfileScreen navigation={navigation} />,
  );
  fireEvent.changeText(await screen.findByDisplayValue('زهراء علي'), 'زهراء حسن');
  act(() => adapters.setConnected(false));

  fireEvent.press(screen.getByText('حفظ'));

  expect(await screen.findByText('لا يوجد اتصال')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('زهراء حسن')).toBeOnTheScreen();
  expect(server.listRequests('PUT /me')).toEqual([]);
});
