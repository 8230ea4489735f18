"""Saves positions from Redis to PostgreSQL, learns segment times from them, and purges them."""

from collections.abc import Sequence
from datetime import timedelta

from django.db import transaction
from django.db.models import F, Q

from maqadi.common.clock import get_current_time
from maqadi.lines.models import Direction, Line
from maqadi.trips.eta import HISTORY_TRIP_COUNT, learn_segment_seconds
from maqadi.trips.live.store import pop_trace_rows, read_last_positions
from maqadi.trips.models import OPEN_TRIP_STATUSES, SegmentTimes, TraceChunk, Trip, TripStatus
from maqadi.trips.selectors.traces import (
    filter_traced_trips,
    join_trace_chunks,
    list_trace_positions,
)
from maqadi.trips.services.locking import lock_trip

TRACE_RETENTION = timedelta(days=30)


def save_live_positions(trip_ids: Sequence[int]) -> None:
    """Write the new trace rows and the last position of each of `trip_ids`."""
    trace_rows = pop_trace_rows(trip_ids)
    now = get_current_time()
    TraceChunk.objects.bulk_create(
        TraceChunk(trip_id=trip_id, positions=rows, saved_at=now)
        for trip_id, rows in trace_rows.items()
    )
    # One statement a trip, so that this job never holds two trip locks.
    for trip_id, position in read_last_positions(list(trace_rows)).items():
        Trip.objects.filter(id=trip_id).update(
            last_lat=position.lat,
            last_lng=position.lng,
            last_at=position.updated_at,
        )


def save_running_trip_positions() -> None:
    running_trips = Trip.objects.filter(status=TripStatus.RUNNING)
    save_live_positions(list(running_trips.values_list("id", flat=True)))


def learn_segment_times(line: Line, direction: str) -> None:
    route_points = line.get_route_points(direction)
    latest_trips = filter_traced_trips(line.id, direction).prefetch_related("trace_chunks")
    traces = [list_trace_positions(trip) for trip in latest_trips[:HISTORY_TRIP_COUNT]]
    SegmentTimes.objects.update_or_create(
        line=line,
        direction=direction,
        defaults={
            "route_shape": line.get_route_shape(direction),
            "seconds": learn_segment_seconds(route_points, traces[::-1]) if route_points else [],
        },
    )


@transaction.atomic
def merge_trace(trip_id: int) -> None:
    trip = lock_trip(trip_id)
    chunks = list(trip.trace_chunks.all())
    TraceChunk.objects.filter(id__in=[chunk.id for chunk in chunks]).delete()
    TraceChunk.objects.create(
        trip=trip, positions=join_trace_chunks(chunks), saved_at=get_current_time(), is_merged=True
    )
    learn_segment_times(trip.line, trip.direction)


def process_ended_traces() -> None:
    """Merge each ended trip's chunks and learn from them; learn again for changed routes."""
    unmerged_chunks = TraceChunk.objects.filter(is_merged=False).exclude(
        trip__status__in=OPEN_TRIP_STATUSES
    )
    for trip_id in set(unmerged_chunks.values_list("trip_id", flat=True)):
        merge_trace(trip_id)

    outdated_times = SegmentTimes.objects.select_related("line").exclude(
        Q(direction=Direction.TO_DEST, route_shape=F("line__route_to_dest"))
        | Q(direction=Direction.HOME, route_shape=F("line__route_home"))
    )
    for segment_times in outdated_times:
        learn_segment_times(segment_times.line, segment_times.direction)


def purge_old_traces() -> None:
    TraceChunk.objects.filter(saved_at__lt=get_current_time() - TRACE_RETENTION).delete()
