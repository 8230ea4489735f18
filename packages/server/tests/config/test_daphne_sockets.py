from unittest import mock

import pytest
from autobahn.exception import Disconnected
from daphne.ws_protocol import WebSocketFactory, WebSocketProtocol
from twisted.internet.abstract import FileDescriptor

from maqadi.config.daphne_sockets import DirectWriteProtocol


class LimitedTransport(FileDescriptor):
    """A transport whose socket takes `capacity` more bytes."""

    connected = True

    def __init__(self):
        super().__init__(mock.Mock())
        self.capacity, self.written_data = 0, b""

    def writeSomeData(self, data):  # noqa: N802
        accepted_data = bytes(data[: self.capacity])
        self.capacity -= len(accepted_data)
        self.written_data += accepted_data
        return len(accepted_data)


@pytest.fixture
def protocol():
    direct_protocol = DirectWriteProtocol()
    direct_protocol.factory = WebSocketFactory(mock.Mock())
    direct_protocol.factory.setProtocolOptions(openHandshakeTimeout=0)
    direct_protocol.transport = LimitedTransport()
    direct_protocol._connectionMade()
    direct_protocol.state, direct_protocol.client_addr = direct_protocol.STATE_OPEN, None
    return direct_protocol


def test_a_frame_is_written_without_a_loop_iteration(protocol):
    protocol.transport.capacity = 100

    protocol.sendData(b"frame")

    assert protocol.transport.written_data == b"frame"


def test_frames_stay_in_order_after_a_partial_write(protocol):
    protocol.transport.capacity = 2
    protocol.sendData(b"first ")
    protocol.transport.capacity = 100

    protocol.sendData(b"second")
    protocol.transport.doWrite()

    assert protocol.transport.written_data == b"first second"


@pytest.mark.parametrize(
    "text", ["a" * 125, "a" * 126, "م" * 100, "a" * 65_535, "a" * 65_536], ids=len
)
def test_a_text_frame_equals_the_frame_that_autobahn_builds(protocol, text):
    protocol.sendData = mock.Mock()

    protocol.serverSend(text)
    WebSocketProtocol.serverSend(protocol, text)

    frame, expected_frame = (call.args[0] for call in protocol.sendData.mock_calls)
    assert frame == expected_frame


def test_a_progress_message_bypasses_autobahn(protocol):
    protocol.serverSend("a" * 400)

    assert protocol.trafficStats.outgoingWebSocketMessages == 0


def test_no_text_follows_a_close_frame(protocol):
    protocol.state = protocol.STATE_CLOSING

    with pytest.raises(Disconnected):
        protocol.serverSend("a" * 400)


def test_received_data_formats_no_log_record(protocol):
    protocol.log, protocol.consumeData = mock.Mock(), mock.Mock()

    protocol.dataReceived(b"frame")

    assert (protocol.data, protocol.log.mock_calls) == (b"frame", [])
