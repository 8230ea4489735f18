"""Writes to a rider's schedule. Callers hold the rider's lock and validate the times."""

from collections.abc import Collection
from datetime import date, time

from maqadi.accounts.models import User
from maqadi.schedules.models import WEEKDAYS, ScheduleDay, Shift, SkippedRide


def create_initial_schedule(
    rider: User,
    *,
    arrival_time: time,
    return_time: time,
    ends_next_day: bool,
    operating_days: Collection[int],
    is_shift: bool,
) -> None:
    """Replace the rider's schedule with the request's times on the line's operating days."""
    save_shift(
        rider,
        start_time=arrival_time,
        end_time=return_time,
        ends_next_day=ends_next_day,
        weekdays=operating_days,
    )
    if not is_shift:
        Shift.objects.filter(rider=rider).delete()


def save_shift(
    rider: User, *, start_time: time, end_time: time, ends_next_day: bool, weekdays: Collection[int]
) -> None:
    """Store the shift and overwrite all seven days with it."""
    Shift.objects.filter(rider=rider).delete()
    Shift.objects.create(
        rider=rider,
        start_time=start_time,
        end_time=end_time,
        ends_next_day=ends_next_day,
        weekdays=sorted(weekdays),
    )
    ScheduleDay.objects.filter(rider=rider).delete()
    ScheduleDay.objects.bulk_create(
        ScheduleDay(
            rider=rider,
            weekday=weekday,
            is_enabled=weekday in weekdays,
            arrival_time=start_time,
            return_time=end_time,
            ends_next_day=ends_next_day,
        )
        for weekday in WEEKDAYS
    )


def save_schedule_day(
    rider: User,
    weekday: int,
    *,
    is_enabled: bool,
    arrival_time: time,
    return_time: time,
    ends_next_day: bool,
) -> None:
    """Change one weekday. The week then no longer equals a shift, so shift mode ends."""
    ScheduleDay.objects.filter(rider=rider, weekday=weekday).update(
        is_enabled=is_enabled,
        arrival_time=arrival_time,
        return_time=return_time,
        ends_next_day=ends_next_day,
    )
    Shift.objects.filter(rider=rider).delete()


def apply_operating_days(
    rider: User, operating_days: Collection[int], *, previous_days: Collection[int]
) -> None:
    """Adapt the schedule to another line. A weekday on which both lines run keeps its state."""
    days = ScheduleDay.objects.filter(rider=rider)
    days.exclude(weekday__in=operating_days).update(is_enabled=False)
    days.filter(weekday__in=operating_days).exclude(weekday__in=previous_days).update(
        is_enabled=True
    )
    enabled_weekdays = days.filter(is_enabled=True).values_list("weekday", flat=True)
    Shift.objects.filter(rider=rider).update(weekdays=sorted(enabled_weekdays))


def add_skipped_rides(rider: User, service_date: date, directions: Collection[str]) -> None:
    SkippedRide.objects.bulk_create(
        [
            SkippedRide(rider=rider, service_date=service_date, direction=direction)
            for direction in directions
        ],
        ignore_conflicts=True,
    )


def remove_skipped_rides(rider: User, service_date: date, directions: Collection[str]) -> None:
    SkippedRide.objects.filter(
        rider=rider, service_date=service_date, direction__in=directions
    ).delete()


def delete_schedule(rider: User) -> None:
    ScheduleDay.objects.filter(rider=rider).delete()
    Shift.objects.filter(rider=rider).delete()
    SkippedRide.objects.filter(rider=rider).delete()
