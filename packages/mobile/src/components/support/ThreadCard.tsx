// A support thread in a list: subject, last message, status and unread count.
import type { SupportStatus, SupportThread } from '../../api';
import { formatTimeAgo } from '../../helpers/cityTime';
import { t } from '../../strings';
import type { Tone } from '../../theme';
import { AppText, Avatar, Card, Column, CountBadge, Row, StatusPill } from '../ui';

const STATUS_TONES: Record<SupportStatus, Tone> = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
};

interface ThreadCardProps {
  thread: SupportThread;
  /** Shown to staff, above the thread. */
  rider?: { name: string; detail: string };
  now: number;
  timeZone: string;
  onPress: () => void;
}

export function ThreadCard({ thread, rider, now, timeZone, onPress }: ThreadCardProps) {
  const { subject, category, status, unreadCount, lastMessageText, lastMessageAt } = thread;
  const isUnread = unreadCount > 0;
  return (
    <Card onPress={onPress}>
      {rider && (
        <Row>
          <Avatar name={rider.name} size={40} />
          <Column flex={1} gap="none">
            <AppText variant="label" numberOfLines={1}>
              {rider.name}
            </AppText>
            <AppText variant="caption" color="textSecondary" numberOfLines={1}>
              {rider.detail}
            </AppText>
          </Column>
        </Row>
      )}
      <Row align="flex-start">
        <Column flex={1} gap="none">
          <AppText variant="heading" weight={isUnread ? 'bold' : 'medium'} numberOfLines={1}>
            {subject}
          </AppText>
          <AppText variant="caption" color={isUnread ? 'text' : 'textSecondary'} numberOfLines={2}>
            {lastMessageText}
          </AppText>
        </Column>
        {isUnread && (
          <Column
            accessible
            role="img"
            aria-label={t('support.unreadCount', { total: unreadCount })}
          >
            <CountBadge count={unreadCount} />
          </Column>
        )}
      </Row>
      <Row gap="sm" justify="space-between" isWrapping>
        <Row gap="sm">
          <StatusPill tone={STATUS_TONES[status]} label={t(`support.statuses.${status}`)} />
          <StatusPill
            tone={category === 'complaint' ? 'danger' : 'accent'}
            label={t(`support.categories.${category}`)}
          />
        </Row>
        <AppText variant="micro" color="textSecondary">
          {formatTimeAgo(lastMessageAt, now, timeZone)}
        </AppText>
      </Row>
    </Card>
  );
}
