from unittest import mock

from kombu import Connection

from maqadi.config.worker_consumer import ReconnectingConsumer


def test_the_delay_between_attempts_does_not_grow():
    failure_count = 20
    connection = Connection("memory://")
    attempts = [*[connection.recoverable_connection_errors[0]()] * failure_count, mock.Mock()]

    with (
        mock.patch.object(Connection, "_establish_connection", side_effect=attempts),
        mock.patch("kombu.utils.functional.sleep") as sleep,
    ):
        ReconnectingConsumer.ensure_connected(mock.Mock(), connection)

    assert sum(call.args[0] for call in sleep.call_args_list) == failure_count
