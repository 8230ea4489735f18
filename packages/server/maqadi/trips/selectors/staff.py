"""Today's trips for staff: which need attention, the counts, the map and one trip's detail."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from django.db import models
from django.db.models import Count, Q, QuerySet
from django.shortcuts import get_object_or_404

from maqadi.common.clock import get_current_time
from maqadi.trips.live.progress import LATE_AFTER_SECONDS, STALE_AFTER_SECONDS, round_to_minutes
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
from maqadi.trips.selectors.pickups import filter_trips
from maqadi.trips.timetable import build_today_filter, is_trip_today

# A trip counts as not ended once it has run this much longer than planned.
NOT_ENDED_MARGIN = timedelta(minutes=30)
MAX_MAP_TRIP_COUNT = 100


class TripException(models.TextChoices):
    """In the order in which Today lists them."""

    NOT_STARTED = "not_started"
    UNASSIGNED = "unassigned"
    STALE = "stale"
    LATE = "late"
    NOT_ENDED = "not_ended"


class TripFilter(models.TextChoices):
    ALL = "all"
    ATTENTION = "attention"
    RUNNING = "running"
    SCHEDULED = "scheduled"
    ENDED = "ended"


LIST_RANKS = {key: rank for rank, key in enumerate([*TripException.values, "running", "scheduled"])}


@dataclass(frozen=True, slots=True)
class TripState:
    """The few values that order and filter the list; cheap enough to build for every trip."""

    id: int
    status: str
    planned_start_at: datetime
    exception: TripException | None
    last_position: LastPosition | None


@dataclass(frozen=True)
class TripRow:
    trip: Trip
    state: TripState
    boarded_count: int

    @property
    def delay_minutes(self) -> int:
        position = self.state.last_position
        return round_to_minutes(position.delay_seconds) if position else 0


@dataclass(frozen=True)
class StaffTrip(TripDetail):
    exception: TripException | None
    can_reopen: bool
    other_trip_id: int | None

    @property
    def is_substituted(self) -> bool:
        return self.trip.is_driver_substituted or self.trip.is_vehicle_substituted


def find_exception(
    trip: Any, last_position: LastPosition | None, now: datetime
) -> TripException | None:
    """Classify `trip`, a named row of `load_trip_states`."""
    if trip.status == TripStatus.SCHEDULED:
        if trip.driver_id is None or trip.vehicle_id is None:
            return TripException.UNASSIGNED
        is_overdue = (now - trip.planned_start_at).total_seconds() > LATE_AFTER_SECONDS
        return TripException.NOT_STARTED if is_overdue else None
    if trip.status != TripStatus.RUNNING:
        return None
    start_delay = max(trip.started_at - trip.planned_start_at, timedelta())
    if now > trip.planned_end_at + start_delay + NOT_ENDED_MARGIN:
        return TripException.NOT_ENDED
    silent_since = last_position.timestamp if last_position else trip.started_at.timestamp()
    if now.timestamp() - silent_since >= STALE_AFTER_SECONDS:
        return TripException.STALE
    if last_position and last_position.delay_seconds > LATE_AFTER_SECONDS:
        return TripException.LATE
    return None


def load_trip_states(trips: QuerySet[Trip]) -> list[TripState]:
    rows = trips.values_list(
        "id",
        "status",
        "driver_id",
        "vehicle_id",
        "planned_start_at",
        "planned_end_at",
        "started_at",
        "last_lat",
        "last_lng",
        "last_at",
        named=True,
    )
    positions = read_last_positions([row.id for row in rows if row.status == TripStatus.RUNNING])
    now = get_current_time()
    states = []
    for row in rows:
        position = positions.get(row.id) or LastPosition.from_columns(
            row.last_lat, row.last_lng, row.last_at
        )
        exception = find_exception(row, position, now)
        states.append(TripState(row.id, row.status, row.planned_start_at, exception, position))
    return states


def filter_today_trips() -> QuerySet[Trip]:
    return Trip.objects.filter(
        build_today_filter(), Q(rider_count__gt=0) | Q(status=TripStatus.RUNNING)
    )


def match_filter(state: TripState, trip_filter: str) -> bool:
    if trip_filter == TripFilter.ATTENTION:
        return state.exception is not None
    if trip_filter == TripFilter.ENDED:
        return state.status not in OPEN_TRIP_STATUSES
    return trip_filter in (TripFilter.ALL, state.status)


def list_today_states(trip_filter: str) -> list[TripState]:
    """Return exceptions first, then running, scheduled and ended trips, each by planned start."""
    trips = filter_today_trips()
    if trip_filter in (TripFilter.RUNNING, TripFilter.SCHEDULED):
        trips = trips.filter(status=trip_filter)
    return sorted(
        (state for state in load_trip_states(trips) if match_filter(state, trip_filter)),
        key=lambda state: (
            LIST_RANKS.get(state.exception or state.status, len(LIST_RANKS)),
            state.planned_start_at,
            state.id,
        ),
    )


def count_today_trips() -> dict[str, int]:
    states = load_trip_states(filter_today_trips())
    return {
        trip_filter: sum(match_filter(state, trip_filter) for state in states)
        for trip_filter in TripFilter.values
    }


def load_trip_rows(states: Sequence[TripState]) -> list[TripRow]:
    trip_ids = [state.id for state in states]
    trips = Trip.objects.select_related("line", "driver").defer(
        "line__route_to_dest", "line__route_home"
    )
    trips_by_id = trips.in_bulk(trip_ids)
    boarded_counts = dict(
        Pickup.objects.filter(
            trip_id__in=trip_ids, status__in=[PickupStatus.BOARDED, PickupStatus.DROPPED_OFF]
        )
        .values_list("trip_id")
        .annotate(Count("id"))
    )
    return [
        TripRow(trips_by_id[state.id], state, boarded_counts.get(state.id, 0)) for state in states
    ]


def list_map_states() -> list[TripState]:
    """Return at most MAX_MAP_TRIP_COUNT running trips that have a position, exceptions first."""
    states = list_today_states(TripFilter.RUNNING)
    return [state for state in states if state.last_position][:MAX_MAP_TRIP_COUNT]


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


def get_staff_trip(trip_id: int) -> StaffTrip:
    trip = get_object_or_404(filter_trips(), id=trip_id)
    (detail,) = build_trip_details([trip], include_withdrawn=True)
    (state,) = load_trip_states(Trip.objects.filter(id=trip_id))
    return StaffTrip(
        trip=trip,
        pickups=detail.pickups,
        progress=detail.progress,
        exception=state.exception,
        can_reopen=can_reopen_trip(trip),
        other_trip_id=filter_other_leg(trip).values_list("id", flat=True).first(),
    )
