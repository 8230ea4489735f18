"""The position filter drops bad fixes and recovers from them."""

from maqadi.common.geometry import Point
from maqadi.trips.eta import Position
from maqadi.trips.eta.position_filter import PositionFilter
from tests.trips.eta.drives import build_drive, build_point


def filter_positions(positions):
    position_filter = PositionFilter()
    return [position_filter.accept_position(position) for position in positions]


def test_drops_a_position_recorded_before_the_last_one():
    positions = [
        Position(Point(lat, 44.345), timestamp)
        for lat, timestamp in [(33.3230, 40), (33.3260, 5), (33.3228, 45)]
    ]
    assert filter_positions(positions) == [True, False, True]


def test_drops_a_repeated_position():
    position = Position(build_point(0), 0)
    assert filter_positions([position, position]) == [True, False]


def test_drops_an_inaccurate_position():
    positions = [Position(build_point(0), 0, 101), Position(build_point(0), 5, 100)]
    assert filter_positions(positions) == [False, True]


def test_drops_an_impossible_jump_and_continues():
    positions = [Position(build_point(east), t) for east, t in [(0, 0), (5000, 5), (100, 10)]]
    assert filter_positions(positions) == [True, False, True]


def test_accepts_a_distant_position_after_a_long_gap():
    positions = [Position(build_point(0), 0), Position(build_point(5000), 600)]
    assert filter_positions(positions) == [True, True]


def test_recovers_from_a_bad_first_fix_at_the_third_real_position():
    positions = [Position(Point(0, 0), 0), *build_drive((0, 0), (150, 0), start_timestamp=5)]
    assert filter_positions(positions) == [True, False, False, True, True]


def test_a_burst_of_jamming_does_not_displace_an_established_track():
    drive = build_drive((0, 0), (1000, 0))
    jammed = build_drive((20_000, 0), (20_400, 0), start_timestamp=105)
    assert not any(filter_positions(drive + jammed)[len(drive) :])


def test_scattered_impossible_positions_never_form_a_track():
    scattered = [Position(build_point(50_000 * (-1) ** i), 5 * i) for i in range(1, 30)]
    assert not any(filter_positions([Position(build_point(0), 0), *scattered])[1:])
