"""Input and output shapes of drivers and vehicles for staff."""

from rest_framework import serializers

from maqadi.accounts.search import SearchQuerySerializer
from maqadi.common.fields import BoundedTextField, TimeOfDayField, WholeNumberField
from maqadi.lines.models import (
    MAX_COLOUR_LENGTH,
    MAX_NAME_LENGTH,
    MAX_PLATE_LENGTH,
    MAX_SEAT_COUNT,
    Line,
)
from maqadi.lines.serializers import DriverSerializer, VehicleSerializer
from maqadi.operations.staff_accounts.serializers import WorkAccountInputSerializer


class FleetQuerySerializer(SearchQuerySerializer):
    is_assignable = serializers.BooleanField(
        default=False, help_text="True lists only those that can be assigned to a line."
    )


class DriverInputSerializer(WorkAccountInputSerializer):
    is_verified = serializers.BooleanField()


class VehicleInputSerializer(serializers.Serializer[None]):
    plate = BoundedTextField(MAX_PLATE_LENGTH)
    model = BoundedTextField(MAX_NAME_LENGTH)
    colour = BoundedTextField(MAX_COLOUR_LENGTH)
    seat_count = WholeNumberField(min_value=1, max_value=MAX_SEAT_COUNT)


class ServedLineSerializer(serializers.Serializer[Line]):
    id = serializers.IntegerField()
    name = serializers.CharField()
    arrival_time = TimeOfDayField()
    return_time = TimeOfDayField()
    ends_next_day = serializers.BooleanField()


class LineDriverSerializer(DriverSerializer):
    phone = serializers.CharField(source="user.phone")
    is_active = serializers.BooleanField()


class LineVehicleSerializer(VehicleSerializer):
    is_active = serializers.BooleanField()


class FleetDriverSerializer(LineDriverSerializer):
    lines = ServedLineSerializer(source="active_lines", many=True)


class FleetVehicleSerializer(LineVehicleSerializer):
    lines = ServedLineSerializer(source="active_lines", many=True)
