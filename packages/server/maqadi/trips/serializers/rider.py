"""A trip as one rider sees it; it names no other rider."""

from typing import Any

from rest_framework import serializers

from maqadi.common.fields import PointField
from maqadi.trips.models import ACTIVE_PICKUP_STATUSES, PickupStatus, TripStatus
from maqadi.trips.selectors.rider import RiderTrip
from maqadi.trips.serializers.base import BaseTripSerializer
from maqadi.trips.serializers.progress import RiderProgressField

# A rider who was marked no-show can still call, so that the driver corrects it.
CALLER_STATUSES = (*ACTIVE_PICKUP_STATUSES, PickupStatus.NO_SHOW)


class RiderTripSerializer(BaseTripSerializer):
    seat_number = serializers.IntegerField(source="pickup.seat_number")
    pickup_point = PointField(source="pickup.pickup_point")
    pickup_note = serializers.CharField(
        source="pickup.stop_note", help_text="The rider's own stop; the drop-off on the trip home."
    )
    pickup_at = serializers.DateTimeField(source="pickup.planned_at")
    dropoff_point = PointField(source="pickup.dropoff_point")
    progress = RiderProgressField()

    def to_representation(self, instance: RiderTrip) -> dict[str, Any]:
        data = super().to_representation(instance)
        can_call = (
            instance.trip.status == TripStatus.RUNNING and instance.pickup.status in CALLER_STATUSES
        )
        if data["driver"] and not can_call:
            data["driver"]["phone"] = None
        return data
