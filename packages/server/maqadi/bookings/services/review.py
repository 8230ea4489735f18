"""The staff's side of a request: review, note, assignment and rejection."""

from dataclasses import dataclass
from datetime import time

from django.db import transaction

from maqadi.bookings.errors import PickupTimeInvalidError
from maqadi.bookings.models import WAITING_REQUEST_STATUSES, RequestStatus, SeatRequest
from maqadi.bookings.periods import HOLD_DURATION
from maqadi.bookings.services.locking import lock_request
from maqadi.bookings.services.publishing import publish_booking_change
from maqadi.bookings.services.requests import close_request, require_request_status
from maqadi.bookings.services.seats import get_active_line, get_free_seat, hold_seat
from maqadi.common.clock import get_current_time
from maqadi.common.geometry import Point
from maqadi.lines.models import Line
from maqadi.lines.times import compute_minute_difference
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users

MAX_PICKUP_LEAD_MINUTES = 180


@dataclass(frozen=True)
class SeatAssignment:
    line_id: int
    seat_number: int
    pickup: Point
    pickup_time: time
    pickup_note: str = ""
    staff_note: str = ""


@transaction.atomic
def start_review(request: SeatRequest) -> None:
    """Move a submitted request to `under_review`; any other status stays."""
    request = lock_request(request)
    if request.status == RequestStatus.SUBMITTED:
        _mark_reviewed(request)
        request.save()
        publish_booking_change(request.rider_id)


@transaction.atomic
def save_review_note(request: SeatRequest, note: str) -> None:
    request = lock_request(request)
    require_request_status(request, WAITING_REQUEST_STATUSES)
    _mark_reviewed(request)
    request.staff_note = note
    request.save()
    notify_users(
        [request.rider_id], NotificationType.REQUEST_NOTE, {"request_id": request.id, "text": note}
    )
    publish_booking_change(request.rider_id)


@transaction.atomic
def assign_seat(request: SeatRequest, assignment: SeatAssignment) -> None:
    request = lock_request(request, assignment.line_id)
    require_request_status(request, WAITING_REQUEST_STATUSES)
    line = get_active_line(assignment.line_id)
    validate_pickup_time(assignment.pickup_time, line)
    seat = get_free_seat(line, assignment.seat_number)
    hold_seat(seat, request.rider_id)

    _mark_reviewed(request)
    request.status = RequestStatus.AWAITING_PAYMENT
    request.line = line
    request.seat = seat
    request.pickup_lat, request.pickup_lng = assignment.pickup
    request.pickup_time = assignment.pickup_time
    request.pickup_note = assignment.pickup_note
    request.staff_note = assignment.staff_note
    request.assigned_at = get_current_time()
    request.hold_expires_at = request.assigned_at + HOLD_DURATION
    request.hold_released_at = None
    request.save()
    notify_users(
        [request.rider_id],
        NotificationType.SEAT_ASSIGNED,
        {
            "request_id": request.id,
            "line_name": line.name,
            "seat_number": seat.number,
            "deadline": request.hold_expires_at,
        },
    )
    publish_booking_change(request.rider_id)


@transaction.atomic
def reject_request(request: SeatRequest, reason: str) -> None:
    request = lock_request(request)
    request.reviewed_at = request.reviewed_at or get_current_time()
    close_request(request, RequestStatus.REJECTED, staff_note=reason)
    notify_users(
        [request.rider_id],
        NotificationType.REQUEST_REJECTED,
        {"request_id": request.id, "text": reason},
    )


def validate_pickup_time(pickup_time: time, line: Line) -> None:
    if not 0 < compute_minute_difference(line.arrival_time, pickup_time) <= MAX_PICKUP_LEAD_MINUTES:
        raise PickupTimeInvalidError(
            f"pickup_time {pickup_time:%H:%M} must be 1 to {MAX_PICKUP_LEAD_MINUTES} minutes "
            f"before the line's arrival_time {line.arrival_time:%H:%M}.",
            field="pickup_time",
        )


def _mark_reviewed(request: SeatRequest) -> None:
    request.status = RequestStatus.UNDER_REVIEW
    request.reviewed_at = request.reviewed_at or get_current_time()
