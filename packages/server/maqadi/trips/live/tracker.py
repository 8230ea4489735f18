"""Processes a driver's positions against the plan in Redis, without SQL per position."""

import json
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db import transaction

from maqadi.common.clock import get_current_time
from maqadi.common.geometry import Point, compute_distance_meters
from maqadi.trips.eta import Position, TripEstimator
from maqadi.trips.live import store
from maqadi.trips.live.broadcast import build_trip_broadcast
from maqadi.trips.live.messages import TripBroadcast
from maqadi.trips.live.plan import TripPlan, build_trip_plan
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


@dataclass(frozen=True)
class PositionReport:
    lat: float
    lng: float
    recorded_at: datetime | None = None
    accuracy: float | None = None


@dataclass(frozen=True)
class AcceptedPosition:
    broadcast: TripBroadcast
    # Waiting riders whose pickup point is within NEAR_DISTANCE_METERS.
    near_rider_ids: list[UUID]


@transaction.atomic
def rebuild_trip_plan(trip_id: int) -> TripPlan:
    """Copy the committed state to Redis. The lock orders the write before `delete_plan`."""
    trip = lock_trip(trip_id)
    plan = build_trip_plan(trip, load_trip_pickups(trip))
    store.write_plan(trip_id, plan.encode())
    return plan


def find_near_riders(plan: TripPlan, point: Point) -> list[UUID]:
    return [
        UUID(pickup.rider_id)
        for pickup in plan.pickups
        if pickup.status == PickupStatus.WAITING
        and compute_distance_meters(point, plan.get_pickup_point(pickup)) <= NEAR_DISTANCE_METERS
    ]


class TripTracker:
    """Redis holds the state; a tracker only reuses its decoded form while that is unchanged."""

    def __init__(self, trip_id: int, driver_user_id: UUID) -> None:
        self.trip_id = trip_id
        self.driver_user_id = str(driver_user_id)
        self.source_json: tuple[str | None, str | None] = (None, None)
        self.decoded: tuple[TripPlan, TripEstimator] | None = None

    def load_state(self) -> tuple[TripPlan, TripEstimator]:
        plan_json, estimator_json, _ = store.read_live_values(self.trip_id)
        if not (plan_json and self.decoded and self.source_json == (plan_json, estimator_json)):
            plan = TripPlan.decode(plan_json) if plan_json else rebuild_trip_plan(self.trip_id)
            self.decoded = (plan, restore_estimator(plan, estimator_json))
            self.source_json = (plan_json, estimator_json)
        return self.decoded

    def is_clock_set_back(
        self, estimator: TripEstimator, recorded_timestamp: float, current_timestamp: float
    ) -> bool:
        previous = estimator.last_position
        if previous is None or previous.timestamp - recorded_timestamp < CLOCK_SETBACK_SECONDS:
            return False
        accepted = store.read_live_values(self.trip_id).last_position
        return (
            accepted is None or current_timestamp - accepted.timestamp >= CLOCK_SETBACK_GAP_SECONDS
        )

    def add_position(self, report: PositionReport) -> AcceptedPosition | None:
        """Filter and store `report`. Return None when it is dropped or the sender may not send."""
        plan, estimator = self.load_state()
        if plan.status != TripStatus.RUNNING or plan.driver_user_id != self.driver_user_id:
            return None
        now = get_current_time()
        # A clock that runs ahead must not make every later position look out of order.
        recorded_timestamp = min(report.recorded_at or now, now).timestamp()
        if self.is_clock_set_back(estimator, recorded_timestamp, now.timestamp()):
            estimator = plan.build_estimator(None)
            self.decoded = (plan, estimator)
        point = Point(report.lat, report.lng)
        is_accepted = estimator.add_position(Position(point, recorded_timestamp, report.accuracy))
        estimator_json = json.dumps([plan.signature, estimator.export_state()])
        self.source_json = (self.source_json[0], estimator_json)
        if not is_accepted:
            # The state also counts dropped positions, to recover from a bad first fix.
            store.write_estimator(self.trip_id, estimator_json)
            return None

        estimates = estimate_stops(plan, estimator)
        delay_seconds = compute_delay_seconds(plan, estimates, now.timestamp())
        position = store.LastPosition(point.lat, point.lng, now.timestamp(), round(delay_seconds))
        store.write_position(self.trip_id, estimator_json, position, recorded_timestamp)
        progress = build_trip_progress(plan, position, estimates)
        return AcceptedPosition(build_trip_broadcast(plan, progress), find_near_riders(plan, point))
