"""Stores and publishes a position in one Redis command, unless the trip's state has changed."""

import logging
from hashlib import sha1
from typing import NamedTuple

import orjson
from redis import RedisError

from maqadi.common.async_redis import get_async_redis
from maqadi.common.redis import get_redis_client
from maqadi.realtime.publisher import encode_publication
from maqadi.trips.live.broadcast import build_group_event
from maqadi.trips.live.messages import TripBroadcast
from maqadi.trips.live.store import (
    STALE_AFTER_SECONDS,
    LastPosition,
    build_late_trips_key,
    build_trip_key,
)

logger = logging.getLogger(__name__)

TRACKING_TTL_SECONDS = 6 * 60 * 60


def compute_digest(text: str) -> str:
    return sha1(text.encode(), usedforsecurity=False).hexdigest()


# ARGV ends after `estimator` for a dropped position, and after `trip_id` for one that is not late.
WRITE_SCRIPT = f"""
local plan_key, estimator_key, position_key, trace_key, late_key = unpack(KEYS)
local digest, estimator, position, trace_row, channel, event, trip_id, late_at = unpack(ARGV)
local source = redis.call('MGET', plan_key, estimator_key)
if redis.sha1hex((source[1] or '') .. (source[2] or '')) ~= digest then return 0 end
redis.call('SET', estimator_key, estimator, 'EX', {TRACKING_TTL_SECONDS})
if position then
    redis.call('SET', position_key, position, 'EX', {TRACKING_TTL_SECONDS})
    redis.call('RPUSH', trace_key, trace_row)
    redis.call('EXPIRE', trace_key, {TRACKING_TTL_SECONDS})
    redis.call('PUBLISH', channel, event)
end
if late_at then
    redis.call('ZADD', late_key, late_at, trip_id)
    redis.call('ZREMRANGEBYSCORE', late_key, 0, late_at - {STALE_AFTER_SECONDS})
elseif position then
    redis.call('ZREM', late_key, trip_id)
end
return 1
"""
WRITE_SCRIPT_DIGEST = compute_digest(WRITE_SCRIPT)


class AcceptedPosition(NamedTuple):
    position: LastPosition
    recorded_timestamp: float
    broadcast: TripBroadcast


class PositionUpdate(NamedTuple):
    trip_id: int
    # The plan's JSON and the estimator's JSON from which the update was computed, concatenated.
    source_json: str
    # It also counts dropped positions, to recover from a bad first fix.
    estimator_json: str
    accepted: AcceptedPosition | None


def build_script_call(update: PositionUpdate) -> tuple[list[str], list[str | bytes | float]]:
    kinds = ("plan", "estimator", "position", "trace")
    keys = [build_trip_key(update.trip_id, kind) for kind in kinds] + [build_late_trips_key()]
    arguments: list[str | bytes | float] = [
        compute_digest(update.source_json),
        update.estimator_json,
    ]
    if update.accepted:
        position, recorded_timestamp, broadcast = update.accepted
        arguments += [
            orjson.dumps(tuple(position)),
            orjson.dumps([position.lat, position.lng, recorded_timestamp]),
            *encode_publication(*build_group_event(broadcast)),
            update.trip_id,
        ]
        if position.is_late:
            arguments.append(position.timestamp)
    return keys, arguments


def write_update(update: PositionUpdate) -> bool:
    """Return False, and write nothing, if Redis no longer holds `update.source_json`."""
    return bool(get_redis_client().register_script(WRITE_SCRIPT)(*build_script_call(update)))


async def write_update_async(update: PositionUpdate) -> bool:
    """Also return False if Redis fails or lacks the script, which `write_update` then loads."""
    keys, arguments = build_script_call(update)
    command = ("EVALSHA", WRITE_SCRIPT_DIGEST, len(keys), *keys, *arguments)
    try:
        return bool(await get_async_redis().execute_command(*command))
    except (RedisError, TimeoutError) as error:
        logger.warning("Writing a position of trip %d to Redis failed: %r", update.trip_id, error)
        return False
