"""How a paid period ends: renewal reminders, expiry and leaving."""

from datetime import time

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet

from maqadi.bookings.errors import SubscriptionNotActiveError
from maqadi.bookings.models import (
    OPEN_REQUEST_STATUSES,
    SeatRequest,
    Subscription,
    SubscriptionStatus,
)
from maqadi.bookings.periods import RENEWAL_WINDOW, compute_last_covered_date, find_due_reminder
from maqadi.bookings.selectors import filter_paid_periods, find_renewal_offer
from maqadi.bookings.services.announcements import publish_booking_change
from maqadi.bookings.services.locking import lock_rider_bookings
from maqadi.bookings.services.subscriptions import (
    apply_first_schedule,
    cancel_pending_subscription,
    free_unpaid_seats,
)
from maqadi.common.clock import convert_to_city_time, get_city_date, get_current_time
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users

# A reminder is due from midnight but waits for this city time.
EARLIEST_REMINDER_TIME = time(9)


def expire_subscriptions() -> None:
    """Expire every period whose end date has come. Safe to run late or twice."""
    for subscription in _filter_ended_periods().select_related("line").order_by("end_date"):
        _expire_subscription(subscription)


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
def leave_paid_periods(subscription: Subscription) -> list[Subscription]:
    """End every paid period on the subscription's seat, without a refund, and return them."""
    rider_id = subscription.rider_id
    lock_rider_bookings(rider_id)
    paid_periods = list(filter_paid_periods(rider_id))
    lost_periods = [item for item in paid_periods if item.request_id == subscription.request_id]
    if not lost_periods:
        raise SubscriptionNotActiveError(f"Subscription {subscription.id} has no paid day left.")
    for period in lost_periods:
        period.status = SubscriptionStatus.LEFT
        period.left_at = get_current_time()
        period.save(update_fields=["status", "left_at"])
    same_request = Subscription.objects.filter(request_id=subscription.request_id)
    _filter_ended_periods().filter(request_id=subscription.request_id).update(
        status=SubscriptionStatus.EXPIRED
    )
    if same_request.filter(status=SubscriptionStatus.PENDING_ACTIVATION).exists():
        cancel_pending_subscription(rider_id)
    free_unpaid_seats(rider_id)
    if lost_periods[0] == paid_periods[0]:
        apply_first_schedule(rider_id)
    publish_booking_change(rider_id)
    return lost_periods


def _filter_ended_periods() -> QuerySet[Subscription]:
    return Subscription.objects.filter(
        status=SubscriptionStatus.ACTIVE, end_date__lte=get_city_date()
    )


@transaction.atomic
def _expire_subscription(subscription: Subscription) -> None:
    rider = lock_rider_bookings(subscription.rider_id)
    ended_period = _filter_ended_periods().filter(id=subscription.id)
    if not ended_period.update(status=SubscriptionStatus.EXPIRED):
        return
    free_unpaid_seats(rider.id)
    apply_first_schedule(rider.id)
    publish_booking_change(rider.id)
    renewals = Subscription.objects.filter(
        request_id=subscription.request_id, status=SubscriptionStatus.ACTIVE
    )
    if rider.is_active and not renewals.exists():
        notify_users(
            [rider.id],
            NotificationType.SUBSCRIPTION_EXPIRED,
            {"subscription_id": subscription.id, "line_name": subscription.line.name},
        )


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
