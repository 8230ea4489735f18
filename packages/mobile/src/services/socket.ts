// An authenticated WebSocket that reconnects with backoff and jitter, and when heartbeats stop.
import './messageEventPolyfill';

import { onlineManager } from '@tanstack/react-query';
import ReconnectingWebSocket from 'partysocket/ws';

import type { SocketMessage } from '../api';
import {
  REQUEST_TIMEOUT_MS,
  SOCKET_HEARTBEAT_TIMEOUT_MS,
  SOCKET_MAX_RECONNECTION_DELAY_MS,
  SOCKET_MIN_RECONNECTION_DELAY_MS,
  SOCKET_RECONNECTION_JITTER_MS,
} from '../config/timeouts';
import { buildServerUrl } from './httpClient';

export type SocketRefusal = 'token_invalid' | 'access_ended';

/** The close codes after which the server will not accept this socket again. */
const REFUSALS_BY_CLOSE_CODE: Partial<Record<number, SocketRefusal>> = {
  4401: 'token_invalid',
  4403: 'access_ended',
};

interface SocketOptions {
  path: string;
  token: string;
  onMessage: (message: SocketMessage) => void;
  /** A socket counts as connected from the server's first message, which follows authentication. */
  onConnectionChange: (isConnected: boolean) => void;
  onRefusal: (refusal: SocketRefusal) => void;
}

export interface SocketConnection {
  /** Returns false, and drops the message, while the socket is disconnected or unresponsive. */
  send(message: object): boolean;
  close(): void;
}

export function openSocket(options: SocketOptions): SocketConnection {
  const jitterMs = Math.random() * SOCKET_RECONNECTION_JITTER_MS;
  const socket = new ReconnectingWebSocket(
    buildServerUrl(options.path).replace(/^http/, 'ws'),
    null,
    {
      connectionTimeout: REQUEST_TIMEOUT_MS,
      minReconnectionDelay: SOCKET_MIN_RECONNECTION_DELAY_MS + jitterMs,
      maxReconnectionDelay: SOCKET_MAX_RECONNECTION_DELAY_MS + jitterMs,
      reconnectionDelayGrowFactor: 1.5,
      maxEnqueuedMessages: 0,
      shouldReconnectOnClose: event => REFUSALS_BY_CLOSE_CODE[event.code] === undefined,
    },
  );
  let isConnected = false;
  let lastMessageAt = 0;
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;

  function setConnected(value: boolean): void {
    if (isConnected !== value) {
      isConnected = value;
      options.onConnectionChange(value);
    }
  }

  function restartHeartbeatTimer(): void {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => socket.reconnect(), SOCKET_HEARTBEAT_TIMEOUT_MS);
  }

  socket.onopen = () => {
    socket.send(JSON.stringify({ type: 'authenticate', token: options.token }));
    restartHeartbeatTimer();
  };
  socket.onmessage = event => {
    lastMessageAt = Date.now();
    restartHeartbeatTimer();
    setConnected(true);
    options.onMessage(JSON.parse(event.data) as SocketMessage);
  };
  socket.onclose = event => {
    clearTimeout(heartbeatTimer);
    setConnected(false);
    const refusal = REFUSALS_BY_CLOSE_CODE[event.code];
    if (refusal) {
      options.onRefusal(refusal);
    }
  };

  // After an outage the old connection may be half open, so it is replaced without waiting.
  const unsubscribeFromOnlineState = onlineManager.subscribe(isOnline => {
    if (isOnline && socket.shouldReconnect) {
      socket.reconnect();
    }
  });

  // Android may suspend timers in the background, so `send` cannot rely on `heartbeatTimer`.
  const isResponsive = () => Date.now() - lastMessageAt < SOCKET_HEARTBEAT_TIMEOUT_MS;

  return {
    send: message => isConnected && isResponsive() && socket.send(JSON.stringify(message)),
    close: () => {
      unsubscribeFromOnlineState();
      socket.close();
      clearTimeout(heartbeatTimer);
    },
  };
}
