"""Makes line 1's trip ready to start now, at any hour of any day."""

from datetime import date, datetime, time, timedelta

from django.db import transaction

from dev.demo.lines import get_demo_line
from dev.demo.renewals import renew_demo_subscriptions
from maqadi.common.clock import (
    combine_city_time,
    convert_to_city_time,
    get_city_date,
    get_current_time,
    get_weekday,
)
from maqadi.common.redis import get_redis_client
from maqadi.lines.models import Closure, Line
from maqadi.operations.line_scope import build_scope_filter
from maqadi.schedules.models import ScheduleDay, SkippedRide
from maqadi.trips.live.store import build_trip_key
from maqadi.trips.models import Trip, TripStatus
from maqadi.trips.selectors.pickups import filter_trips, load_trip_pickups
from maqadi.trips.services.announcements import announce_trip_change
from maqadi.trips.services.generation import apply_line_assignment, build_trip, sync_scheduled_trips
from maqadi.trips.services.lifecycle import finish_trip
from maqadi.trips.timetable import compute_leg_times, compute_stop_time

# The line keeps its times while its planned start is within this range of the current time.
ON_TIME_RANGE = (timedelta(minutes=-2), timedelta(minutes=20))
START_LEAD = timedelta(minutes=2)


def shift_time(time_of_day: time, offset: timedelta) -> time:
    return (datetime.combine(date(2000, 1, 2), time_of_day) + offset).time()


def retime_line(line: Line, direction: str) -> date:
    """Shift the line and its pickups so that the leg starts soon. Return its service date."""
    today = get_city_date()
    requests = list(line.seat_requests.exclude(pickup_time=None))
    stop_times = [
        compute_stop_time(line, today, request.pickup_time)
        for request in requests
        if request.pickup_time is not None
    ]
    planned_start_at, _ = compute_leg_times(line, today, direction, min(stop_times, default=None))
    now = get_current_time().replace(second=0, microsecond=0)
    if ON_TIME_RANGE[0] <= planned_start_at - now <= ON_TIME_RANGE[1]:
        return today

    offset = now + START_LEAD - planned_start_at
    arrival_at = convert_to_city_time(combine_city_time(today, line.arrival_time) + offset)
    line.arrival_time = arrival_at.time()
    line.return_time = shift_time(line.return_time, offset)
    line.ends_next_day = line.return_time <= line.arrival_time
    line.save()
    for request, stop_at in zip(requests, stop_times, strict=True):
        request.pickup_time = convert_to_city_time(stop_at + offset).time()
        request.save(update_fields=["pickup_time"])
    ScheduleDay.objects.filter(rider__seats__line=line).update(
        arrival_time=line.arrival_time,
        return_time=line.return_time,
        ends_next_day=line.ends_next_day,
    )
    return arrival_at.date()


def open_service_date(line: Line, service_date: date) -> None:
    weekday = get_weekday(service_date)
    line.operating_days = sorted({*line.operating_days, weekday})
    line.save(update_fields=["operating_days"])
    Closure.objects.filter(build_scope_filter(line.id), date=service_date).delete()
    ScheduleDay.objects.filter(rider__seats__line=line, weekday=weekday).update(is_enabled=True)
    SkippedRide.objects.filter(rider__seats__line=line, service_date=service_date).delete()


def reset_trip(line: Line, service_date: date, direction: str) -> Trip:
    """Overwrite the leg with a new trip under the same id, so that open screens follow it."""
    trip = build_trip(line, service_date, direction)
    previous = line.trips.filter(service_date=service_date, direction=direction).first()
    if previous:
        trip.id = previous.id
        previous.pickups.all().delete()
        previous.trace_chunks.all().delete()
    apply_line_assignment(trip, line)
    pickups = load_trip_pickups(trip)
    trip.save()
    get_redis_client().delete(
        *(build_trip_key(trip.id, kind) for kind in ("plan", "estimator", "position", "trace"))
    )
    announce_trip_change(trip, pickups)
    return trip


def prepare_demo_trip(direction: str) -> Trip:
    renew_demo_subscriptions()
    line = get_demo_line(1)
    for running_trip in line.driver.trips.filter(status=TripStatus.RUNNING):
        finish_trip(running_trip.id)
    with transaction.atomic():
        service_date = retime_line(line, direction)
        open_service_date(line, service_date)
        trip = reset_trip(line, service_date, direction)
        sync_scheduled_trips([line.id])
    return filter_trips().get(id=trip.id)
