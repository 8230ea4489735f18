"""Input and output shapes of a rider's requests."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from maqadi.bookings.models import (
    DestinationType,
    RequestStatus,
    ScheduleMode,
    SeatRequest,
    SubscriptionStatus,
)
from maqadi.bookings.models.requests import MAX_PLACE_NAME_LENGTH
from maqadi.bookings.selectors import RequestBlocker, RequestEligibility
from maqadi.common.fields import BoundedTextField, PointField, TimeOfDayField
from maqadi.common.serialization import serialize_object
from maqadi.lines.serializers import LineSummarySerializer


class RideDetailsSerializer(serializers.Serializer[SeatRequest]):
    start = PointField("start")
    start_label = BoundedTextField(MAX_PLACE_NAME_LENGTH)
    destination = PointField("destination")
    destination_type = serializers.ChoiceField(DestinationType.choices)
    destination_name = BoundedTextField(MAX_PLACE_NAME_LENGTH)
    arrival_time = TimeOfDayField()
    return_time = TimeOfDayField()
    ends_next_day = serializers.BooleanField()
    schedule_mode = serializers.ChoiceField(ScheduleMode.choices)


class AssignedPickupSerializer(serializers.Serializer[SeatRequest]):
    point = PointField("pickup")
    note = serializers.CharField(source="pickup_note")
    time = TimeOfDayField(source="pickup_time")


class AssignedSeatSerializer(serializers.Serializer[SeatRequest]):
    line = LineSummarySerializer()
    seat_number = serializers.IntegerField(source="seat.number")
    pickup = AssignedPickupSerializer(source="*")


class SeatRequestSerializer(RideDetailsSerializer):
    id = serializers.IntegerField()
    status = serializers.ChoiceField(RequestStatus.choices)
    subscription_status = serializers.ChoiceField(
        SubscriptionStatus.choices,
        allow_null=True,
        help_text="Status of the latest paid subscription; null before payment.",
    )
    assignment = serializers.SerializerMethodField()
    staff_note = serializers.CharField()
    hold_expires_at = serializers.DateTimeField(allow_null=True)
    hold_released_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()
    reviewed_at = serializers.DateTimeField(allow_null=True)
    assigned_at = serializers.DateTimeField(allow_null=True)
    activated_at = serializers.DateTimeField(allow_null=True)
    closed_at = serializers.DateTimeField(allow_null=True)

    @extend_schema_field(AssignedSeatSerializer(allow_null=True))
    def get_assignment(self, request: SeatRequest) -> dict[str, Any] | None:
        return serialize_object(AssignedSeatSerializer, request) if request.seat_id else None


class RequestEligibilitySerializer(serializers.Serializer[RequestEligibility]):
    blocker = serializers.ChoiceField(RequestBlocker.choices, allow_null=True)
    open_request_id = serializers.IntegerField(allow_null=True)
    paid_until_date = serializers.DateField(allow_null=True)
    allowed_from_date = serializers.DateField(allow_null=True)
