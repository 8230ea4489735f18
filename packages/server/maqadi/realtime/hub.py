"""One channel-layer subscription per process and group, fanned out to the local sockets."""

import asyncio
import logging
from typing import Protocol, cast

from redis import RedisError

from maqadi.realtime.groups import CloseCode
from maqadi.realtime.layer import GroupEvent, get_layer

logger = logging.getLogger(__name__)

LAYER_TIMEOUT_SECONDS = 5
PROBE_INTERVAL_SECONDS = 0.5


class GroupMember(Protocol):
    async def handle_group_event(self, event: GroupEvent) -> None: ...


class GroupSubscription:
    """Forwards one group's events to its members, in order."""

    def __init__(self, group: str) -> None:
        self.group = group
        self.members: set[GroupMember] = set()
        self.subscribe_task = asyncio.create_task(self._subscribe_group())
        self.forward_task = asyncio.create_task(self._forward_events())

    async def forward_event(self, event: GroupEvent) -> None:
        for member in tuple(self.members):
            try:
                await member.handle_group_event(event)
            except Exception:
                logger.exception("A member of group %s failed to handle an event", self.group)

    async def _subscribe_group(self) -> str:
        async with asyncio.timeout(LAYER_TIMEOUT_SECONDS):
            channel = await get_layer().new_channel()
            await get_layer().group_add(self.group, channel)
        return channel

    async def _forward_events(self) -> None:
        layer = get_layer()
        try:
            channel = await asyncio.shield(self.subscribe_task)
            try:
                while True:
                    await self.forward_event(cast(GroupEvent, await layer.receive(channel)))
            finally:
                await layer.group_discard(self.group, channel)
        except (RedisError, OSError) as error:
            logger.warning("The subscription to group %s failed: %r", self.group, error)


class GroupHub:
    def __init__(self) -> None:
        self.subscriptions: dict[str, GroupSubscription] = {}
        self.probe_task: asyncio.Task[None] | None = None

    async def add_member(self, group: str, member: GroupMember) -> None:
        """Return once `member` receives the group's events; raise if Redis is unavailable."""
        if group not in self.subscriptions:
            self.subscriptions[group] = GroupSubscription(group)
        subscription = self.subscriptions[group]
        subscription.members.add(member)
        if self.probe_task is None or self.probe_task.done():
            self.probe_task = asyncio.create_task(self._probe_layer())
        await asyncio.shield(subscription.subscribe_task)

    def remove_member(self, group: str, member: GroupMember) -> None:
        if subscription := self.subscriptions.get(group):
            subscription.members.discard(member)
            if not subscription.members:
                self.subscriptions.pop(group).forward_task.cancel()
        if not self.subscriptions and self.probe_task:
            self.probe_task.cancel()
            self.probe_task = None

    async def _probe_layer(self) -> None:
        """Close every socket when the layer loses a message, so that clients refetch.

        Pub/sub delivers at most once and reconnects silently. The probe interval is shorter than
        the layer's one-second reconnect delay, so a Redis restart always loses a probe.
        """
        layer = get_layer()
        try:
            async with asyncio.timeout(LAYER_TIMEOUT_SECONDS):
                channel = await layer.new_channel()
            while True:
                await asyncio.sleep(PROBE_INTERVAL_SECONDS)
                async with asyncio.timeout(LAYER_TIMEOUT_SECONDS):
                    await layer.send(channel, {})
                    await layer.receive(channel)
        except (RedisError, OSError) as error:
            logger.warning("The channel layer lost a probe; closing all sockets: %r", error)
        subscriptions, self.subscriptions, self.probe_task = self.subscriptions, {}, None
        for subscription in subscriptions.values():
            subscription.forward_task.cancel()
            await subscription.forward_event({"close_code": CloseCode.SERVICE_UNAVAILABLE})


hub = GroupHub()
