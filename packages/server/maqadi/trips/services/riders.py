"""Applies a change in one rider's schedule or subscription to the open trips."""

from collections.abc import Iterable

from django.db import transaction
from django.db.models import QuerySet

from maqadi.accounts.models import User
from maqadi.bookings.selectors import filter_riding_subscriptions
from maqadi.common.topics import Topic
from maqadi.realtime.services import publish_change, publish_staff_change
from maqadi.trips.models import (
    AWAITING_PICKUP_STATUSES,
    OPEN_TRIP_STATUSES,
    WITHDRAWN_PICKUP_STATUSES,
    Pickup,
    PickupStatus,
    Trip,
    TripStatus,
)
from maqadi.trips.selectors.pickups import build_pickups, load_trip_pickups, sort_pickups
from maqadi.trips.selectors.stops import RiderStop, load_stops, set_planned_fields
from maqadi.trips.services.announcements import list_driver_user_ids, publish_trip_progress
from maqadi.trips.services.generation import PLANNED_FIELDS, read_fields, save_synced_trips
from maqadi.trips.services.locking import lock_trips
from maqadi.trips.timetable import exclude_withdrawn_pickups, is_trip_today


def reconcile_pickups(trip: Trip, pickups: Iterable[Pickup], stops: Iterable[RiderStop]) -> None:
    """Withdraw or restore the stored `pickups` to match `stops`; a resolved one never changes."""
    riding_ids = {stop.rider_id for stop in stops if not stop.is_skipped}
    subscriptions = filter_riding_subscriptions(trip.service_date)
    for pickup in pickups:
        if pickup.rider_id in riding_ids:
            if pickup.status in WITHDRAWN_PICKUP_STATUSES:
                pickup.status = PickupStatus.WAITING
                pickup.save(update_fields=["status"])
        elif pickup.status in (*AWAITING_PICKUP_STATUSES, PickupStatus.SKIPPED):
            is_subscriber = subscriptions.filter(line=trip.line, rider=pickup.rider_id).exists()
            pickup.status = PickupStatus.SKIPPED if is_subscriber else PickupStatus.LEFT
            pickup.countdown_ends_at = None
            pickup.save(update_fields=["status", "countdown_ends_at"])


def refresh_running_trip(trip: Trip, rider: User, stops: Iterable[RiderStop]) -> None:
    pickups = load_trip_pickups(trip)
    own_stops = [stop for stop in stops if stop.rider_id == rider.id and not stop.is_skipped]
    if own_pickups := [pickup for pickup in pickups if pickup.rider_id == rider.id]:
        reconcile_pickups(trip, own_pickups, own_stops)
    else:
        new_pickups = Pickup.objects.bulk_create(build_pickups(trip, own_stops))
        pickups = sort_pickups(trip, pickups + new_pickups)
    trip.rider_count = len(exclude_withdrawn_pickups(pickups))
    publish_trip_progress(trip, pickups)


def filter_open_trips(line_ids: Iterable[int]) -> QuerySet[Trip]:
    return Trip.objects.filter(line_id__in=line_ids, status__in=OPEN_TRIP_STATUSES)


def refresh_rider_trips(rider: User, trips: list[Trip]) -> None:
    """Bring the locked `trips` in step with the rider's current schedule and subscriptions."""
    stops_by_trip = load_stops(trips)
    changed_trips = []
    for trip in trips:
        stops = stops_by_trip[trip.id]
        previous_values = read_fields(trip, PLANNED_FIELDS)
        if trip.started_at:
            refresh_running_trip(trip, rider, stops)
        else:
            set_planned_fields(trip, stops)
        is_changed = read_fields(trip, PLANNED_FIELDS) != previous_values
        if is_changed:
            changed_trips.append(trip)
        # A moved stop changes only the order of pickups, which matters on the day of the trip.
        if not trip.started_at and (is_changed or is_trip_today(trip)):
            publish_trip_progress(trip, build_pickups(trip, stops))
    save_synced_trips(changed_trips)
    driver_ids = {user_id for trip in trips for user_id in list_driver_user_ids(trip)}
    publish_change([rider.id, *driver_ids], Topic.SCHEDULE, Topic.TRIPS)
    publish_staff_change(Topic.TRIPS)


@transaction.atomic
def remove_rider_from_trips(rider: User, line_id: int) -> None:
    """Call after the rider's subscriptions on the line ended. A rider on board stays on board."""
    refresh_rider_trips(rider, lock_trips(filter_open_trips([line_id])))


@transaction.atomic
def erase_rider_pickups(rider: User) -> None:
    """Delete the stored pickups of a deleted account, which hold the rider's home point."""
    running_trips = lock_trips(Trip.objects.filter(pickups__rider=rider, status=TripStatus.RUNNING))
    Pickup.objects.filter(rider=rider).delete()
    refresh_rider_trips(rider, running_trips)
