// The account's socket: refetches changed topics and hands typed messages to subscribers.
import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';

import type { SocketMessage } from '../api';
import { FIRST_CONNECTION_TIMEOUT_MS } from '../config/timeouts';
import { hasAnyTopic, invalidateMatchingQueries } from '../services/queryClient';
import { TopicThrottle } from '../services/TopicThrottle';
import { useRequiredContext } from './useRequiredContext';
import { useSocket } from './useSocket';

type MessageListener = (message: SocketMessage) => void;
type MessageOfType<Type> = Extract<SocketMessage, { type: Type }>;

const ListenersContext = createContext<Set<MessageListener> | null>(null);
const ConnectedContext = createContext(false);

export function AccountSocketProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const [listeners] = useState(() => new Set<MessageListener>());
  const [throttle] = useState(
    () =>
      new TopicThrottle(topic =>
        invalidateMatchingQueries(queryClient, query => hasAnyTopic(query, [topic])),
      ),
  );
  useEffect(() => () => throttle.clear(), [throttle]);

  const { isConnected } = useSocket('/ws/account', {
    onConnect: () => void invalidateMatchingQueries(queryClient),
    onMessage: message => {
      if (message.type === 'changed') {
        throttle.addChanges(message.topics);
      } else if (message.type === 'notification') {
        throttle.addChanges(['notifications']);
      }
      listeners.forEach(listener => listener(message));
    },
  });

  return (
    <ListenersContext value={listeners}>
      <ConnectedContext value={isConnected}>{children}</ConnectedContext>
    </ListenersContext>
  );
}

/** Calls `handler` for each account message of `type`. The handler need not be memoized. */
export function useAccountMessage<Type extends SocketMessage['type']>(
  type: Type,
  handler: (message: MessageOfType<Type>) => void,
): void {
  const listeners = useRequiredContext(ListenersContext, 'AccountSocketProvider');
  const handleMessage = useEffectEvent(handler);

  useEffect(() => {
    const listener: MessageListener = message => {
      if (message.type === type) {
        handleMessage(message as MessageOfType<Type>);
      }
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [listeners, type]);
}

/** False while changes cannot arrive over the socket; urgent queries poll in that time. */
export function useIsAccountSocketConnected(): boolean {
  return useContext(ConnectedContext);
}

/**
 * Turns true when the socket connects or FIRST_CONNECTION_TIMEOUT_MS after mounting. A request sent
 * before the connection is repeated after it, because a change between the two is never announced.
 */
export function useIsFirstConnectionSettled(): boolean {
  const isConnected = useIsAccountSocketConnected();
  const [isSettled, setIsSettled] = useState(false);
  if (isConnected && !isSettled) {
    setIsSettled(true);
  }
  useEffect(() => {
    const timer = setTimeout(() => setIsSettled(true), FIRST_CONNECTION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettled;
}
