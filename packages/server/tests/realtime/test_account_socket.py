import asyncio

import pytest
from asgiref.sync import sync_to_async
from redis import RedisError

from maqadi.common.topics import Topic
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users
from maqadi.realtime import consumers
from maqadi.realtime.groups import CloseCode
from maqadi.realtime.hub import hub
from maqadi.realtime.layer import get_layer
from maqadi.realtime.services import publish_change, publish_staff_change
from tests.accounts.factories import RiderFactory, StaffFactory
from tests.helpers import receive_close_code, receive_message

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def rider():
    return RiderFactory()


@pytest.fixture
def open_ready_socket(open_socket):
    async def connect_user(user):
        socket = await open_socket("/ws/account", user=user)
        await receive_message(socket, "ready")
        return socket

    return connect_user


async def test_a_notification_arrives_over_the_socket(open_ready_socket, rider):
    socket = await open_ready_socket(rider)

    await sync_to_async(notify_users)([rider.id], NotificationType.SEAT_MOVED, {"seat_number": 4})

    message = await receive_message(socket, "notification")
    assert message["notification"]["payload"] == {"seatNumber": 4}


async def test_every_socket_of_a_group_receives_its_messages(open_ready_socket):
    sockets = [await open_ready_socket(await sync_to_async(StaffFactory)()) for _ in range(2)]

    await sync_to_async(publish_staff_change)(Topic.REQUESTS)

    messages = [await receive_message(socket, "changed") for socket in sockets]
    assert [message["topics"] for message in messages] == [["requests"], ["requests"]]


async def test_a_rider_receives_no_staff_message(open_ready_socket, rider):
    socket = await open_ready_socket(rider)

    await sync_to_async(publish_staff_change)(Topic.EMERGENCIES)
    await sync_to_async(publish_change)([rider.id], Topic.SCHEDULE)

    assert (await receive_message(socket, "changed"))["topics"] == ["schedule"]


@pytest.mark.parametrize("token", ["unknown", "nul\x00", "\ud800"])
async def test_an_invalid_token_closes_the_socket(open_socket, token):
    socket = await open_socket("/ws/account", token=token)

    assert await receive_close_code(socket) == CloseCode.TOKEN_INVALID


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": "not json"},
        {"text_data": "[]"},
        {"text_data": "[" * 1024},
        {"text_data": '{"type": "authenticate", "token": 5}'},
        {"text_data": f'{{"type": "authenticate", "token": "{"a" * 2000}"}}'},
        {"bytes_data": b"{}"},
    ],
    ids=["syntax", "array", "nested", "token_type", "oversized", "binary"],
)
async def test_a_malformed_message_closes_the_socket(open_socket, frame):
    socket = await open_socket("/ws/account")

    await socket.send_to(**frame)

    assert await receive_close_code(socket) == CloseCode.INVALID_MESSAGE


async def test_a_message_past_the_rate_limit_closes_only_its_socket(
    open_ready_socket, rider, monkeypatch
):
    monkeypatch.setattr(consumers, "MAX_MESSAGES_PER_WINDOW", 1)
    flooding_socket, other_socket = await open_ready_socket(rider), await open_ready_socket(rider)

    await flooding_socket.send_json_to({})

    assert await receive_close_code(flooding_socket) == CloseCode.RATE_LIMITED
    await sync_to_async(publish_change)([rider.id], Topic.SCHEDULE)
    assert await receive_message(other_socket, "changed")


async def test_a_socket_without_a_token_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await open_socket("/ws/account")

    assert await receive_close_code(socket) == CloseCode.AUTHENTICATION_TIMEOUT


async def test_sign_out_closes_the_socket(open_ready_socket, create_client, rider):
    socket = await open_ready_socket(rider)

    await sync_to_async(lambda: create_client(rider).post("/auth/sign-out"))()

    assert await receive_close_code(socket) == CloseCode.TOKEN_INVALID


async def test_a_layer_failure_closes_the_socket(open_ready_socket, rider, monkeypatch):
    async def fail_to_send(channel, message):
        raise RedisError

    socket = await open_ready_socket(rider)

    monkeypatch.setattr(get_layer(), "send", fail_to_send)

    assert await receive_close_code(socket) == CloseCode.SERVICE_UNAVAILABLE


async def test_the_last_disconnect_ends_the_subscriptions(open_ready_socket, rider):
    socket = await open_ready_socket(rider)
    forward_tasks = [subscription.forward_task for subscription in hub.subscriptions.values()]

    await socket.disconnect()

    await asyncio.wait(forward_tasks)
    assert get_layer().groups == {}
