from unittest import mock

import pytest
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
    direct_protocol.transport = LimitedTransport()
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
