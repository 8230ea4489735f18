"""Arrival estimates on a route, off it and without one."""

import pytest

from maqadi.trips.eta import Position, TripEstimator, learn_segment_seconds
from tests.trips.eta.drives import (
    build_drive,
    build_path,
    build_point,
    feed_positions,
    insert_wait,
)

ROUTE = build_path((0, 0), (6000, 0))
STOPS = build_path((1000, 0), (3000, 0), (6000, 0))
SEGMENT_SECONDS = learn_segment_seconds(ROUTE, [build_drive((0, 0), (6000, 0), speed=10)])
WITH_AND_WITHOUT_ROUTE = pytest.mark.parametrize("route", [ROUTE, []], ids=["route", "no route"])


def estimate_after(positions, route=ROUTE, segment_seconds=SEGMENT_SECONDS, resolved=()):
    estimator = feed_positions(TripEstimator(route, STOPS, segment_seconds), positions)
    return estimator.estimate_arrivals(resolved)


def test_has_no_estimate_before_the_first_position():
    assert estimate_after([]) == [None, None, None]


def test_uses_the_learned_times_less_the_safety_margin():
    assert estimate_after(build_drive((0, 0), (500, 0))) == pytest.approx([43, 234, 527], abs=3)


def test_ignores_segment_times_learned_on_a_route_of_another_length():
    drive = build_drive((0, 0), (500, 0))
    assert estimate_after(drive, segment_seconds=[1.0]) == estimate_after(drive, segment_seconds=[])


def test_a_resolved_stop_has_no_estimate():
    assert estimate_after(build_drive((0, 0), (500, 0)), resolved={1})[1] is None


def test_a_resolved_stop_adds_no_dwell_time_on_a_new_line():
    drive = build_drive((0, 0), (500, 0))
    with_stop = estimate_after(drive, segment_seconds=[])
    without_stop = estimate_after(drive, segment_seconds=[], resolved={1})
    assert with_stop[2] - without_stop[2] == pytest.approx(30, abs=1)


@WITH_AND_WITHOUT_ROUTE
def test_a_passed_stop_leaves_the_estimates(route):
    passed_eta, next_eta, _ = estimate_after(build_drive((0, 0), (1500, 0)), route)
    assert passed_eta is None
    assert 100 < next_eta < 250


def test_a_vehicle_parked_just_beyond_a_stop_is_at_that_stop():
    assert estimate_after(build_drive((0, 0), (1040, 0)))[0] == 0


@WITH_AND_WITHOUT_ROUTE
def test_the_last_stop_is_never_passed(route):
    assert estimate_after(build_drive((0, 0), (7000, 0)), route)[2] > 0


@WITH_AND_WITHOUT_ROUTE
def test_driving_against_the_route_to_the_first_stop_passes_nothing(route):
    first_eta, second_eta, _ = estimate_after(build_drive((4000, 0), (2000, 0)), route)
    assert 0 < first_eta < second_eta


def test_joining_mid_route_passes_the_earlier_stops_once_the_direction_is_clear():
    assert estimate_after(build_drive((2000, 0), (2400, 0)))[0] is None


def test_a_detour_keeps_the_passed_stops_and_estimates_by_distance():
    passed_eta, next_eta, _ = estimate_after(build_drive((0, 0), (2000, 0), (2000, 1000)))
    assert passed_eta is None
    assert next_eta == pytest.approx(170, abs=15)


def test_rejoining_after_a_detour_follows_the_route_again():
    drive = build_drive((0, 0), (1500, 0), (1500, 600), (4000, 600), (4000, 0), (4500, 0))
    assert estimate_after(drive) == pytest.approx([None, None, 138], abs=10)


def test_matches_the_outbound_leg_although_the_return_leg_is_nearer():
    route = build_path((0, 0), (2000, 0), (2000, 20), (0, 20))
    estimator = TripEstimator(route, build_path((2000, 10), (0, 20)))
    feed_positions(estimator, build_drive((0, 15), (1000, 15), speed=7))
    assert estimator.estimate_arrivals() == pytest.approx([132, 440], abs=10)


@WITH_AND_WITHOUT_ROUTE
def test_a_slow_trip_has_later_estimates(route):
    usual_eta = estimate_after(build_drive((0, 0), (2500, 0), speed=10), route)[2]
    slow_eta = estimate_after(build_drive((0, 0), (2500, 0), speed=5), route)[2]
    assert slow_eta > 1.2 * usual_eta


def test_a_long_stop_does_not_count_as_slow_pace():
    drive = build_drive((0, 0), (2500, 0))
    assert estimate_after(insert_wait(drive, 10, 1200))[2] < 1.1 * estimate_after(drive)[2]


@WITH_AND_WITHOUT_ROUTE
def test_a_vehicle_standing_three_kilometers_away_has_a_finite_positive_estimate(route):
    standing = [Position(build_point(-2000), timestamp) for timestamp in range(0, 1500, 5)]
    assert 300 < estimate_after(standing, route)[0] < 900


def test_a_bad_first_fix_leaves_no_progress_behind():
    drive = build_drive((0, 0), (500, 0), start_timestamp=5)
    estimates = estimate_after([Position(build_point(5500), 0), *drive])
    assert estimates == pytest.approx(estimate_after(drive), abs=1)


def test_a_state_from_a_longer_route_is_matched_again():
    drive = build_drive((0, 0), (5000, 0))
    state = feed_positions(TripEstimator(ROUTE, STOPS), drive[:-1]).export_state()
    estimator = TripEstimator(build_path((4000, 0), (6000, 0)), STOPS[2:], state=state)
    assert feed_positions(estimator, drive[-1:]).estimate_arrivals() == pytest.approx([100], abs=15)
