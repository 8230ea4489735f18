"""The Redis keys of a running trip: plan, estimator state, last position and unsaved trace."""

import logging
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import NamedTuple, Self, cast

import orjson
from redis import RedisError

from maqadi.common.redis import build_redis_key, get_redis_client
from maqadi.trips.models import Trip

logger = logging.getLogger(__name__)

STALE_AFTER_SECONDS = 90
LATE_AFTER_SECONDS = 5 * 60
# Bounds how long a plan can stay outdated after Redis missed its deletion.
PLAN_TTL_SECONDS = 5 * 60
MAX_TRACE_BATCH_SIZE = 10_000


class LastPosition(NamedTuple):
    lat: float
    lng: float
    # When the server accepted it, in epoch seconds; the phone's clock does not affect staleness.
    timestamp: float
    delay_seconds: float = 0

    @property
    def updated_at(self) -> datetime:
        return datetime.fromtimestamp(self.timestamp, UTC)

    @property
    def is_late(self) -> bool:
        return self.delay_seconds > LATE_AFTER_SECONDS

    @classmethod
    def from_trip(cls, trip: Trip) -> Self | None:
        if trip.last_lat is None or trip.last_lng is None or trip.last_at is None:
            return None
        return cls(trip.last_lat, trip.last_lng, trip.last_at.timestamp())


class LiveValues(NamedTuple):
    plan_json: str | None = None
    estimator_json: str | None = None
    last_position: LastPosition | None = None


def build_trip_key(trip_id: int, kind: str) -> str:
    return build_redis_key("trip", trip_id, kind)


def build_late_trips_key() -> str:
    return build_redis_key("late_trips")


def read_values(keys: Sequence[str]) -> list[str | None]:
    """Read `keys`. While Redis is down they read as missing, so that PostgreSQL's copy is used."""
    try:
        return cast(list[str | None], get_redis_client().mget(keys)) if keys else []
    except RedisError:
        logger.warning("Reading %d live trip keys from Redis failed.", len(keys))
        return [None] * len(keys)


def read_live_values(trip_id: int) -> LiveValues:
    plan_json, estimator_json, position_json = read_values(
        [build_trip_key(trip_id, kind) for kind in ("plan", "estimator", "position")]
    )
    last_position = LastPosition(*orjson.loads(position_json)) if position_json else None
    return LiveValues(plan_json, estimator_json, last_position)


def read_last_positions(trip_ids: Sequence[int]) -> dict[int, LastPosition]:
    values = read_values([build_trip_key(trip_id, "position") for trip_id in trip_ids])
    return {
        trip_id: LastPosition(*orjson.loads(value))
        for trip_id, value in zip(trip_ids, values, strict=True)
        if value
    }


def read_late_trip_ids(timestamp: float) -> list[int]:
    """Return the trips whose last position is late, and is not stale at `timestamp`."""
    try:
        trip_ids = get_redis_client().zrangebyscore(
            build_late_trips_key(), timestamp - STALE_AFTER_SECONDS, "+inf"
        )
    except RedisError:
        logger.warning("Reading the late trips from Redis failed.")
        return []
    return [int(trip_id) for trip_id in cast(list[str], trip_ids)]


def write_plan(trip_id: int, plan_json: str) -> None:
    get_redis_client().set(build_trip_key(trip_id, "plan"), plan_json, ex=PLAN_TTL_SECONDS)


def delete_plan(trip_id: int) -> None:
    """Make the next position rebuild the plan from PostgreSQL."""
    try:
        get_redis_client().delete(build_trip_key(trip_id, "plan"))
    except RedisError:
        logger.warning("Deleting the plan of trip %d from Redis failed.", trip_id)


def pop_trace_rows(trip_ids: Sequence[int]) -> dict[int, list[list[float]]]:
    """Remove and return the [lat, lng, timestamp] rows that PostgreSQL does not have yet."""
    pipeline = get_redis_client().pipeline(transaction=False)
    for trip_id in trip_ids:
        pipeline.lpop(build_trip_key(trip_id, "trace"), MAX_TRACE_BATCH_SIZE)
    return {
        trip_id: [orjson.loads(row) for row in rows]
        for trip_id, rows in zip(trip_ids, pipeline.execute(), strict=True)
        if rows
    }
