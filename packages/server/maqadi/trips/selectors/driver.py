"""A trip with all its pickups, as its driver and staff see it."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.conf import settings
from django.db.models import prefetch_related_objects
from django.shortcuts import get_object_or_404

from maqadi.accounts.models import User
from maqadi.common.clock import get_city_date
from maqadi.trips.live.messages import TripProgress
from maqadi.trips.live.progress import load_trip_progress
from maqadi.trips.models import Pickup, Trip, TripStatus
from maqadi.trips.selectors.access import filter_driver_trips
from maqadi.trips.selectors.pickups import LoadedTrip, load_pickups, load_trip_pickups
from maqadi.trips.timetable import (
    ONE_DAY,
    build_day_filter,
    build_today_filter,
    exclude_withdrawn_pickups,
    get_trip_sort_key,
    is_trip_today,
)


@dataclass(frozen=True)
class TripDetail:
    trip: Trip
    pickups: list[Pickup]
    progress: TripProgress


@dataclass(frozen=True)
class DriverDays:
    today: list[TripDetail]
    tomorrow: list[TripDetail]

    @property
    def on_call_phone(self) -> str:
        return str(settings.ON_CALL_PHONE)


def build_trip_details(
    loaded_trips: Sequence[LoadedTrip], *, include_withdrawn: bool = False
) -> list[TripDetail]:
    all_pickups = [pickup for _, pickups in loaded_trips for pickup in pickups]
    riders = User.objects.only("full_name", "phone").in_bulk(
        {pickup.rider_id for pickup in all_pickups}
    )
    for pickup in all_pickups:
        pickup.rider = riders[pickup.rider_id]
    prefetch_related_objects([pickup for pickup in all_pickups if pickup.pk], "events")
    return [
        TripDetail(
            trip,
            pickups if include_withdrawn else exclude_withdrawn_pickups(pickups),
            load_trip_progress(trip, pickups),
        )
        for trip, pickups in loaded_trips
    ]


def list_driver_days(user: User) -> DriverDays:
    """Return the driver's trips that have riders or are running: running first, then by time."""
    trips = filter_driver_trips(user).filter(
        build_today_filter() | build_day_filter(get_city_date() + ONE_DAY)
    )
    pickups_by_trip = load_pickups(list(trips))
    loaded_trips = [LoadedTrip(trip, pickups_by_trip[trip.id]) for trip in trips]
    details = sorted(
        (
            detail
            for detail in build_trip_details(loaded_trips)
            if detail.pickups or detail.trip.status == TripStatus.RUNNING
        ),
        key=lambda detail: get_trip_sort_key(detail.trip),
    )
    return DriverDays(
        today=[detail for detail in details if is_trip_today(detail.trip)],
        tomorrow=[detail for detail in details if not is_trip_today(detail.trip)],
    )


def load_driver_trip(user: User, trip_id: int) -> LoadedTrip:
    trip = get_object_or_404(filter_driver_trips(user), id=trip_id)
    return LoadedTrip(trip, load_trip_pickups(trip))
