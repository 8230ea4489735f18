// A thread's messages: stored pages, live arrivals, and the user's messages that are not yet stored.
import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';

import type { NewSupportMessageRequest, SupportMessage } from '../api';
import {
  listSupportMessagesOptions,
  markSupportThreadReadMutation,
  sendSupportMessageMutation,
} from '../api/@tanstack/react-query.gen';
import { useAccountMessage } from '../context/AccountSocketContext';
import { mergeMessages, type UnsentMessage } from '../helpers/supportMessages';
import { showErrorToast } from '../services/errorMessages';
import { usePagedList } from './usePagedList';

export function useSupportMessages(threadId: number) {
  const query = usePagedList(listSupportMessagesOptions({ path: { threadId } }));
  const [liveMessages, setLiveMessages] = useState<SupportMessage[]>([]);
  const [attempts, setAttempts] = useState<UnsentMessage[]>([]);

  function addLiveMessage(message: SupportMessage): void {
    if (message.threadId === threadId) setLiveMessages(previous => [...previous, message]);
  }

  function recordAttempt(attempt: UnsentMessage): void {
    setAttempts(previous => [
      ...new Map([...previous, attempt].map(item => [item.clientId, item])).values(),
    ]);
  }

  useAccountMessage('support_message', event => addLiveMessage(event.message));

  const { mutate } = useMutation({
    ...sendSupportMessageMutation(),
    onSuccess: addLiveMessage,
    onError: (error, { body }) => {
      recordAttempt({ ...body, isFailed: true });
      showErrorToast(error);
    },
  });

  /** Passing the `clientId` of a failed message retries it. */
  function sendMessage({ clientId, text }: NewSupportMessageRequest): void {
    recordAttempt({ clientId, text, isFailed: false });
    mutate({ path: { threadId }, body: { clientId, text } });
  }

  const pages = query.data?.pages;
  const { messages, unsentMessages } = useMemo(
    () =>
      mergeMessages([...(pages ?? []).flatMap(page => page.results), ...liveMessages], attempts),
    [pages, liveMessages, attempts],
  );
  return { query, messages, unsentMessages, sendMessage };
}

/** Marks the thread read up to `lastMessageId` while it is on screen and has unread messages. */
export function useMarkThreadRead(
  threadId: number,
  lastMessageId: number | undefined,
  hasUnreadMessages: boolean,
): void {
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  // No toast: after a failure the badge stays, and the next visit marks the thread again.
  const { mutate } = useMutation({ ...markSupportThreadReadMutation(), onError: () => undefined });

  useEffect(() => {
    if (isScreenFocused && isAppActive && hasUnreadMessages && lastMessageId !== undefined) {
      mutate({ path: { threadId }, body: { lastMessageId } });
    }
  }, [isScreenFocused, isAppActive, hasUnreadMessages, lastMessageId, threadId, mutate]);
}
