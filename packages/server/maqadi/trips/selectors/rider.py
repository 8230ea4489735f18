"""A trip as one of its riders sees it."""

from collections.abc import Sequence
from dataclasses import dataclass

from django.http import Http404

from maqadi.accounts.models import User
from maqadi.trips.live.messages import RiderProgress, select_rider_progress
from maqadi.trips.live.progress import load_trip_progress
from maqadi.trips.models import Pickup, PickupStatus, Trip, TripStatus
from maqadi.trips.selectors.access import filter_current_subscriptions, filter_rider_trips
from maqadi.trips.selectors.pickups import filter_trips, load_pickups
from maqadi.trips.timetable import build_today_filter, get_trip_sort_key


@dataclass(frozen=True)
class RiderTrip:
    trip: Trip
    pickup: Pickup
    progress: RiderProgress


def build_rider_trips(rider: User, trips: Sequence[Trip]) -> list[RiderTrip]:
    pickups_by_trip = load_pickups(trips)
    rider_trips = []
    for trip in trips:
        pickups = pickups_by_trip[trip.id]
        pickup = next((pickup for pickup in pickups if pickup.rider_id == rider.id), None)
        if pickup and pickup.status != PickupStatus.LEFT:
            progress = select_rider_progress(load_trip_progress(trip, pickups), rider.id)
            rider_trips.append(RiderTrip(trip, pickup, progress))
    return rider_trips


def list_rider_trips(rider: User) -> list[RiderTrip]:
    """Return today's trips of `rider`, skipped ones included: running first, then by time."""
    subscriptions = filter_current_subscriptions(rider)
    # A rider on board keeps the running trip after leaving the line or moving to another.
    running_pickups = Pickup.objects.filter(rider=rider, trip__status=TripStatus.RUNNING)
    line_ids = subscriptions.values_list("line_id").union(
        running_pickups.values_list("trip__line_id")
    )
    trips = filter_trips().filter(build_today_filter(), line_id__in=line_ids)
    return sorted(
        build_rider_trips(rider, list(trips)),
        key=lambda rider_trip: get_trip_sort_key(rider_trip.trip),
    )


def get_rider_trip(rider: User, trip_id: int) -> RiderTrip:
    rider_trips = build_rider_trips(rider, list(filter_rider_trips(rider).filter(id=trip_id)))
    if not rider_trips:
        raise Http404(f"The rider is not on trip {trip_id}.")
    return rider_trips[0]
