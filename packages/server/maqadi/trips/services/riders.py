"""Applies a change in one rider's schedule or subscription to the open trips."""

from collections.abc import Collection, Iterable
from uuid import UUID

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
from maqadi.trips.selectors.pickups import compute_pickups, load_pickups
from maqadi.trips.services.announcements import list_driver_user_ids, publish_trip_progress
from maqadi.trips.services.locking import lock_trips
from maqadi.trips.timetable import exclude_withdrawn_pickups


def reconcile_stored_pickups(trip: Trip, rider_ids: Collection[UUID]) -> None:
    """Withdraw or restore the pickups of `rider_ids`; a resolved pickup is never changed."""
    (computed_pickups,) = compute_pickups([trip])
    expected_pickups = {
        pickup.rider_id: pickup for pickup in exclude_withdrawn_pickups(computed_pickups)
    }
    subscriptions = filter_riding_subscriptions(trip.service_date).filter(line_id=trip.line_id)
    subscriber_ids = set(subscriptions.values_list("rider_id", flat=True))
    stored_pickups = {pickup.rider_id: pickup for pickup in trip.pickups.all()}
    for rider_id in rider_ids:
        pickup = stored_pickups.get(rider_id)
        if pickup is None:
            if rider_id in expected_pickups:
                expected_pickups[rider_id].save()
        elif rider_id in expected_pickups:
            if pickup.status in WITHDRAWN_PICKUP_STATUSES:
                pickup.status = PickupStatus.WAITING
                pickup.save(update_fields=["status"])
        elif pickup.status in (*AWAITING_PICKUP_STATUSES, PickupStatus.SKIPPED):
            is_subscriber = rider_id in subscriber_ids
            pickup.status = PickupStatus.SKIPPED if is_subscriber else PickupStatus.LEFT
            pickup.countdown_ends_at = None
            pickup.save(update_fields=["status", "countdown_ends_at"])
    trip.rider_count = trip.pickups.exclude(status__in=WITHDRAWN_PICKUP_STATUSES).count()
    trip.save(update_fields=["rider_count"])


def filter_open_trips(line_ids: Iterable[int]) -> QuerySet[Trip]:
    return Trip.objects.filter(line_id__in=list(line_ids), status__in=OPEN_TRIP_STATUSES)


def refresh_rider_trips(rider: User, trips: list[Trip]) -> None:
    """Bring the locked `trips` in step with the rider's current schedule and subscriptions."""
    for trip in trips:
        if trip.status == TripStatus.RUNNING:
            reconcile_stored_pickups(trip, [rider.id])
    pickups_by_trip = load_pickups(trips)
    Trip.objects.bulk_update(trips, ["planned_start_at", "planned_end_at", "rider_count"])
    for trip in trips:
        publish_trip_progress(trip, pickups_by_trip[trip.id])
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
