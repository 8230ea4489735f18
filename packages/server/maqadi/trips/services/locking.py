"""Trip row locks. They are taken after any user, line and driver locks, in id order."""

from django.db.models import QuerySet
from django.http import Http404

from maqadi.accounts.models import User
from maqadi.lines.models import Driver
from maqadi.trips.models import Trip
from maqadi.trips.selectors.pickups import filter_trips


def lock_driver(drivers: QuerySet[Driver]) -> Driver | None:
    """Lock the first of `drivers`. Whoever gives a driver a running trip holds this lock."""
    return drivers.select_for_update(no_key=True, of=["self"]).first()


def lock_trips(trips: QuerySet[Trip]) -> list[Trip]:
    """Lock `trips`, then read them again with their line, driver and vehicle."""
    locked_ids = trips.select_for_update(no_key=True, of=["self"]).order_by("id")
    trip_ids = list(locked_ids.values_list("id", flat=True))
    return list(filter_trips().filter(id__in=trip_ids).order_by("id"))


def lock_trip(trip_id: int) -> Trip:
    trips = lock_trips(Trip.objects.filter(id=trip_id))
    if not trips:
        raise Http404(f"Trip {trip_id} does not exist.")
    return trips[0]


def lock_driver_trip(user: User, trip_id: int) -> Trip:
    trip = lock_trip(trip_id)
    if not (trip.driver and trip.driver.user_id == user.id and trip.driver.is_assignable):
        raise Http404(f"The user is not the verified driver of trip {trip_id}.")
    return trip
