// The reconnecting socket: authentication, heartbeat timeout, backoff and refusals.
import { onlineManager } from '@tanstack/react-query';

import {
  SOCKET_HEARTBEAT_TIMEOUT_MS,
  SOCKET_MAX_RECONNECTION_DELAY_MS,
  SOCKET_RECONNECTION_JITTER_MS,
} from '../../src/config/timeouts';
import { openSocket, type SocketConnection } from '../../src/services/socket';
import { installFakeServer } from '../support/fakeServer';
import { FakeSocket } from '../support/fakeSocket';

const PATH = '/ws/account';
const LONGEST_DELAY_MS = SOCKET_MAX_RECONNECTION_DELAY_MS + SOCKET_RECONNECTION_JITTER_MS;

let connection: SocketConnection;
const handlers = { onMessage: jest.fn(), onConnectionChange: jest.fn(), onRefusal: jest.fn() };

beforeEach(async () => {
  jest.clearAllMocks();
  installFakeServer({});
  connection = openSocket({ path: PATH, token: 'secret', ...handlers });
  await jest.advanceTimersByTimeAsync(1);
  FakeSocket.getLatest(PATH).receive({ type: 'ready' });
});

afterEach(() => connection.close());

test('the token travels in the first message, not in the address', () => {
  const socket = FakeSocket.getLatest(PATH);

  expect(socket.url).toBe('ws://server.test/ws/account');
  expect(socket.sentMessages).toEqual([{ type: 'authenticate', token: 'secret' }]);
});

test('a message is delivered parsed', () => {
  FakeSocket.getLatest(PATH).receive({ type: 'changed', topics: ['trips'] });

  expect(handlers.onMessage).toHaveBeenLastCalledWith({ type: 'changed', topics: ['trips'] });
});

test('an unresponsive socket is replaced after the heartbeat timeout', async () => {
  await jest.advanceTimersByTimeAsync(SOCKET_HEARTBEAT_TIMEOUT_MS + 10);

  expect(FakeSocket.instances).toHaveLength(2);
  expect(handlers.onConnectionChange).toHaveBeenLastCalledWith(false);
});

test('heartbeats keep the socket open', async () => {
  await jest.advanceTimersByTimeAsync(SOCKET_HEARTBEAT_TIMEOUT_MS - 10);
  FakeSocket.getLatest(PATH).receive({ type: 'heartbeat' });
  await jest.advanceTimersByTimeAsync(SOCKET_HEARTBEAT_TIMEOUT_MS - 10);

  expect(FakeSocket.instances).toHaveLength(1);
});

test('the reconnection delay grows up to its maximum', async () => {
  const delaysMs = [];
  for (let failureIndex = 0; failureIndex < 8; failureIndex += 1) {
    const closedAt = Date.now();
    FakeSocket.getLatest(PATH).closeFromServer(1006);
    while (FakeSocket.instances.length === failureIndex + 1) {
      await jest.advanceTimersToNextTimerAsync();
    }
    delaysMs.push(Date.now() - closedAt);
  }

  expect(delaysMs[1]).toBeGreaterThan(delaysMs[0]);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(LONGEST_DELAY_MS);
});

test('the socket reconnects without delay when the network returns', async () => {
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(10);

  expect(FakeSocket.instances).toHaveLength(2);
});

test.each([
  [4401, 'token_invalid'],
  [4403, 'access_ended'],
])('close code %d is final', async (closeCode, refusal) => {
  FakeSocket.getLatest(PATH).closeFromServer(closeCode);
  await jest.advanceTimersByTimeAsync(SOCKET_HEARTBEAT_TIMEOUT_MS * 2);

  expect(handlers.onRefusal).toHaveBeenCalledWith(refusal);
  expect(FakeSocket.instances).toHaveLength(1);
});

test('a message sent while disconnected is reported as dropped', () => {
  FakeSocket.getLatest(PATH).closeFromServer(1006);

  expect(connection.send({ type: 'position' })).toBe(false);
});

test('an unresponsive socket drops messages even while timers are suspended', () => {
  jest.setSystemTime(Date.now() + SOCKET_HEARTBEAT_TIMEOUT_MS);

  expect(connection.send({ type: 'position' })).toBe(false);
});
