"""Marks riders near, arrived, boarded, no-show or dropped off."""

from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from django.db import transaction
from django.http import Http404

from maqadi.accounts.models import User
from maqadi.common.clock import get_current_time
from maqadi.common.topics import Topic
from maqadi.notifications.models import NotificationType
from maqadi.realtime.services import publish_change
from maqadi.trips.errors import NoShowTooEarlyError, PickupTransitionInvalidError
from maqadi.trips.live.messages import select_rider_progress
from maqadi.trips.live.progress import load_trip_progress
from maqadi.trips.live.tracker import PositionReport, TripTracker
from maqadi.trips.models import (
    AWAITING_PICKUP_STATUSES,
    WITHDRAWN_PICKUP_STATUSES,
    Pickup,
    PickupEvent,
    PickupEventKind,
    PickupStatus,
    Trip,
    TripStatus,
)
from maqadi.trips.selectors.pickups import LoadedTrip, load_trip_pickups
from maqadi.trips.services.announcements import (
    list_driver_user_ids,
    notify_about_trip,
    publish_trip_progress,
)
from maqadi.trips.services.events import COUNTDOWN_DURATION, record_events
from maqadi.trips.services.lifecycle import require_running_trip
from maqadi.trips.services.locking import lock_driver_trip, lock_trip

# The statuses from which each event is possible. An event's value is also the resulting status.
SOURCE_STATUSES: dict[str, tuple[str, ...]] = {
    PickupEventKind.NEAR: (PickupStatus.WAITING,),
    PickupEventKind.ARRIVED: (PickupStatus.WAITING, PickupStatus.NEAR),
    PickupEventKind.BOARDED: (*AWAITING_PICKUP_STATUSES, PickupStatus.NO_SHOW),
    PickupEventKind.NO_SHOW: AWAITING_PICKUP_STATUSES,
    PickupEventKind.DROPPED_OFF: (PickupStatus.BOARDED,),
}
# Repeating these changes nothing, and on the trip home they apply to every rider.
APPROACH_EVENT_KINDS = (PickupEventKind.NEAR, PickupEventKind.ARRIVED)


def notify_near_riders(trip: Trip, pickups: Sequence[Pickup], rider_ids: Collection[UUID]) -> None:
    """After an undone skip the vehicle approaches again, but "near" is sent only once."""
    earlier_events = PickupEvent.objects.filter(pickup__trip=trip, kind=PickupEventKind.NEAR)
    notified_ids = set(earlier_events.values_list("pickup__rider_id", flat=True))
    progress = load_trip_progress(trip, pickups)
    rider_ids_by_eta = defaultdict(list)
    for rider_id in set(rider_ids) - notified_ids:
        rider_ids_by_eta[select_rider_progress(progress, rider_id)["etaMinutes"]].append(rider_id)
    for eta_minutes, user_ids in rider_ids_by_eta.items():
        notify_about_trip(
            user_ids, NotificationType.DRIVER_NEAR, trip, plate=trip.plate, eta_minutes=eta_minutes
        )


def apply_event(
    trip: Trip, pickups: Sequence[Pickup], rider_ids: Collection[UUID], kind: str
) -> None:
    """Apply `kind` to those of `rider_ids` whose status allows it."""
    now = get_current_time()
    changed_pickups = [
        pickup
        for pickup in pickups
        if pickup.rider_id in rider_ids and pickup.status in SOURCE_STATUSES[kind]
    ]
    changed_ids = [pickup.rider_id for pickup in changed_pickups]
    if not changed_ids:
        return
    if kind == PickupEventKind.NEAR:
        notify_near_riders(trip, pickups, changed_ids)
    elif kind == PickupEventKind.ARRIVED:
        deadline = (now + COUNTDOWN_DURATION).isoformat()
        notify_about_trip(
            changed_ids, NotificationType.DRIVER_ARRIVED, trip, plate=trip.plate, deadline=deadline
        )
    elif kind == PickupEventKind.NO_SHOW:
        notify_about_trip(changed_ids, NotificationType.NO_SHOW, trip)
    record_events(changed_pickups, kind, now)
    publish_trip_progress(trip, pickups)
    publish_change(changed_ids + list_driver_user_ids(trip), Topic.TRIPS)


def validate_event(pickup: Pickup, kind: str) -> None:
    is_repeat = pickup.status == kind or (
        kind in APPROACH_EVENT_KINDS and pickup.status not in WITHDRAWN_PICKUP_STATUSES
    )
    if is_repeat:
        return
    if pickup.status not in SOURCE_STATUSES[kind]:
        raise PickupTransitionInvalidError(
            f"Event {kind} is not possible from status {pickup.status}.", field="kind"
        )
    allowed_at = pickup.no_show_allowed_at
    if kind == PickupEventKind.NO_SHOW and (allowed_at is None or get_current_time() < allowed_at):
        raise NoShowTooEarlyError(
            f"no_show needs an arrival and is allowed from {allowed_at}.", field="kind"
        )


@transaction.atomic
def mark_pickup(user: User, trip_id: int, rider_id: UUID, kind: str) -> LoadedTrip:
    trip = lock_driver_trip(user, trip_id)
    require_running_trip(trip)
    pickups = load_trip_pickups(trip)
    pickups_by_rider = {pickup.rider_id: pickup for pickup in pickups}
    if rider_id not in pickups_by_rider:
        raise Http404(f"Rider {rider_id} is not on trip {trip_id}.")
    validate_event(pickups_by_rider[rider_id], kind)
    if trip.handover_point:
        trip.handover_lat = trip.handover_lng = None
        trip.save(update_fields=["handover_lat", "handover_lng"])
    is_for_everyone = trip.is_home and kind in APPROACH_EVENT_KINDS
    apply_event(trip, pickups, pickups_by_rider if is_for_everyone else [rider_id], kind)
    return LoadedTrip(trip, pickups)


@transaction.atomic
def mark_riders_near(trip_id: int, rider_ids: Collection[UUID]) -> None:
    trip = lock_trip(trip_id)
    if trip.status == TripStatus.RUNNING:
        apply_event(trip, load_trip_pickups(trip), rider_ids, PickupEventKind.NEAR)


def record_position(user: User, trip_id: int, report: PositionReport) -> None:
    """Process one position that arrives outside the driver's socket."""
    if near_rider_ids := TripTracker(trip_id, user.id).add_position(report):
        mark_riders_near(trip_id, near_rider_ids)
