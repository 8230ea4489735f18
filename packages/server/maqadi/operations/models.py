"""The models of the operations subjects, imported here so that Django registers them."""

from maqadi.operations.announcements.models import Announcement
from maqadi.operations.history.models import (
    TrackedDriver,
    TrackedEmergency,
    TrackedLine,
    TrackedPayment,
    TrackedSeat,
    TrackedSeatRequest,
    TrackedUser,
    TrackedVehicle,
)

__all__ = [
    "Announcement",
    "TrackedDriver",
    "TrackedEmergency",
    "TrackedLine",
    "TrackedPayment",
    "TrackedSeat",
    "TrackedSeatRequest",
    "TrackedUser",
    "TrackedVehicle",
]
