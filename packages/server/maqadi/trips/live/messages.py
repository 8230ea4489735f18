"""The live state of a trip in its JSON form, and the part of it that one rider may see.

These are plain camelCase dictionaries because one is built for every position and viewer.
`serializers.progress` describes them in the OpenAPI file.
"""

from typing import TypedDict
from uuid import UUID

from maqadi.trips.models import ACTIVE_PICKUP_STATUSES, PickupStatus


class VehiclePosition(TypedDict):
    lat: float
    lng: float
    updatedAt: str


class PickupProgress(TypedDict):
    riderId: str
    status: str
    countdownEndsAt: str | None
    etaMinutes: int | None
    expectedAt: str | None
    stopsBefore: int
    isPassed: bool


class BaseProgress(TypedDict):
    status: str
    position: VehiclePosition | None
    staleAt: str | None
    isStale: bool
    isLate: bool
    delayMinutes: int
    serverTime: str


class TripProgress(BaseProgress):
    pickups: list[PickupProgress]


class RiderProgress(BaseProgress):
    pickupStatus: str
    countdownEndsAt: str | None
    etaMinutes: int | None
    expectedAt: str | None
    stopsBefore: int
    isPassed: bool


class TripBroadcast(TypedDict):
    """What a trip's group receives. It covers all riders, so no client gets it whole."""

    tripId: int
    driverUserId: str | None
    driverFirstName: str
    plate: str
    progress: TripProgress


MISSING_PICKUP = PickupProgress(
    riderId="",
    status=PickupStatus.LEFT.value,
    countdownEndsAt=None,
    etaMinutes=None,
    expectedAt=None,
    stopsBefore=0,
    isPassed=False,
)


def select_rider_progress(progress: TripProgress, rider_id: UUID | str) -> RiderProgress:
    """Return the rider's own part. The position is withheld once their ride is over."""
    rider_key = str(rider_id)
    pickup = next(
        (pickup for pickup in progress["pickups"] if pickup["riderId"] == rider_key), MISSING_PICKUP
    )
    is_riding = pickup["status"] in ACTIVE_PICKUP_STATUSES
    return {
        "status": progress["status"],
        "position": progress["position"] if is_riding else None,
        "staleAt": progress["staleAt"] if is_riding else None,
        "isStale": is_riding and progress["isStale"],
        "isLate": is_riding and progress["isLate"],
        "delayMinutes": progress["delayMinutes"] if is_riding else 0,
        "serverTime": progress["serverTime"],
        "pickupStatus": pickup["status"],
        "countdownEndsAt": pickup["countdownEndsAt"],
        "etaMinutes": pickup["etaMinutes"],
        "expectedAt": pickup["expectedAt"],
        "stopsBefore": pickup["stopsBefore"],
        "isPassed": pickup["isPassed"],
    }
