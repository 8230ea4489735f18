"""The recorded positions of finished trips."""

from collections.abc import Iterable

from django.db.models import Exists, OuterRef, QuerySet

from maqadi.common.geometry import Point
from maqadi.trips.eta import Position
from maqadi.trips.models import TraceChunk, Trip, TripStatus


def filter_traced_trips(line_id: int, direction: str) -> QuerySet[Trip]:
    """Return the finished trips that still have a trace, newest first."""
    return Trip.objects.filter(
        Exists(TraceChunk.objects.filter(trip=OuterRef("id"))),
        line_id=line_id,
        direction=direction,
        status=TripStatus.FINISHED,
    ).order_by("-service_date")


def join_trace_chunks(chunks: Iterable[TraceChunk]) -> list[list[float]]:
    """Return the chunks' [lat, lng, timestamp] rows, oldest first."""
    return sorted((row for chunk in chunks for row in chunk.positions), key=lambda row: row[2])


def list_trace_positions(trip: Trip) -> list[Position]:
    rows = join_trace_chunks(trip.trace_chunks.all())
    return [Position(Point(lat, lng), timestamp) for lat, lng, timestamp in rows]


def list_trace_points(trip: Trip) -> list[Point]:
    return [position.point for position in list_trace_positions(trip)]
