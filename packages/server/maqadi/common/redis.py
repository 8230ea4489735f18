"""The process's Redis client and key names."""

from functools import cache

from django.conf import settings
from redis import Redis

REDIS_TIMEOUT_SECONDS = 1


@cache
def get_redis_client() -> Redis:
    return Redis.from_url(
        settings.REDIS_URL,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        decode_responses=True,
    )


def build_redis_key(*parts: object) -> str:
    """Return a key under `settings.REDIS_PREFIX`, which separates environments on one server."""
    return ":".join(str(part) for part in (settings.REDIS_PREFIX, *parts))
