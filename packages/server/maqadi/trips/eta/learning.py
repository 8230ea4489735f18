"""Learns the time that each segment of a route takes from the traces of finished trips."""

import math
from collections.abc import Iterable, Sequence
from statistics import fmean, median_low

from maqadi.common.geometry import Point
from maqadi.trips.eta.matching import RouteProgress, follow_route, join_route
from maqadi.trips.eta.position_filter import Position
from maqadi.trips.eta.route import Route
from maqadi.trips.eta.timetable import (
    DEFAULT_SEGMENT_SECONDS,
    SEGMENT_LENGTH_METERS,
    count_segments,
)

# About a month of working days.
HISTORY_TRIP_COUNT = 20
# A sample counts for at most this much above its segment's median: about one red light.
MAX_SEGMENT_DELAY_SECONDS = 45.0

SegmentSamples = dict[int, float]


def learn_segment_seconds(
    route_points: Sequence[Point], traces: Iterable[Sequence[Position]]
) -> list[float]:
    """Return the seconds per segment of the route, or [] if no trace follows the route."""
    route = Route(route_points)
    return combine_samples(route, [measure_segments(route, trace) for trace in traces])


def measure_segments(route: Route, trace: Sequence[Position]) -> SegmentSamples:
    """Return the seconds that `trace` spent in each segment that it crossed from end to end."""
    samples: SegmentSamples = {}
    progress = RouteProgress()
    previous: Position | None = None
    entry_timestamp: float | None = None
    for position in trace:
        next_progress = follow_route(route, progress, previous, position)
        if previous is None or next_progress is None:
            next_progress = join_route(route, progress, position)
            entry_timestamp = None
        else:
            start = progress.offset / SEGMENT_LENGTH_METERS
            end = next_progress.offset / SEGMENT_LENGTH_METERS
            elapsed_seconds = position.timestamp - previous.timestamp
            for boundary in range(math.floor(start) + 1, math.floor(end) + 1):
                timestamp = previous.timestamp + elapsed_seconds * (boundary - start) / (
                    end - start
                )
                if entry_timestamp is not None:
                    samples[boundary - 1] = timestamp - entry_timestamp
                entry_timestamp = timestamp
        progress, previous = next_progress, position
    return samples


def combine_samples(route: Route, trip_samples: Sequence[SegmentSamples]) -> list[float]:
    """Return each segment's typical seconds over the trips, or [] without any sample."""
    if not any(trip_samples):
        return []
    return [
        compute_typical_seconds([samples[index] for samples in trip_samples if index in samples])
        for index in range(count_segments(route))
    ]


def compute_typical_seconds(durations: Sequence[float]) -> float:
    """Return a winsorized mean: it counts occasional red lights, and not an unusual long stop.

    A sum of medians would omit every delay that fewer than half of the trips meet. The default
    takes part in the median so that a line's first trip cannot teach a long stop.
    """
    if not durations:
        return DEFAULT_SEGMENT_SECONDS
    limit = median_low([*durations, DEFAULT_SEGMENT_SECONDS]) + MAX_SEGMENT_DELAY_SECONDS
    return round(fmean([min(duration, limit) for duration in durations]), 2)
