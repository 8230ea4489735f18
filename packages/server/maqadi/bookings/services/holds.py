"""The hold on an assigned, unpaid seat: its reminder, its expiry and its release."""

from datetime import timedelta

from django.db import transaction
from django.db.models import Exists, OuterRef, QuerySet

from maqadi.bookings.models import RequestStatus, SeatRequest
from maqadi.bookings.selectors import filter_open_sessions
from maqadi.bookings.services.locking import lock_request
from maqadi.bookings.services.publishing import publish_booking_change
from maqadi.bookings.services.seats import free_seat
from maqadi.bookings.services.subscriptions import cancel_pending_subscription
from maqadi.common.clock import get_current_time
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users

HOLD_REMINDER_LEAD = timedelta(hours=24)


def release_hold(request: SeatRequest) -> None:
    """Free the seat of a locked, open request and clear its assignment. The caller saves it."""
    if request.seat is None:
        return
    free_seat(request.seat)
    cancel_pending_subscription(request.rider_id)
    request.line = request.seat = None
    request.pickup_lat = request.pickup_lng = request.pickup_time = None
    request.pickup_note = request.staff_note = ""
    request.assigned_at = request.hold_expires_at = request.hold_reminded_at = None


def release_expired_holds() -> None:
    for request in _filter_expired_holds():
        _release_expired_hold(request)


def send_hold_reminders() -> None:
    for request in _filter_holds_to_remind():
        _send_hold_reminder(request)


def _filter_expired_holds() -> QuerySet[SeatRequest]:
    open_sessions = filter_open_sessions().filter(subscription__request=OuterRef("pk"))
    return SeatRequest.objects.filter(
        ~Exists(open_sessions),
        status=RequestStatus.AWAITING_PAYMENT,
        hold_expires_at__lte=get_current_time(),
    )


def _filter_holds_to_remind() -> QuerySet[SeatRequest]:
    now = get_current_time()
    return SeatRequest.objects.filter(
        status=RequestStatus.AWAITING_PAYMENT,
        hold_reminded_at=None,
        hold_expires_at__gt=now,
        hold_expires_at__lte=now + HOLD_REMINDER_LEAD,
    )


@transaction.atomic
def _release_expired_hold(request: SeatRequest) -> None:
    request = lock_request(request)
    if not _filter_expired_holds().filter(id=request.id).exists():
        return
    release_hold(request)
    request.status = RequestStatus.UNDER_REVIEW
    request.hold_released_at = get_current_time()
    request.save()
    notify_users([request.rider_id], NotificationType.HOLD_EXPIRED, {"request_id": request.id})
    publish_booking_change(request.rider_id)


@transaction.atomic
def _send_hold_reminder(request: SeatRequest) -> None:
    request = lock_request(request)
    due_request = _filter_holds_to_remind().filter(id=request.id)
    if due_request.update(hold_reminded_at=get_current_time()) and request.hold_expires_at:
        notify_users(
            [request.rider_id],
            NotificationType.HOLD_EXPIRING,
            {"request_id": request.id, "deadline": request.hold_expires_at},
        )
