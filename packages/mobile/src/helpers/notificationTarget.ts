// Chooses the screen that a notification opens.
import type { Notification } from '../api';

interface NotificationTarget {
  name: string;
  params?: object;
}

/** Returns null when the payload lacks the id that the screen needs. */
function buildTarget(name: string, params: Record<string, unknown>): NotificationTarget | null {
  return Object.values(params).every(value => value != null) ? { name, params } : null;
}

/** Returns null when the notification's own text is all there is to see. */
export function getNotificationTarget({
  type,
  payload,
}: Pick<Notification, 'type' | 'payload'>): NotificationTarget | null {
  const { requestId, paymentId, subscriptionId, tripId, threadId, emergencyId } = payload;
  switch (type) {
    case 'seat_assigned':
    case 'hold_expiring':
    case 'payment_failed':
    case 'renewal_reminder':
      return buildTarget('Pay', { requestId });
    case 'request_rejected':
    case 'request_note':
    case 'hold_expired':
    case 'pickup_changed':
      return buildTarget('RequestDetail', { requestId });
    case 'payment_succeeded':
    case 'refund_flagged':
    case 'refund_settled':
      return buildTarget('Receipt', { paymentId });
    case 'subscription_expired':
      return buildTarget('RateMonth', { subscriptionId });
    case 'seat_moved':
      return { name: 'Subscription' };
    case 'trip_started':
    case 'driver_near':
    case 'driver_arrived':
    case 'no_show':
    case 'trip_cancelled':
    case 'trip_reopened':
    case 'trip_substituted':
      return buildTarget('LiveTrip', { tripId });
    case 'line_closure':
    case 'line_reopened':
      return { name: 'Tabs', params: { screen: 'Schedule' } };
    case 'support_reply':
      return buildTarget('SupportThread', { threadId });
    case 'emergency_acknowledged':
      return { name: 'Emergency' };
    case 'trip_assigned':
      return buildTarget('DriverTrip', { tripId });
    case 'refund_required':
      return { name: 'Refunds' };
    case 'emergency_raised':
      return buildTarget('EmergencyDetail', { emergencyId });
    case 'support_message':
      return buildTarget('StaffSupportThread', { threadId });
    case 'announcement':
      return null;
  }
}
