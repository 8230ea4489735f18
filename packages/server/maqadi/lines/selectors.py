"""Queries on lines and seats."""

from django.db.models import Exists, F, OuterRef, QuerySet

from maqadi.lines.models import Line, Seat, SeatStatus


def filter_offered_seats() -> QuerySet[Seat]:
    """Return the seats within their line's capacity, ordered by number."""
    return Seat.objects.filter(number__lte=F("line__capacity")).order_by("number")


def filter_lines_with_free_seats() -> QuerySet[Line]:
    """Return the active lines that offer a free seat."""
    free_seats = Seat.objects.filter(
        line=OuterRef("id"), number__lte=OuterRef("capacity"), status=SeatStatus.FREE
    )
    return Line.objects.filter(Exists(free_seats), is_active=True)
