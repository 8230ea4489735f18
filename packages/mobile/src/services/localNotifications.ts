// Converts the API's notifications to and from the system's notifications.
import type { Notification, NotificationType } from '../api';
import { buildNotificationText } from '../helpers/notificationText';
import { t } from '../strings';
import type {
  LocalNotification,
  NotificationChannel,
  NotificationChannelId,
  NotificationData,
} from './device';

export const NOTIFICATION_CHANNELS: NotificationChannel[] = [
  { id: 'general', name: t('notifications.channels.general'), importance: 'default' },
  { id: 'trip', name: t('notifications.channels.trip'), importance: 'high' },
  { id: 'emergency', name: t('notifications.channels.emergency'), importance: 'high' },
];

const CHANNEL_IDS_BY_TYPE: Partial<Record<NotificationType, NotificationChannelId>> = {
  trip_started: 'trip',
  driver_near: 'trip',
  driver_arrived: 'trip',
  no_show: 'trip',
  trip_cancelled: 'trip',
  trip_reopened: 'trip',
  trip_substituted: 'trip',
  trip_assigned: 'trip',
  emergency_raised: 'emergency',
  emergency_acknowledged: 'emergency',
};

function isArrivalNotification({ type }: Notification): boolean {
  return type === 'driver_near' || type === 'driver_arrived';
}

export function buildLocalNotification(
  notification: Notification,
  timeZone: string,
): LocalNotification {
  const { title, message, details } = buildNotificationText(notification, timeZone);
  return {
    id: String(notification.id),
    channelId: CHANNEL_IDS_BY_TYPE[notification.type] ?? 'general',
    title,
    body: [message, details].filter(Boolean).join('\n'),
    data: { notification: JSON.stringify(notification) },
    hasInAppBanner: isArrivalNotification(notification),
  };
}

/** Taps and remote messages carry the API's Notification as JSON under `notification`. */
export function parseNotificationData(data: NotificationData | null): Notification | null {
  return data?.notification ? (JSON.parse(data.notification) as Notification) : null;
}
