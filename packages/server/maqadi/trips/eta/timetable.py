"""The expected travel time along a route, from learned segment times or a default speed."""

import math
from collections.abc import Sequence
from itertools import accumulate

from maqadi.trips.eta.route import Route

SEGMENT_LENGTH_METERS = 25.0
DEFAULT_SPEED_METERS_PER_SECOND = 7.0
DEFAULT_SEGMENT_SECONDS = SEGMENT_LENGTH_METERS / DEFAULT_SPEED_METERS_PER_SECOND


def count_segments(route: Route) -> int:
    return math.floor(route.length_meters / SEGMENT_LENGTH_METERS) + 1


class Timetable:
    """Maps an offset to the seconds that a typical trip needs to reach it."""

    def __init__(self, route: Route, segment_seconds: Sequence[float]) -> None:
        segment_count = count_segments(route)
        self.is_learned = len(segment_seconds) == segment_count
        if not self.is_learned:
            segment_seconds = [DEFAULT_SEGMENT_SECONDS] * segment_count
        self._boundary_seconds = list(accumulate(segment_seconds, initial=0.0))
        self.seconds_per_meter = self._boundary_seconds[-1] / (
            segment_count * SEGMENT_LENGTH_METERS
        )

    def get_seconds_at(self, offset: float) -> float:
        index, fraction = divmod(offset / SEGMENT_LENGTH_METERS, 1)
        start_seconds, end_seconds = self._boundary_seconds[int(index) : int(index) + 2]
        return start_seconds + fraction * (end_seconds - start_seconds)
