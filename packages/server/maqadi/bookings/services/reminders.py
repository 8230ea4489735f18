"""Reminders to renew a paid period."""

from datetime import time

from django.db import transaction
from django.db.models import Exists, OuterRef

from maqadi.bookings.models import (
    OPEN_REQUEST_STATUSES,
    SeatRequest,
    Subscription,
    SubscriptionStatus,
)
from maqadi.bookings.periods import RENEWAL_WINDOW, compute_last_covered_date, find_due_reminder
from maqadi.bookings.selectors import find_renewal_offer
from maqadi.bookings.services.locking import lock_rider_bookings
from maqadi.common.clock import convert_to_city_time, get_city_date, get_current_time
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users

# A reminder is due from midnight but waits for this city time.
EARLIEST_REMINDER_TIME = time(9)


def send_renewal_reminders() -> None:
    if convert_to_city_time(get_current_time()).time() < EARLIEST_REMINDER_TIME:
        return
    today = get_city_date()
    active_periods = Subscription.objects.filter(status=SubscriptionStatus.ACTIVE)
    successors = active_periods.filter(rider=OuterRef("rider"), end_date__gt=OuterRef("end_date"))
    open_requests = SeatRequest.objects.filter(
        rider=OuterRef("rider"), status__in=OPEN_REQUEST_STATUSES
    )
    for subscription in active_periods.filter(
        ~Exists(successors),
        ~Exists(open_requests),
        end_date__gt=today,
        end_date__lte=today + RENEWAL_WINDOW,
    ):
        day_count = find_due_reminder(subscription.end_date, today)
        if day_count is not None and day_count != subscription.reminded_day_count:
            _send_renewal_reminder(subscription, day_count)


@transaction.atomic
def _send_renewal_reminder(subscription: Subscription, day_count: int) -> None:
    lock_rider_bookings(subscription.rider_id)
    if find_renewal_offer(subscription.rider_id) is None:
        return
    unsent = Subscription.objects.filter(id=subscription.id).exclude(reminded_day_count=day_count)
    if unsent.update(reminded_day_count=day_count):
        notify_users(
            [subscription.rider_id],
            NotificationType.RENEWAL_REMINDER,
            {
                "request_id": subscription.request_id,
                "subscription_id": subscription.id,
                "date": compute_last_covered_date(subscription.end_date),
                "day_count": (subscription.end_date - get_city_date()).days,
            },
        )
