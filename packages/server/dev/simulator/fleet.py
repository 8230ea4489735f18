"""Runs the other demo lines by their timetable, a few of them with a typical problem."""

from datetime import UTC, datetime, timedelta

from django.db import transaction

from dev.demo.lines import DEMO_LINES
from dev.simulator.drive import move_vehicle
from dev.simulator.path import DrivingPath, build_driving_path, interpolate_value
from maqadi.common.clock import get_current_time
from maqadi.common.geometry import Point
from maqadi.trips.models import (
    ACTIVE_PICKUP_STATUSES,
    OPEN_TRIP_STATUSES,
    Pickup,
    PickupEvent,
    PickupEventKind,
    TraceChunk,
    Trip,
    TripStatus,
)
from maqadi.trips.selectors.pickups import load_trip_pickups
from maqadi.trips.services.announcements import announce_trip_change
from maqadi.trips.services.locking import lock_trips
from maqadi.trips.timetable import exclude_withdrawn_pickups

UNSTARTED_LINE_NAME = DEMO_LINES[2].name
STALE_LINE_NAME = DEMO_LINES[3].name
LINE_DELAYS = {DEMO_LINES[4].name: timedelta(minutes=15)}
# Line 1 is left to the dev panel and to the demo driver.
FLEET_LINE_NAMES = [line.name for line in DEMO_LINES[1:] if line.name != UNSTARTED_LINE_NAME]

START_LEAD = timedelta(minutes=5)
STALE_POSITION_AGE = timedelta(minutes=4)
TRACE_INTERVAL_SECONDS = 15


class TimedRun:
    """When a trip that keeps to its timetable, plus its line's delay, reaches each point."""

    def __init__(self, trip: Trip, pickups: list[Pickup]) -> None:
        self.trip = trip
        self.pickups = exclude_withdrawn_pickups(pickups)
        self.path: DrivingPath = build_driving_path(trip, self.pickups)
        self.delay = LINE_DELAYS.get(trip.line.name, timedelta())
        self.start_at = trip.planned_start_at - (timedelta() if trip.is_home else START_LEAD)
        self.end_at = trip.planned_end_at + self.delay

    def get_stop_time(self, pickup: Pickup) -> datetime:
        if self.trip.is_home:
            first_stop_at = min(other.stop_at for other in self.pickups)
            return self.end_at - (pickup.stop_at - first_stop_at)
        return pickup.stop_at + self.delay

    def get_point(self, at: datetime) -> Point:
        times = [self.start_at + self.delay, *map(self.get_stop_time, self.pickups), self.end_at]
        offsets = [0, *self.path.stop_offsets.values(), self.path.length_meters]
        timestamps = [time.timestamp() for time in times]
        return self.path.get_point(interpolate_value(timestamps, offsets, at.timestamp()))

    def list_events(self, pickup: Pickup) -> list[PickupEvent]:
        stop_at = self.get_stop_time(pickup)
        boarding_at = self.start_at + self.delay if self.trip.is_home else stop_at
        times = {
            PickupEventKind.ARRIVED: boarding_at - timedelta(minutes=1),
            PickupEventKind.BOARDED: boarding_at,
            PickupEventKind.DROPPED_OFF: stop_at if self.trip.is_home else self.end_at,
        }
        return [PickupEvent(pickup=pickup, kind=kind, at=at) for kind, at in times.items()]

    def build_trace(self) -> list[list[float]]:
        timestamps = range(
            int(self.start_at.timestamp()), int(self.end_at.timestamp()), TRACE_INTERVAL_SECONDS
        )
        return [
            [*self.get_point(datetime.fromtimestamp(timestamp, UTC)), timestamp]
            for timestamp in timestamps
        ]


def record_due_events(run: TimedRun, now: datetime) -> None:
    events = []
    for pickup in run.pickups:
        due_events = [event for event in run.list_events(pickup) if event.at <= now]
        if pickup.status in ACTIVE_PICKUP_STATUSES and len(due_events) > 1:
            events += due_events
            pickup.status = due_events[-1].kind
    Pickup.objects.bulk_update(run.pickups, ["status"])
    PickupEvent.objects.bulk_create(events, ignore_conflicts=True)


def advance_trip(trip: Trip) -> None:
    """Write the state that the timetable implies now; a trip in the past is completed whole."""
    now = get_current_time()
    pickups = load_trip_pickups(trip)
    run = TimedRun(trip, pickups)
    if not run.pickups or now < run.start_at:
        return
    previous_statuses = [trip.status, *(pickup.status for pickup in pickups)]
    is_starting = trip.started_at is None
    is_stale = trip.line.name == STALE_LINE_NAME
    trip.started_at = run.start_at
    trip.status = TripStatus.RUNNING if now < run.end_at else TripStatus.FINISHED
    trip.finished_at = None if now < run.end_at else run.end_at
    if is_stale and is_starting:
        trip.last_at = max(now - STALE_POSITION_AGE, run.start_at)
        trip.last_lat, trip.last_lng = run.get_point(trip.last_at)
    trip.save()
    if is_starting:
        Pickup.objects.bulk_create(pickups)
    record_due_events(run, now)
    if is_starting and trip.finished_at:
        TraceChunk.objects.create(
            trip=trip, positions=run.build_trace(), saved_at=run.end_at, is_merged=True
        )
    if previous_statuses != [trip.status, *(pickup.status for pickup in pickups)]:
        announce_trip_change(trip, pickups)
    if trip.status == TripStatus.RUNNING and not is_stale:
        transaction.on_commit(lambda: move_vehicle(trip, run.get_point(now)))


@transaction.atomic
def advance_fleet() -> None:
    """Advance the fleet's due trips, except those that staff have taken over."""
    trips = Trip.objects.filter(
        line__name__in=FLEET_LINE_NAMES,
        status__in=OPEN_TRIP_STATUSES,
        planned_start_at__lte=get_current_time() + START_LEAD,
        driver__isnull=False,
        is_driver_substituted=False,
        reopened_at=None,
    )
    for trip in lock_trips(trips):
        advance_trip(trip)
