"""Redis commands from the event loop, on one connection and without retries."""

import asyncio
from functools import lru_cache
from typing import Any

from django.conf import settings
from redis.asyncio import ConnectionPool

from maqadi.common.redis import REDIS_TIMEOUT_SECONDS


class AsyncRedisConnection:
    """Costs less CPU per command than redis-py's asyncio client, which adds a pool and retries."""

    def __init__(self) -> None:
        pool = ConnectionPool.from_url(settings.REDIS_URL, socket_timeout=None)
        self.connection = pool.make_connection()  # type: ignore[no-untyped-call]
        self.lock = asyncio.Lock()

    async def execute_command(self, *arguments: str | bytes | float) -> Any:
        """Return the reply, or raise RedisError or TimeoutError. The next command reconnects."""
        async with asyncio.timeout(REDIS_TIMEOUT_SECONDS), self.lock:
            await self.connection.send_command(*arguments)
            return await self.connection.read_response()


@lru_cache(maxsize=1)
def _get_loop_connection(loop: asyncio.AbstractEventLoop) -> AsyncRedisConnection:
    return AsyncRedisConnection()


def get_async_redis() -> AsyncRedisConnection:
    """Return the connection of the running event loop."""
    return _get_loop_connection(asyncio.get_running_loop())
