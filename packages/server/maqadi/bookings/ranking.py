"""Ranks the lines with free seats by how well they fit a request."""

import heapq
from dataclasses import dataclass
from datetime import time
from typing import NamedTuple

from django.db.models import Prefetch

from maqadi.accounts.search import build_text_filter
from maqadi.bookings.models import SeatRequest
from maqadi.common.geometry import Point, compute_distance_meters
from maqadi.lines.models import Line
from maqadi.lines.selectors import filter_lines_with_free_seats, filter_offered_seats
from maqadi.lines.times import MINUTES_PER_DAY, compute_minute_difference, convert_to_minutes

MAX_CANDIDATE_COUNT = 10
# One minute of time difference costs as much as this distance.
METERS_PER_MINUTE = 50
# A van can detour to a pickup, but every rider leaves it at the same destination.
DESTINATION_WEIGHT = 2
# Average city speed with stops (18 km/h), for the suggested pickup time.
TRAVEL_METERS_PER_MINUTE = 300
ARRIVAL_MARGIN_MINUTES = 15


class LineFit(NamedTuple):
    start_distance_meters: int
    destination_distance_meters: int
    # The line's time minus the requested time; negative when the line is earlier.
    arrival_difference_minutes: int
    return_difference_minutes: int

    def compute_cost(self) -> int:
        minutes = abs(self.arrival_difference_minutes) + abs(self.return_difference_minutes)
        return (
            self.start_distance_meters
            + DESTINATION_WEIGHT * self.destination_distance_meters
            + METERS_PER_MINUTE * minutes
        )


@dataclass(frozen=True)
class LineCandidate:
    line: Line
    fit: LineFit
    suggested_pickup_time: time


def suggest_pickup_time(pickup_point: Point, line: Line) -> time:
    distance_meters = compute_distance_meters(pickup_point, line.destination_point)
    lead_minutes = round(distance_meters / TRAVEL_METERS_PER_MINUTE) + ARRIVAL_MARGIN_MINUTES
    arrival_minutes = convert_to_minutes(line.arrival_time)
    return time(*divmod((arrival_minutes - lead_minutes) % MINUTES_PER_DAY, 60))


def rank_lines(request: SeatRequest, search: str = "") -> list[LineCandidate]:
    """Return the best MAX_CANDIDATE_COUNT active lines that have a free seat, best first."""
    fits = _compute_fits(request, search)
    best_ids = heapq.nsmallest(
        MAX_CANDIDATE_COUNT, fits, key=lambda line_id: (fits[line_id].compute_cost(), line_id)
    )
    seats = Prefetch("seats", filter_offered_seats())
    lines = Line.objects.prefetch_related(seats).in_bulk(best_ids)
    return [
        LineCandidate(
            lines[line_id], fits[line_id], suggest_pickup_time(request.start_point, lines[line_id])
        )
        for line_id in best_ids
    ]


def _compute_fits(request: SeatRequest, search: str) -> dict[int, LineFit]:
    lines = filter_lines_with_free_seats().filter(build_text_filter("search_text", search))
    rows = lines.values(
        "id",
        "start_lat",
        "start_lng",
        "destination_lat",
        "destination_lng",
        "arrival_time",
        "return_time",
    )
    start, destination = request.start_point, request.destination_point
    return {
        row["id"]: LineFit(
            round(compute_distance_meters(start, Point(row["start_lat"], row["start_lng"]))),
            round(
                compute_distance_meters(
                    destination, Point(row["destination_lat"], row["destination_lng"])
                )
            ),
            compute_minute_difference(row["arrival_time"], request.arrival_time),
            compute_minute_difference(row["return_time"], request.return_time),
        )
        for row in rows
    }
