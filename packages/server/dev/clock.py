"""A running clock whose offset from real time is shared between processes through Redis."""

from datetime import UTC, datetime, timedelta
from typing import cast

from maqadi.common.redis import build_redis_key, get_redis_client


def get_offset_time() -> datetime:
    offset_seconds = cast(str | None, get_redis_client().get(build_redis_key("clock_offset")))
    return datetime.now(UTC) + timedelta(seconds=float(offset_seconds or 0))


def set_offset_time(current_time: datetime) -> None:
    offset = current_time - datetime.now(UTC)
    get_redis_client().set(build_redis_key("clock_offset"), offset.total_seconds())
