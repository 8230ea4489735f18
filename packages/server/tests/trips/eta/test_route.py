"""Stops are located on the route in travel order."""

import pytest

from maqadi.trips.eta.route import Route
from tests.trips.eta.drives import build_path

OUT_AND_BACK = Route(build_path((0, 0), (2000, 0), (2000, 20), (0, 20)))


def test_a_stop_on_a_street_driven_twice_lands_on_the_pass_that_keeps_the_order():
    offsets = OUT_AND_BACK.locate_stops(build_path((500, 15), (1500, 0), (1000, 5)))
    assert offsets == pytest.approx([500, 1500, 3020], abs=5)


def test_a_stop_far_from_the_route_has_no_offset():
    offsets = OUT_AND_BACK.locate_stops(build_path((500, 0), (900, 800), (1500, 0)))
    assert offsets == pytest.approx([500, None, 1500], abs=5)


def test_stops_at_one_point_share_an_offset():
    first_offset, second_offset = OUT_AND_BACK.locate_stops(build_path((500, 0), (500, 0)))
    assert first_offset == second_offset


@pytest.mark.parametrize("coordinates", [[], [(0, 0)], [(0, 0), (0, 0)]])
def test_a_route_without_length_locates_nothing(coordinates):
    assert Route(build_path(*coordinates)).locate_stops(build_path((0, 0))) == [None]
