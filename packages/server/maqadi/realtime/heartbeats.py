"""One timer per process that sends a heartbeat to each socket that is sent nothing else."""

import asyncio
import logging
from typing import Protocol

from maqadi.realtime.layer import encode_message

logger = logging.getLogger(__name__)

HEARTBEAT_TEXT = encode_message({"type": "heartbeat"})
TICK_SECONDS = 2
# A socket receives a message at least every 20 seconds.
MAX_IDLE_TICK_COUNT = 10


class HeartbeatReceiver(Protocol):
    idle_tick_count: int

    async def send_text(self, text: str) -> None:
        """Send `text` and set `idle_tick_count` to 0."""


class HeartbeatTimer:
    def __init__(self) -> None:
        self.receivers: set[HeartbeatReceiver] = set()
        self.tick_task: asyncio.Task[None] | None = None

    def add_receiver(self, receiver: HeartbeatReceiver) -> None:
        self.receivers.add(receiver)
        if self.tick_task is None:
            self.tick_task = asyncio.create_task(self._run_ticks())

    def remove_receiver(self, receiver: HeartbeatReceiver) -> None:
        self.receivers.discard(receiver)
        if not self.receivers and self.tick_task:
            self.tick_task.cancel()
            self.tick_task = None

    async def handle_tick(self) -> None:
        for receiver in tuple(self.receivers):
            receiver.idle_tick_count += 1
            if receiver.idle_tick_count >= MAX_IDLE_TICK_COUNT:
                try:
                    await receiver.send_text(HEARTBEAT_TEXT)
                except Exception as error:
                    # autobahn raises while a client's closing handshake is in progress.
                    logger.info("Sending a heartbeat failed: %r", error)

    async def _run_ticks(self) -> None:
        while True:
            await asyncio.sleep(TICK_SECONDS)
            await self.handle_tick()


heartbeat_timer = HeartbeatTimer()
