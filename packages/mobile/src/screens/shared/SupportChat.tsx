// The chat of one support thread, which the rider's and the staff's thread screens share.
import { type ReactNode, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { SupportMessage, SupportThread } from '../../api';
import { UnsavedChangesSheet } from '../../components/shell/UnsavedChangesSheet';
import { MessageBubble } from '../../components/support/MessageBubble';
import { MessageComposer } from '../../components/support/MessageComposer';
import { Column, QueryState, Screen, showToast, Spinner } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import { useSession } from '../../context/SessionContext';
import { formatCityDateTime } from '../../helpers/cityTime';
import type { UnsentMessage } from '../../helpers/supportMessages';
import { joinDetails } from '../../helpers/text';
import { generateUuid } from '../../helpers/uuid';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { useMarkThreadRead, useSupportMessages } from '../../hooks/useSupportMessages';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { t } from '../../strings';
import { spacing } from '../../theme';

interface SupportChatProps {
  threadId: number;
  /** Undefined while it loads. */
  thread: SupportThread | undefined;
  headerAction?: ReactNode;
  /** Shown between the header and the messages, except while the keyboard needs the room. */
  summary?: ReactNode;
  /** Shown above the composer of a closed thread. */
  closedNotice: ReactNode;
}

export function SupportChat({
  threadId,
  thread,
  headerAction,
  summary,
  closedNotice,
}: SupportChatProps) {
  const isStaff = useSession().user.role === 'staff';
  const { timeZone } = useCity();
  const now = useServerTime();
  const isOnline = useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [draft, setDraft] = useState('');
  const { query, messages, unsentMessages, sendMessage } = useSupportMessages(threadId);
  const guard = useUnsavedChangesGuard(draft.trim() !== '' || unsentMessages.length > 0);
  useMarkThreadRead(threadId, messages[0]?.id, !!thread?.unreadCount);

  function sendDraft(): void {
    if (!isOnline) {
      showToast(t('common.noConnection'), 'danger');
      return;
    }
    sendMessage({ clientId: generateUuid(), text: draft.trim() });
    setDraft('');
  }

  function loadOlderMessages(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  function renderMessage(message: SupportMessage | UnsentMessage) {
    if ('isFailed' in message) {
      return (
        <MessageBubble
          text={message.text}
          isOwn
          caption={t('support.chat.sending')}
          onRetry={message.isFailed ? () => sendMessage(message) : undefined}
        />
      );
    }
    const senderName = isStaff
      ? message.senderName
      : t('support.chat.teamMember', { name: message.senderName });
    return (
      <MessageBubble
        text={message.text}
        isOwn={message.isFromStaff === isStaff}
        caption={joinDetails(
          message.isFromStaff && senderName,
          formatCityDateTime(message.sentAt, now, timeZone),
        )}
      />
    );
  }

  return (
    <Screen
      title={thread?.subject ?? t('support.chat.title')}
      overline={
        thread &&
        joinDetails(
          t(`support.categories.${thread.category}`),
          t(`support.statuses.${thread.status}`),
        )
      }
      headerAction={headerAction}
      isScrollable={false}
      footer={
        query.data && (
          <>
            {thread?.status === 'closed' && closedNotice}
            <MessageComposer value={draft} onChangeText={setDraft} onSend={sendDraft} />
          </>
        )
      }
    >
      {!!summary && !isKeyboardVisible && <View style={styles.section}>{summary}</View>}
      <Column flex={1} style={!query.data && styles.section}>
        <QueryState query={query}>
          {() => (
            <FlatList
              inverted
              data={[...unsentMessages, ...messages]}
              keyExtractor={message => message.clientId}
              renderItem={({ item }) => renderMessage(item)}
              contentContainerStyle={styles.messages}
              keyboardShouldPersistTaps="handled"
              onEndReached={loadOlderMessages}
              ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
            />
          )}
        </QueryState>
      </Column>
      <UnsavedChangesSheet guard={guard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.page, paddingBottom: spacing.xs },
  messages: { gap: spacing.md, paddingHorizontal: spacing.page, paddingVertical: spacing.md },
});
