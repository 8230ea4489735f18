"""Subscription transitions that several services share. The caller holds the rider's locks."""

from datetime import timedelta
from uuid import UUID

from django.db.models import Exists, OuterRef

from maqadi.bookings.models import (
    Payment,
    PaymentStatus,
    ScheduleMode,
    Subscription,
    SubscriptionStatus,
)
from maqadi.bookings.selectors import (
    filter_open_sessions,
    filter_riding_subscriptions,
    find_first_paid_period,
)
from maqadi.bookings.services.seats import free_seat
from maqadi.common.clock import get_city_date, get_weekday
from maqadi.lines.models import Seat, SeatStatus
from maqadi.schedules.services import create_initial_schedule


def cancel_pending_subscription(rider_id: UUID) -> None:
    """Cancel the rider's pending subscription, if any, and expire its session."""
    subscription = Subscription.objects.filter(
        rider_id=rider_id, status=SubscriptionStatus.PENDING_ACTIVATION
    ).first()
    if subscription is None:
        return
    expire_created_payments(subscription)
    subscription.status = SubscriptionStatus.CANCELLED
    subscription.save(update_fields=["status"])
    free_unpaid_seats(rider_id)


def expire_created_payments(subscription: Subscription) -> None:
    Payment.objects.filter(subscription=subscription, status=PaymentStatus.CREATED).update(
        status=PaymentStatus.EXPIRED
    )


def free_unpaid_seats(rider_id: UUID) -> None:
    """Free the rider's taken seats that have neither a paid period nor an open renewal session.

    A pending renewal of such a seat is cancelled with it.
    """
    subscriptions = Subscription.objects.filter(rider_id=rider_id)
    paid_periods = subscriptions.filter(seat=OuterRef("pk"), status=SubscriptionStatus.ACTIVE)
    open_sessions = filter_open_sessions().filter(
        subscription__rider_id=rider_id, subscription__seat=OuterRef("pk")
    )
    for seat in Seat.objects.filter(
        ~Exists(paid_periods), ~Exists(open_sessions), rider_id=rider_id, status=SeatStatus.TAKEN
    ):
        free_seat(seat)
        if subscriptions.filter(seat=seat, status=SubscriptionStatus.PENDING_ACTIVATION).exists():
            cancel_pending_subscription(rider_id)


def apply_first_schedule(rider_id: UUID) -> None:
    """Create the schedule of the rider's earliest paid period, unless that period is a renewal.

    Call it when that period has just become the earliest one: a line that is paid in advance
    must not replace the schedule of the line that the rider still uses.
    """
    subscription = find_first_paid_period(rider_id)
    if subscription is None or subscription.is_renewal:
        return
    request = subscription.request
    create_initial_schedule(
        subscription.rider,
        arrival_time=request.arrival_time,
        return_time=request.return_time,
        ends_next_day=request.ends_next_day,
        operating_days={*subscription.line.operating_days, *_list_night_weekdays(rider_id)},
        is_shift=request.schedule_mode == ScheduleMode.SHIFT,
    )


def _list_night_weekdays(rider_id: UUID) -> list[int]:
    """Return yesterday's weekday if the rider's last paid night rides home today.

    That trip belongs to yesterday's service date, so its weekday must stay enabled.
    """
    yesterday = get_city_date() - timedelta(days=1)
    last_night = filter_riding_subscriptions(yesterday).filter(
        rider=rider_id,
        line__ends_next_day=True,
        rider__schedule_days__weekday=get_weekday(yesterday),
        rider__schedule_days__is_enabled=True,
    )
    return [get_weekday(yesterday)] if last_night.exists() else []
