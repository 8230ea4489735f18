"""Who rides an unstarted trip, according to subscriptions, schedules and skips."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from datetime import date, time
from typing import NamedTuple
from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef

from maqadi.bookings.selectors import filter_riding_subscriptions
from maqadi.common.clock import get_weekday
from maqadi.schedules.models import ScheduleDay, SkippedRide
from maqadi.trips.models import Trip
from maqadi.trips.timetable import compute_leg_times, compute_stop_time, is_operating_date


class RiderStop(NamedTuple):
    """A subscription's stop. A tuple, because most callers only count the stops."""

    line_id: int
    rider_id: UUID
    start_date: date
    end_date: date
    seat_number: int
    lat: float
    lng: float
    note: str
    pickup_time: time
    disabled_weekdays: list[int]
    is_skipped: bool = False


def load_stops(trips: Sequence[Trip]) -> dict[int, list[RiderStop]]:
    """Return the stops by trip id, skipped ones included, in two queries."""
    if not trips:
        return {}
    dates = {trip.service_date for trip in trips}
    stops_by_line = _load_stops_by_line({trip.line_id for trip in trips}, min(dates), max(dates))
    skips = set(
        SkippedRide.objects.filter(
            service_date__in=dates,
            rider_id__in=[stop.rider_id for stops in stops_by_line.values() for stop in stops],
        ).values_list("rider_id", "service_date", "direction")
    )
    return {trip.id: _select_stops(trip, stops_by_line[trip.line_id], skips) for trip in trips}


def set_planned_fields(trip: Trip, stops: Sequence[RiderStop]) -> None:
    """Set the unstarted trip's planned times and rider count from `stops`, without saving."""
    stop_times = [
        compute_stop_time(trip.line, trip.service_date, stop.pickup_time)
        for stop in stops
        if not stop.is_skipped
    ]
    trip.rider_count = len(stop_times)
    trip.planned_start_at, trip.planned_end_at = compute_leg_times(
        trip.line, trip.service_date, trip.direction, min(stop_times, default=None)
    )


def _load_stops_by_line(
    line_ids: Collection[int], first_date: date, last_date: date
) -> dict[int, list[RiderStop]]:
    disabled_days = ScheduleDay.objects.filter(rider=OuterRef("rider"), is_enabled=False)
    subscriptions = filter_riding_subscriptions(first_date, last_date).filter(line_id__in=line_ids)
    stops_by_line = defaultdict(list)
    for row in subscriptions.values_list(
        "line_id",
        "rider_id",
        "start_date",
        "end_date",
        "seat__number",
        "request__pickup_lat",
        "request__pickup_lng",
        "request__pickup_note",
        "request__pickup_time",
        ArraySubquery(disabled_days.values("weekday")),
    ):
        stop = RiderStop(*row)
        stops_by_line[stop.line_id].append(stop)
    return stops_by_line


def _select_stops(
    trip: Trip, line_stops: Sequence[RiderStop], skips: set[tuple[UUID, date, str]]
) -> list[RiderStop]:
    if not is_operating_date(trip.line, trip.service_date):
        return []
    weekday = get_weekday(trip.service_date)
    return [
        stop._replace(is_skipped=True)
        if (stop.rider_id, trip.service_date, trip.direction) in skips
        else stop
        for stop in line_stops
        if stop.start_date <= trip.service_date < stop.end_date
        and weekday not in stop.disabled_weekdays
    ]
