"""A route's geometry. An offset is a distance in meters along the route from its first point."""

import math
from bisect import bisect_right
from collections.abc import Sequence
from itertools import pairwise
from typing import NamedTuple

from maqadi.common.geometry import Point

METERS_PER_LATITUDE_DEGREE = 111_195.0
MAX_STOP_DISTANCE_METERS = 250.0


class Edge(NamedTuple):
    """A straight part of the route on a local plane, with a unit direction vector."""

    start_x: float
    start_y: float
    direction_x: float
    direction_y: float
    length: float
    start_offset: float


class Projection(NamedTuple):
    """The point of one edge that is nearest to a given point."""

    offset: float
    distance_meters: float


class Route:
    """A polyline. With fewer than two distinct points it has no edges and matches nothing."""

    def __init__(self, points: Sequence[Point]) -> None:
        reference_latitude = math.radians(points[0].lat) if points else 0.0
        self._meters_per_longitude_degree = METERS_PER_LATITUDE_DEGREE * math.cos(
            reference_latitude
        )
        self._edges: list[Edge] = []
        self.length_meters = 0.0
        for (start_x, start_y), (end_x, end_y) in pairwise(map(self._convert_to_plane, points)):
            delta_x, delta_y = end_x - start_x, end_y - start_y
            length = math.hypot(delta_x, delta_y)
            if length > 0:
                direction = (delta_x / length, delta_y / length)
                self._edges.append(Edge(start_x, start_y, *direction, length, self.length_meters))
                self.length_meters += length
        self._start_offsets = [edge.start_offset for edge in self._edges]

    def project_point(
        self, point: Point, min_offset: float = 0.0, max_offset: float = math.inf
    ) -> list[Projection]:
        """Project `point` on each edge between `min_offset` and `max_offset`, in route order."""
        x, y = self._convert_to_plane(point)
        first_index = max(bisect_right(self._start_offsets, min_offset) - 1, 0)
        edges = self._edges[first_index : bisect_right(self._start_offsets, max_offset)]
        projections = []
        for start_x, start_y, direction_x, direction_y, length, start_offset in edges:
            delta_x, delta_y = x - start_x, y - start_y
            along = delta_x * direction_x + delta_y * direction_y
            along = min(
                max(along, min_offset - start_offset, 0.0), max_offset - start_offset, length
            )
            distance = math.hypot(delta_x - along * direction_x, delta_y - along * direction_y)
            projections.append(Projection(max(start_offset + along, min_offset), distance))
        return projections

    def locate_stops(self, stops: Sequence[Point]) -> list[float | None]:
        """Return each stop's offset, or None for a stop that the route does not serve in order.

        Dynamic programming finds the assignment in travel order with the least total distance,
        so a stop on a street that is driven twice lands on the right pass.
        """
        assignments = [StopAssignment(cost=0.0, last_offset=0.0, offsets=())]
        for stop in stops:
            extended_assignments = [
                StopAssignment(cost + MAX_STOP_DISTANCE_METERS, last_offset, (*offsets, None))
                for cost, last_offset, offsets in assignments
            ]
            for offset, distance_meters in self._find_passes(stop):
                cost, _, offsets = min(
                    (assignment for assignment in assignments if assignment.last_offset <= offset),
                    key=get_assignment_rank,
                )
                extended_assignments.append(
                    StopAssignment(cost + distance_meters, offset, (*offsets, offset))
                )
            assignments = extended_assignments
        return list(min(assignments, key=get_assignment_rank).offsets)

    def _find_passes(self, stop: Point) -> list[Projection]:
        """Return the projections at which the distance to `stop` has a local minimum."""
        projections = self.project_point(stop)
        return [
            projection
            for index, projection in enumerate(projections)
            if projection.distance_meters <= MAX_STOP_DISTANCE_METERS
            and all(
                projection.distance_meters <= neighbor.distance_meters
                for neighbor in projections[max(index - 1, 0) : index + 2]
            )
        ]

    def _convert_to_plane(self, point: Point) -> tuple[float, float]:
        return point.lng * self._meters_per_longitude_degree, point.lat * METERS_PER_LATITUDE_DEGREE


class StopAssignment(NamedTuple):
    """Offsets for the first stops of a trip; `cost` sums their distances from the route."""

    cost: float
    last_offset: float
    offsets: tuple[float | None, ...]


def get_assignment_rank(assignment: StopAssignment) -> tuple[int, float]:
    """Order assignments by cost in whole meters, then by the earlier pass."""
    return round(assignment.cost), assignment.last_offset
