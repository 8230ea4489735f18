"""Turns a trip's plan and last position into ETAs, lateness and staleness."""

import json
from collections.abc import Sequence
from datetime import UTC, datetime
from functools import lru_cache

from maqadi.common.clock import get_current_time
from maqadi.common.geometry import Point
from maqadi.trips.eta import Position, TripEstimator
from maqadi.trips.live.messages import PickupProgress, TripProgress
from maqadi.trips.live.plan import TripPlan, build_trip_plan
from maqadi.trips.live.store import (
    LATE_AFTER_SECONDS,
    STALE_AFTER_SECONDS,
    LastPosition,
    LiveValues,
    read_live_values,
)
from maqadi.trips.models import (
    ACTIVE_PICKUP_STATUSES,
    AWAITING_PICKUP_STATUSES,
    Pickup,
    PickupStatus,
    Trip,
    TripStatus,
)

# Seconds from the last position to each stop; None for a resolved or passed stop.
StopEstimates = Sequence[float | None]


# All running trips format the same seconds: those of the next hour or two.
@lru_cache(maxsize=2 * 60 * 60)
def format_epoch_second(epoch_second: int) -> str:
    return datetime.fromtimestamp(epoch_second, UTC).isoformat()


def format_timestamp(timestamp: float) -> str:
    return format_epoch_second(int(timestamp))


def round_to_minutes(seconds: float) -> int:
    return int(seconds / 60 + 0.5)


def restore_estimator(plan: TripPlan, estimator_json: str | None) -> TripEstimator:
    signature, state = json.loads(estimator_json) if estimator_json else (None, None)
    return plan.build_estimator(state if signature == plan.signature else None)


def estimate_stops(plan: TripPlan, estimator: TripEstimator) -> StopEstimates:
    resolved_indexes = set(range(len(plan.pickups) + 1))
    for pickup_index, pickup in enumerate(plan.pickups):
        pickup_stop, dropoff_stop = plan.get_stop_indexes(pickup_index)
        if pickup.status in AWAITING_PICKUP_STATUSES:
            resolved_indexes.discard(pickup_stop)
        if pickup.status in ACTIVE_PICKUP_STATUSES:
            resolved_indexes.discard(dropoff_stop)
    return estimator.estimate_arrivals(resolved_indexes)


def compute_delay_seconds(plan: TripPlan, estimates: StopEstimates, timestamp: float) -> float:
    """Return how far behind plan the next pickup is, or the outbound arrival after the last."""
    for pickup_index, pickup in enumerate(plan.pickups):
        seconds = estimates[plan.get_stop_indexes(pickup_index)[0]]
        if pickup.status in AWAITING_PICKUP_STATUSES and seconds is not None:
            return max(timestamp + seconds - pickup.planned_timestamp, 0)
    if plan.is_home or estimates[-1] is None:
        return 0
    return max(timestamp + estimates[-1] - plan.planned_end_timestamp, 0)


def build_pickup_progress(
    plan: TripPlan, estimates: StopEstimates | None, timestamp: float
) -> list[PickupProgress]:
    """Describe every pickup. Without `estimates`, stops are counted but have no ETA."""
    entries: list[PickupProgress] = []
    remaining_stop_count = 0
    for pickup_index, pickup in enumerate(plan.pickups):
        is_awaiting = pickup.status in AWAITING_PICKUP_STATUSES
        is_active = pickup.status in ACTIVE_PICKUP_STATUSES
        pickup_stop, dropoff_stop = plan.get_stop_indexes(pickup_index)
        target_stop = pickup_stop if is_awaiting else dropoff_stop
        seconds = estimates[target_stop] if estimates and is_active else None
        is_passed = bool(estimates) and is_active and seconds is None
        has_own_stop = is_active if plan.is_home else is_awaiting
        entries.append(
            {
                "riderId": pickup.rider_id,
                "status": pickup.status,
                "countdownEndsAt": pickup.countdown_ends_at
                if pickup.status == PickupStatus.ARRIVED
                else None,
                "etaMinutes": None if seconds is None else max(round_to_minutes(seconds), 1),
                "expectedAt": None if seconds is None else format_timestamp(timestamp + seconds),
                "stopsBefore": remaining_stop_count if has_own_stop else 0,
                "isPassed": is_passed,
            }
        )
        remaining_stop_count += has_own_stop and not is_passed
    for entry in entries:
        # The destination is the first stop of the trip home and the last stop outbound.
        if plan.is_home and entry["status"] in AWAITING_PICKUP_STATUSES:
            entry["stopsBefore"] = 0
        elif not plan.is_home and entry["status"] == PickupStatus.BOARDED:
            entry["stopsBefore"] = remaining_stop_count
    return entries


def build_trip_progress(
    plan: TripPlan, position: LastPosition | None, estimates: StopEstimates | None
) -> TripProgress:
    """`position` and `estimates` are None unless the trip runs and has sent a position."""
    now = get_current_time().timestamp()
    activity_timestamp = position.timestamp if position else plan.start_timestamp
    is_running = plan.status == TripStatus.RUNNING
    stale_timestamp = (
        activity_timestamp + STALE_AFTER_SECONDS if is_running and activity_timestamp else None
    )
    is_stale = stale_timestamp is not None and now >= stale_timestamp
    if is_stale:
        estimates = None

    delay_seconds = 0.0
    if position and estimates:
        delay_seconds = compute_delay_seconds(plan, estimates, position.timestamp)
    elif plan.status == TripStatus.SCHEDULED:
        delay_seconds = max(now - plan.planned_start_timestamp, 0)
    return {
        "status": plan.status,
        "position": {
            "lat": position.lat,
            "lng": position.lng,
            "updatedAt": format_timestamp(position.timestamp),
        }
        if position
        else None,
        "staleAt": format_timestamp(stale_timestamp) if stale_timestamp else None,
        "isStale": is_stale,
        "isLate": delay_seconds > LATE_AFTER_SECONDS,
        "delayMinutes": round_to_minutes(delay_seconds),
        "serverTime": format_timestamp(now),
        "pickups": build_pickup_progress(plan, estimates, activity_timestamp or now),
    }


def load_plan_progress(plan: TripPlan) -> TripProgress:
    """Return the current progress from Redis, without SQL."""
    is_running = plan.status == TripStatus.RUNNING
    values = read_live_values(plan.trip_id) if is_running else LiveValues()
    position = values.last_position or plan.saved_position
    if not is_running or position is None:
        return build_trip_progress(plan, None, None)
    estimator = restore_estimator(plan, values.estimator_json)
    if estimator.last_position is None:
        estimator.add_position(Position(Point(position.lat, position.lng), position.timestamp))
    return build_trip_progress(plan, position, estimate_stops(plan, estimator))


def load_trip_progress(trip: Trip, pickups: Sequence[Pickup]) -> TripProgress:
    return load_plan_progress(build_trip_plan(trip, pickups))
