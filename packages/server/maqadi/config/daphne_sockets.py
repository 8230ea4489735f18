"""A WebSocket protocol that writes each frame to its socket at once.

Twisted buffers every write, registers the socket with the selector, writes in the next loop
iteration and unregisters it. For small frames to many sockets that costs more than the write.
"""

from typing import Any

from daphne import ws_protocol


class DirectWriteProtocol(ws_protocol.WebSocketProtocol):  # type: ignore[misc]
    # daphne defines the same identity comparison in Python, and uses it for every message.
    __hash__ = object.__hash__
    __eq__ = object.__eq__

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
