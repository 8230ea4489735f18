"""The rows of staff's trip list and map.

These are plain dictionaries that skip DRF's serializer, because the map polls for a hundred of
them. `StaffTripRowSerializer` describes them in the OpenAPI file.
"""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from django.db.models import Count

from maqadi.common.clock import convert_to_city_time
from maqadi.common.lookups import build_id_filter
from maqadi.trips.live.progress import round_to_minutes
from maqadi.trips.live.store import LastPosition, read_last_positions
from maqadi.trips.models import Pickup, PickupStatus, Trip

TripRow = dict[str, Any]

ROW_COLUMNS = (
    "id",
    "line_id",
    "line__name",
    "driver__display_name",
    "direction",
    "status",
    "planned_start_at",
    "started_at",
    "finished_at",
    "cancel_reason",
    "rider_count",
    "last_lat",
    "last_lng",
    "last_at",
)


def load_trip_rows(keys: Sequence[tuple[Any, ...]]) -> list[TripRow]:
    """Load the rows for one page of (trip id, exception) `keys`, in their order."""
    trip_ids = [trip_id for trip_id, _ in keys]
    trips = Trip.objects.filter(build_id_filter("id", trip_ids))
    trips_by_id = {trip.id: trip for trip in trips.values_list(*ROW_COLUMNS, named=True)}
    positions = read_last_positions(trip_ids)
    boarded_counts = _count_boarded_riders(trip_ids)
    return [
        _build_row(
            trips_by_id[trip_id], exception, positions.get(trip_id), boarded_counts.get(trip_id, 0)
        )
        for trip_id, exception in keys
    ]


def _count_boarded_riders(trip_ids: Sequence[int]) -> dict[int, int]:
    pickups = Pickup.objects.filter(
        build_id_filter("trip_id", trip_ids),
        status__in=[PickupStatus.BOARDED, PickupStatus.DROPPED_OFF],
    )
    return dict(pickups.values_list("trip_id").annotate(Count("id")))


def _build_row(
    trip: Any, exception: str | None, live_position: LastPosition | None, boarded_count: int
) -> TripRow:
    """`trip` is a named tuple of ROW_COLUMNS."""
    position = live_position or LastPosition.from_trip(trip)
    return {
        "id": trip.id,
        "line_id": trip.line_id,
        "line_name": trip.line__name,
        "direction": trip.direction,
        "status": trip.status,
        "planned_start_at": _format_time(trip.planned_start_at),
        "started_at": _format_time(trip.started_at),
        "finished_at": _format_time(trip.finished_at),
        "cancel_reason": trip.cancel_reason or None,
        "driver_name": trip.driver__display_name,
        "rider_count": trip.rider_count,
        "boarded_count": boarded_count,
        "exception": exception,
        "delay_minutes": round_to_minutes(position.delay_seconds) if position else 0,
        "position": {"lat": position.lat, "lng": position.lng} if position else None,
        "position_updated_at": _format_time(position.updated_at) if position else None,
    }


def _format_time(instant: datetime | None) -> str | None:
    return convert_to_city_time(instant).isoformat() if instant else None
