"""Parsing of phone numbers."""

import contextlib

import pytest
from hypothesis import given
from hypothesis import strategies as st

from maqadi.accounts.errors import PhoneInvalidError, PhoneNotIraqiError, PhoneNotMobileError
from maqadi.accounts.phones import parse_phone
from maqadi.common.errors import ApiError


@pytest.mark.parametrize(
    "spelling",
    [
        "07701234567",
        "7701234567",
        "0770-123-4567",
        "+964 770 123 4567",
        "+964 0770 123 4567",
        "009647701234567",
        "٠٧٧٠١٢٣٤٥٦٧",
        "۰۷۷۰۱۲۳۴۵۶۷",
        "\u2068+964 770\u200e 123 4567\u2069",
    ],
)
def test_every_spelling_parses_to_one_number(spelling):
    assert parse_phone(spelling) == "+9647701234567"


@pytest.mark.parametrize(
    ("text", "expected_error"),
    [
        ("0770123456", PhoneInvalidError),
        ("مرحبا", PhoneInvalidError),
        ("012345678", PhoneNotMobileError),
        ("+447911123456", PhoneNotIraqiError),
    ],
)
def test_other_numbers_are_refused_with_the_reason(text, expected_error):
    with pytest.raises(expected_error):
        parse_phone(text)


@given(st.text() | st.from_regex(r"(\+964|0)?7[0-9 -]{8,11}", fullmatch=True))
def test_any_text_gives_an_iraqi_mobile_number_or_an_api_error(text):
    with contextlib.suppress(ApiError):
        assert parse_phone(text).startswith("+9647")
