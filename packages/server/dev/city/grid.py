"""The rotated street grid, in units of one block, and routes that follow it."""

from cmath import rect
from itertools import pairwise
from math import cos, radians

from maqadi.common.geometry import EARTH_RADIUS_METERS, Point

ORIGIN = Point(33.3150, 44.3450)
BLOCK_METERS = 160
BLOCKS_PER_MAIN_ROAD = 8
# Grid positions are complex numbers; multiplying by this one gives meters east and north.
GRID_TO_METERS = rect(BLOCK_METERS, radians(13))
METERS_PER_LAT_DEGREE = radians(EARTH_RADIUS_METERS)
METERS_PER_LNG_DEGREE = METERS_PER_LAT_DEGREE * cos(radians(ORIGIN.lat))


def convert_to_grid(point: Point) -> complex:
    east_meters = (point.lng - ORIGIN.lng) * METERS_PER_LNG_DEGREE
    north_meters = (point.lat - ORIGIN.lat) * METERS_PER_LAT_DEGREE
    return complex(east_meters, north_meters) / GRID_TO_METERS


def convert_to_point(position: complex) -> Point:
    meters = position * GRID_TO_METERS
    return Point(
        ORIGIN.lat + meters.imag / METERS_PER_LAT_DEGREE,
        ORIGIN.lng + meters.real / METERS_PER_LNG_DEGREE,
    )


def build_street_route(start: Point, destination: Point) -> list[Point]:
    """Return the corners of a route: through the start's side streets, then along main roads."""
    first, last = convert_to_grid(start), convert_to_grid(destination)
    first_x, first_y = round(first.real), round(first.imag)
    last_x, last_y = round(last.real), round(last.imag)
    step_x, step_y = (3 if last_x > first_x else -3), (3 if last_y > first_y else -3)
    main_road_x = _round_to_main_road(first_x + 3 * step_x)
    main_road_y = _round_to_main_road(last_y - step_y)
    corners = [
        (first_x, first_y),
        (first_x + step_x, first_y),
        (first_x + step_x, first_y + step_y),
        (main_road_x, first_y + step_y),
        (main_road_x, main_road_y),
        (last_x, main_road_y),
        (last_x, last_y),
    ]
    distinct_corners = [corners[0], *(end for begin, end in pairwise(corners) if end != begin)]
    return [convert_to_point(complex(x, y)) for x, y in distinct_corners]


def _round_to_main_road(block_index: int) -> int:
    return round(block_index / BLOCKS_PER_MAIN_ROAD) * BLOCKS_PER_MAIN_ROAD
