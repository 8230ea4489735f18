"""Builds points and drives on a plane measured in meters east and north of central Baghdad."""

import math
from itertools import pairwise

from maqadi.common.geometry import Point
from maqadi.trips.eta import Position

METERS_PER_DEGREE = 111_195


def build_point(east, north=0):
    longitude_scale = METERS_PER_DEGREE * math.cos(math.radians(33.3))
    return Point(33.3 + north / METERS_PER_DEGREE, 44.4 + east / longitude_scale)


def build_path(*coordinates):
    return [build_point(east, north) for east, north in coordinates]


def build_drive(*coordinates, speed=10, start_timestamp=0, interval_seconds=5):
    """Return positions through `coordinates` at `speed` meters per second."""
    positions = [Position(build_point(*coordinates[0]), start_timestamp)]
    for start, end in pairwise(coordinates):
        seconds = math.dist(start, end) / speed
        step_count = math.ceil(seconds / interval_seconds)
        leg_timestamp = positions[-1].timestamp
        for step in range(1, step_count + 1):
            fraction = step / step_count
            east, north = (a + (b - a) * fraction for a, b in zip(start, end, strict=True))
            positions.append(Position(build_point(east, north), leg_timestamp + seconds * fraction))
    return positions


def insert_wait(positions, index, wait_seconds):
    """Return `positions` with the vehicle standing for `wait_seconds` at `positions[index]`."""
    before, after = positions[:index], positions[index + 1 :]
    point, timestamp, _ = positions[index]
    waiting = [Position(point, timestamp + second) for second in range(0, wait_seconds + 1, 5)]
    return before + waiting + [Position(p.point, p.timestamp + wait_seconds) for p in after]


def feed_positions(estimator, positions):
    for position in positions:
        estimator.add_position(position)
    return estimator
