"""Arithmetic on times of day."""

from hypothesis import given
from hypothesis import strategies as st

from maqadi.lines.times import compute_minute_difference


@given(st.times(), st.times())
def test_minute_difference_wraps_at_midnight(value, reference):
    difference = compute_minute_difference(value, reference)

    assert abs(difference) <= 720
    assert divmod((reference.hour * 60 + reference.minute + difference) % 1440, 60) == (
        value.hour,
        value.minute,
    )
