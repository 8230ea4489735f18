"""Queries on seats and closure dates."""

from datetime import date

from django.db.models import Count, F, Q, QuerySet

from maqadi.lines.models import Closure, Line, Seat, SeatStatus


def filter_offered_seats() -> QuerySet[Seat]:
    """Return the seats within their line's capacity, ordered by number."""
    return Seat.objects.filter(number__lte=F("line__capacity")).order_by("number")


def annotate_free_seat_count(lines: QuerySet[Line]) -> QuerySet[Line]:
    is_occupied = Q(seats__status__in=[SeatStatus.HELD, SeatStatus.TAKEN])
    return lines.annotate(free_seat_count=F("capacity") - Count("seats", filter=is_occupied))


def filter_line_closures(line_id: int, first_date: date, last_date: date) -> QuerySet[Closure]:
    """Return the line's own and the service-wide closures in the inclusive date range."""
    return Closure.objects.filter(
        Q(line_id=line_id) | Q(line__isnull=True), date__range=(first_date, last_date)
    ).order_by("date")
