"""Today's trips for staff: the list, its counts and the map."""

from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Count, Func, IntegerField, Q, QuerySet, TextField, Value
from django.db.models.functions import Coalesce

from maqadi.accounts.search import build_text_filter, build_user_filter
from maqadi.common.clock import get_city_date
from maqadi.trips.models import (
    OPEN_TRIP_STATUSES,
    Trip,
    TripStatus,
)
from maqadi.trips.selectors.exceptions import TripException, annotate_exception
from maqadi.trips.selectors.rows import TripRow, load_trip_rows
from maqadi.trips.timetable import ONE_DAY, build_day_filter, build_today_filter

MAX_MAP_TRIP_COUNT = 100


class TripFilter(models.TextChoices):
    ALL = "all"
    ATTENTION = "attention"
    RUNNING = "running"
    SCHEDULED = "scheduled"
    ENDED = "ended"


FILTER_CONDITIONS = {
    TripFilter.ALL: Q(),
    TripFilter.ATTENTION: Q(exception__isnull=False),
    TripFilter.RUNNING: Q(status=TripStatus.RUNNING),
    TripFilter.SCHEDULED: Q(status=TripStatus.SCHEDULED),
    TripFilter.ENDED: ~Q(status__in=OPEN_TRIP_STATUSES),
}


def filter_today_trips(*, includes_tomorrow: bool = False) -> QuerySet[Any]:
    day_filter = build_today_filter()
    if includes_tomorrow:
        day_filter |= build_day_filter(get_city_date() + ONE_DAY)
    return annotate_exception(
        Trip.objects.filter(day_filter, Q(rider_count__gt=0) | Q(status=TripStatus.RUNNING))
    )


def list_today_keys(
    trip_filter: TripFilter,
    *,
    search: str = "",
    line_id: int | None = None,
    includes_tomorrow: bool = False,
) -> QuerySet[Trip, tuple[Any, ...]]:
    """Return (id, exception) rows: exceptions, then running, scheduled and ended trips."""
    ranked_values = [*TripException.values, TripStatus.RUNNING, TripStatus.SCHEDULED]
    rank = Func(
        Value(ranked_values, ArrayField(TextField())),
        Coalesce("exception", "status", output_field=TextField()),
        function="array_position",
        output_field=IntegerField(),
    )
    trips = filter_today_trips(includes_tomorrow=includes_tomorrow).filter(
        FILTER_CONDITIONS[trip_filter],
        build_text_filter("line__search_text", search)
        | build_user_filter(search, "driver__user__"),
    )
    if line_id is not None:
        trips = trips.filter(line_id=line_id)
    return trips.order_by(rank, "planned_start_at", "id").values_list("id", "exception")


def count_today_trips() -> dict[str, int]:
    return filter_today_trips().aggregate(
        **{
            name.value: Count("id", filter=condition)
            for name, condition in FILTER_CONDITIONS.items()
        }
    )


def list_map_rows() -> list[TripRow]:
    """Return at most MAX_MAP_TRIP_COUNT running trips that have a position, exceptions first."""
    rows = load_trip_rows(list(list_today_keys(TripFilter.RUNNING)[:MAX_MAP_TRIP_COUNT]))
    return [row for row in rows if row["position"]]
