"""Follows one running trip and estimates its arrival at each stop."""

import math
from collections.abc import Collection, Sequence
from typing import TypedDict

from maqadi.common.geometry import Point, compute_distance_meters
from maqadi.trips.eta.matching import (
    STOP_PASSED_MARGIN_METERS,
    RouteProgress,
    follow_route,
    join_route,
)
from maqadi.trips.eta.pace import DEFAULT_PRIOR_SECONDS, LEARNED_PRIOR_SECONDS, Pace
from maqadi.trips.eta.position_filter import FilterState, Position, PositionFilter, is_reachable
from maqadi.trips.eta.route import Route
from maqadi.trips.eta.timetable import Timetable

# Typical ratio of road distance to straight-line distance in a city.
ROAD_DISTANCE_RATIO = 1.3
DEFAULT_DWELL_SECONDS = 30.0
STOP_VISIT_RADIUS_METERS = 150.0
STOP_DEPARTURE_RADIUS_METERS = 300.0


class EstimatorState(TypedDict):
    """What a TripEstimator needs to continue in another process; JSON-serializable."""

    position_filter: FilterState
    progress: tuple[bool, float, float, float]
    pace: tuple[float, float, float, float]
    visited_stop_indexes: list[int]


def subtract_safety_margin(expected_seconds: float) -> float:
    """Lean early: a van that comes before its ETA is missed, and a later one is only awaited.

    Delays at junctions add up independently, so their spread grows with the square root of the
    time: the margin is 10 s for 100 s and 30 s for 15 minutes.
    """
    return max(expected_seconds - math.sqrt(expected_seconds), 0.0)


