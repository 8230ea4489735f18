"""A trip's pickups: computed from subscriptions and schedules until it starts, then stored."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, time
from typing import NamedTuple
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet

from maqadi.bookings.selectors import filter_riding_subscriptions
from maqadi.common.clock import get_weekday
from maqadi.schedules.models import ScheduleDay, SkippedRide
from maqadi.trips.models import Pickup, PickupStatus, Trip
from maqadi.trips.timetable import compute_stop_time, is_operating_date, set_planned_fields


class RiderStop(NamedTuple):
    line_id: int
    rider_id: UUID
    seat_number: int
    lat: float
    lng: float
    note: str
    pickup_time: time


def filter_trips() -> QuerySet[Trip]:
    """Return all trips, with the relations that every trip view shows."""
    return Trip.objects.select_related("line", "driver__user", "vehicle")


def compute_pickups(trips: Sequence[Trip]) -> list[list[Pickup]]:
    """Return unsaved pickups in driving order for each of `trips`; two queries a service date."""
    indexes_by_date: dict[date, list[int]] = defaultdict(list)
    for index, trip in enumerate(trips):
        if is_operating_date(trip.line, trip.service_date):
            indexes_by_date[trip.service_date].append(index)

    pickup_lists: list[list[Pickup]] = [[] for _ in trips]
    for service_date, indexes in indexes_by_date.items():
        date_pickups = compute_date_pickups(service_date, [trips[index] for index in indexes])
        for index, pickups in zip(indexes, date_pickups, strict=True):
            pickup_lists[index] = pickups
    return pickup_lists


def load_stops_by_line(service_date: date, line_ids: set[int]) -> dict[int, list[RiderStop]]:
    """Return the stops of the riders whose subscription and schedule cover `service_date`."""
    disabled_day = ScheduleDay.objects.filter(
        rider=OuterRef("rider"), weekday=get_weekday(service_date), is_enabled=False
    )
    subscriptions = filter_riding_subscriptions(service_date).filter(
        ~Exists(disabled_day), line_id__in=line_ids
    )
    stops_by_line = defaultdict(list)
    for row in subscriptions.values_list(
        "line_id",
        "rider_id",
        "seat__number",
        "request__pickup_lat",
        "request__pickup_lng",
        "request__pickup_note",
        "request__pickup_time",
    ):
        stop = RiderStop._make(row)
        stops_by_line[stop.line_id].append(stop)
    return stops_by_line


def build_pickup(trip: Trip, stop: RiderStop, *, is_skipped: bool) -> Pickup:
    return Pickup(
        trip=trip,
        rider_id=stop.rider_id,
        status=PickupStatus.SKIPPED if is_skipped else PickupStatus.WAITING,
        seat_number=stop.seat_number,
        stop_lat=stop.lat,
        stop_lng=stop.lng,
        stop_note=stop.note,
        stop_at=compute_stop_time(trip.line, trip.service_date, stop.pickup_time),
    )


def compute_date_pickups(service_date: date, trips: Sequence[Trip]) -> list[list[Pickup]]:
    stops_by_line = load_stops_by_line(service_date, {trip.line_id for trip in trips})
    rider_ids = [stop.rider_id for stops in stops_by_line.values() for stop in stops]
    skipped_rides = SkippedRide.objects.filter(service_date=service_date, rider_id__in=rider_ids)
    skips = set(skipped_rides.values_list("rider_id", "direction"))
    return [
        sort_pickups(
            trip,
            [
                build_pickup(trip, stop, is_skipped=(stop.rider_id, trip.direction) in skips)
                for stop in stops_by_line[trip.line_id]
            ],
        )
        for trip in trips
    ]


def sort_pickups(trip: Trip, pickups: Sequence[Pickup]) -> list[Pickup]:
    """Order by pickup time outbound, and in reverse on the trip home."""
    return sorted(
        pickups, key=lambda pickup: (pickup.stop_at, pickup.seat_number), reverse=trip.is_home
    )


def load_pickups(trips: Sequence[Trip]) -> dict[int, list[Pickup]]:
    """Return the current pickups by trip id, withdrawn ones included.

    The planned fields of unstarted `trips` are refreshed in memory to match their pickups.
    """
    started_trips = {trip.id: trip for trip in trips if trip.started_at}
    stored_pickups = defaultdict(list)
    for pickup in Pickup.objects.filter(trip_id__in=started_trips):
        pickup.trip = started_trips[pickup.trip_id]
        stored_pickups[pickup.trip_id].append(pickup)
    pickups_by_trip = {
        trip.id: sort_pickups(trip, stored_pickups[trip.id]) for trip in started_trips.values()
    }

    unstarted_trips = [trip for trip in trips if not trip.started_at]
    for trip, pickups in zip(unstarted_trips, compute_pickups(unstarted_trips), strict=True):
        set_planned_fields(trip, pickups)
        pickups_by_trip[trip.id] = pickups
    return pickups_by_trip


def load_trip_pickups(trip: Trip) -> list[Pickup]:
    return load_pickups([trip])[trip.id]
