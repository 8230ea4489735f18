// Notifications stand-in: records what the app displays and delivers the taps of the dev panel.
import type { NotificationData, NotificationsAdapter } from '../../src/services/device';
import { getDeviceState, recordDeviceEvent, updateDeviceState, watchDeviceField } from './state';

function consumePendingTap(): NotificationData | null {
  const { pendingTap } = getDeviceState();
  updateDeviceState({ pendingTap: null });
  return pendingTap;
}

export const notifications: NotificationsAdapter = {
  createChannels: async () => {},
  requestPermission: async () => true,
  async display({ id, title, body, data }) {
    recordDeviceEvent({ kind: 'notification', id, title, body, data });
  },
  async cancelAll() {
    const events = getDeviceState().events.filter(event => event.kind !== 'notification');
    updateDeviceState({ events });
  },
  getPushToken: async () => null,
  subscribeToRemoteMessages: () => () => {},
  subscribeToTaps: listener =>
    watchDeviceField('pendingTap', data => {
      if (data) {
        consumePendingTap();
        listener(data);
      }
    }),
  getInitialTap: async () => consumePendingTap(),
};
