// Which refetches the account socket's change messages cause, and how often.
import { screen } from '@testing-library/react-native';

import { TOPIC_REFETCH_INTERVAL_MS } from '../../src/config/timeouts';
import { useEmergencySummary } from '../../src/hooks/useEmergencies';
import { useHome } from '../../src/hooks/useHome';
import { useRequestCounts } from '../../src/hooks/useRequestReview';
import { AppText } from '../../src/components/ui';
import { connectAccountSocket, receiveAccountMessage } from '../support/actions';
import { buildHome } from '../support/home';
import { advanceTime, renderWithProviders } from '../support/renderApp';

const COUNTS_ROUTE = 'GET /staff/requests/counts';
const SUMMARY_ROUTE = 'GET /staff/emergencies/summary';

function Counts() {
  useEmergencySummary();
  useHome();
  return <AppText>{`count ${useRequestCounts().data?.submittedCount}`}</AppText>;
}

function receiveChange(...topics: string[]) {
  receiveAccountMessage({ type: 'changed', topics });
}

function respondAfter(delayMs: number, submittedCount: number) {
  return () => new Promise(resolve => setTimeout(resolve, delayMs, { submittedCount }));
}

async function renderConnectedCounts(countsResponse: object = { submittedCount: 0 }) {
  const { server } = await renderWithProviders(<Counts />, {
    routes: { [COUNTS_ROUTE]: countsResponse, [SUMMARY_ROUTE]: {}, 'GET /home': buildHome() },
  });
  await connectAccountSocket();
  await advanceTime(1000);
  server.requests.length = 0;
  return server;
}

async function streamChanges(topic: string, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 50) {
    receiveChange(topic);
    await advanceTime(50);
  }
}

test.each([
  ['requests', 1],
  ['fleet', 0],
])('a burst of changes to the topic %s causes %d refetch', async (topic, refetchCount) => {
  const server = await renderConnectedCounts();

  receiveChange(topic);
  receiveChange(topic);
  await advanceTime(TOPIC_REFETCH_INTERVAL_MS * 2);

  expect(server.listRequests(COUNTS_ROUTE)).toHaveLength(refetchCount);
});

test('a change to several topics of one query causes one request', async () => {
  const server = await renderConnectedCounts();

  receiveChange('trips', 'schedule', 'subscriptions');
  await advanceTime(TOPIC_REFETCH_INTERVAL_MS * 2);

  expect(server.listRequests('GET /home')).toHaveLength(1);
});

test('20 changes a second cause one refetch per interval', async () => {
  const server = await renderConnectedCounts();

  await streamChanges('requests', TOPIC_REFETCH_INTERVAL_MS * 5);

  expect(server.listRequests(COUNTS_ROUTE)).toHaveLength(5);
});

test('the last change of a stream is refetched', async () => {
  const server = await renderConnectedCounts();
  await streamChanges('requests', 500);

  server.routes[COUNTS_ROUTE] = { submittedCount: 1 };
  await advanceTime(TOPIC_REFETCH_INTERVAL_MS);

  expect(screen.getByText('count 1')).toBeOnTheScreen();
});

test('a slow response arrives during a stream of changes', async () => {
  const server = await renderConnectedCounts();
  server.routes[COUNTS_ROUTE] = respondAfter(TOPIC_REFETCH_INTERVAL_MS * 2, 1);

  await streamChanges('requests', TOPIC_REFETCH_INTERVAL_MS * 3);

  expect(screen.getByText('count 1')).toBeOnTheScreen();
});

test('a throttled topic does not delay an emergency', async () => {
  const server = await renderConnectedCounts();
  await streamChanges('requests', 500);

  receiveChange('emergencies');
  await advanceTime(150);

  expect(server.listRequests(SUMMARY_ROUTE)).toHaveLength(1);
});

test("a change during a query's first request is not lost", async () => {
  const server = await renderConnectedCounts(respondAfter(3000, 0));

  server.routes[COUNTS_ROUTE] = { submittedCount: 1 };
  receiveChange('requests');
  await advanceTime(5000);

  expect(screen.getByText('count 1')).toBeOnTheScreen();
});
