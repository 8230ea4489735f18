// The bell in a tab's header, with the number of unread notifications.
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import { IconButton } from '../../components/ui';
import { useUnreadNotificationCount } from '../../hooks/useNotifications';
import type { SharedStackParams } from '../../navigation/parameters';
import { t } from '../../strings';

/** For a screen whose own response holds the count. */
export function CountedNotificationsButton({ unreadCount }: { unreadCount: number }) {
  const navigation = useNavigation<NavigationProp<SharedStackParams>>();
  return (
    <IconButton
      icon={Bell}
      label={t('notifications.title')}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

export function NotificationsButton() {
  return <CountedNotificationsButton unreadCount={useUnreadNotificationCount()} />;
}
