// Everything that uses Notifee: local notifications and the Android foreground service.
import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
} from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import type { NotificationData, NotificationsAdapter } from '../services/device';
import { PALETTES } from '../theme';

const SERVICE_ID = 'trip_tracking';
const IMPORTANCE_LEVELS = { default: AndroidImportance.DEFAULT, high: AndroidImportance.HIGH };
const ANDROID_APPEARANCE = {
  smallIcon: 'ic_notification',
  color: PALETTES.light.accentFill,
  // Without a press action, a tap does not open the app.
  pressAction: { id: 'default' },
};

const tapListeners = new Set<(data: NotificationData) => void>();
/** A tap that arrived before the app subscribed: the one that launched it. */
let pendingTap: NotificationData | null = null;
/** Android returns the activity's launch notification on every read, also after a new sign-in. */
let launchNotificationId: string | undefined;
let finishServiceTask: (() => void) | null = null;

function getTapData(notification: Notification | undefined): NotificationData | null {
  if (!notification || notification.id === SERVICE_ID) {
    return null;
  }
  return (notification.data ?? {}) as NotificationData;
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  const data = getTapData(detail.notification);
  if (type !== EventType.PRESS || !data) {
    return;
  }
  pendingTap = tapListeners.size === 0 ? data : null;
  tapListeners.forEach(listener => listener(data));
}

/** Must run when the bundle loads: the system delivers these events without a mounted app. */
export function registerNotificationHandlers(): void {
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // The service runs until this promise resolves.
  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        finishServiceTask = resolve;
      }),
  );
}

/** Keeps the process and its location access alive on Android. Needs the location permission. */
export async function startLocationService(text: { title: string; body: string }): Promise<void> {
  const channelId = await notifee.createChannel({
    id: SERVICE_ID,
    name: text.title,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: SERVICE_ID,
    ...text,
    android: {
      ...ANDROID_APPEARANCE,
      channelId,
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
    },
  });
}

export async function stopLocationService(): Promise<void> {
  await notifee.stopForegroundService();
  finishServiceTask?.();
  finishServiceTask = null;
}

/** Android renders a notification's title and body as HTML. */
function escapeForAndroid(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;
}

async function readLaunchTap(): Promise<NotificationData | null> {
  // iOS reports the launching tap as an event too, so reading it here would deliver it twice.
  const initial = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
  if (!initial || initial.notification.id === launchNotificationId) {
    return null;
  }
  launchNotificationId = initial.notification.id;
  return getTapData(initial.notification);
}

export const notifications: NotificationsAdapter = {
  createChannels: channels =>
    notifee.createChannels(
      channels.map(({ id, name, importance }) => ({
        id,
        name,
        importance: IMPORTANCE_LEVELS[importance],
        sound: 'default',
      })),
    ),

  async requestPermission() {
    const { authorizationStatus } = await notifee.requestPermission();
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  },

  async display({ id, channelId: requestedChannelId, title, body, data, hasInAppBanner }) {
    // The general channel plays the sound without covering the app's own banner.
    const hasSystemBanner = !hasInAppBanner || AppState.currentState !== 'active';
    const channelId = hasSystemBanner ? requestedChannelId : 'general';
    const escapedBody = escapeForAndroid(body);
    await notifee.displayNotification({
      id,
      title: escapeForAndroid(title),
      body: escapedBody,
      data,
      android: {
        ...ANDROID_APPEARANCE,
        channelId,
        // Android 7 has no channels and reads the importance here.
        importance: channelId === 'general' ? AndroidImportance.DEFAULT : AndroidImportance.HIGH,
        ...(body && { style: { type: AndroidStyle.BIGTEXT, text: escapedBody } }),
      },
      ios: { sound: 'default', foregroundPresentationOptions: { banner: hasSystemBanner } },
    });
  },

  // Android never cancels the notification of a running foreground service.
  cancelAll: () => notifee.cancelDisplayedNotifications(),

  // No push vendor is linked. Its SDK supplies the token and the messages in these two methods.
  getPushToken: async () => null,
  subscribeToRemoteMessages: () => () => {},

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },

  async getInitialTap() {
    const launchTap = await readLaunchTap();
    const data = pendingTap ?? launchTap;
    pendingTap = null;
    return data;
  },
};
