// The account's past notifications, newest first.
import CheckCheck from 'lucide-react-native/icons/check-check';

import { NotificationRow } from '../../components/notifications/NotificationRow';
import { EmptyState, IconButton, PaginatedList, Screen } from '../../components/ui';
import { useCity } from '../../context/CityContext';
import {
  useMarkAllNotificationsRead,
  useNotifications,
  useOpenNotification,
  useUnreadNotificationCount,
} from '../../hooks/useNotifications';
import { useServerTime } from '../../hooks/useServerTime';
import type { SharedScreenProps } from '../../navigation/parameters';
import { t } from '../../strings';

export function NotificationsScreen({ navigation }: SharedScreenProps<'Notifications'>) {
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useOpenNotification();
  const { timeZone } = useCity();
  const now = useServerTime();

  return (
    <Screen
      title={t('notifications.title')}
      isScrollable={false}
      headerAction={
        unreadCount > 0 && (
          <IconButton
            icon={CheckCheck}
            label={t('notifications.markAllRead')}
            isLoading={markAllRead.isPending}
            onPress={() => markAllRead.mutate({})}
          />
        )
      }
    >
      <PaginatedList
        query={query}
        getKey={notification => String(notification.id)}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            now={now}
            timeZone={timeZone}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            illustration="notifications"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            actionLabel={t('notifications.emptyAction')}
            onAction={navigation.goBack}
          />
        }
      />
    </Screen>
  );
}
