"""The path that a simulated vehicle drives: the line's route, with a visit to every stop."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import accumulate, pairwise
from uuid import UUID

from maqadi.common.geometry import Point, compute_distance_meters
from maqadi.trips.eta.route import Route
from maqadi.trips.models import Pickup, Trip


@dataclass(frozen=True)
class DrivingPath:
    """An offset is a distance in meters from the first point."""

    points: list[Point]
    offsets: list[float]
    stop_offsets: dict[UUID, float]

    @property
    def length_meters(self) -> float:
        return self.offsets[-1]

    def get_point(self, offset: float) -> Point:
        return Point(
            interpolate_value(self.offsets, [point.lat for point in self.points], offset),
            interpolate_value(self.offsets, [point.lng for point in self.points], offset),
        )


def interpolate_value(keys: Sequence[float], values: Sequence[float], key: float) -> float:
    """Interpolate linearly between the ascending `keys`, and clamp outside them."""
    index = bisect_right(keys, key)
    if index in (0, len(keys)):
        return values[max(index - 1, 0)]
    ratio = (key - keys[index - 1]) / (keys[index] - keys[index - 1])
    return values[index - 1] + ratio * (values[index] - values[index - 1])


def compute_offsets(points: Sequence[Point]) -> list[float]:
    distances = (compute_distance_meters(start, end) for start, end in pairwise(points))
    return list(accumulate(distances, initial=0.0))


def build_driving_path(trip: Trip, pickups: Sequence[Pickup]) -> DrivingPath:
    """The trip home ends at the last drop-off; the outbound trip ends at the destination."""
    line = trip.line
    route = line.get_route_points(trip.direction) or [
        line.destination_point if trip.is_home else line.start_point
    ]
    corners = list(zip(compute_offsets(route), route, strict=True))[1:]
    stop_points = [pickup.stop_point for pickup in pickups]
    points = [route[0]]
    stop_indexes = {}
    for pickup, route_offset in zip(pickups, Route(route).locate_stops(stop_points), strict=True):
        while corners and route_offset is not None and corners[0][0] <= route_offset:
            points.append(corners.pop(0)[1])
        stop_indexes[pickup.rider_id] = len(points)
        points.append(pickup.stop_point)
    if not trip.is_home:
        points += [*(point for _, point in corners), line.destination_point]
    offsets = compute_offsets(points)
    stop_offsets = {rider_id: offsets[index] for rider_id, index in stop_indexes.items()}
    return DrivingPath(points, offsets, stop_offsets)
