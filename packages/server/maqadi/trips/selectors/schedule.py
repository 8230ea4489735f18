"""The Schedule screen: the rider's week beside the line's real times."""

from dataclasses import dataclass

from maqadi.accounts.models import User
from maqadi.bookings.models import ScheduleMode
from maqadi.bookings.selectors import filter_unended_periods
from maqadi.common.clock import get_city_date
from maqadi.lines.models import Line
from maqadi.schedules.models import ScheduleDay, Shift
from maqadi.trips.selectors.week import RideDay, list_ride_days

UPCOMING_DAY_COUNT = 14


@dataclass(frozen=True)
class ScheduleRow:
    day: ScheduleDay
    is_operating_day: bool
    differs_from_line: bool

    @property
    def is_enabled(self) -> bool:
        return self.day.is_enabled and self.is_operating_day


@dataclass(frozen=True)
class Schedule:
    line: Line | None
    shift: Shift | None
    days: list[ScheduleRow]
    upcoming: list[RideDay]

    @property
    def mode(self) -> str:
        return ScheduleMode.SHIFT if self.shift else ScheduleMode.WEEKLY


def find_rider_line(rider: User) -> Line | None:
    """Return the line of the rider's current paid period, or else of the next one."""
    subscription = filter_unended_periods().filter(rider=rider).select_related("line").first()
    return subscription.line if subscription else None


def get_schedule(rider: User) -> Schedule:
    line = find_rider_line(rider)
    if line is None:
        return Schedule(line=None, shift=None, days=[], upcoming=[])
    # Saturday (6) comes first.
    days = sorted(ScheduleDay.objects.filter(rider=rider), key=lambda day: (day.weekday + 1) % 7)
    return Schedule(
        line=line,
        shift=Shift.objects.filter(rider=rider).first(),
        days=[
            ScheduleRow(day, day.weekday in line.operating_days, day.differs_from_line(line))
            for day in days
        ],
        upcoming=list_ride_days(rider, get_city_date(), UPCOMING_DAY_COUNT),
    )
