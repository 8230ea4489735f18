from unittest import mock

from redis import Connection

from maqadi.common.redis import get_redis_client
from maqadi.realtime.publisher import publish_group_events


def test_many_events_take_one_round_trip():
    get_redis_client().ping()

    with mock.patch.object(
        Connection, "send_packed_command", autospec=True, side_effect=Connection.send_packed_command
    ) as send_command:
        publish_group_events([(f"group.{index}", {"text": "{}"}) for index in range(45)])

    assert send_command.call_count == 1
