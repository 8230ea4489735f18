"""The rider's side of a request: submitting and cancelling."""

from dataclasses import dataclass
from datetime import time

from django.db import transaction

from maqadi.accounts.models import User
from maqadi.accounts.services import lock_authenticated_user
from maqadi.bookings.errors import (
    NextDayRequiresShiftError,
    PointsTooCloseError,
    RenewalInProgressError,
    RequestAlreadyOpenError,
    RequestStatusChangedError,
    RequestTooEarlyError,
)
from maqadi.bookings.models import OPEN_REQUEST_STATUSES, RequestStatus, ScheduleMode, SeatRequest
from maqadi.bookings.selectors import RequestBlocker, get_request_eligibility
from maqadi.bookings.services.holds import release_hold
from maqadi.bookings.services.locking import lock_request, lock_rider_bookings
from maqadi.bookings.services.publishing import publish_booking_change
from maqadi.bookings.services.subscriptions import cancel_pending_subscription
from maqadi.common.clock import get_current_time
from maqadi.common.geometry import Point, compute_distance_meters
from maqadi.common.ride_times import validate_ride_times

MIN_TRIP_DISTANCE_METERS = 500


@dataclass(frozen=True)
class RequestDetails:
    start: Point
    start_label: str
    destination: Point
    destination_type: str
    destination_name: str
    arrival_time: time
    return_time: time
    ends_next_day: bool
    schedule_mode: str


@transaction.atomic
def submit_request(rider: User, details: RequestDetails) -> SeatRequest:
    _validate_details(details)
    lock_authenticated_user(rider)
    lock_rider_bookings(rider.id)
    _require_eligibility(rider)
    # An open request and a renewal exclude each other.
    cancel_pending_subscription(rider.id)
    request = SeatRequest.objects.create(
        rider=rider,
        start_lat=details.start.lat,
        start_lng=details.start.lng,
        start_label=details.start_label,
        destination_lat=details.destination.lat,
        destination_lng=details.destination.lng,
        destination_type=details.destination_type,
        destination_name=details.destination_name,
        arrival_time=details.arrival_time,
        return_time=details.return_time,
        ends_next_day=details.ends_next_day,
        schedule_mode=details.schedule_mode,
    )
    publish_booking_change(rider.id)
    return request


@transaction.atomic
def cancel_request(request: SeatRequest) -> None:
    request = lock_request(request)
    if request.status != RequestStatus.CANCELLED:
        close_request(request, RequestStatus.CANCELLED)


def close_request(request: SeatRequest, status: RequestStatus, staff_note: str = "") -> None:
    """Move a locked, open request to the final `status` and release its hold."""
    require_request_status(request, OPEN_REQUEST_STATUSES)
    release_hold(request)
    request.status = status
    request.staff_note = staff_note
    request.closed_at = get_current_time()
    request.save()
    publish_booking_change(request.rider_id)


def require_request_status(request: SeatRequest, statuses: tuple[RequestStatus, ...]) -> None:
    if request.status not in statuses:
        raise RequestStatusChangedError(
            f"Request {request.id} has status {request.status}; expected {', '.join(statuses)}."
        )


def validate_trip_distance(start: Point, destination: Point) -> None:
    distance_meters = compute_distance_meters(start, destination)
    if distance_meters < MIN_TRIP_DISTANCE_METERS:
        raise PointsTooCloseError(
            f"The points are {int(distance_meters)} m apart; "
            f"the minimum is {MIN_TRIP_DISTANCE_METERS} m.",
            field="destination",
        )


def _validate_details(details: RequestDetails) -> None:
    validate_trip_distance(details.start, details.destination)
    if details.ends_next_day and details.schedule_mode != ScheduleMode.SHIFT:
        raise NextDayRequiresShiftError(
            "ends_next_day requires schedule_mode=shift.", field="ends_next_day"
        )
    validate_ride_times(details.arrival_time, details.return_time, details.ends_next_day)


def _require_eligibility(rider: User) -> None:
    eligibility = get_request_eligibility(rider)
    match eligibility.blocker:
        case RequestBlocker.OPEN_REQUEST:
            raise RequestAlreadyOpenError(f"Request {eligibility.open_request_id} is still open.")
        case RequestBlocker.PAID_PERIOD:
            raise RequestTooEarlyError(
                f"A new request is allowed from {eligibility.allowed_from_date}."
            )
        case RequestBlocker.RENEWAL_IN_PROGRESS:
            raise RenewalInProgressError("A gateway session for a renewal is open.")
