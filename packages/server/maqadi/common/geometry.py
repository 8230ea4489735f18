"""Geographic points and distances."""

from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_METERS = 6_371_000


class Point(NamedTuple):
    lat: float
    lng: float


def compute_distance_meters(origin: Point, target: Point) -> float:
    """Return the great-circle distance by the haversine formula."""
    haversine = (
        sin(radians(target.lat - origin.lat) / 2) ** 2
        + cos(radians(origin.lat))
        * cos(radians(target.lat))
        * sin(radians(target.lng - origin.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * asin(min(1.0, sqrt(haversine)))
