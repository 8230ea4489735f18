"""The overlap rule of two lines that share a driver or vehicle."""

from datetime import time

import pytest
from hypothesis import given
from hypothesis import strategies as st

from maqadi.lines.assignments import have_overlapping_legs
from maqadi.lines.models import Line


def build_line(arrival_time, return_time, operating_days):
    return Line(
        arrival_time=arrival_time,
        return_time=return_time,
        ends_next_day=return_time <= arrival_time,
        operating_days=operating_days,
    )


lines = st.builds(build_line, st.times(), st.times(), st.lists(st.integers(0, 6), min_size=1))


@pytest.mark.parametrize(
    ("other_line", "is_overlap_expected"),
    [
        pytest.param(build_line(time(8, 59), time(17), [0]), True, id="outbound_legs"),
        pytest.param(build_line(time(9), time(15, 30), [0]), False, id="an_hour_later"),
        pytest.param(build_line(time(15), time(20), [0]), True, id="outbound_during_home_leg"),
        pytest.param(build_line(time(8), time(14, 30), [1]), False, id="another_day"),
        pytest.param(build_line(time(20), time(7, 30), [6]), True, id="saturday_night_shift"),
    ],
)
def test_overlap_with_a_sunday_line(other_line, is_overlap_expected):
    sunday_line = build_line(time(8), time(14, 30), [0])

    assert have_overlapping_legs(sunday_line, other_line) == is_overlap_expected


@given(lines, lines)
def test_overlap_is_symmetric(first_line, second_line):
    assert have_overlapping_legs(first_line, second_line) == have_overlapping_legs(
        second_line, first_line
    )


@given(lines)
def test_line_overlaps_itself(line):
    assert have_overlapping_legs(line, line)