class TripEstimator:
    """`stops` are in travel order. `route_points` and `segment_seconds` may be empty."""

    _progress: RouteProgress
    _pace: Pace
    _visited_stop_indexes: list[int]

    def __init__(
        self,
        route_points: Sequence[Point],
        stops: Sequence[Point],
        segment_seconds: Sequence[float] = (),
        state: EstimatorState | None = None,
    ) -> None:
        self._route = Route(route_points)
        self._timetable = Timetable(self._route, segment_seconds)
        self._stops = stops
        self._stop_offsets = self._route.locate_stops(stops)
        self._filter = PositionFilter()
        self._reset_progress()
        if state is not None:
            self._restore_state(state)

    @property
    def last_position(self) -> Position | None:
        return self._filter.last_position

    def add_position(self, position: Position) -> bool:
        """Advance the trip to `position`. Return False if the position filter drops it."""
        previous = self.last_position
        if not self._filter.accept_position(position):
            return False
        if previous is not None and not is_reachable(previous, position):
            # The filter changed tracks: the progress so far came from false positions.
            self._reset_progress()
            previous = None
        self._advance_progress(previous, position)
        self._record_visits(position.point)
        return True

    def estimate_arrivals(self, resolved_stop_indexes: Collection[int] = ()) -> list[float | None]:
        """Return the seconds from the last position to each stop; None if resolved or passed."""
        estimates: list[float | None] = [None] * len(self._stops)
        if self.last_position is None:
            return estimates
        is_learned = self._timetable.is_learned
        ratio = self._pace.compute_ratio(
            LEARNED_PRIOR_SECONDS if is_learned else DEFAULT_PRIOR_SECONDS
        )
        point = self.last_position.point
        offset = self._progress.offset if self._progress.is_on_route else None
        total_seconds = 0.0
        for index in self._list_remaining_stops(point, resolved_stop_indexes):
            stop, stop_offset = self._stops[index], self._stop_offsets[index]
            total_seconds += ratio * self._compute_leg_seconds(point, offset, stop, stop_offset)
            estimates[index] = subtract_safety_margin(total_seconds)
            if offset is None or stop_offset is None or not self._is_just_behind(stop_offset):
                point, offset = stop, stop_offset
                # Learned segment times already include the time spent at stops on the route.
                if not is_learned or stop_offset is None:
                    total_seconds += DEFAULT_DWELL_SECONDS
        return estimates

    def export_state(self) -> EstimatorState:
        return {
            "position_filter": self._filter.export_state(),
            "progress": (*self._progress,),
            "pace": (*self._pace,),
            "visited_stop_indexes": list(self._visited_stop_indexes),
        }

    def _restore_state(self, state: EstimatorState) -> None:
        self._filter = PositionFilter.restore_state(state["position_filter"])
        self._pace = Pace(*state["pace"])
        self._visited_stop_indexes = list(state["visited_stop_indexes"])
        progress = RouteProgress(*state["progress"])
        # Staff can replace the route with a shorter one while the trip runs.
        if progress.offset <= self._route.length_meters and self._route.length_meters > 0:
            self._progress = progress

    def _reset_progress(self) -> None:
        self._progress = RouteProgress()
        self._pace = Pace()
        self._visited_stop_indexes = []

    def _advance_progress(self, previous: Position | None, position: Position) -> None:
        progress = follow_route(self._route, self._progress, previous, position)
        if previous is not None:
            if progress is None:
                distance_meters = compute_distance_meters(previous.point, position.point)
                expected_seconds = distance_meters * self._timetable.seconds_per_meter
            else:
                expected_seconds = self._compute_route_seconds(
                    self._progress.offset, progress.offset
                )
            self._pace = self._pace.add_step(
                position.timestamp - previous.timestamp, expected_seconds
            )
        self._progress = progress or join_route(self._route, self._progress, position)

    def _record_visits(self, point: Point) -> None:
        """Record the stops off the route that `point` is at.

        A visit cancels earlier visits to later stops, which were only on the way to this one.
        """
        nearby_indexes = [
            index
            for index, stop in enumerate(self._stops)
            if self._stop_offsets[index] is None
            and compute_distance_meters(point, stop) <= STOP_VISIT_RADIUS_METERS
        ]
        if nearby_indexes:
            earlier_indexes = [i for i in self._visited_stop_indexes if i < nearby_indexes[0]]
            self._visited_stop_indexes = earlier_indexes + nearby_indexes

    def _list_remaining_stops(self, point: Point, resolved_indexes: Collection[int]) -> list[int]:
        """Return the indexes of the unresolved stops still to come. The last is never passed."""
        last_index = len(self._stops) - 1
        first_index = 0
        for index, stop_offset in enumerate(self._stop_offsets[:last_index]):
            if stop_offset is not None and self._progress.has_passed(stop_offset):
                first_index = index + 1
        while first_index < last_index and (
            first_index in resolved_indexes or self._has_departed(point, first_index)
        ):
            first_index += 1
        return [i for i in range(first_index, last_index + 1) if i not in resolved_indexes]

    def _has_departed(self, point: Point, stop_index: int) -> bool:
        return (
            stop_index in self._visited_stop_indexes
            and compute_distance_meters(point, self._stops[stop_index])
            > STOP_DEPARTURE_RADIUS_METERS
        )

    def _is_just_behind(self, stop_offset: float) -> bool:
        """Return whether the vehicle is at the stop, slightly beyond it along the route."""
        return 0 <= self._progress.offset - stop_offset <= STOP_PASSED_MARGIN_METERS

    def _compute_leg_seconds(
        self, origin: Point, origin_offset: float | None, stop: Point, stop_offset: float | None
    ) -> float:
        """Return the expected seconds along the route if it leads to `stop`, else directly."""
        if origin_offset is not None and stop_offset is not None:
            if origin_offset <= stop_offset:
                return self._compute_route_seconds(origin_offset, stop_offset)
            if self._is_just_behind(stop_offset):
                return 0.0
        road_meters = ROAD_DISTANCE_RATIO * compute_distance_meters(origin, stop)
        return road_meters * self._timetable.seconds_per_meter

    def _compute_route_seconds(self, start_offset: float, end_offset: float) -> float:
        get_seconds_at = self._timetable.get_seconds_at
        return get_seconds_at(end_offset) - get_seconds_at(start_offset)
