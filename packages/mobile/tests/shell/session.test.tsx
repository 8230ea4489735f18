// Restoring a session, and its revocation by the server.
import { act, screen } from '@testing-library/react-native';

import { createFakeAdapters } from '../support/fakeAdapters';
import { ErrorResponse } from '../support/fakeServer';
import { FakeSocket } from '../support/fakeSocket';
import { advanceTime, buildUser, renderApp, TOKEN } from '../support/renderApp';

const REVOKED_EXPLANATION = /انتهت جلستك على هذا الهاتف/;

test('a stored token authorizes the first request', async () => {
  const { server } = await renderApp();
  await advanceTime(1000);
  await advanceTime(0);

  expect(server.listRequests('GET /home')[0].authorization).toBe(`Token ${TOKEN}`);
});

test.each([
  ['rider', 'جدولي'],
  ['staff', 'الطوارئ'],
  ['driver', 'اليوم'],
])('a %s gets the tabs of that role', async (role, tabLabel) => {
  await renderApp({ user: buildUser({ role }) });

  expect(await screen.findByLabelText(tabLabel)).toBeOnTheScreen();
});

test('a token that outlived an uninstall does not sign anyone in', async () => {
  const adapters = createFakeAdapters();
  await adapters.keychain.setToken(TOKEN);

  await renderApp({ user: null, adapters });

  expect(await screen.findByText('أرسل الرمز')).toBeOnTheScreen();
});

test('a 401 response leads to sign-in with an explanation', async () => {
  await renderApp({ routes: { 'GET /home': new ErrorResponse(401, 'not_authenticated') } });
  await advanceTime(1000);

  expect(await screen.findByText(REVOKED_EXPLANATION)).toBeOnTheScreen();
});

test('a socket closed for an invalid token leads to sign-in with an explanation', async () => {
  await renderApp();
  await advanceTime(10);

  act(() => FakeSocket.getLatest('/ws/account').closeFromServer(4401));

  expect(await screen.findByText(REVOKED_EXPLANATION)).toBeOnTheScreen();
});
