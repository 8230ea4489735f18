// The Emergency screen with its queue, and the staff's alert bar.
import { act, screen } from '@testing-library/react-native';

import { EMERGENCY_POLL_INTERVAL_MS } from '../../src/hooks/useEmergencies';
import { EmergencyScreen } from '../../src/screens/shared/EmergencyScreen';
import { EmergencyAlertBar } from '../../src/screens/staff/EmergencyAlertBar';
import { RETRY_INTERVAL_MS } from '../../src/services/emergencyQueue/EmergencyQueue';
import { connectAccountSocket, pressButton, returnToForeground } from '../support/actions';
import { ErrorResponse } from '../support/fakeServer';
import { advanceTime, buildUser, renderWithProviders, SERVER_TIME } from '../support/renderApp';

function buildEmergency(overrides = {}) {
  const times = { reportedAt: SERVER_TIME, createdAt: SERVER_TIME };
  return { ...times, status: 'open', acknowledgedAt: null, closedAt: null, ...overrides };
}

function renderEmergencyScreen(options = {}) {
  const results = [];
  const routes = {
    'GET /emergencies': () => ({ results: [...results], nextOffset: null }),
    'POST /emergencies': ({ body }) => (results[0] = buildEmergency(body)),
  };
  return renderWithProviders(<EmergencyScreen route={{ params: { tripId: 7 } }} />, {
    routes,
    ...options,
  });
}

async function raiseEmergency() {
  await pressButton('أرسل بلاغ طوارئ');
  await pressButton('نعم، أرسل البلاغ');
}

test('sends the trip and the position after the confirmation', async () => {
  const { server } = await renderEmergencyScreen();

  await raiseEmergency();

  expect(server.listRequests('POST /emergencies')).toMatchObject([
    { body: { tripId: 7, position: { lat: 33.315, lng: 44.345 } } },
  ]);
  expect(screen.getByText('وصل بلاغك')).toBeTruthy();
});

test('says "not sent yet" while the server answers with an error', async () => {
  const { server } = await renderEmergencyScreen();
  server.routes['POST /emergencies'] = new ErrorResponse(400, 'field_invalid');

  await raiseEmergency();
  await advanceTime(3 * RETRY_INTERVAL_MS);

  expect(screen.getByText('لم يُرسل بعد')).toBeTruthy();
});

test('retries as soon as the network returns', async () => {
  const { server, adapters } = await renderEmergencyScreen({ isServerReachable: false });
  act(() => adapters.setConnected(false));
  await raiseEmergency();

  server.isReachable = true;
  act(() => adapters.setConnected(true));
  await advanceTime(50);

  expect(server.listRequests('POST /emergencies')).toHaveLength(1);
});

test('retries as soon as the app returns to the foreground', async () => {
  const { server } = await renderEmergencyScreen({ isServerReachable: false });
  await raiseEmergency();

  server.isReachable = true;
  await returnToForeground();
  await advanceTime(50);

  expect(server.listRequests('POST /emergencies')).toHaveLength(1);
});

test('copies the police number without a server', async () => {
  const { adapters } = await renderEmergencyScreen({ isServerReachable: false });

  await pressButton('نسخ رقم الشرطة');

  expect(adapters.clipboard.copyText).toHaveBeenCalledWith('911');
});

describe('the alert bar', () => {
  const SUMMARY_ROUTE = 'GET /staff/emergencies/summary';

  function renderAlertBar() {
    return renderWithProviders(<EmergencyAlertBar />, {
      user: buildUser({ role: 'staff' }),
      routes: { [SUMMARY_ROUTE]: { openCount: 0, acknowledgedCount: 0, oldestOpen: null } },
    });
  }

  test('finds a report by polling while the socket is down', async () => {
    const { server } = await renderAlertBar();
    const oldestOpen = buildEmergency({ reporter: { fullName: 'مريم جاسم' } });
    server.routes[SUMMARY_ROUTE] = { openCount: 1, acknowledgedCount: 0, oldestOpen };

    await advanceTime(EMERGENCY_POLL_INTERVAL_MS + 50);

    expect(screen.getByText('بلاغ طوارئ لم يُستلم')).toBeTruthy();
  });

  test('does not poll while the socket is connected', async () => {
    const { server } = await renderAlertBar();
    await advanceTime(50);
    await connectAccountSocket();
    await advanceTime(50);
    const requestCount = server.listRequests(SUMMARY_ROUTE).length;

    await advanceTime(2 * EMERGENCY_POLL_INTERVAL_MS);

    expect(server.listRequests(SUMMARY_ROUTE)).toHaveLength(requestCount);
  });
});
