"""Replaces the driver or the vehicle of one trip, or of both legs of a day."""

from django.db import transaction
from django.db.models import Q

from maqadi.common.topics import Topic
from maqadi.lines.models import Driver, Vehicle
from maqadi.notifications.models import NotificationType
from maqadi.realtime.services import publish_change
from maqadi.trips.errors import (
    SubstituteBusyError,
    SubstituteTooSmallError,
    SubstituteUnavailableError,
)
from maqadi.trips.live.progress import load_trip_progress
from maqadi.trips.models import OPEN_TRIP_STATUSES, Pickup, Trip, TripStatus
from maqadi.trips.selectors.pickups import LoadedTrip, load_pickups
from maqadi.trips.selectors.staff import filter_other_leg
from maqadi.trips.services.announcements import (
    announce_trip_change,
    list_active_rider_ids,
    list_driver_user_ids,
    notify_about_trip,
)
from maqadi.trips.services.lifecycle import require_open_trip
from maqadi.trips.services.locking import lock_driver, lock_trips


def require_free_substitutes(trip: Trip, driver: Driver, vehicle: Vehicle) -> None:
    overlap = Q(
        status__in=OPEN_TRIP_STATUSES,
        rider_count__gt=0,
        planned_start_at__lt=trip.planned_end_at,
        planned_end_at__gt=trip.planned_start_at,
    )
    if trip.status == TripStatus.RUNNING:
        overlap |= Q(status=TripStatus.RUNNING)
    other_trips = Trip.objects.filter(overlap).exclude(id=trip.id)
    if driver != trip.driver and other_trips.filter(driver=driver).exists():
        raise SubstituteBusyError(f"Driver {driver.id} has an overlapping trip.", field="driver_id")
    if vehicle != trip.vehicle and other_trips.filter(vehicle=vehicle).exists():
        raise SubstituteBusyError(
            f"Vehicle {vehicle.id} has an overlapping trip.", field="vehicle_id"
        )


def substitute_locked_trip(
    trip: Trip, pickups: list[Pickup], driver: Driver, vehicle: Vehicle
) -> None:
    require_open_trip(trip)
    if (trip.driver, trip.vehicle) == (driver, vehicle):
        return
    rider_ids = list_active_rider_ids(pickups)
    if vehicle.seat_count < len(rider_ids):
        raise SubstituteTooSmallError(
            f"Vehicle {vehicle.id} has {vehicle.seat_count} seats for {len(rider_ids)} riders.",
            field="vehicle_id",
        )
    require_free_substitutes(trip, driver, vehicle)

    publish_change(list_driver_user_ids(trip), Topic.TRIPS)
    if driver != trip.driver:
        if position := trip.started_at and load_trip_progress(trip, pickups)["position"]:
            trip.handover_lat, trip.handover_lng = position["lat"], position["lng"]
        notify_about_trip(
            [driver.user_id],
            NotificationType.TRIP_ASSIGNED,
            trip,
            plate=vehicle.plate,
            date=trip.service_date.isoformat(),
        )
    trip.driver, trip.is_driver_substituted = driver, driver.id != trip.line.driver_id
    trip.vehicle, trip.is_vehicle_substituted = vehicle, vehicle.id != trip.line.vehicle_id
    trip.save()
    notify_about_trip(
        rider_ids,
        NotificationType.TRIP_SUBSTITUTED,
        trip,
        plate=vehicle.plate,
        person_name=driver.display_name,
        date=trip.service_date.isoformat(),
    )
    announce_trip_change(trip, pickups)


@transaction.atomic
def substitute_trip(
    trip: Trip, *, driver_id: int, vehicle_id: int, includes_other_trip: bool
) -> LoadedTrip:
    """Assign the driver and vehicle. Pickups, share links and the last position are kept."""
    # These locks serialize two substitutions that choose the same driver or vehicle.
    driver = lock_driver(Driver.objects.filter(id=driver_id))
    vehicle = Vehicle.objects.select_for_update(no_key=True).filter(id=vehicle_id).first()
    if not (driver and driver.is_assignable):
        raise SubstituteUnavailableError(
            f"Driver {driver_id} is not verified and active.", field="driver_id"
        )
    if not (vehicle and vehicle.is_active):
        raise SubstituteUnavailableError(f"Vehicle {vehicle_id} is not active.", field="vehicle_id")

    trips = Trip.objects.filter(id=trip.id)
    if includes_other_trip:
        trips |= filter_other_leg(trip)
    locked_trips = {locked_trip.id: locked_trip for locked_trip in lock_trips(trips)}
    pickups_by_trip = load_pickups(list(locked_trips.values()))
    for trip_id, locked_trip in locked_trips.items():
        substitute_locked_trip(locked_trip, pickups_by_trip[trip_id], driver, vehicle)
    return LoadedTrip(locked_trips[trip.id], pickups_by_trip[trip.id])
