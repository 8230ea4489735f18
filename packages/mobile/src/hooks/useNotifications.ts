// Reads the account's notifications, marks them read and opens their target screens.
import { CommonActions, NavigationContainerRefContext } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useContext } from 'react';

import type { Notification } from '../api';
import {
  getUnreadNotificationCountOptions,
  listNotificationsOptions,
  markAllNotificationsReadMutation,
  markNotificationReadMutation,
} from '../api/@tanstack/react-query.gen';
import { getNotificationTarget } from '../helpers/notificationTarget';
import { usePagedList } from './usePagedList';

export function useNotifications() {
  return usePagedList(listNotificationsOptions());
}

export function useUnreadNotificationCount(): number {
  return useQuery(getUnreadNotificationCountOptions()).data?.unreadCount ?? 0;
}

export function useMarkAllNotificationsRead() {
  return useMutation(markAllNotificationsReadMutation());
}

/** Returns a function that marks a notification read and opens its target, or else the list. */
export function useOpenNotification(): (notification: Notification) => void {
  const navigationRoot = useContext(NavigationContainerRefContext);
  // Offline, the target still opens and the notification stays unread; that needs no message.
  const markRead = useMutation({ ...markNotificationReadMutation(), onError: () => {} });

  return notification => {
    if (notification.readAt === null) {
      markRead.mutate({ path: { notificationId: notification.id } });
    }
    const target = getNotificationTarget(notification);
    // After a role change, the list still holds notifications of the previous role's screens.
    const isAvailable = target && navigationRoot?.getRootState()?.routeNames.includes(target.name);
    const { name, params } = isAvailable ? target : { name: 'Notifications', params: undefined };
    navigationRoot?.dispatch(CommonActions.navigate(name, params, { pop: true }));
  };
}
