// The requests that a rider's start needs, and what Home draws before their responses.
import { screen } from '@testing-library/react-native';

import { FIRST_CONNECTION_TIMEOUT_MS } from '../../src/config/timeouts';
import { connectAccountSocket } from '../support/actions';
import { buildHome } from '../support/home';
import { advanceTime, renderApp } from '../support/renderApp';

const EMPTY_STATE_TITLE = 'لا اشتراك بعد';

async function startApp(options = {}) {
  const app = await renderApp({ routes: { 'GET /home': buildHome() }, ...options });
  await advanceTime(200);
  return app;
}

async function completeStartup() {
  await connectAccountSocket();
  await advanceTime(5000);
}

async function storeHome(home = buildHome()) {
  const { adapters } = await startApp({ routes: { 'GET /home': home } });
  await completeStartup();
  await advanceTime(2000);
  screen.unmount();
  return adapters;
}

test('a start needs the clock and one request', async () => {
  const { server } = await startApp();

  await completeStartup();

  expect(server.requests.map(request => request.route)).toEqual(['GET /config', 'GET /home']);
});

test("a start with yesterday's cache needs one request too", async () => {
  const { server } = await startApp({
    adapters: await storeHome(buildHome({ today: '2027-01-09' })),
  });

  await completeStartup();

  expect(server.listRequests('GET /home')).toHaveLength(1);
});

test('Home is drawn from the cache before any response', async () => {
  const routes = { 'GET /home': () => new Promise(() => {}) };

  await startApp({ adapters: await storeHome(), routes });

  expect(screen.getByText(EMPTY_STATE_TITLE)).toBeOnTheScreen();
});

test('Home loads when the socket does not connect', async () => {
  await startApp();

  await advanceTime(FIRST_CONNECTION_TIMEOUT_MS);

  expect(await screen.findByText(EMPTY_STATE_TITLE)).toBeOnTheScreen();
});

test('a response that preceded the connection is refetched', async () => {
  const { server } = await startApp();
  await advanceTime(FIRST_CONNECTION_TIMEOUT_MS);

  await completeStartup();

  expect(server.listRequests('GET /home')).toHaveLength(2);
});
