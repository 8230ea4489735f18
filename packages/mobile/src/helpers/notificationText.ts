// Writes a notification's Arabic title and body from its type and payload.
import type { Notification } from '../api';
import { t } from '../strings';
import { formatCityTime, getCityDate } from './cityTime';
import { formatCalendarDate } from './dates';
import { formatMinutes } from './durations';
import { isolateLeftToRight, joinDetails } from './text';

interface NotificationText {
  title: string;
  /** The sender's own text if there is one, otherwise the type's standard sentence. */
  message: string;
  /** The facts of the payload; empty when it has none. */
  details: string;
}

// Dates are absolute: "tomorrow" would be wrong when the notification is read later.
function formatDeadline(deadline: string, timeZone: string): string {
  const date = formatCalendarDate(getCityDate(deadline, timeZone), { withWeekday: true });
  return t('notifications.details.holdDeadline', {
    dateTime: `${date} ${formatCityTime(deadline, timeZone)}`,
  });
}

export function buildNotificationText(
  { type, payload }: Pick<Notification, 'type' | 'payload'>,
  timeZone: string,
): NotificationText {
  const { lineName, seatNumber, personName, plate, etaMinutes, deadline, text } = payload;
  const dayCount = payload.dayCount ?? 1;
  const date = payload.date && formatCalendarDate(payload.date, { withWeekday: true });
  return {
    title: t(`notifications.types.${type}.title`),
    message: text || t(`notifications.types.${type}.message`),
    details: joinDetails(
      etaMinutes != null && t('notifications.details.eta', { duration: formatMinutes(etaMinutes) }),
      personName,
      lineName,
      seatNumber != null && t('common.seats.label', { number: seatNumber }),
      plate && t('notifications.details.plate', { plate: isolateLeftToRight(plate) }),
      date &&
        (type === 'renewal_reminder' ? t('notifications.details.lastRenewalDate', { date }) : date),
      type === 'line_closure' &&
        dayCount > 1 &&
        t('notifications.details.closureLength', {
          duration: t('common.days', { count: dayCount }),
        }),
      // The deadline of an arrival is the countdown's, which the trip's screen shows.
      deadline && type !== 'driver_arrived' && formatDeadline(deadline, timeZone),
    ),
  };
}
