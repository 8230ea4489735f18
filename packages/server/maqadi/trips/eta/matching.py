"""Matches positions to a route, forward only."""

from typing import NamedTuple

from maqadi.common.geometry import compute_distance_meters
from maqadi.trips.eta.position_filter import Position, compute_reach_meters
from maqadi.trips.eta.route import Route

MAX_ROUTE_DISTANCE_METERS = 100.0
# Cost of one meter of route progress that the vehicle's displacement does not explain,
# relative to one meter of distance from the route.
EXCESS_PROGRESS_WEIGHT = 0.2
DIRECTION_CONFIRMATION_METERS = 300.0
STOP_PASSED_MARGIN_METERS = 100.0


class RouteProgress(NamedTuple):
    """Where a vehicle is on a route, or where it left it.

    `entry_offset` is where it last joined the route. `confirmed_offset` is the latest offset at
    which it had followed the route for DIRECTION_CONFIRMATION_METERS.
    """

    is_on_route: bool = False
    offset: float = 0.0
    entry_offset: float = 0.0
    confirmed_offset: float = 0.0

    def has_passed(self, stop_offset: float) -> bool:
        """Return whether the vehicle drove past `stop_offset`, not merely joined beyond it."""
        exit_offset = stop_offset + STOP_PASSED_MARGIN_METERS
        return exit_offset < self.offset and (
            self.entry_offset <= exit_offset or exit_offset < self.confirmed_offset
        )


def follow_route(
    route: Route, progress: RouteProgress, previous: Position | None, position: Position
) -> RouteProgress | None:
    """Return the progress at `position` if it continues forward from `previous`, else None."""
    if previous is None or not progress.is_on_route:
        return None
    max_offset = progress.offset + compute_reach_meters(position.timestamp - previous.timestamp)
    expected_offset = progress.offset + compute_distance_meters(previous.point, position.point)
    candidates = [
        (distance_meters + EXCESS_PROGRESS_WEIGHT * max(offset - expected_offset, 0.0), offset)
        for offset, distance_meters in route.project_point(
            position.point, progress.offset, max_offset
        )
        if distance_meters <= MAX_ROUTE_DISTANCE_METERS
    ]
    if not candidates:
        return None
    _, offset = min(candidates)
    is_confirmed = offset - progress.entry_offset >= DIRECTION_CONFIRMATION_METERS
    confirmed_offset = offset if is_confirmed else progress.confirmed_offset
    return RouteProgress(True, offset, progress.entry_offset, confirmed_offset)


def join_route(route: Route, progress: RouteProgress, position: Position) -> RouteProgress:
    """Match `position` to the pass of the route that is nearest to the confirmed progress."""
    candidates = [
        (distance_meters + EXCESS_PROGRESS_WEIGHT * abs(offset - progress.confirmed_offset), offset)
        for offset, distance_meters in route.project_point(position.point)
        if distance_meters <= MAX_ROUTE_DISTANCE_METERS
    ]
    if not candidates:
        return progress._replace(is_on_route=False)
    _, offset = min(candidates)
    return RouteProgress(True, offset, offset, progress.confirmed_offset)
