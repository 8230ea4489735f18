"""The staff's list of lines and its counts."""

from django.db.models import Count, OuterRef, Q, QuerySet, Subquery, TextChoices
from django.db.models.functions import Coalesce

from maqadi.accounts.search import build_text_filter
from maqadi.lines.models import Driver, Line, Seat, SeatStatus, Vehicle
from maqadi.lines.selectors import filter_lines_with_free_seats


class LineFilter(TextChoices):
    ACTIVE = "active"
    HAS_FREE_SEATS = "has_free_seats"
    NEEDS_ASSIGNMENT = "needs_assignment"
    INACTIVE = "inactive"


LINE_CONDITIONS: dict[str, Q] = {
    LineFilter.ACTIVE: Q(is_active=True),
    LineFilter.HAS_FREE_SEATS: Q(id__in=filter_lines_with_free_seats().values("id")),
    LineFilter.NEEDS_ASSIGNMENT: Q(is_active=True)
    & (Q(driver__is_verified=False) | Q(driver__is_active=False) | Q(vehicle__is_active=False)),
    LineFilter.INACTIVE: Q(is_active=False),
}


def filter_lines() -> QuerySet[Line]:
    """Return lines by name, with what StaffLineSerializer reads."""
    occupied_seats = Seat.objects.filter(line=OuterRef("id")).exclude(status=SeatStatus.FREE)
    seat_count = occupied_seats.values("line").annotate(seat_count=Count("id")).values("seat_count")
    return (
        Line.objects.select_related("driver__user", "vehicle")
        .annotate(occupied_seat_count=Coalesce(Subquery(seat_count), 0))
        .order_by("search_text", "arrival_time", "id")
    )


def search_lines(*, search: str, subset: str) -> QuerySet[Line]:
    return filter_lines().filter(LINE_CONDITIONS[subset], build_text_filter("search_text", search))


def count_lines() -> dict[str, int]:
    """Count each subset of lines, and the drivers and vehicles that a new line can take."""
    line_counts = Line.objects.aggregate(
        **{f"{name}_count": Count("id", filter=match) for name, match in LINE_CONDITIONS.items()}
    )
    return line_counts | {
        "assignable_driver_count": Driver.objects.filter(is_verified=True, is_active=True).count(),
        "assignable_vehicle_count": Vehicle.objects.filter(is_active=True).count(),
    }
