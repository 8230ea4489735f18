"""A body limit that applies before daphne buffers the body.

Twisted reads and parses a whole request before Django sees it, and daphne has no setting for its
request class, so `install_body_limit` replaces that class.
"""

from typing import Any

from daphne import http_protocol

from maqadi.common.errors import ApiError, BodyTooLargeError, MalformedRequestError
from maqadi.config.error_responses import build_error_response

# Above the largest upload, so that the view can name the cause for a photo just over its limit.
MAX_BODY_BYTES = 8 * 1024 * 1024


class BoundedWebRequest(http_protocol.WebRequest):  # type: ignore[misc]
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs | {"parsePOSTFormSubmission": False})
        self.is_refused = False

    def gotLength(self, length: int | None) -> None:  # noqa: N802
        super().gotLength(length)
        if length is None:
            self._refuse_request(MalformedRequestError("a body needs a Content-Length header"))
        elif length > MAX_BODY_BYTES:
            self._refuse_request(
                BodyTooLargeError(f"Content-Length {length} exceeds {MAX_BODY_BYTES}")
            )

    def handleContentChunk(self, data: bytes) -> None:  # noqa: N802
        if not self.is_refused:
            super().handleContentChunk(data)

    def process(self) -> None:
        if not self.is_refused:
            super().process()

    def _refuse_request(self, error: ApiError) -> None:
        self.is_refused = True
        response = build_error_response(error)
        response["Content-Length"] = len(response.content)
        response["Connection"] = "close"
        status_line = f"HTTP/1.1 {response.status_code} {response.reason_phrase}\r\n"
        self.channel.transport.write(status_line.encode() + response.serialize())
        self.channel.loseConnection()


def install_body_limit() -> None:
    http_protocol.WebRequest = BoundedWebRequest
