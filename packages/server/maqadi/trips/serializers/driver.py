"""A trip with its pickups, and the driver's input."""

from rest_framework import serializers

from maqadi.common.fields import PointField
from maqadi.trips.models import Pickup, PickupEvent, PickupEventKind, PickupStatus
from maqadi.trips.selectors.driver import DriverDays
from maqadi.trips.serializers.base import BaseTripSerializer
from maqadi.trips.serializers.progress import TripProgressField


class PickupEventSerializer(serializers.Serializer[PickupEvent]):
    kind = serializers.ChoiceField(PickupEventKind.choices)
    at = serializers.DateTimeField()


class TripPickupSerializer(serializers.Serializer[Pickup]):
    rider_id = serializers.UUIDField()
    full_name = serializers.CharField(source="rider.full_name")
    phone = serializers.CharField(source="rider.phone")
    seat_number = serializers.IntegerField()
    point = PointField(source="pickup_point")
    dropoff_point = PointField()
    note = serializers.CharField(source="stop_note")
    planned_at = serializers.DateTimeField()
    status = serializers.ChoiceField(PickupStatus.choices)
    countdown_ends_at = serializers.DateTimeField(allow_null=True)
    no_show_allowed_at = serializers.DateTimeField(allow_null=True)
    events = serializers.ListField(child=PickupEventSerializer(), source="sorted_events")


class DriverTripSerializer(BaseTripSerializer):
    pickups = TripPickupSerializer(many=True)
    progress = TripProgressField()
    handover_point = PointField(
        source="trip.handover_point",
        allow_null=True,
        help_text="The previous driver's last position, until the substitute marks a pickup.",
    )


class DriverDaysSerializer(serializers.Serializer[DriverDays]):
    today = DriverTripSerializer(many=True)
    tomorrow = DriverTripSerializer(many=True)
    on_call_phone = serializers.CharField(help_text="The number at which drivers reach staff.")


class PickupMarkSerializer(serializers.Serializer[None]):
    kind = serializers.ChoiceField(PickupEventKind.choices)
