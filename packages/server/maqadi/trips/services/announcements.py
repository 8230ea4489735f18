"""Tells sockets, caches and riders about a change to a trip, after the commit."""

from collections.abc import Iterable, Sequence
from functools import partial
from typing import Any
from uuid import UUID

from django.db import transaction

from maqadi.common.topics import Topic
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users
from maqadi.realtime.services import publish_change, publish_events, publish_staff_change
from maqadi.trips.live.broadcast import build_group_event, build_trip_broadcast
from maqadi.trips.live.plan import build_trip_plan
from maqadi.trips.live.progress import load_plan_progress
from maqadi.trips.live.store import delete_plan
from maqadi.trips.models import ACTIVE_PICKUP_STATUSES, Pickup, Trip


def publish_trip_progress(trip: Trip, pickups: Sequence[Pickup]) -> None:
    """Send the locked trip's final state to its sockets, and invalidate its plan in Redis."""
    if trip.started_at:
        transaction.on_commit(partial(delete_plan, trip.id))
    plan = build_trip_plan(trip, pickups)
    publish_events([build_group_event(build_trip_broadcast(plan, load_plan_progress(plan)))])


def list_driver_user_ids(trip: Trip) -> list[UUID]:
    return [trip.driver.user_id] if trip.driver else []


def list_active_rider_ids(pickups: Iterable[Pickup]) -> list[UUID]:
    return [pickup.rider_id for pickup in pickups if pickup.status in ACTIVE_PICKUP_STATUSES]


def announce_trip_change(trip: Trip, pickups: Sequence[Pickup]) -> None:
    """Update the trip's sockets, and make its riders, its driver and staff refetch."""
    publish_trip_progress(trip, pickups)
    user_ids = [pickup.rider_id for pickup in pickups] + list_driver_user_ids(trip)
    publish_change(user_ids, Topic.TRIPS, Topic.SCHEDULE)
    publish_staff_change(Topic.TRIPS)


def notify_about_trip(
    user_ids: Iterable[UUID], notification_type: NotificationType, trip: Trip, **payload: Any
) -> None:
    notify_users(
        list(user_ids),
        notification_type,
        {"trip_id": trip.id, "line_name": trip.line.name, **payload},
    )
