"""The group of a trip's sockets, and the events that it receives."""

from typing import Any, cast
from uuid import UUID

from django.shortcuts import get_object_or_404

from maqadi.realtime.layer import GroupEvent
from maqadi.trips.live.messages import (
    RiderProgress,
    TripBroadcast,
    TripProgress,
    select_rider_progress,
)
from maqadi.trips.live.plan import TripPlan, build_trip_plan
from maqadi.trips.live.progress import load_plan_progress
from maqadi.trips.selectors.pickups import filter_trips, load_trip_pickups


def build_trip_group(trip_id: int) -> str:
    return f"trip.{trip_id}"


def build_trip_broadcast(plan: TripPlan, progress: TripProgress) -> TripBroadcast:
    return {
        "tripId": plan.trip_id,
        "driverUserId": plan.driver_user_id,
        "driverFirstName": plan.driver_first_name,
        "plate": plan.plate,
        "progress": progress,
    }


def build_group_event(broadcast: TripBroadcast) -> tuple[str, GroupEvent]:
    return build_trip_group(broadcast["tripId"]), {"data": cast(dict[str, Any], broadcast)}


def load_trip_broadcast(trip_id: int) -> TripBroadcast:
    """Return the snapshot for a socket that has just joined the group."""
    trip = get_object_or_404(filter_trips(), id=trip_id)
    plan = build_trip_plan(trip, load_trip_pickups(trip))
    return build_trip_broadcast(plan, load_plan_progress(plan))


def extract_rider_progress(broadcast: TripBroadcast, rider_id: UUID | str) -> RiderProgress:
    return select_rider_progress(broadcast["progress"], rider_id)
