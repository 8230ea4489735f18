"""Base classes of token-authenticated sockets, and the account socket."""

import asyncio
import json
import logging
import time
from collections.abc import Callable
from typing import Any, ParamSpec, TypeVar

from channels.consumer import get_handler_name
from channels.db import DatabaseSyncToAsync
from channels.generic.websocket import AsyncWebsocketConsumer
from django.db import OperationalError
from redis import RedisError

from maqadi.accounts.models import Role, User
from maqadi.accounts.selectors import find_user_by_token
from maqadi.realtime.groups import STAFF_GROUP, CloseCode, build_session_group, build_user_group
from maqadi.realtime.heartbeats import heartbeat_timer
from maqadi.realtime.hub import hub
from maqadi.realtime.layer import GroupEvent, Message, encode_message

logger = logging.getLogger(__name__)

AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_MESSAGE_LENGTH = 1024
RATE_WINDOW_SECONDS = 10
MAX_MESSAGES_PER_WINDOW = 100

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")


class SocketRefusedError(Exception):
    """Raised by a consumer's handler to close its socket with `close_code`."""

    def __init__(self, close_code: CloseCode) -> None:
        super().__init__(f"socket refused with close_code {close_code.name}")
        self.close_code = close_code


async def run_database_call(
    function: Callable[Parameters, Result], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> Result:
    """Run ORM code in a pool thread; Channels' one shared thread lets a lock wait stall all."""
    result: Result = await DatabaseSyncToAsync(function, thread_sensitive=False)(*args, **kwargs)
    return result


class GroupConsumer(AsyncWebsocketConsumer):
    """A socket whose first message is `{"type": "authenticate", "token": ...}`."""

    def __init__(self) -> None:
        super().__init__()
        self.joined_groups: list[str] = []
        self.is_authenticated = False
        self.is_closed = False
        self.idle_tick_count = 0
        self.timeout_task: asyncio.Task[None] | None = None
        self.window_start_time = 0.0
        self.window_message_count = 0

    async def open_feed(self, token: str) -> None:
        """Authorize `token`, join groups, then send the snapshot; or raise SocketRefusedError."""
        raise NotImplementedError

    async def handle_message(self, message: dict[str, Any]) -> None:
        """Handle a client message after authentication. The default socket is read-only."""
        raise SocketRefusedError(CloseCode.INVALID_MESSAGE)

    async def handle_group_event(self, event: GroupEvent) -> None:
        if "text" in event:
            await self.send_text(event["text"])
        if "close_code" in event:
            await self.close(event["close_code"])

    async def join_group(self, group: str) -> None:
        self.joined_groups.append(group)
        await hub.add_member(group, self)

    async def send_message(self, message: Message) -> None:
        await self.send_text(encode_message(message))

    async def send_text(self, text: str) -> None:
        if not self.is_closed:
            self.idle_tick_count = 0
            await self.send(text)

    async def close(self, code: int | bool | None = None, reason: str | None = None) -> None:
        if not self.is_closed:
            self.is_closed = True
            # autobahn refuses subclasses of int, such as CloseCode.
            await super().close(code and int(code), reason)

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        """Handle the socket's events in one plain loop.

        Channels' own loop subscribes each socket to the layer, creates a task for each event and
        switches to a thread to close database connections; the hub and `run_database_call` make
        all three needless.
        """
        self.scope, self.base_send = scope, send
        try:
            while (event := await receive())["type"] != "websocket.disconnect":
                await getattr(self, get_handler_name(event))(event)
        finally:
            self.is_closed = True
            self._cancel_timeout()
            heartbeat_timer.remove_receiver(self)
            for group in self.joined_groups:
                hub.remove_member(group, self)

    async def connect(self) -> None:
        await self.accept()
        self.timeout_task = asyncio.create_task(self._close_after_timeout())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.is_closed:
            return
        try:
            self._check_message_rate()
            message = _parse_message(text_data)
            if self.is_authenticated:
                await self.handle_message(message)
            else:
                await self._authenticate_socket(message)
        except SocketRefusedError as error:
            await self.close(error.close_code)
        except (OperationalError, RedisError, OSError) as error:
            logger.warning("Closing a socket because a service is unavailable: %r", error)
            await self.close(CloseCode.SERVICE_UNAVAILABLE)

    async def _authenticate_socket(self, message: dict[str, Any]) -> None:
        token = message.get("token")
        if message.get("type") != "authenticate" or not isinstance(token, str):
            raise SocketRefusedError(CloseCode.INVALID_MESSAGE)
        if not token.isprintable():
            raise SocketRefusedError(CloseCode.TOKEN_INVALID)
        await self.open_feed(token)
        self.is_authenticated = True
        self._cancel_timeout()
        heartbeat_timer.add_receiver(self)
        await self.send_message({"type": "ready"})

    def _check_message_rate(self) -> None:
        current_time = time.monotonic()
        if current_time - self.window_start_time > RATE_WINDOW_SECONDS:
            self.window_start_time, self.window_message_count = current_time, 0
        self.window_message_count += 1
        if self.window_message_count > MAX_MESSAGES_PER_WINDOW:
            raise SocketRefusedError(CloseCode.RATE_LIMITED)

    async def _close_after_timeout(self) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        await self.close(CloseCode.AUTHENTICATION_TIMEOUT)

    def _cancel_timeout(self) -> None:
        if self.timeout_task:
            self.timeout_task.cancel()
            self.timeout_task = None


class UserConsumer(GroupConsumer):
    """A socket for a session token. It closes when that token is revoked."""

    async def open_user_feed(self, user: User) -> None:
        """Authorize `user`, join groups, then send the snapshot; or raise SocketRefusedError."""
        raise NotImplementedError

    async def open_feed(self, token: str) -> None:
        user = await run_database_call(find_user_by_token, token)
        if user is None:
            raise SocketRefusedError(CloseCode.TOKEN_INVALID)
        await self.join_group(build_session_group(user.id))
        await self.open_user_feed(user)


class AccountConsumer(UserConsumer):
    """Carries a user's notifications and change messages while the app is open."""

    async def open_user_feed(self, user: User) -> None:
        await self.join_group(build_user_group(user.id))
        if user.role == Role.STAFF:
            await self.join_group(STAFF_GROUP)


def _parse_message(text: str | None) -> dict[str, Any]:
    if text is None or len(text) > MAX_MESSAGE_LENGTH:
        raise SocketRefusedError(CloseCode.INVALID_MESSAGE)
    try:
        message = json.loads(text)
    except (ValueError, RecursionError) as error:
        raise SocketRefusedError(CloseCode.INVALID_MESSAGE) from error
    if not isinstance(message, dict):
        raise SocketRefusedError(CloseCode.INVALID_MESSAGE)
    return message
