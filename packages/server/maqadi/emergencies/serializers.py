"""Input and output shapes of emergency reports."""

from typing import Any

from rest_framework import serializers

from maqadi.accounts.models import Role, User
from maqadi.common.clock import get_current_time
from maqadi.common.fields import BoundedTextField, FiniteFloatField, PointField, WholeNumberField
from maqadi.emergencies.models import CLOSING_NOTE_MAX_LENGTH, Emergency, EmergencyStatus
from maqadi.emergencies.selectors import EmergencySummary
from maqadi.lines.models import Driver
from maqadi.lines.serializers import VehicleSerializer
from maqadi.trips.models import Trip

MAX_ACCURACY_METERS = 40_000_000


class NewEmergencySerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="emergency_id", help_text="A repeat is the same report.")
    reported_at = serializers.DateTimeField()
    trip_id = WholeNumberField(required=False, allow_null=True)
    position = PointField(required=False, allow_null=True)
    accuracy_meters = FiniteFloatField(
        min_value=0, max_value=MAX_ACCURACY_METERS, required=False, allow_null=True
    )

    def to_internal_value(self, data: Any) -> Any:
        """Ignore invalid details: the phone would send a refused report again unchanged."""
        try:
            return super().to_internal_value(data)
        except serializers.ValidationError as error:
            if not isinstance(data, dict) or "id" in error.detail:
                raise
            valid_data = {name: data[name] for name in data if name not in error.detail}
            return super().to_internal_value({"reported_at": get_current_time(), **valid_data})


class EmergencyClosingSerializer(serializers.Serializer[Any]):
    note = BoundedTextField(CLOSING_NOTE_MAX_LENGTH)


class EmergencyQuerySerializer(serializers.Serializer[Any]):
    is_closed = serializers.BooleanField(default=False)


class EmergencySerializer(serializers.Serializer[Emergency]):
    """What the reporter sees."""

    id = serializers.UUIDField()
    status = serializers.ChoiceField(EmergencyStatus.choices)
    position = PointField("position", allow_null=True)
    reported_at = serializers.DateTimeField()
    created_at = serializers.DateTimeField()
    acknowledged_at = serializers.DateTimeField(allow_null=True)
    closed_at = serializers.DateTimeField(allow_null=True)


class EmergencyReporterSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    full_name = serializers.CharField()
    phone = serializers.CharField(help_text="Empty once the account is deleted.")
    role = serializers.ChoiceField(Role.choices)


class EmergencyTripSerializer(serializers.Serializer[Trip]):
    id = serializers.IntegerField()
    line_name = serializers.CharField(source="line.name")


class EmergencyDriverSerializer(serializers.Serializer[Driver]):
    id = serializers.IntegerField()
    display_name = serializers.CharField()
    phone = serializers.CharField(source="user.phone")


class StaffEmergencySerializer(EmergencySerializer):
    reporter = EmergencyReporterSerializer()
    accuracy_meters = serializers.FloatField(allow_null=True)
    trip = EmergencyTripSerializer(allow_null=True)
    driver = EmergencyDriverSerializer(allow_null=True)
    vehicle = VehicleSerializer(allow_null=True)
    is_escalated = serializers.BooleanField()
    acknowledged_by_name = serializers.CharField(
        source="acknowledged_by.full_name", allow_null=True
    )
    closing_note = serializers.CharField()


class EmergencySummarySerializer(serializers.Serializer[EmergencySummary]):
    open_count = serializers.IntegerField()
    acknowledged_count = serializers.IntegerField()
    oldest_open = StaffEmergencySerializer(allow_null=True)
