"""Seat transitions. The caller holds the lock of the seat's line."""

from uuid import UUID

from maqadi.bookings.errors import LineUnavailableError, SeatTakenError
from maqadi.lines.models import Line, Seat, SeatStatus
from maqadi.lines.selectors import filter_offered_seats


def get_active_line(line_id: int) -> Line:
    line = Line.objects.filter(id=line_id, is_active=True).first()
    if line is None:
        raise LineUnavailableError(f"No active line has id {line_id}.", field="line_id")
    return line


def get_free_seat(line: Line, seat_number: int) -> Seat:
    """Return that seat of `line`. Raises SeatTakenError unless it exists and is free."""
    free_seats = filter_offered_seats().filter(line=line, status=SeatStatus.FREE)
    seat = free_seats.filter(number=seat_number).first()
    if seat is None:
        raise SeatTakenError(
            f"Line {line.id} has no free seat with number {seat_number}.", field="seat_number"
        )
    return seat


def hold_seat(seat: Seat, rider_id: UUID) -> None:
    _save_holder(seat, rider_id, SeatStatus.HELD)


def take_seat(seat: Seat, rider_id: UUID) -> None:
    _save_holder(seat, rider_id, SeatStatus.TAKEN)


def free_seat(seat: Seat) -> None:
    _save_holder(seat, None, SeatStatus.FREE)


def _save_holder(seat: Seat, rider_id: UUID | None, status: SeatStatus) -> None:
    seat.rider_id = rider_id
    seat.status = status
    seat.save(update_fields=["rider", "status"])
