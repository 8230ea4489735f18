"""Publishes many group events in one Redis round trip.

The channel layer's `group_send` takes one round trip for each event, and from synchronous code
also a switch to the event loop. This module writes the same Redis messages itself, and so depends
on how channels-redis names a group's pub/sub channel.
"""

import logging
from collections.abc import Iterable
from typing import cast

from channels_redis.pubsub import RedisPubSubChannelLayer
from django.conf import settings
from redis import RedisError

from maqadi.common.redis import get_redis_client
from maqadi.realtime.layer import GroupEvent, get_layer

logger = logging.getLogger(__name__)


def encode_publication(group: str, event: GroupEvent) -> tuple[str, bytes]:
    """Return the arguments of the PUBLISH command that sends `event` to `group`."""
    layer = cast(RedisPubSubChannelLayer, get_layer())
    return f"{settings.REDIS_PREFIX}__group__{group}", layer.serialize(event)


def publish_group_events(events: Iterable[tuple[str, GroupEvent]]) -> None:
    """Publish each (group, event). A Redis failure is logged; sockets then close and reconnect."""
    pipeline = get_redis_client().pipeline(transaction=False)
    for group, event in events:
        pipeline.publish(*encode_publication(group, event))
    try:
        pipeline.execute()
    except RedisError as error:
        logger.warning("Publishing to the channel layer failed: %r", error)
