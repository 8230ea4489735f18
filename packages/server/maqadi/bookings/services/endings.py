"""How a paid period ends: by expiry or by leaving."""

from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet

from maqadi.bookings.errors import SubscriptionNotActiveError
from maqadi.bookings.models import (
    Subscription,
    SubscriptionStatus,
)
from maqadi.bookings.selectors import filter_unended_periods
from maqadi.bookings.services.locking import lock_rider_bookings
from maqadi.bookings.services.publishing import publish_booking_change
from maqadi.bookings.services.subscriptions import (
    apply_first_schedule,
    cancel_pending_subscription,
    free_unpaid_seats,
)
from maqadi.common.clock import get_city_date, get_current_time
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users


def expire_subscriptions() -> None:
    """Expire every period whose end date has come. Safe to run late or twice."""
    for subscription in _filter_ended_periods().select_related("line").order_by("end_date"):
        _expire_subscription(subscription)


def leave_paid_periods(subscription: Subscription) -> list[Subscription]:
    """End every paid period on the subscription's seat, without a refund, and return them.

    The caller holds the rider's locks.
    """
    rider_id, request_id = subscription.rider_id, subscription.request_id
    paid_periods = list(filter_unended_periods().filter(rider=rider_id))
    lost_periods = [period for period in paid_periods if period.request_id == request_id]
    if not lost_periods:
        raise SubscriptionNotActiveError(f"Subscription {subscription.id} has no paid day left.")
    _mark_left(filter_unended_periods().filter(request=request_id))
    _filter_ended_periods().filter(request=request_id).update(status=SubscriptionStatus.EXPIRED)
    if Subscription.objects.filter(
        request=request_id, status=SubscriptionStatus.PENDING_ACTIVATION
    ).exists():
        cancel_pending_subscription(rider_id)
    free_unpaid_seats(rider_id)
    if paid_periods[0] in lost_periods and paid_periods != lost_periods:
        apply_first_schedule(rider_id)
    publish_booking_change(rider_id)
    return lost_periods


def leave_all_periods(rider_id: UUID) -> set[int]:
    """End every period in which the rider could still ride, and return the ids of their lines.

    A period that ends today is included, because a night shift rides home on its end date.
    The caller holds the rider's locks.
    """
    periods = Subscription.objects.filter(
        Q(status=SubscriptionStatus.ACTIVE)
        | Q(status=SubscriptionStatus.EXPIRED, end_date=get_city_date()),
        rider=rider_id,
    )
    line_ids = set(periods.values_list("line_id", flat=True))
    if line_ids:
        _mark_left(periods)
        free_unpaid_seats(rider_id)
        publish_booking_change(rider_id)
    return line_ids


def _mark_left(periods: QuerySet[Subscription]) -> None:
    periods.update(status=SubscriptionStatus.LEFT, left_at=get_current_time())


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
