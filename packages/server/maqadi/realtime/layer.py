"""Events on the channel layer, and their publication from async code."""

import asyncio
import json
import logging
from collections.abc import Iterable, Mapping
from typing import Any, NotRequired, TypedDict

from channels.layers import BaseChannelLayer, channel_layers
from djangorestframework_camel_case.util import camelize
from redis import RedisError
from rest_framework.utils.encoders import JSONEncoder

from maqadi.common.redis import REDIS_TIMEOUT_SECONDS

logger = logging.getLogger(__name__)

Message = Mapping[str, Any]


class GroupEvent(TypedDict):
    """One event for a group. Consumers forward `text`, or close with `close_code`."""

    text: NotRequired[str]
    close_code: NotRequired[int]
    # Never forwarded: input for a consumer that overrides `handle_group_event`.
    data: NotRequired[dict[str, Any]]


def get_layer() -> BaseChannelLayer:
    return channel_layers["default"]


def encode_message(message: Message) -> str:
    return json.dumps(camelize(message), cls=JSONEncoder, ensure_ascii=False, separators=(",", ":"))


async def send_group_events(events: Iterable[tuple[str, GroupEvent]]) -> None:
    """Publish each (group, event). A Redis failure is logged; sockets then close and reconnect."""
    layer = get_layer()
    try:
        for group, event in events:
            async with asyncio.timeout(REDIS_TIMEOUT_SECONDS):
                await layer.group_send(group, dict(event))
    except (RedisError, OSError) as error:
        logger.warning("Publishing to the channel layer failed: %r", error)
