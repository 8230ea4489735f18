"""Drops out-of-order, inaccurate and physically impossible positions."""

from dataclasses import dataclass
from typing import NamedTuple, Self, TypedDict

from maqadi.common.geometry import Point, compute_distance_meters

MAX_ACCURACY_METERS = 100.0
MAX_SPEED_METERS_PER_SECOND = 45.0
POSITION_NOISE_METERS = 50.0
MIN_RECOVERY_POSITION_COUNT = 3
MAX_RECOVERY_POSITION_COUNT = 12


class Position(NamedTuple):
    """A GPS fix. `timestamp` is in epoch seconds."""

    point: Point
    timestamp: float
    accuracy_meters: float | None = None


# (lat, lng, timestamp)
StoredPosition = tuple[float, float, float]


class FilterState(TypedDict):
    last_position: StoredPosition | None
    track_length: int
    last_candidate: StoredPosition | None
    candidate_track_length: int


def export_position(position: Position | None) -> StoredPosition | None:
    return position and (position.point.lat, position.point.lng, position.timestamp)


def restore_position(stored: StoredPosition | None) -> Position | None:
    return stored and Position(Point(stored[0], stored[1]), stored[2])


def compute_reach_meters(elapsed_seconds: float) -> float:
    """Return the longest distance between two valid fixes that are `elapsed_seconds` apart."""
    return MAX_SPEED_METERS_PER_SECOND * elapsed_seconds + POSITION_NOISE_METERS


def is_reachable(origin: Position, target: Position) -> bool:
    elapsed_seconds = target.timestamp - origin.timestamp
    distance_meters = compute_distance_meters(origin.point, target.point)
    return elapsed_seconds > 0 and distance_meters <= compute_reach_meters(elapsed_seconds)


@dataclass
class PositionFilter:
    """Follows one track: a sequence of positions, each reachable from the one before.

    Unreachable positions that agree with each other form a candidate track, which replaces the
    current one when it is the longer of the two. A bad first fix is therefore abandoned after
    three positions, while a burst of jamming does not displace an established track.
    """

    last_position: Position | None = None
    track_length: int = 0
    last_candidate: Position | None = None
    candidate_track_length: int = 0

    @classmethod
    def restore_state(cls, state: FilterState) -> Self:
        return cls(
            restore_position(state["last_position"]),
            state["track_length"],
            restore_position(state["last_candidate"]),
            state["candidate_track_length"],
        )

    def export_state(self) -> FilterState:
        return {
            "last_position": export_position(self.last_position),
            "track_length": self.track_length,
            "last_candidate": export_position(self.last_candidate),
            "candidate_track_length": self.candidate_track_length,
        }

    def accept_position(self, position: Position) -> bool:
        """Return whether `position` is valid; a valid one becomes `last_position`."""
        if (position.accuracy_meters or 0.0) > MAX_ACCURACY_METERS:
            return False
        if self.last_position is None or is_reachable(self.last_position, position):
            self._set_track(position, self.track_length + 1)
            return True
        if position.timestamp <= self.last_position.timestamp:
            return False
        return self._accept_candidate(position)

    def _accept_candidate(self, position: Position) -> bool:
        if self.last_candidate is None or not is_reachable(self.last_candidate, position):
            self.candidate_track_length = 0
        self.last_candidate = position
        self.candidate_track_length += 1
        required_length = min(
            max(self.track_length + 1, MIN_RECOVERY_POSITION_COUNT), MAX_RECOVERY_POSITION_COUNT
        )
        if self.candidate_track_length < required_length:
            return False
        self._set_track(position, MIN_RECOVERY_POSITION_COUNT)
        return True

    def _set_track(self, last_position: Position, track_length: int) -> None:
        self.last_position = last_position
        self.track_length = track_length
        self.last_candidate = None
