"""Schemas of the dictionaries in `live.messages`, and of the trip socket's messages."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from maqadi.common.fields import FiniteFloatField
from maqadi.common.socket_messages import register_socket_message
from maqadi.trips.live.tracker import PositionReport
from maqadi.trips.models import PickupStatus, TripStatus


class PositionReportSerializer(serializers.Serializer[PositionReport]):
    lat = FiniteFloatField(min_value=-90, max_value=90)
    lng = FiniteFloatField(min_value=-180, max_value=180)
    recorded_at = serializers.DateTimeField(required=False, allow_null=True)
    accuracy = FiniteFloatField(required=False, allow_null=True, help_text="In meters.")


class VehiclePositionSerializer(serializers.Serializer[Any]):
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    updated_at = serializers.DateTimeField()


class BaseProgressSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(TripStatus.choices)
    position = VehiclePositionSerializer(allow_null=True)
    stale_at = serializers.DateTimeField(
        allow_null=True, help_text="The ETA is void from this time unless a position follows."
    )
    is_stale = serializers.BooleanField()
    is_late = serializers.BooleanField()
    delay_minutes = serializers.IntegerField()
    server_time = serializers.DateTimeField()


class StopProgressSerializer(serializers.Serializer[Any]):
    countdown_ends_at = serializers.DateTimeField(allow_null=True)
    eta_minutes = serializers.IntegerField(
        allow_null=True, help_text="To the pickup, or to the drop-off after boarding."
    )
    expected_at = serializers.DateTimeField(allow_null=True)
    stops_before = serializers.IntegerField()
    is_passed = serializers.BooleanField(help_text="The vehicle drove past the unresolved stop.")


class PickupProgressSerializer(StopProgressSerializer):
    rider_id = serializers.UUIDField()
    status = serializers.ChoiceField(PickupStatus.choices)


class TripProgressSerializer(BaseProgressSerializer):
    pickups = PickupProgressSerializer(many=True)


class RiderProgressSerializer(BaseProgressSerializer, StopProgressSerializer):
    pickup_status = serializers.ChoiceField(PickupStatus.choices)


@extend_schema_field(TripProgressSerializer)
class TripProgressField(serializers.JSONField):
    pass


@extend_schema_field(RiderProgressSerializer)
class RiderProgressField(serializers.JSONField):
    pass


@register_socket_message
class RiderProgressMessageSerializer(serializers.Serializer[None]):
    """To a rider: on connect, for each position and for each change of state."""

    type = serializers.ChoiceField(["rider_progress"])
    trip_id = serializers.IntegerField()
    progress = RiderProgressSerializer()


@register_socket_message
class TripProgressMessageSerializer(serializers.Serializer[None]):
    """To the driver and staff: on connect, for each position and for each change of state."""

    type = serializers.ChoiceField(["trip_progress"])
    trip_id = serializers.IntegerField()
    progress = TripProgressSerializer()
