"""The lock order of every booking change: the rider's user row, then lines by id."""

from uuid import UUID

from maqadi.accounts.models import User
from maqadi.accounts.services import lock_user
from maqadi.bookings.models import SeatRequest
from maqadi.lines.models import Seat
from maqadi.lines.services import lock_lines


def lock_rider_bookings(rider_id: UUID, *extra_line_ids: int) -> User:
    """Lock the rider, then `extra_line_ids` and every line on which the rider has a seat."""
    rider = lock_user(rider_id)
    seat_line_ids = Seat.objects.filter(rider_id=rider_id).values_list("line_id", flat=True)
    lock_lines({*seat_line_ids, *extra_line_ids})
    return rider


def lock_request(request: SeatRequest, *extra_line_ids: int) -> SeatRequest:
    """Lock the bookings of the request's rider and return the request's current state."""
    rider = lock_rider_bookings(request.rider_id, *extra_line_ids)
    return rider.seat_requests.select_related("line", "seat").get(id=request.id)
