"""A rider's schedule changes, applied to the line's open trips in the same transaction."""

from collections.abc import Collection
from datetime import date, time

from django.db import transaction

from maqadi.accounts.models import User
from maqadi.accounts.services import lock_user
from maqadi.common.ride_times import validate_ride_times
from maqadi.common.topics import Topic
from maqadi.realtime.services import publish_staff_change
from maqadi.schedules import services as schedules
from maqadi.trips.errors import DayNotOperatingError, RideNotChangeableError, ScheduleMissingError
from maqadi.trips.models import Trip
from maqadi.trips.selectors.access import filter_current_subscriptions
from maqadi.trips.selectors.schedule import find_rider_line
from maqadi.trips.selectors.week import list_ride_days
from maqadi.trips.services.locking import lock_trips
from maqadi.trips.services.riders import filter_open_trips, refresh_rider_trips


def lock_schedule(rider: User, **trip_lookups: object) -> list[Trip]:
    """Lock the rider, then their lines' open trips that match `trip_lookups`; return those."""
    lock_user(rider.id)
    line_ids = filter_current_subscriptions(rider).values_list("line_id", flat=True)
    return lock_trips(filter_open_trips(line_ids).filter(**trip_lookups))


def require_operating_days(rider: User, weekdays: Collection[int], field: str) -> None:
    line = find_rider_line(rider)
    if line is None:
        raise ScheduleMissingError("The rider has no paid period, and therefore no schedule.")
    if closed_weekdays := set(weekdays) - set(line.operating_days):
        raise DayNotOperatingError(
            f"Line {line.id} does not operate on weekdays {sorted(closed_weekdays)}.", field=field
        )


@transaction.atomic
def update_schedule_day(
    rider: User,
    weekday: int,
    *,
    is_enabled: bool,
    arrival_time: time,
    return_time: time,
    ends_next_day: bool,
) -> None:
    # Django numbers Sunday as 1.
    trips = lock_schedule(rider, service_date__week_day=weekday + 1)
    require_operating_days(rider, [weekday] if is_enabled else [], "is_enabled")
    validate_ride_times(arrival_time, return_time, ends_next_day)
    schedules.save_schedule_day(
        rider,
        weekday,
        is_enabled=is_enabled,
        arrival_time=arrival_time,
        return_time=return_time,
        ends_next_day=ends_next_day,
    )
    refresh_rider_trips(rider, trips)
    publish_staff_change(Topic.LINES)


@transaction.atomic
def update_shift(
    rider: User, *, start_time: time, end_time: time, ends_next_day: bool, weekdays: list[int]
) -> None:
    trips = lock_schedule(rider)
    require_operating_days(rider, weekdays, "weekdays")
    validate_ride_times(start_time, end_time, ends_next_day, field="end_time")
    schedules.save_shift(
        rider,
        start_time=start_time,
        end_time=end_time,
        ends_next_day=ends_next_day,
        weekdays=weekdays,
    )
    refresh_rider_trips(rider, trips)
    publish_staff_change(Topic.LINES)


def require_changeable_rides(rider: User, service_date: date, directions: Collection[str]) -> None:
    (ride_day,) = list_ride_days(rider, service_date, 1)
    if not set(directions) <= set(ride_day.changeable_directions):
        raise RideNotChangeableError(
            f"On {service_date} only {ride_day.changeable_directions} can be changed.",
            field="directions",
        )


@transaction.atomic
def skip_rides(rider: User, service_date: date, directions: Collection[str]) -> None:
    trips = lock_schedule(rider, service_date=service_date)
    require_changeable_rides(rider, service_date, directions)
    schedules.add_skipped_rides(rider, service_date, directions)
    refresh_rider_trips(rider, trips)


@transaction.atomic
def undo_skipped_rides(rider: User, service_date: date, directions: Collection[str]) -> None:
    trips = lock_schedule(rider, service_date=service_date)
    require_changeable_rides(rider, service_date, directions)
    schedules.remove_skipped_rides(rider, service_date, directions)
    refresh_rider_trips(rider, trips)
