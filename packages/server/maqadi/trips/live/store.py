"""The Redis keys of a running trip: plan, estimator state, last position and unsaved trace."""

import json
import logging
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import NamedTuple, Self, cast

from redis import RedisError

from maqadi.common.redis import build_redis_key, get_redis_client

logger = logging.getLogger(__name__)

# Bounds how long a plan can stay outdated after Redis missed its replacement.
PLAN_TTL_SECONDS = 5 * 60
TRACKING_TTL_SECONDS = 6 * 60 * 60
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

    @classmethod
    def from_columns(cls, lat: float | None, lng: float | None, at: datetime | None) -> Self | None:
        if lat is None or lng is None or at is None:
            return None
        return cls(lat, lng, at.timestamp())


class LiveValues(NamedTuple):
    plan_json: str | None = None
    estimator_json: str | None = None
    last_position: LastPosition | None = None


def build_trip_key(trip_id: int, kind: str) -> str:
    return build_redis_key("trip", trip_id, kind)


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
    last_position = LastPosition(*json.loads(position_json)) if position_json else None
    return LiveValues(plan_json, estimator_json, last_position)


def read_last_positions(trip_ids: Sequence[int]) -> dict[int, LastPosition]:
    values = read_values([build_trip_key(trip_id, "position") for trip_id in trip_ids])
    return {
        trip_id: LastPosition(*json.loads(value))
        for trip_id, value in zip(trip_ids, values, strict=True)
        if value
    }


def write_plan(trip_id: int, plan_json: str) -> None:
    get_redis_client().set(build_trip_key(trip_id, "plan"), plan_json, ex=PLAN_TTL_SECONDS)


def write_estimator(trip_id: int, estimator_json: str) -> None:
    key = build_trip_key(trip_id, "estimator")
    get_redis_client().set(key, estimator_json, ex=TRACKING_TTL_SECONDS)


def write_position(
    trip_id: int, estimator_json: str, position: LastPosition, recorded_timestamp: float
) -> None:
    """Store an accepted position in one round trip."""
    trace_key = build_trip_key(trip_id, "trace")
    pipeline = get_redis_client().pipeline(transaction=False)
    pipeline.set(build_trip_key(trip_id, "estimator"), estimator_json, ex=TRACKING_TTL_SECONDS)
    pipeline.set(build_trip_key(trip_id, "position"), json.dumps(position), ex=TRACKING_TTL_SECONDS)
    pipeline.rpush(trace_key, json.dumps([position.lat, position.lng, recorded_timestamp]))
    pipeline.expire(trace_key, TRACKING_TTL_SECONDS)
    pipeline.execute()


def pop_trace_rows(trip_ids: Sequence[int]) -> dict[int, list[list[float]]]:
    """Remove and return the [lat, lng, timestamp] rows that PostgreSQL does not have yet."""
    pipeline = get_redis_client().pipeline(transaction=False)
    for trip_id in trip_ids:
        pipeline.lpop(build_trip_key(trip_id, "trace"), MAX_TRACE_BATCH_SIZE)
    return {
        trip_id: [json.loads(row) for row in rows]
        for trip_id, rows in zip(trip_ids, pipeline.execute(), strict=True)
        if rows
    }
