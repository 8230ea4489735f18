"""The fields that riders, drivers and staff all see on a trip."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from maqadi.common.fields import PointField
from maqadi.lines.models import Direction
from maqadi.lines.serializers import DriverSerializer, VehicleSerializer
from maqadi.trips.models import TripCancelReason, TripStatus


class TripDriverSerializer(DriverSerializer):
    phone = serializers.CharField(
        source="user.phone", allow_null=True, help_text="A rider gets it only while the trip runs."
    )


@extend_schema_field(serializers.ChoiceField(TripCancelReason.choices, allow_null=True))
class CancelReasonField(serializers.CharField):
    def to_representation(self, value: str) -> Any:
        return value or None


class TripSummarySerializer(serializers.Serializer[Any]):
    """Serializes an object that has a `trip` attribute."""

    id = serializers.IntegerField(source="trip.id")
    line_id = serializers.IntegerField(source="trip.line_id")
    line_name = serializers.CharField(source="trip.line.name")
    direction = serializers.ChoiceField(Direction.choices, source="trip.direction")
    status = serializers.ChoiceField(TripStatus.choices, source="trip.status")
    planned_start_at = serializers.DateTimeField(source="trip.planned_start_at")
    started_at = serializers.DateTimeField(source="trip.started_at", allow_null=True)
    finished_at = serializers.DateTimeField(source="trip.finished_at", allow_null=True)
    cancel_reason = CancelReasonField(source="trip.cancel_reason", allow_null=True)


class BaseTripSerializer(TripSummarySerializer):
    service_date = serializers.DateField(source="trip.service_date")
    planned_end_at = serializers.DateTimeField(source="trip.planned_end_at")
    cancel_note = serializers.CharField(source="trip.cancel_note")
    destination_name = serializers.CharField(source="trip.line.destination_name")
    destination = PointField(source="trip.line.destination_point")
    route_polyline = serializers.CharField(
        source="trip.route_shape", help_text="Empty when the direction has no route."
    )
    driver = TripDriverSerializer(source="trip.driver", allow_null=True)
    vehicle = VehicleSerializer(source="trip.vehicle", allow_null=True)
