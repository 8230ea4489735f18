// What a sign-out leaves on the device, and when it reaches the server.
import { fireEvent, screen } from '@testing-library/react-native';

import { REACHABILITY_PROBE_INTERVAL_MS } from '../../src/config/timeouts';
import { saveSession } from '../../src/services/sessionStore';
import { advanceTime, buildUser, renderApp, TOKEN } from '../support/renderApp';

async function signOut() {
  fireEvent.press(await screen.findByLabelText('حسابي'));
  fireEvent.press(await screen.findByText('تسجيل الخروج'));
  fireEvent.press(await screen.findByText('نعم، سجّل خروجي'));
  await screen.findByText('أرسل الرمز');
}

test('sign-out leaves nothing of the account on the device', async () => {
  const { adapters } = await renderApp({ routes: { 'POST /auth/sign-out': {} } });
  await advanceTime(2000);
  const { id } = buildUser();
  expect(adapters.storedItems.has(`query-cache:${id}`)).toBe(true);

  await signOut();
  await advanceTime(5000);

  expect(await adapters.keychain.getToken()).toBeNull();
  expect(JSON.stringify([...adapters.storedItems.values()])).not.toContain(id);
  expect(adapters.notifications.cancelAll).toHaveBeenCalled();
});

test('sign-out revokes the token on the server', async () => {
  const { server } = await renderApp({ routes: { 'POST /auth/sign-out': {} } });

  await signOut();

  expect(server.listRequests('POST /auth/sign-out')).toMatchObject([
    { authorization: `Token ${TOKEN}`, query: { delaySeconds: '0' } },
  ]);
});

describe('a sign-out without a connection', () => {
  const routes = { 'POST /auth/sign-out': {} };

  async function signOutOffline() {
    const app = await renderApp({ isServerReachable: false, routes });
    await signOut();
    await advanceTime(0);
    return app;
  }

  test('lasts through a restart', async () => {
    const { adapters } = await signOutOffline();
    screen.unmount();

    await renderApp({ user: null, adapters, isServerReachable: false });

    expect(await screen.findByText('أرسل الرمز')).toBeOnTheScreen();
  });

  test('revokes the token when the network returns', async () => {
    const { adapters, server } = await signOutOffline();

    server.isReachable = true;
    await advanceTime(REACHABILITY_PROBE_INTERVAL_MS);

    expect(server.listRequests('POST /auth/sign-out')).toHaveLength(1);
    expect(await adapters.keychain.getToken()).toBeNull();
  });

  test('is sent with its delay at the next start', async () => {
    const { adapters } = await signOutOffline();
    screen.unmount();
    await advanceTime(60_000);

    const { server } = await renderApp({ user: null, adapters, routes });
    await advanceTime(0);

    expect(server.listRequests('POST /auth/sign-out')).toMatchObject([
      { authorization: `Token ${TOKEN}`, query: { delaySeconds: '60' } },
    ]);
  });

  test('keeps the token of a sign-in that happens while it is sent', async () => {
    const { adapters, server } = await signOutOffline();
    server.routes['POST /auth/sign-out'] = () =>
      saveSession(adapters, { token: 'next-token', user: buildUser({ id: 'next-id' }) });

    server.isReachable = true;
    await advanceTime(REACHABILITY_PROBE_INTERVAL_MS);

    expect(await adapters.keychain.getToken()).toBe('next-token');
  });
});
