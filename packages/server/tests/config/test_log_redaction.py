import logging

import pytest

from maqadi.config.log_redaction import RedactingFormatter


@pytest.mark.parametrize(
    ("message", "expected_text"),
    [
        ("Key (phone)=(+9647701234567) exists", "Key (phone)=([phone]567) exists"),
        ("search=07701234567", "search=[phone]567"),
        (f"Token {'a1' * 20}", "Token [token]"),
    ],
)
def test_secrets_are_redacted(message, expected_text):
    assert RedactingFormatter().format(logging.makeLogRecord({"msg": message})) == expected_text
