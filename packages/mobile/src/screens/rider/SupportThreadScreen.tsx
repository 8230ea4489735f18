// A rider's conversation with the operations team.
import { Notice } from '../../components/ui';
import { useSupportThread } from '../../hooks/useSupport';
import type { RiderScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';
import { SupportChat } from '../shared/SupportChat';

export function SupportThreadScreen({ route }: RiderScreenProps<'SupportThread'>) {
  const { threadId } = route.params;
  const thread = useSupportThread(threadId).data;
  return (
    <SupportChat
      key={threadId}
      threadId={threadId}
      thread={thread}
      closedNotice={<Notice tone="neutral" message={t('support.chat.closedForRider')} />}
    />
  );
}
