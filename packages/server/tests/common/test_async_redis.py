import asyncio

import pytest

from maqadi.common import async_redis as async_redis_module
from maqadi.common.redis import build_redis_key


async def test_concurrent_commands_get_their_own_replies(async_redis):
    values = [b"first", b"second", b"third"]

    replies = await asyncio.gather(*(async_redis.execute_command("ECHO", item) for item in values))

    assert replies == values


async def test_a_command_after_a_timeout_gets_its_own_reply(async_redis, monkeypatch):
    await async_redis.execute_command("PING")
    with monkeypatch.context() as patch:
        patch.setattr(async_redis_module, "REDIS_TIMEOUT_SECONDS", 0)
        with pytest.raises(TimeoutError):
            await async_redis.execute_command("BLPOP", build_redis_key("empty_list"), 0)

    assert await async_redis.execute_command("ECHO", "reply") == b"reply"
