"""Arrival estimates from vehicle positions. Pure: no Django, no clock and no I/O."""

from maqadi.trips.eta.estimator import EstimatorState, TripEstimator
from maqadi.trips.eta.learning import HISTORY_TRIP_COUNT, learn_segment_seconds
from maqadi.trips.eta.position_filter import Position

__all__ = [
    "HISTORY_TRIP_COUNT",
    "EstimatorState",
    "Position",
    "TripEstimator",
    "learn_segment_seconds",
]
