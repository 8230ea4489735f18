"""Starting, ending, cancelling and reopening a trip, by a person or by timeout."""

from collections.abc import Sequence
from functools import partial

from django.db import transaction
from django.db.models import F, Q, QuerySet

from maqadi.accounts.models import User
from maqadi.common.clock import get_current_time
from maqadi.lines.models import Driver
from maqadi.notifications.models import NotificationType
from maqadi.trips.errors import (
    DriverHasRunningTripError,
    TripEndedError,
    TripHasNoRidersError,
    TripHasNoVehicleError,
    TripNotReopenableError,
    TripNotRunningError,
    TripNotScheduledError,
    TripNotTodayError,
)
from maqadi.trips.models import (
    OPEN_TRIP_STATUSES,
    Pickup,
    PickupEvent,
    PickupEventKind,
    PickupStatus,
    Trip,
    TripCancelReason,
    TripStatus,
)
from maqadi.trips.selectors.pickups import LoadedTrip, load_trip_pickups
from maqadi.trips.selectors.staff import can_reopen_trip
from maqadi.trips.selectors.stops import load_stops
from maqadi.trips.services.announcements import (
    announce_trip_change,
    list_active_rider_ids,
    list_driver_user_ids,
    notify_about_trip,
)
from maqadi.trips.services.events import record_events
from maqadi.trips.services.generation import apply_line_assignment
from maqadi.trips.services.locking import lock_driver, lock_driver_trip, lock_trip, lock_trips
from maqadi.trips.services.riders import reconcile_pickups
from maqadi.trips.services.traces import save_live_positions
from maqadi.trips.timetable import TRIP_TIMEOUT, exclude_withdrawn_pickups, is_trip_today


def require_no_running_trip(driver: Driver | None) -> None:
    if driver and driver.trips.filter(status=TripStatus.RUNNING).exists():
        raise DriverHasRunningTripError(f"Driver {driver.id} already has a running trip.")


def require_open_trip(trip: Trip) -> None:
    if trip.status not in OPEN_TRIP_STATUSES:
        raise TripEndedError(f"Trip {trip.id} has status {trip.status}.")


def require_running_trip(trip: Trip) -> None:
    if trip.status != TripStatus.RUNNING:
        raise TripNotRunningError(f"Trip {trip.id} has status {trip.status}.")


@transaction.atomic
def start_trip(user: User, trip_id: int) -> LoadedTrip:
    """Store the pickups and tell the riders. Starting a running trip again changes nothing."""
    lock_driver(Driver.objects.filter(user=user))
    trip = lock_driver_trip(user, trip_id)
    pickups = load_trip_pickups(trip)
    if trip.status == TripStatus.RUNNING:
        return LoadedTrip(trip, pickups)
    if trip.status != TripStatus.SCHEDULED:
        raise TripNotScheduledError(f"Trip {trip.id} has status {trip.status}.")
    if not is_trip_today(trip):
        raise TripNotTodayError(f"Trip {trip.id} is planned for {trip.planned_start_at}.")
    if trip.rider_count == 0:
        raise TripHasNoRidersError(f"Trip {trip.id} has no riders.")
    if trip.vehicle is None:
        raise TripHasNoVehicleError(f"Trip {trip.id} has no active vehicle.")
    require_no_running_trip(trip.driver)

    trip.status = TripStatus.RUNNING
    trip.started_at = get_current_time()
    trip.save()
    Pickup.objects.bulk_create(pickups)
    notify_about_trip(
        list_active_rider_ids(pickups),
        NotificationType.TRIP_STARTED,
        trip,
        plate=trip.vehicle.plate,
    )
    announce_trip_change(trip, pickups)
    return LoadedTrip(trip, pickups)


def close_trip(trip: Trip, status: TripStatus, pickups: Sequence[Pickup]) -> None:
    """Give `trip` its final `status`. Finishing an outbound trip drops off everyone on board."""
    trip.status = status
    trip.finished_at = get_current_time()
    trip.save()
    if status == TripStatus.FINISHED and not trip.is_home:
        boarded_pickups = [pickup for pickup in pickups if pickup.status == PickupStatus.BOARDED]
        record_events(boarded_pickups, PickupEventKind.DROPPED_OFF, trip.finished_at)
    announce_trip_change(trip, pickups)
    if trip.started_at:
        transaction.on_commit(partial(save_live_positions, [trip.id]), robust=True)


