"""Editing a pickup, and moving a paid rider to another seat or line."""

from dataclasses import dataclass
from datetime import time

from django.db import transaction

from maqadi.bookings.models import RequestStatus, SeatRequest
from maqadi.bookings.selectors import find_first_paid_period
from maqadi.bookings.services.locking import lock_request
from maqadi.bookings.services.publishing import publish_booking_change
from maqadi.bookings.services.review import validate_pickup_time
from maqadi.bookings.services.seats import free_seat, get_active_line, get_free_seat, take_seat
from maqadi.common.errors import FieldRequiredError
from maqadi.common.geometry import Point
from maqadi.lines.models import Line, Seat
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users
from maqadi.operations.seating.errors import RiderNotSeatedError
from maqadi.operations.seating.selectors import (
    SEATED_SUBSCRIPTION_STATUSES,
    filter_seated_requests,
)
from maqadi.schedules.services import apply_operating_days
from maqadi.trips.services.locking import lock_trips
from maqadi.trips.services.riders import filter_open_trips, refresh_rider_trips


@dataclass(frozen=True)
class PickupDetails:
    pickup: Point
    pickup_time: time
    pickup_note: str


@transaction.atomic
def update_pickup(request: SeatRequest, details: PickupDetails) -> None:
    request = lock_request(request)
    line, seat = _require_assignment(request)
    _apply_pickup(request, line, details)
    request.save()
    _refresh_trips(request, {line.id})
    _notify_rider(request, NotificationType.PICKUP_CHANGED, line, seat)


@transaction.atomic
def move_rider(
    request: SeatRequest, *, line_id: int, seat_number: int, pickup: PickupDetails | None = None
) -> None:
    """Move the request and its current, prepaid and pending subscriptions; dates are kept."""
    request = lock_request(request, line_id)
    old_line, old_seat = _require_assignment(request)
    if request.status != RequestStatus.ACTIVE:
        raise RiderNotSeatedError(f"Request {request.id} has not been paid.")
    line = get_active_line(line_id)
    is_other_line = line != old_line
    if pickup:
        _apply_pickup(request, line, pickup)
    elif is_other_line:
        raise FieldRequiredError("pickup is required for another line.", field="pickup")
    seat = get_free_seat(line, seat_number)

    free_seat(old_seat)
    take_seat(seat, request.rider_id)
    request.line, request.seat = line, seat
    request.save()
    request.subscriptions.filter(status__in=SEATED_SUBSCRIPTION_STATUSES).update(
        line=line, seat=seat
    )
    if is_other_line:
        _adapt_schedule(request, old_line, line)
    _refresh_trips(request, {old_line.id, line.id})
    _notify_rider(request, NotificationType.SEAT_MOVED, line, seat)


def _require_assignment(request: SeatRequest) -> tuple[Line, Seat]:
    if not (request.line and request.seat and filter_seated_requests().contains(request)):
        raise RiderNotSeatedError(f"Request {request.id} has no seat.")
    return request.line, request.seat


def _adapt_schedule(request: SeatRequest, old_line: Line, line: Line) -> None:
    # The schedule belongs to the earliest paid period, which can be another request's.
    current_period = find_first_paid_period(request.rider_id)
    if current_period and current_period.request_id == request.id:
        apply_operating_days(
            request.rider, line.operating_days, previous_days=old_line.operating_days
        )


def _apply_pickup(request: SeatRequest, line: Line, details: PickupDetails) -> None:
    validate_pickup_time(details.pickup_time, line)
    request.pickup_lat, request.pickup_lng = details.pickup
    request.pickup_time = details.pickup_time
    request.pickup_note = details.pickup_note


def _refresh_trips(request: SeatRequest, line_ids: set[int]) -> None:
    refresh_rider_trips(request.rider, lock_trips(filter_open_trips(line_ids)))


def _notify_rider(
    request: SeatRequest, notification_type: NotificationType, line: Line, seat: Seat
) -> None:
    notify_users(
        [request.rider_id],
        notification_type,
        {"request_id": request.id, "line_name": line.name, "seat_number": seat.number},
    )
    publish_booking_change(request.rider_id)
