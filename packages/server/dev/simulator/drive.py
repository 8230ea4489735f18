"""The dev panel's simulated drive of line 1, advanced one step a request."""

import json
from dataclasses import asdict, dataclass
from typing import Any, cast

from dev.simulator.path import DrivingPath, build_driving_path
from dev.simulator.preparation import prepare_demo_trip
from maqadi.accounts.models import User
from maqadi.common.clock import get_current_time
from maqadi.common.geometry import Point
from maqadi.common.redis import build_redis_key, get_redis_client
from maqadi.trips.errors import TripNotRunningError
from maqadi.trips.live.store import build_trip_key
from maqadi.trips.live.tracker import PositionReport
from maqadi.trips.models import (
    AWAITING_PICKUP_STATUSES,
    OPEN_TRIP_STATUSES,
    Pickup,
    PickupEventKind,
    PickupStatus,
    Trip,
    TripStatus,
)
from maqadi.trips.selectors.pickups import filter_trips, load_trip_pickups
from maqadi.trips.services.lifecycle import end_trip, start_trip
from maqadi.trips.services.pickups import mark_pickup, record_position

AUTOMATIC, VEHICLE_ONLY = "automatic", "vehicle_only"
# Faster than traffic, so that a ride takes minutes, and slow enough for the position filter.
SPEED_METERS_PER_SECOND = 25
MAX_STEP_SECONDS = 5
STOP_DURATION_SECONDS = 10


@dataclass
class Drive:
    mode: str
    trip_id: int
    step_timestamp: float
    offset_meters: float = 0
    stopped_seconds: float = 0


def load_drive() -> Drive | None:
    drive_json = cast(str | None, get_redis_client().get(build_redis_key("simulator")))
    return Drive(**json.loads(drive_json)) if drive_json else None


def save_drive(drive: Drive) -> None:
    get_redis_client().set(build_redis_key("simulator"), json.dumps(asdict(drive)))


def stop_drive() -> None:
    get_redis_client().delete(build_redis_key("simulator"))


def get_driver_user(trip: Trip) -> User:
    if trip.driver is None:
        raise TripNotRunningError(f"Trip {trip.id} has no driver.")
    return trip.driver.user


def start_drive(mode: str, direction: str) -> None:
    trip = prepare_demo_trip(direction)
    if mode == AUTOMATIC:
        start_trip(get_driver_user(trip), trip.id)
    save_drive(Drive(mode, trip.id, get_current_time().timestamp()))
    step_drive()


def find_next_stop(
    trip: Trip, pickups: list[Pickup], path: DrivingPath
) -> tuple[Pickup | None, float]:
    """Return the next rider who needs an action, and the offset at which they need it."""
    for pickup in pickups:
        if pickup.status in AWAITING_PICKUP_STATUSES:
            return pickup, 0 if trip.is_home else path.stop_offsets[pickup.rider_id]
    for pickup in pickups:
        if trip.is_home and pickup.status == PickupStatus.BOARDED:
            return pickup, path.stop_offsets[pickup.rider_id]
    return None, path.length_meters


def act_as_driver(drive: Drive, trip: Trip, pickup: Pickup | None) -> None:
    user = get_driver_user(trip)
    if pickup is None:
        end_trip(user, trip.id)
    elif pickup.status == PickupStatus.BOARDED:
        mark_pickup(user, trip.id, pickup.rider_id, PickupEventKind.DROPPED_OFF)
    elif pickup.status != PickupStatus.ARRIVED:
        mark_pickup(user, trip.id, pickup.rider_id, PickupEventKind.ARRIVED)
        drive.stopped_seconds = 0
    elif drive.stopped_seconds >= STOP_DURATION_SECONDS:
        mark_pickup(user, trip.id, pickup.rider_id, PickupEventKind.BOARDED)


def step_drive() -> None:
    drive = load_drive()
    if drive is None:
        return
    trip = filter_trips().get(id=drive.trip_id)
    now = get_current_time().timestamp()
    elapsed_seconds = min(max(now - drive.step_timestamp, 0), MAX_STEP_SECONDS)
    drive.step_timestamp = now
    if trip.status == TripStatus.RUNNING:
        pickups = load_trip_pickups(trip)
        path = build_driving_path(trip, pickups)
        pickup, stop_offset = find_next_stop(trip, pickups, path)
        reachable_offset = drive.offset_meters + elapsed_seconds * SPEED_METERS_PER_SECOND
        drive.offset_meters = max(min(reachable_offset, stop_offset), drive.offset_meters)
        point = path.get_point(drive.offset_meters)
        record_position(get_driver_user(trip), trip.id, PositionReport(*point))
        if drive.mode == AUTOMATIC and drive.offset_meters >= stop_offset:
            drive.stopped_seconds += elapsed_seconds
            act_as_driver(drive, trip, pickup)
    save_drive(drive)


def describe_drive() -> dict[str, Any]:
    drive = load_drive()
    if drive is None:
        empty_fields = dict.fromkeys(["mode", "trip_id", "trip_status", "position"])
        return {"is_active": False, "progress_ratio": 0, **empty_fields}
    trip = filter_trips().get(id=drive.trip_id)
    path = build_driving_path(trip, load_trip_pickups(trip))
    return {
        "is_active": trip.status in OPEN_TRIP_STATUSES,
        "mode": drive.mode,
        "trip_id": trip.id,
        "trip_status": trip.status,
        "position": path.get_point(drive.offset_meters)._asdict(),
        "progress_ratio": min(drive.offset_meters / max(path.length_meters, 1), 1),
    }


def move_vehicle(trip: Trip, point: Point) -> None:
    """Put the vehicle at `point`, resetting the position filter so that a jump is accepted."""
    get_redis_client().delete(build_trip_key(trip.id, "estimator"))
    record_position(get_driver_user(trip), trip.id, PositionReport(*point))
