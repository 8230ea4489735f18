"""Helpers for assertions on pushes, sockets and concurrent calls."""

import threading
from concurrent.futures import ThreadPoolExecutor

from django.db import connection

from dev.models import SentPush

SOCKET_TIMEOUT_SECONDS = 10


def list_notification_types(user):
    return list(user.notifications.order_by("id").values_list("type", flat=True))


def list_push_types(user):
    """Return the types pushed to `user`. Pushes follow a commit: use `transaction=True`."""
    pushes = SentPush.objects.filter(user_id=user.id).order_by("id")
    return list(pushes.values_list("type", flat=True))


async def receive_message(communicator, message_type):
    """Return the next message of `message_type`, skipping others."""
    while True:
        message = await communicator.receive_json_from(SOCKET_TIMEOUT_SECONDS)
        if message["type"] == message_type:
            return message


async def receive_close_code(communicator):
    while True:
        output = await communicator.receive_output(SOCKET_TIMEOUT_SECONDS)
        if output["type"] == "websocket.close":
            assert type(output["code"]) is int, "daphne accepts only a plain int as close code"
            return output["code"]


def run_concurrently(*functions):
    """Start the functions together, each on its own database connection; return their results."""
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
