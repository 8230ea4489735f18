"""A rider's coming dates: whether they ride on each, and which rides they can still skip."""

from dataclasses import dataclass, field
from datetime import date, timedelta

from django.db import models
from django.db.models import OuterRef, Q, Subquery

from maqadi.accounts.models import User
from maqadi.common.clock import get_current_time, get_weekday
from maqadi.lines.models import Closure, Direction, Line
from maqadi.schedules.models import ScheduleDay, SkippedRide
from maqadi.trips.models import (
    AWAITING_PICKUP_STATUSES,
    Pickup,
    PickupStatus,
    Trip,
    TripStatus,
)
from maqadi.trips.selectors.access import filter_rider_subscriptions
from maqadi.trips.timetable import compute_leg_times, is_operating_date

DIRECTIONS = Direction.values
CHANGEABLE_PICKUP_STATUSES = (*AWAITING_PICKUP_STATUSES, PickupStatus.SKIPPED)


class RideDayState(models.TextChoices):
    RIDING = "riding"
    SKIPPED = "skipped"
    OFF = "off"
    CLOSED = "closed"
    NOT_COVERED = "not_covered"


@dataclass(frozen=True)
class RideDay:
    date: date
    state: RideDayState
    skipped_directions: list[str] = field(default_factory=list)
    changeable_directions: list[str] = field(default_factory=list)

    @property
    def weekday(self) -> int:
        return get_weekday(self.date)


def load_changeable_legs(
    rider: User, line_ids: set[int], date_range: tuple[date, date]
) -> dict[tuple[int, date, str], bool]:
    """Return, for each existing trip, whether `rider` can still skip it or undo a skip."""
    pickup = Pickup.objects.filter(trip=OuterRef("id"), rider=rider)
    rows = (
        Trip.objects.filter(line_id__in=line_ids, service_date__range=date_range)
        .annotate(pickup_status=Subquery(pickup.values("status")))
        .values_list("line_id", "service_date", "direction", "status", "pickup_status")
    )
    return {
        (line_id, service_date, direction): status == TripStatus.SCHEDULED
        or (status == TripStatus.RUNNING and pickup_status in CHANGEABLE_PICKUP_STATUSES)
        for line_id, service_date, direction, status, pickup_status in rows
    }


def list_ride_days(rider: User, first_date: date, day_count: int) -> list[RideDay]:
    dates = [first_date + timedelta(days=offset) for offset in range(day_count)]
    subscriptions = (
        filter_rider_subscriptions(rider)
        .filter(start_date__lte=dates[-1], end_date__gt=first_date)
        .select_related("line")
    )
    lines_by_date = {
        service_date: subscription.line
        for subscription in subscriptions
        for service_date in dates
        if subscription.start_date <= service_date < subscription.end_date
    }
    if not lines_by_date:
        return [RideDay(service_date, RideDayState.NOT_COVERED) for service_date in dates]

    date_range = (first_date, dates[-1])
    line_ids = {line.id for line in lines_by_date.values()}
    disabled_days = ScheduleDay.objects.filter(rider=rider, is_enabled=False)
    disabled_weekdays = set(disabled_days.values_list("weekday", flat=True))
    closures = Closure.objects.filter(
        Q(line_id__in=line_ids) | Q(line=None), date__range=date_range
    )
    closed_dates = set(closures.values_list("line_id", "date"))
    skipped_rides = SkippedRide.objects.filter(rider=rider, service_date__range=date_range)
    skips = set(skipped_rides.values_list("service_date", "direction"))
    changeable_legs = load_changeable_legs(rider, line_ids, date_range)
    now = get_current_time()

    def is_changeable(line: Line, service_date: date, direction: str) -> bool:
        leg = (line.id, service_date, direction)
        if leg in changeable_legs:
            return changeable_legs[leg]
        planned_start_at, _ = compute_leg_times(line, service_date, direction)
        return planned_start_at > now

    def build_ride_day(service_date: date) -> RideDay:
        line = lines_by_date.get(service_date)
        if line is None:
            return RideDay(service_date, RideDayState.NOT_COVERED)
        is_disabled = get_weekday(service_date) in disabled_weekdays
        if is_disabled or not is_operating_date(line, service_date):
            return RideDay(service_date, RideDayState.OFF)
        if {(line.id, service_date), (None, service_date)} & closed_dates:
            return RideDay(service_date, RideDayState.CLOSED)
        skipped = [direction for direction in DIRECTIONS if (service_date, direction) in skips]
        changeable = [
            direction for direction in DIRECTIONS if is_changeable(line, service_date, direction)
        ]
        state = RideDayState.SKIPPED if skipped == DIRECTIONS else RideDayState.RIDING
        return RideDay(service_date, state, skipped, changeable)

    return [build_ride_day(service_date) for service_date in dates]
