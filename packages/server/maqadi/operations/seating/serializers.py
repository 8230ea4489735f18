"""Input and output shapes of the seat plan, pickups and moves."""

from typing import Any

from rest_framework import serializers

from maqadi.bookings.models.requests import MAX_PICKUP_NOTE_LENGTH
from maqadi.bookings.serializers.requests import AssignedPickupSerializer
from maqadi.bookings.serializers.review import RequestRiderSerializer
from maqadi.common.fields import BoundedTextField, PointField, TimeOfDayField, WholeNumberField
from maqadi.lines.models import MAX_SEAT_COUNT, SeatStatus
from maqadi.operations.seating.selectors import SeatHolder
from maqadi.operations.seating.services import PickupDetails
from maqadi.schedules.models import ScheduleDay


class ScheduleDifferenceSerializer(serializers.Serializer[ScheduleDay]):
    weekday = serializers.IntegerField()
    arrival_time = TimeOfDayField()
    return_time = TimeOfDayField()


class SeatHolderSerializer(serializers.Serializer[SeatHolder]):
    request_id = serializers.IntegerField(source="request.id")
    rider = RequestRiderSerializer(source="request.rider")
    pickup = AssignedPickupSerializer(source="request")
    hold_expires_at = serializers.DateTimeField(source="request.hold_expires_at", allow_null=True)
    paid_start_date = serializers.DateField(source="request.paid_start_date", allow_null=True)
    paid_end_date = serializers.DateField(source="request.paid_end_date", allow_null=True)
    schedule_differences = ScheduleDifferenceSerializer(many=True)


class PlannedSeatSerializer(serializers.Serializer[Any]):
    number = serializers.IntegerField()
    status = serializers.ChoiceField(SeatStatus.choices)
    holder = SeatHolderSerializer(allow_null=True)


class PickupInputSerializer(serializers.Serializer[None]):
    pickup = PointField()
    pickup_time = TimeOfDayField()
    pickup_note = BoundedTextField(MAX_PICKUP_NOTE_LENGTH, allow_blank=True)


class MoveInputSerializer(serializers.Serializer[None]):
    line_id = WholeNumberField()
    seat_number = WholeNumberField(min_value=1, max_value=MAX_SEAT_COUNT)
    pickup = PickupInputSerializer(required=False, help_text="Required for another line.")

    def validate_pickup(self, pickup: dict[str, Any]) -> PickupDetails:
        return PickupDetails(**pickup)
