// Interface of the device's local and remote notifications.

export type NotificationChannelId = 'general' | 'trip' | 'emergency';

export interface NotificationChannel {
  id: NotificationChannelId;
  /** Shown in the system's notification settings. */
  name: string;
  importance: 'default' | 'high';
}

/** String pairs that the system stores with a notification and returns on a tap. */
export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Displaying the same id again replaces the earlier notification. */
  id: string;
  channelId: NotificationChannelId;
  title: string;
  body: string;
  data: NotificationData;
  /** True when the open app shows its own banner, which the system's must not cover. */
  hasInAppBanner?: boolean;
}

export interface NotificationsAdapter {
  createChannels(channels: NotificationChannel[]): Promise<void>;
  /** Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
  display(notification: LocalNotification): Promise<void>;
  /** Removes the displayed notifications, except the one of a running trip tracking. */
  cancelAll(): Promise<void>;
  /** Resolves to null when the build has no push vendor. */
  getPushToken(): Promise<string | null>;
  /** Reports the data of the push vendor's messages. Returns the unsubscribe function. */
  subscribeToRemoteMessages(listener: (data: NotificationData) => void): () => void;
  /** Reports taps while the app runs, in the foreground or the background. */
  subscribeToTaps(listener: (data: NotificationData) => void): () => void;
  /** Resolves once to the data of the notification that launched the app, and otherwise to null. */
  getInitialTap(): Promise<NotificationData | null>;
}
