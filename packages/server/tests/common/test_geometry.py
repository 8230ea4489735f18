import pytest
from hypothesis import given
from hypothesis import strategies as st

from maqadi.common.geometry import Point, compute_distance_meters

points = st.builds(Point, st.floats(-90, 90), st.floats(-180, 180))


def test_one_degree_of_latitude_is_111_kilometers():
    assert compute_distance_meters(Point(33, 44), Point(34, 44)) == pytest.approx(111_195, abs=1)


@given(points, points)
def test_distance_is_symmetric(origin, target):
    expected_distance = pytest.approx(compute_distance_meters(target, origin), abs=1)

    assert compute_distance_meters(origin, target) == expected_distance
