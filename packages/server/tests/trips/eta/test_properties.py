"""Invariants of the estimator for arbitrary routes, stops and positions."""

import json
import math
from itertools import accumulate

from hypothesis import given, settings
from hypothesis import strategies as st

from maqadi.trips.eta import Position, TripEstimator, learn_segment_seconds
from tests.trips.eta.drives import build_point, feed_positions

SEEDED = settings(derandomize=True, deadline=None, max_examples=150)

coordinates = st.integers(-12, 12).map(lambda step: 60 * step)
points = st.builds(build_point, coordinates, coordinates)
routes = st.lists(points, max_size=8)
stop_lists = st.lists(points, max_size=5)


@st.composite
def draw_positions(draw):
    intervals = draw(st.lists(st.integers(-10, 60), max_size=25))
    return [Position(draw(points), timestamp) for timestamp in accumulate(intervals)]


@SEEDED
@given(routes, stop_lists, draw_positions(), st.sets(st.integers(0, 4)))
def test_estimates_are_finite_and_ordered(route, stops, positions, resolved_indexes):
    estimator = TripEstimator(route, stops)
    trace = [position for position in positions if estimator.add_position(position)]
    estimator = TripEstimator(route, stops, learn_segment_seconds(route, [trace]))
    for position in positions:
        estimator.add_position(position)
        estimates = [
            eta for eta in estimator.estimate_arrivals(resolved_indexes) if eta is not None
        ]
        assert all(math.isfinite(eta) and eta >= 0 for eta in estimates)
        assert estimates == sorted(estimates)


@SEEDED
@given(draw_positions())
def test_accepted_timestamps_increase_strictly(positions):
    estimator = TripEstimator([], [])
    timestamps = [position.timestamp for position in positions if estimator.add_position(position)]
    assert timestamps == sorted(set(timestamps))


@SEEDED
@given(routes, stop_lists, draw_positions(), st.integers(0, 25))
def test_restoring_the_state_from_json_changes_nothing(route, stops, positions, split_index):
    original = feed_positions(TripEstimator(route, stops), positions[:split_index])
    restored = TripEstimator(route, stops, state=json.loads(json.dumps(original.export_state())))
    for position in positions[split_index:]:
        assert restored.add_position(position) == original.add_position(position)
        assert restored.estimate_arrivals() == original.estimate_arrivals()
