"""Validation of encoded routes, and reduction of a recorded trace to a route."""

from collections.abc import Sequence
from math import cos, hypot, radians

import polyline

from maqadi.common.geometry import EARTH_RADIUS_METERS, Point
from maqadi.operations.line_setup.errors import RouteInvalidError

MAX_ROUTE_POINT_COUNT = 1000
MAX_ROUTE_SHAPE_LENGTH = 12 * MAX_ROUTE_POINT_COUNT
# About the error of a phone's GPS in a street: smaller deviations are noise, not turns.
TRACE_TOLERANCE_METERS = 10.0


def validate_route_shape(shape: str) -> None:
    if not shape:
        return
    try:
        points = polyline.decode(shape)
    except (IndexError, OverflowError) as error:
        raise RouteInvalidError("shape is not an encoded polyline.", field="shape") from error
    if not all(abs(lat) <= 90 and abs(lng) <= 180 for lat, lng in points):
        raise RouteInvalidError("shape has a point outside WGS 84.", field="shape")
    if polyline.encode(points) != shape:
        raise RouteInvalidError("shape is not an encoded polyline.", field="shape")
    if len(set(points)) < 2 or len(points) > MAX_ROUTE_POINT_COUNT:
        raise RouteInvalidError(
            f"shape needs 2 to {MAX_ROUTE_POINT_COUNT} distinct points.", field="shape"
        )


def encode_trace(trace: Sequence[Point]) -> str:
    """Return the trace as an encoded route of at most MAX_ROUTE_POINT_COUNT points."""
    tolerance_meters = TRACE_TOLERANCE_METERS
    while len(points := simplify_trace(trace, tolerance_meters)) > MAX_ROUTE_POINT_COUNT:
        tolerance_meters *= 2
    return polyline.encode([*points]) if points else ""


def simplify_trace(trace: Sequence[Point], tolerance_meters: float) -> list[Point]:
    """Drop the points within `tolerance_meters` of the remaining path (Douglas-Peucker)."""
    if len(trace) < 3:
        return list(trace)
    kept_indexes = {0, len(trace) - 1}
    pending_ranges = [(0, len(trace) - 1)]
    while pending_ranges:
        first, last = pending_ranges.pop()
        deviations = (
            (compute_segment_distance(trace[index], trace[first], trace[last]), index)
            for index in range(first + 1, last)
        )
        deviation_meters, farthest = max(deviations, default=(0.0, first))
        if deviation_meters > tolerance_meters:
            kept_indexes.add(farthest)
            pending_ranges += [(first, farthest), (farthest, last)]
    return [trace[index] for index in sorted(kept_indexes)]


def compute_segment_distance(point: Point, start: Point, end: Point) -> float:
    """Return the metres from `point` to the segment, on a plane tangent at `start`."""
    lng_scale = cos(radians(start.lat))
    point_x, point_y = (point.lng - start.lng) * lng_scale, point.lat - start.lat
    end_x, end_y = (end.lng - start.lng) * lng_scale, end.lat - start.lat
    squared_length = end_x**2 + end_y**2
    ratio = (point_x * end_x + point_y * end_y) / squared_length if squared_length else 0.0
    ratio = min(1.0, max(0.0, ratio))
    return radians(hypot(point_x - ratio * end_x, point_y - ratio * end_y)) * EARTH_RADIUS_METERS
