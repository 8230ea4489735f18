"""Processes a driver's positions against the plan in Redis, without SQL per position."""

from dataclasses import dataclass, replace
from datetime import UTC, datetime
from uuid import UUID

import orjson
from django.db import transaction

from maqadi.common.clock import get_current_time
from maqadi.common.geometry import Point, compute_distance_meters
from maqadi.realtime.consumers import run_database_call
from maqadi.trips.eta import Position
from maqadi.trips.live import store
from maqadi.trips.live.broadcast import build_trip_broadcast
from maqadi.trips.live.plan import TripPlan, build_trip_plan
from maqadi.trips.live.position_writer import (
    AcceptedPosition,
    PositionUpdate,
    write_update,
    write_update_async,
)
from maqadi.trips.live.progress import (
    build_trip_progress,
    compute_delay_seconds,
    estimate_stops,
    restore_estimator,
)
from maqadi.trips.models import PickupStatus, TripStatus
from maqadi.trips.selectors.pickups import load_trip_pickups
from maqadi.trips.services.locking import lock_trip

NEAR_DISTANCE_METERS = 1000
# A position recorded this long before the previous one, after this long a gap, is not out of
# order: the phone's clock was set back.
CLOCK_SETBACK_SECONDS = 60
CLOCK_SETBACK_GAP_SECONDS = 30
# A write fails only when another write to the same trip came between its read and itself.
MAX_WRITE_ATTEMPTS = 3


@dataclass(frozen=True)
class PositionReport:
    lat: float
    lng: float
    recorded_at: datetime | None = None
    accuracy: float | None = None


@transaction.atomic
def rebuild_trip_plan(trip_id: int) -> TripPlan:
    """Copy the committed state to Redis. The lock orders the write before `delete_plan`."""
    trip = lock_trip(trip_id)
    plan = build_trip_plan(trip, load_trip_pickups(trip))
    store.write_plan(trip_id, plan.encode())
    return plan


class TripState:
    """A decoded copy of a trip's values in Redis, which each position advances."""

    def __init__(self, trip_id: int) -> None:
        plan_json, estimator_json, self.last_position = store.read_live_values(trip_id)
        self.plan = TripPlan.decode(plan_json) if plan_json else rebuild_trip_plan(trip_id)
        self.plan_json = plan_json or self.plan.encode()
        self.estimator = restore_estimator(self.plan, estimator_json)
        self.estimator_json = estimator_json or ""

    def is_clock_set_back(self, recorded_timestamp: float, current_timestamp: float) -> bool:
        previous = self.estimator.last_position
        if previous is None or previous.timestamp - recorded_timestamp < CLOCK_SETBACK_SECONDS:
            return False
        return (
            self.last_position is None
            or current_timestamp - self.last_position.timestamp >= CLOCK_SETBACK_GAP_SECONDS
        )

    def apply_report(self, report: PositionReport) -> PositionUpdate:
        """Filter `report` and advance this copy, without I/O. Return what Redis must store."""
        plan, now = self.plan, get_current_time()
        # A clock that runs ahead must not make every later position look out of order.
        recorded_timestamp = min(report.recorded_at or now, now).timestamp()
        if self.is_clock_set_back(recorded_timestamp, now.timestamp()):
            self.estimator = plan.build_estimator(None)
        point = Point(report.lat, report.lng)
        accepted = None
        if self.estimator.add_position(Position(point, recorded_timestamp, report.accuracy)):
            estimates = estimate_stops(plan, self.estimator)
            delay_seconds = compute_delay_seconds(plan, estimates, now.timestamp())
            self.last_position = store.LastPosition(*point, now.timestamp(), round(delay_seconds))
            progress = build_trip_progress(plan, self.last_position, estimates)
            accepted = AcceptedPosition(
                self.last_position, recorded_timestamp, build_trip_broadcast(plan, progress)
            )
        source_json = self.plan_json + self.estimator_json
        self.estimator_json = orjson.dumps([plan.signature, self.estimator.export_state()]).decode()
        return PositionUpdate(plan.trip_id, source_json, self.estimator_json, accepted)


def find_near_riders(plan: TripPlan, update: PositionUpdate) -> list[UUID]:
    """Return the waiting riders whose pickup point is within NEAR_DISTANCE_METERS."""
    if update.accepted is None:
        return []
    point = Point(update.accepted.position.lat, update.accepted.position.lng)
    return [
        UUID(pickup.rider_id)
        for pickup in plan.pickups
        if pickup.status == PickupStatus.WAITING
        and compute_distance_meters(point, plan.get_pickup_point(pickup)) <= NEAR_DISTANCE_METERS
    ]


class TripTracker:
    """Redis holds the state; a tracker only reuses its copy while Redis accepts its writes."""

    def __init__(self, trip_id: int, driver_user_id: UUID) -> None:
        self.trip_id = trip_id
        self.driver_user_id = str(driver_user_id)
        self.written_state: TripState | None = None

    def add_position(self, report: PositionReport) -> list[UUID]:
        """Filter, store and publish `report` if its sender may send. Return the near riders."""
        self.written_state = None
        for _ in range(MAX_WRITE_ATTEMPTS):
            state = TripState(self.trip_id)
            plan = state.plan
            if plan.status != TripStatus.RUNNING or plan.driver_user_id != self.driver_user_id:
                break
            if write_update(update := state.apply_report(report)):
                self.written_state = state
                return find_near_riders(plan, update)
        return []

    async def add_position_async(self, report: PositionReport) -> list[UUID]:
        """Write from `written_state` on the event loop, or else run `add_position` in a thread."""
        if state := self.written_state:
            update = state.apply_report(report)
            if await write_update_async(update):
                return find_near_riders(state.plan, update)
            if update.accepted:
                # Redis may have run the script before a timeout. The position filter drops the
                # repeat only if its timestamp is the same.
                recorded_at = datetime.fromtimestamp(update.accepted.recorded_timestamp, UTC)
                report = replace(report, recorded_at=recorded_at)
        return await run_database_call(self.add_position, report)
