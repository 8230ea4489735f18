"""Line locks and seat generation."""

from collections.abc import Iterable

from maqadi.lines.models import Line, Seat


def lock_lines(line_ids: Iterable[int]) -> None:
    """Lock the lines in id order."""
    lines = Line.objects.select_for_update(no_key=True).filter(id__in=list(line_ids))
    list(lines.order_by("id").values_list("id"))


def generate_seats(line: Line) -> None:
    """Create the missing seats from 1 to `line.capacity`.

    Seats above a reduced capacity stay, because past subscriptions reference them;
    `filter_offered_seats` excludes them.
    """
    seats = [Seat(line=line, number=number) for number in range(1, line.capacity + 1)]
    Seat.objects.bulk_create(seats, ignore_conflicts=True)
