import pytest
from asgiref.sync import sync_to_async

from maqadi.common.topics import Topic
from maqadi.realtime import heartbeats
from maqadi.realtime.heartbeats import MAX_IDLE_TICK_COUNT, heartbeat_timer
from maqadi.realtime.services import publish_staff_change
from tests.helpers import SOCKET_TIMEOUT_SECONDS, receive_message

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def open_staff_socket(open_socket, staff, monkeypatch):
    async def connect_staff(tick_seconds=3600):
        monkeypatch.setattr(heartbeats, "TICK_SECONDS", tick_seconds)
        socket = await open_socket("/ws/account", user=staff)
        await receive_message(socket, "ready")
        return socket

    return connect_staff


async def run_ticks(tick_count):
    for _ in range(tick_count):
        await heartbeat_timer.handle_tick()


async def test_an_idle_socket_receives_a_heartbeat(open_staff_socket):
    socket = await open_staff_socket(tick_seconds=0)

    assert await socket.receive_json_from(SOCKET_TIMEOUT_SECONDS) == {"type": "heartbeat"}


async def test_a_message_postpones_the_heartbeat(open_staff_socket):
    socket = await open_staff_socket()
    await run_ticks(MAX_IDLE_TICK_COUNT - 1)
    await sync_to_async(publish_staff_change)(Topic.REQUESTS)
    await receive_message(socket, "changed")

    await run_ticks(MAX_IDLE_TICK_COUNT - 1)

    assert socket.output_queue.empty()


async def test_a_failing_socket_stops_no_other_heartbeat(open_staff_socket, monkeypatch):
    async def fail_to_send(text):
        raise RuntimeError

    await open_staff_socket()
    monkeypatch.setattr(next(iter(heartbeat_timer.receivers)), "send", fail_to_send)
    other_socket = await open_staff_socket()

    await run_ticks(MAX_IDLE_TICK_COUNT)

    assert await receive_message(other_socket, "heartbeat")


async def test_the_last_disconnect_stops_the_timer(open_staff_socket):
    socket = await open_staff_socket()

    await socket.disconnect()

    assert heartbeat_timer.tick_task is None
