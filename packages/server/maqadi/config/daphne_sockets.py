"""A WebSocket protocol that frames each message itself and writes it to its socket at once.

Twisted buffers every write, registers the socket with the selector, writes in the next loop
iteration and unregisters it. autobahn passes every message through code for masking, compression,
fragments and statistics. For small frames to many sockets both cost more than the write.
"""

import struct
from typing import Any

from daphne import ws_protocol

# RFC 6455, section 5.2: a final, unmasked text frame whose payload length takes 16 bits.
TEXT_FRAME_PREFIX = b"\x81\x7e"
TEXT_FRAME_LENGTHS = range(126, 2**16)


class DirectWriteProtocol(ws_protocol.WebSocketProtocol):  # type: ignore[misc]
    # daphne defines the same identity comparison in Python, and uses it for every message.
    __hash__ = object.__hash__
    __eq__ = object.__eq__
    # autobahn's method only formats a debug record, at any log level, and then calls this one.
    dataReceived = ws_protocol.WebSocketProtocol._dataReceived  # noqa: N815

    def serverSend(self, content: Any, binary: bool = False) -> None:  # noqa: N802
        if not binary and self.state == self.STATE_OPEN:
            payload = content.encode()
            if len(payload) in TEXT_FRAME_LENGTHS:
                self.sendData(TEXT_FRAME_PREFIX + struct.pack("!H", len(payload)) + payload)
                return
        super().serverSend(content, binary)

    def sendData(self, data: bytes, *args: Any, **kwargs: Any) -> None:  # noqa: N802
        transport = self.transport
        if not (transport.dataBuffer or transport._tempDataLen):
            # An exception in place of a count means a lost connection, which `write` handles.
            written_count = transport.writeSomeData(data)
            if isinstance(written_count, int):
                data = data[written_count:]
        if data:
            transport.write(data)


def install_direct_writes() -> None:
    ws_protocol.WebSocketFactory.protocol = DirectWriteProtocol
