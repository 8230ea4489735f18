"""The part of a trip's broadcast that a share link may receive."""

from typing import Literal, TypedDict
from uuid import UUID

from maqadi.trips.live.broadcast import extract_rider_progress
from maqadi.trips.live.messages import TripBroadcast, VehiclePosition
from maqadi.trips.models import ACTIVE_PICKUP_STATUSES


class FamilyProgress(TypedDict):
    """The statuses tell the page what the ETA refers to, or why there is none."""

    type: Literal["family_progress"]
    tripStatus: str
    pickupStatus: str
    position: VehiclePosition | None
    etaMinutes: int | None
    driverFirstName: str
    plate: str
    staleAt: str | None
    serverTime: str


def build_family_progress(broadcast: TripBroadcast, rider_id: UUID) -> FamilyProgress:
    progress = extract_rider_progress(broadcast, rider_id)
    is_riding = progress["pickupStatus"] in ACTIVE_PICKUP_STATUSES
    return {
        "type": "family_progress",
        "tripStatus": progress["status"],
        "pickupStatus": progress["pickupStatus"],
        "position": progress["position"],
        "etaMinutes": progress["etaMinutes"],
        "driverFirstName": broadcast["driverFirstName"] if is_riding else "",
        "plate": broadcast["plate"] if is_riding else "",
        "staleAt": progress["staleAt"],
        "serverTime": progress["serverTime"],
    }
