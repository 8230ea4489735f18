// Builds notifications as the API returns them.
import type { Notification } from '../../src/api';
import { SERVER_TIME } from './renderApp';

export function buildNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 7,
    type: 'announcement',
    payload: { text: 'الجسر مغلق' },
    createdAt: SERVER_TIME,
    readAt: null,
    ...overrides,
  };
}
