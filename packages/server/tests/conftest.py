"""Fixtures that all server tests share."""

import uuid
from datetime import datetime
from zoneinfo import ZoneInfo

import hypothesis
import pytest
from asgiref.sync import sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import close_old_connections, connections
from rest_framework.test import APIClient

from maqadi.common.async_redis import get_async_redis
from maqadi.common.redis import build_redis_key, get_redis_client
from maqadi.config.base_settings import build_channel_layers
from maqadi.config.routing import websocket_application
from tests.accounts.factories import StaffFactory, create_token

hypothesis.settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis.settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _isolate_redis_and_media(settings, tmp_path):
    settings.REDIS_PREFIX = f"test_{uuid.uuid4().hex}"
    settings.CHANNEL_LAYERS = build_channel_layers(settings.REDIS_URL, settings.REDIS_PREFIX)
    settings.MEDIA_ROOT = tmp_path
    redis_client, key_pattern = get_redis_client(), build_redis_key("*")
    yield
    for key in redis_client.scan_iter(key_pattern, count=1000):
        redis_client.delete(key)


@pytest.fixture
def set_time(time_machine):
    """Freeze the clock at an ISO time, which is city time unless it has an offset."""

    def move_clock(iso_time):
        instant = datetime.fromisoformat(iso_time)
        aware_instant = (
            instant if instant.tzinfo else instant.replace(tzinfo=ZoneInfo("Asia/Baghdad"))
        )
        time_machine.move_to(aware_instant.timestamp(), tick=False)

    return move_clock


@pytest.fixture
def create_client():
    """Return a JSON API client that is signed in as `user`, or anonymous without one."""

    def create_api_client(user=None):
        client = APIClient()
        client.default_format = "json"
        if user:
            client.credentials(HTTP_AUTHORIZATION=f"Token {create_token(user)}")
        return client

    return create_api_client


@pytest.fixture
def staff(db):
    return StaffFactory()


@pytest.fixture
def staff_client(create_client, staff):
    return create_client(staff)


@pytest.fixture
async def async_redis():
    yield get_async_redis()
    await get_async_redis().connection.disconnect()


@pytest.fixture
async def open_socket(transactional_db, async_redis, monkeypatch):
    """Connect to `path` and send the authenticate message for `user` or `token`, if given."""
    # The communicator replaces `close_old_connections` with `no_op` to protect a test's
    # transaction. These tests have none, and the pool threads' connections would stay open.
    monkeypatch.setattr("channels.testing.application.no_op", close_old_connections)
    communicators = []

    async def connect_socket(path, *, user=None, token=None):
        communicator = WebsocketCommunicator(websocket_application, path)
        communicators.append(communicator)
        await communicator.connect(timeout=10)
        if user:
            token = await sync_to_async(create_token)(user)
        if token:
            await communicator.send_json_to({"type": "authenticate", "token": token})
        return communicator

    yield connect_socket
    for communicator in communicators:
        if not communicator.future.done():
            await communicator.disconnect(timeout=10)
    await sync_to_async(connections.close_all)()
