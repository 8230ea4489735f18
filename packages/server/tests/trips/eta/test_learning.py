"""Segment times are learned from the traces of finished trips."""

import pytest

from maqadi.trips.eta import learn_segment_seconds
from tests.trips.eta.drives import build_drive, build_path, insert_wait

ROUTE = build_path((0, 0), (3000, 0))
DRIVE = build_drive((0, 0), (3000, 0), speed=10)


def learn_total_seconds(traces):
    return sum(learn_segment_seconds(ROUTE, traces))


def test_learns_the_travel_time():
    assert learn_total_seconds([DRIVE]) == pytest.approx(300, abs=10)


def test_learns_from_positions_thirty_seconds_apart():
    assert learn_total_seconds([DRIVE[::6]]) == pytest.approx(300, abs=10)


def test_learns_a_delay_that_every_trip_meets():
    traces = [insert_wait(DRIVE, 20, 240)] * 3
    assert learn_total_seconds(traces) == pytest.approx(540, abs=10)


@pytest.mark.parametrize("usual_trip_count", [0, 5])
def test_does_not_learn_one_long_stop(usual_trip_count):
    traces = [insert_wait(DRIVE, 20, 1200), *[DRIVE] * usual_trip_count]
    assert learn_total_seconds(traces) < 360


def test_learns_nothing_from_a_trace_off_the_route():
    assert learn_segment_seconds(ROUTE, [build_drive((0, 900), (3000, 900))]) == []


def test_learns_nothing_without_a_route():
    assert learn_segment_seconds([], [DRIVE]) == []
