"""A trip's pickups: computed from subscriptions and schedules until it starts, then stored."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from django.db.models import QuerySet

from maqadi.trips.models import Pickup, PickupStatus, Trip
from maqadi.trips.selectors.stops import RiderStop, load_stops, set_planned_fields
from maqadi.trips.timetable import compute_stop_time


class LoadedTrip(NamedTuple):
    """What a service returns, so that the response need not read the trip again."""

    trip: Trip
    pickups: list[Pickup]


def filter_trips() -> QuerySet[Trip]:
    """Return all trips, with the relations that every trip view shows."""
    return Trip.objects.select_related("line", "driver__user", "vehicle")


def build_pickups(trip: Trip, stops: Iterable[RiderStop]) -> list[Pickup]:
    """Return unsaved pickups in driving order."""
    pickups = (
        Pickup(
            trip=trip,
            rider_id=stop.rider_id,
            status=PickupStatus.SKIPPED if stop.is_skipped else PickupStatus.WAITING,
            seat_number=stop.seat_number,
            stop_lat=stop.lat,
            stop_lng=stop.lng,
            stop_note=stop.note,
            stop_at=compute_stop_time(trip.line, trip.service_date, stop.pickup_time),
        )
        for stop in stops
    )
    return sort_pickups(trip, pickups)


def sort_pickups(trip: Trip, pickups: Iterable[Pickup]) -> list[Pickup]:
    """Order by pickup time outbound, and in reverse on the trip home."""
    return sorted(
        pickups, key=lambda pickup: (pickup.stop_at, pickup.seat_number), reverse=trip.is_home
    )


def load_pickups(trips: Sequence[Trip]) -> dict[int, list[Pickup]]:
    """Return the current pickups by trip id, withdrawn ones included.

    The planned fields of unstarted `trips` are refreshed in memory to match their pickups.
    """
    pickups_by_trip = _load_stored_pickups([trip for trip in trips if trip.started_at])
    unstarted_trips = [trip for trip in trips if not trip.started_at]
    stops_by_trip = load_stops(unstarted_trips)
    for trip in unstarted_trips:
        set_planned_fields(trip, stops_by_trip[trip.id])
        pickups_by_trip[trip.id] = build_pickups(trip, stops_by_trip[trip.id])
    return pickups_by_trip


def load_trip_pickups(trip: Trip) -> list[Pickup]:
    return load_pickups([trip])[trip.id]


def _load_stored_pickups(trips: Sequence[Trip]) -> dict[int, list[Pickup]]:
    if not trips:
        return {}
    trips_by_id = {trip.id: trip for trip in trips}
    pickups_by_trip = defaultdict(list)
    for pickup in Pickup.objects.filter(trip_id__in=trips_by_id):
        pickup.trip = trips_by_id[pickup.trip_id]
        pickups_by_trip[pickup.trip_id].append(pickup)
    return {trip.id: sort_pickups(trip, pickups_by_trip[trip.id]) for trip in trips}
