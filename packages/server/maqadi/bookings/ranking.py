"""Ranks the lines with free seats by how well they fit a request."""

from dataclasses import dataclass
from datetime import time
from math import cos, radians

from django.db.models import F, FloatField, Func, IntegerField, Prefetch
from django.db.models.functions import Abs, Cast, ExtractHour, ExtractMinute, Sqrt

from maqadi.accounts.search import build_text_filter
from maqadi.bookings.models import SeatRequest
from maqadi.common.geometry import EARTH_RADIUS_METERS, Point, compute_distance_meters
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


@dataclass(frozen=True)
class LineCandidate:
    line: Line
    start_distance_meters: int
    destination_distance_meters: int
    # The line's time minus the requested time; negative when the line is earlier.
    arrival_difference_minutes: int
    return_difference_minutes: int
    suggested_pickup_time: time


def suggest_pickup_time(pickup_point: Point, line: Line) -> time:
    distance_meters = compute_distance_meters(pickup_point, line.destination_point)
    lead_minutes = round(distance_meters / TRAVEL_METERS_PER_MINUTE) + ARRIVAL_MARGIN_MINUTES
    arrival_minutes = convert_to_minutes(line.arrival_time)
    return time(*divmod((arrival_minutes - lead_minutes) % MINUTES_PER_DAY, 60))


def rank_lines(request: SeatRequest, search: str = "") -> list[LineCandidate]:
    """Return the best MAX_CANDIDATE_COUNT active lines that have a free seat, best first."""
    cost = (
        _build_distance("start", request.start_point)
        + DESTINATION_WEIGHT * _build_distance("destination", request.destination_point)
        + METERS_PER_MINUTE * _build_minute_gap("arrival_time", request.arrival_time)
        + METERS_PER_MINUTE * _build_minute_gap("return_time", request.return_time)
    )
    lines = (
        filter_lines_with_free_seats()
        .filter(build_text_filter("search_text", search))
        .prefetch_related(Prefetch("seats", filter_offered_seats()))
        .order_by(cost, "id")
    )
    return [_build_candidate(request, line) for line in lines[:MAX_CANDIDATE_COUNT]]


def _build_distance(prefix: str, point: Point) -> Func:
    """Return the metres from `point` to the line's pin, on a plane, which suffices in a city."""
    meters_per_degree = radians(EARTH_RADIUS_METERS)
    north = (F(f"{prefix}_lat") - point.lat) * meters_per_degree
    east = (F(f"{prefix}_lng") - point.lng) * (meters_per_degree * cos(radians(point.lat)))
    return Sqrt(north**2 + east**2, output_field=FloatField())


def _build_minute_gap(field_name: str, reference: time) -> Func:
    """Return the absolute value of `compute_minute_difference` for the line's `field_name`."""
    minutes = Cast(ExtractHour(field_name) * 60 + ExtractMinute(field_name), IntegerField())
    half_day = MINUTES_PER_DAY // 2
    offset = MINUTES_PER_DAY + half_day - convert_to_minutes(reference)
    return Abs((minutes + offset) % MINUTES_PER_DAY - half_day)


def _build_candidate(request: SeatRequest, line: Line) -> LineCandidate:
    start, destination = request.start_point, request.destination_point
    return LineCandidate(
        line=line,
        start_distance_meters=round(compute_distance_meters(start, line.start_point)),
        destination_distance_meters=round(
            compute_distance_meters(destination, line.destination_point)
        ),
        arrival_difference_minutes=compute_minute_difference(
            line.arrival_time, request.arrival_time
        ),
        return_difference_minutes=compute_minute_difference(line.return_time, request.return_time),
        suggested_pickup_time=suggest_pickup_time(start, line),
    )
