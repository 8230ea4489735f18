"""Today's trips for staff: the list, its counts, the map and one trip's detail."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Count, Func, IntegerField, Q, QuerySet, TextField, Value
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404

from maqadi.accounts.search import build_text_filter, build_user_filter
from maqadi.common.clock import get_city_date
from maqadi.trips.live.progress import round_to_minutes
from maqadi.trips.live.store import LastPosition, read_last_positions
from maqadi.trips.models import (
    CALENDAR_CANCEL_REASONS,
    OPEN_TRIP_STATUSES,
    Pickup,
    PickupStatus,
    Trip,
    TripStatus,
)
from maqadi.trips.selectors.driver import TripDetail, build_trip_details
from maqadi.trips.selectors.exceptions import TripException, annotate_exception, find_trip_exception
from maqadi.trips.selectors.pickups import LoadedTrip, filter_trips, load_trip_pickups
from maqadi.trips.timetable import build_today_filter, compute_day_range, is_trip_today

MAX_MAP_TRIP_COUNT = 100
ROW_FIELDS = (
    "line__name",
    "driver__display_name",
    "direction",
    "status",
    "planned_start_at",
    "started_at",
    "finished_at",
    "cancel_reason",
    "rider_count",
    "last_lat",
    "last_lng",
    "last_at",
)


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


@dataclass(frozen=True)
class TripRow:
    trip: Trip
    exception: str | None
    last_position: LastPosition | None
    boarded_count: int

    @property
    def delay_minutes(self) -> int:
        return round_to_minutes(self.last_position.delay_seconds) if self.last_position else 0


@dataclass(frozen=True)
class StaffTrip(TripDetail):
    exception: str | None
    can_reopen: bool
    other_trip_id: int | None

    @property
    def is_substituted(self) -> bool:
        return self.trip.is_driver_substituted or self.trip.is_vehicle_substituted


def filter_today_trips(*, includes_tomorrow: bool = False) -> QuerySet[Any]:
    day_filter = build_today_filter()
    if includes_tomorrow:
        day_start, day_end = compute_day_range(get_city_date() + timedelta(days=1))
        day_filter |= Q(planned_start_at__gte=day_start, planned_start_at__lt=day_end)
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
        **{name.value: Count("id", filter=item) for name, item in FILTER_CONDITIONS.items()}
    )


def load_trip_rows(keys: Sequence[tuple[Any, ...]]) -> list[TripRow]:
    """Load the rows for one page of `list_today_keys`."""
    trip_ids = [trip_id for trip_id, _ in keys]
    trips = Trip.objects.select_related("line", "driver").only(*ROW_FIELDS).in_bulk(trip_ids)
    positions = read_last_positions(trip_ids)
    boarded_counts = dict(
        Pickup.objects.filter(
            trip_id__in=trip_ids, status__in=[PickupStatus.BOARDED, PickupStatus.DROPPED_OFF]
        )
        .values_list("trip_id")
        .annotate(Count("id"))
    )
    return [
        TripRow(
            trip=trips[trip_id],
            exception=exception,
            last_position=positions.get(trip_id) or LastPosition.from_trip(trips[trip_id]),
            boarded_count=boarded_counts.get(trip_id, 0),
        )
        for trip_id, exception in keys
    ]


def list_map_rows() -> list[TripRow]:
    """Return at most MAX_MAP_TRIP_COUNT running trips that have a position, exceptions first."""
    rows = load_trip_rows(list(list_today_keys(TripFilter.RUNNING)[:MAX_MAP_TRIP_COUNT]))
    return [row for row in rows if row.last_position]


def can_reopen_trip(trip: Trip) -> bool:
    return (
        trip.status not in OPEN_TRIP_STATUSES
        and trip.cancel_reason not in CALENDAR_CANCEL_REASONS
        and is_trip_today(trip)
    )


def filter_other_leg(trip: Trip) -> QuerySet[Trip]:
    """Return the line's other trip of the same service date, if it has not started."""
    return Trip.objects.filter(
        line_id=trip.line_id, service_date=trip.service_date, status=TripStatus.SCHEDULED
    ).exclude(id=trip.id)


def load_staff_trip(trip_id: int) -> LoadedTrip:
    trip = get_object_or_404(filter_trips(), id=trip_id)
    return LoadedTrip(trip, load_trip_pickups(trip))


def build_staff_trip(loaded_trip: LoadedTrip) -> StaffTrip:
    (detail,) = build_trip_details([loaded_trip], include_withdrawn=True)
    trip = detail.trip
    return StaffTrip(
        trip=trip,
        pickups=detail.pickups,
        progress=detail.progress,
        exception=find_trip_exception(trip, detail.progress),
        can_reopen=can_reopen_trip(trip),
        other_trip_id=filter_other_leg(trip).values_list("id", flat=True).first(),
    )