def finish_locked_trip(trip: Trip) -> LoadedTrip:
    """Finishing a finished trip changes nothing."""
    pickups = load_trip_pickups(trip)
    if trip.status != TripStatus.FINISHED:
        require_running_trip(trip)
        close_trip(trip, TripStatus.FINISHED, pickups)
    return LoadedTrip(trip, pickups)


@transaction.atomic
def end_trip(user: User, trip_id: int) -> LoadedTrip:
    return finish_locked_trip(lock_driver_trip(user, trip_id))


@transaction.atomic
def finish_trip(trip_id: int) -> LoadedTrip:
    return finish_locked_trip(lock_trip(trip_id))


@transaction.atomic
def cancel_trip(trip_id: int, note: str) -> LoadedTrip:
    trip = lock_trip(trip_id)
    require_open_trip(trip)
    pickups = load_trip_pickups(trip)
    trip.cancel_reason = TripCancelReason.STAFF
    trip.cancel_note = note
    close_trip(trip, TripStatus.CANCELLED, pickups)
    notify_about_trip(
        list_active_rider_ids(pickups) + list_driver_user_ids(trip),
        NotificationType.TRIP_CANCELLED,
        trip,
        text=note,
        date=trip.service_date.isoformat(),
    )
    return LoadedTrip(trip, pickups)


def revert_automatic_dropoffs(trip: Trip) -> None:
    events = PickupEvent.objects.filter(
        pickup__trip=trip, kind=PickupEventKind.DROPPED_OFF, at=F("pickup__trip__finished_at")
    )
    trip.pickups.filter(id__in=events.values("pickup_id")).update(status=PickupStatus.BOARDED)
    events.delete()


@transaction.atomic
def reopen_trip(trip_id: int) -> LoadedTrip:
    """Return today's ended trip to running, or to scheduled if it never started."""
    lock_driver(Driver.objects.filter(trips=trip_id))
    trip = lock_trip(trip_id)
    if not can_reopen_trip(trip):
        raise TripNotReopenableError(f"Trip {trip.id} is open, closed by date, or not today's.")
    if trip.started_at:
        require_no_running_trip(trip.driver)
        if trip.status == TripStatus.FINISHED and not trip.is_home:
            revert_automatic_dropoffs(trip)
        pickups = load_trip_pickups(trip)
        reconcile_pickups(trip, pickups, load_stops([trip])[trip.id])
        trip.rider_count = len(exclude_withdrawn_pickups(pickups))
    else:
        apply_line_assignment(trip, trip.line)
        pickups = load_trip_pickups(trip)
    trip.status = TripStatus.RUNNING if trip.started_at else TripStatus.SCHEDULED
    trip.reopened_at = get_current_time()
    trip.finished_at = None
    trip.cancel_reason = trip.cancel_note = ""
    trip.save()
    notify_about_trip(
        list_active_rider_ids(pickups) + list_driver_user_ids(trip),
        NotificationType.TRIP_REOPENED,
        trip,
    )
    announce_trip_change(trip, pickups)
    return LoadedTrip(trip, pickups)


def filter_timed_out_trips() -> QuerySet[Trip]:
    deadline = get_current_time() - TRIP_TIMEOUT
    return Trip.objects.filter(
        Q(status=TripStatus.RUNNING, started_at__lte=deadline)
        | Q(status=TripStatus.SCHEDULED, planned_start_at__lte=deadline),
        Q(reopened_at=None) | Q(reopened_at__lte=deadline),
    )


def close_timed_out_trips() -> None:
    """Finish timed-out trips and cancel unstarted ones, without a push: they may have run."""
    for trip_id in list(filter_timed_out_trips().values_list("id", flat=True)):
        with transaction.atomic():
            for trip in lock_trips(filter_timed_out_trips().filter(id=trip_id)):
                if trip.status == TripStatus.RUNNING:
                    finish_locked_trip(trip)
                else:
                    trip.cancel_reason = TripCancelReason.NOT_STARTED
                    close_trip(trip, TripStatus.CANCELLED, load_trip_pickups(trip))
