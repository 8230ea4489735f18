from unittest import mock

import pytest
from daphne import http_protocol
from twisted.internet.testing import StringTransport

from maqadi.config.daphne_limits import MAX_BODY_BYTES, BoundedWebRequest


def send_request_headers(header):
    """Return what the server answers to a request's headers, before any body arrives."""
    with mock.patch.object(http_protocol, "WebRequest", BoundedWebRequest):
        protocol = http_protocol.HTTPFactory(mock.Mock()).buildProtocol(None)
    transport = StringTransport()
    protocol.makeConnection(transport)
    protocol.dataReceived(f"POST /me HTTP/1.1\r\nHost: test\r\n{header}\r\n\r\n".encode())
    return transport.value().decode()


@pytest.mark.parametrize(
    ("header", "expected_code"),
    [
        (f"Content-Length: {MAX_BODY_BYTES + 1}", "body_too_large"),
        ("Transfer-Encoding: chunked", "malformed_request"),
    ],
)
def test_an_unbounded_body_is_refused_before_it_is_read(header, expected_code):
    assert f'"code": "{expected_code}"' in send_request_headers(header)


def test_a_body_at_the_limit_is_awaited():
    assert send_request_headers(f"Content-Length: {MAX_BODY_BYTES}") == ""
