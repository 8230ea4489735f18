"""Measures how much slower or faster than expected the current trip is moving."""

import math
from typing import NamedTuple

PACE_MEMORY_SECONDS = 600.0
# Weight, as seconds of driving, of the assumption that the trip moves as expected.
LEARNED_PRIOR_SECONDS = 600.0
DEFAULT_PRIOR_SECONDS = 120.0
# Pace is sampled once per this much expected driving, so a stop falls within one sample.
SAMPLE_EXPECTED_SECONDS = 30.0
# A sample counts as at most this many times slower or faster than expected.
MAX_SAMPLE_RATIO = 2.5


class Pace(NamedTuple):
    """Decaying sums of actual and expected seconds, and the sample being collected."""

    actual_seconds: float = 0.0
    expected_seconds: float = 0.0
    sample_actual_seconds: float = 0.0
    sample_expected_seconds: float = 0.0

    def add_step(self, actual_seconds: float, expected_seconds: float) -> "Pace":
        """Return the pace after a move that took `actual_seconds` instead of `expected_seconds`."""
        actual = self.sample_actual_seconds + actual_seconds
        expected = self.sample_expected_seconds + expected_seconds
        if expected < SAMPLE_EXPECTED_SECONDS:
            return Pace(self.actual_seconds, self.expected_seconds, actual, expected)
        actual = min(max(actual, expected / MAX_SAMPLE_RATIO), expected * MAX_SAMPLE_RATIO)
        decay = math.exp(-expected / PACE_MEMORY_SECONDS)
        return Pace(self.actual_seconds * decay + actual, self.expected_seconds * decay + expected)

    def compute_ratio(self, prior_seconds: float) -> float:
        """Return the factor for the remaining expected time; above 1 means slower."""
        return (self.actual_seconds + prior_seconds) / (self.expected_seconds + prior_seconds)
