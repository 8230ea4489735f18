"""Queries on seats."""

from django.db.models import F, QuerySet

from maqadi.lines.models import Seat


def filter_offered_seats() -> QuerySet[Seat]:
    """Return the seats within their line's capacity, ordered by number."""
    return Seat.objects.filter(number__lte=F("line__capacity")).order_by("number")
