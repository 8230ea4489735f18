// The account's socket: refetches changed topics and hands typed messages to subscribers.
import { useQueryClient } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';

import type { SocketMessage } from '../api';
import { INVALIDATION_BATCH_MS } from '../config/timeouts';
import { invalidateTopics } from '../services/queryClient';
import { useRequiredContext } from './useRequiredContext';
import { useSocket } from './useSocket';

type MessageListener = (message: SocketMessage) => void;
type MessageOfType<Type> = Extract<SocketMessage, { type: Type }>;

const ListenersContext = createContext<Set<MessageListener> | null>(null);
const ConnectedContext = createContext(false);

export function AccountSocketProvider({ children }: PropsWithChildren) {
  const queryClient = useQueryClient();
  const [listeners] = useState(() => new Set<MessageListener>());
  const changedTopicsRef = useRef<string[]>([]);

  function scheduleInvalidation(topics: string[]): void {
    if (changedTopicsRef.current.length === 0) {
      setTimeout(
        () => invalidateTopics(queryClient, changedTopicsRef.current.splice(0)),
        INVALIDATION_BATCH_MS,
      );
    }
    changedTopicsRef.current.push(...topics);
  }

  const { isConnected } = useSocket('/ws/account', {
    onConnect: () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
    onMessage: message => {
      if (message.type === 'changed') {
        scheduleInvalidation(message.topics);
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
