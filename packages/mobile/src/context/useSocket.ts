// Keeps a socket of the signed-in account open while the calling component is mounted.
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { SocketMessage } from '../api';
import { openSocket, type SocketConnection, type SocketRefusal } from '../services/socket';
import { useSession } from './SessionContext';

interface SocketHandlers {
  onMessage?: (message: SocketMessage) => void;
  /** Called after every connection. Messages sent while disconnected are lost, so refetch here. */
  onConnect?: () => void;
  /** Called when the server ends this account's access. The socket then stays closed. */
  onAccessEnded?: () => void;
}

interface SocketState {
  isConnected: boolean;
  send: SocketConnection['send'];
}

/** A null `path` opens no socket. The handlers need not be memoized. */
export function useSocket(path: string | null, handlers: SocketHandlers): SocketState {
  const { token, endSession } = useSession();
  const connectionRef = useRef<SocketConnection | null>(null);
  const [isConnected, setIsConnected] = useState(false);

  const handleMessage = useEffectEvent((message: SocketMessage) => handlers.onMessage?.(message));
  const handleConnectionChange = useEffectEvent((isNowConnected: boolean) => {
    setIsConnected(isNowConnected);
    if (isNowConnected) {
      handlers.onConnect?.();
    }
  });
  const handleRefusal = useEffectEvent((refusal: SocketRefusal) => {
    if (refusal === 'token_invalid') {
      endSession('revoked');
    } else {
      handlers.onAccessEnded?.();
    }
  });

  useEffect(() => {
    if (path === null) {
      return;
    }
    const connection = openSocket({
      path,
      token,
      onMessage: message => handleMessage(message),
      onConnectionChange: isNowConnected => handleConnectionChange(isNowConnected),
      onRefusal: refusal => handleRefusal(refusal),
    });
    connectionRef.current = connection;
    return () => connection.close();
  }, [path, token]);

  const send = useCallback((message: object) => connectionRef.current?.send(message) ?? false, []);
  return { isConnected, send };
}
