// Displays incoming notifications and opens the target of a tap.
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Notification } from '../api';
import { useAccountMessage } from '../context/AccountSocketContext';
import { useCity } from '../context/CityContext';
import { useDevice } from '../context/DeviceContext';
import { useOpenNotification } from '../hooks/useNotifications';
import { usePushTokenRegistration } from '../hooks/usePushTokenRegistration';
import type { NotificationData } from '../services/device';
import {
  buildLocalNotification,
  NOTIFICATION_CHANNELS,
  parseNotificationData,
} from '../services/localNotifications';
import { invalidateTopics } from '../services/queryClient';

export function NotificationHandler() {
  const { notifications } = useDevice();
  const { timeZone } = useCity();
  const queryClient = useQueryClient();
  const openNotification = useOpenNotification();
  usePushTokenRegistration();

  function displayNotification(notification: Notification): void {
    void notifications.display(buildLocalNotification(notification, timeZone));
  }

  useAccountMessage('notification', message => displayNotification(message.notification));

  const handleRemoteMessage = useEffectEvent((data: NotificationData) => {
    const notification = parseNotificationData(data);
    if (notification) {
      invalidateTopics(queryClient, ['notifications']);
      displayNotification(notification);
    }
  });

  const handleTap = useEffectEvent((data: NotificationData | null) => {
    const notification = parseNotificationData(data);
    if (notification) {
      openNotification(notification);
    }
  });

  useEffect(() => {
    void notifications
      .createChannels(NOTIFICATION_CHANNELS)
      .then(() => notifications.requestPermission());
    void notifications.getInitialTap().then(data => handleTap(data));
    const subscriptions = [
      notifications.subscribeToTaps(data => handleTap(data)),
      notifications.subscribeToRemoteMessages(data => handleRemoteMessage(data)),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [notifications]);

  return null;
}
