"""When a line's legs are planned, and the time limits that follow from that."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta

from django.db.models import Q

from maqadi.common.clock import combine_city_time, get_city_date, get_current_time, get_weekday
from maqadi.lines.models import Direction, Line
from maqadi.trips.models import WITHDRAWN_PICKUP_STATUSES, Pickup, Trip, TripStatus

ONE_DAY = timedelta(days=1)
# The planned duration of a leg that has no pickups.
DEFAULT_LEG_DURATION = timedelta(hours=1)
# A running trip finishes, and an unstarted one is cancelled, this long after its start.
TRIP_TIMEOUT = timedelta(hours=3)
# A trip planned just after midnight counts as today's from this long before its start.
EARLY_START_MARGIN = timedelta(hours=1)


def is_operating_date(line: Line, service_date: date) -> bool:
    return line.is_active and get_weekday(service_date) in line.operating_days


def compute_stop_time(line: Line, service_date: date, pickup_time: time) -> datetime:
    """Return the last `pickup_time` at or before the line's arrival on `service_date`."""
    stop_date = service_date if pickup_time <= line.arrival_time else service_date - ONE_DAY
    return combine_city_time(stop_date, pickup_time)


def compute_leg_times(
    line: Line, service_date: date, direction: str, first_stop_at: datetime | None = None
) -> tuple[datetime, datetime]:
    """Return the planned start and end. The trip home lasts as long as the outbound one."""
    arrival_at = combine_city_time(service_date, line.arrival_time)
    duration = arrival_at - first_stop_at if first_stop_at else DEFAULT_LEG_DURATION
    if direction == Direction.TO_DEST:
        return arrival_at - duration, arrival_at
    return_date = service_date + ONE_DAY if line.ends_next_day else service_date
    return_at = combine_city_time(return_date, line.return_time)
    return return_at, return_at + duration


def exclude_withdrawn_pickups(pickups: Sequence[Pickup]) -> list[Pickup]:
    return [pickup for pickup in pickups if pickup.status not in WITHDRAWN_PICKUP_STATUSES]


def get_trip_sort_key(trip: Trip) -> tuple[bool, datetime]:
    """Sort running trips first, then by planned start."""
    return trip.status != TripStatus.RUNNING, trip.planned_start_at


def compute_day_range(city_date: date) -> tuple[datetime, datetime]:
    return combine_city_time(city_date, time.min), combine_city_time(city_date + ONE_DAY, time.min)


def build_day_filter(city_date: date) -> Q:
    day_start, day_end = compute_day_range(city_date)
    return Q(planned_start_at__gte=day_start, planned_start_at__lt=day_end)


def is_trip_today(trip: Trip) -> bool:
    """The in-memory form of `build_today_filter`."""
    now = get_current_time()
    day_start, day_end = compute_day_range(get_city_date())
    is_scheduled = trip.status == TripStatus.SCHEDULED
    return (
        trip.status == TripStatus.RUNNING
        or day_start <= trip.planned_start_at < day_end
        or (
            (trip.finished_at >= day_start if trip.finished_at else is_scheduled)
            and now - TRIP_TIMEOUT <= trip.planned_start_at <= now + EARLY_START_MARGIN
        )
    )


def build_today_filter() -> Q:
    """Match trips that run or are planned today, and around midnight those due or just ended."""
    now = get_current_time()
    today = get_city_date()
    return (
        Q(status=TripStatus.RUNNING)
        | build_day_filter(today)
        | Q(
            Q(status=TripStatus.SCHEDULED) | Q(finished_at__gte=combine_city_time(today, time.min)),
            planned_start_at__range=(now - TRIP_TIMEOUT, now + EARLY_START_MARGIN),
        )
    )
