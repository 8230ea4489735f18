"""Input and output shapes of the staff's request queue and review."""

from typing import Any

from django.db.models import TextChoices
from rest_framework import serializers

from maqadi.accounts.models import RiderType, User
from maqadi.bookings.models.requests import (
    MAX_PICKUP_NOTE_LENGTH,
    MAX_STAFF_NOTE_LENGTH,
)
from maqadi.bookings.serializers.requests import SeatRequestSerializer
from maqadi.common.fields import BoundedTextField, PointField, TimeOfDayField, WholeNumberField
from maqadi.lines.models import MAX_SEAT_COUNT
from maqadi.lines.serializers import LineSummarySerializer, SeatSerializer


class RequestQueue(TextChoices):
    WAITING = "waiting"
    AWAITING_PAYMENT = "awaiting_payment"


class RequestQueueQuerySerializer(serializers.Serializer[None]):
    queue = serializers.ChoiceField(RequestQueue.choices, default=RequestQueue.WAITING)


class RequestCountsSerializer(serializers.Serializer[dict[str, int]]):
    submitted_count = serializers.IntegerField()
    waiting_count = serializers.IntegerField(help_text="Submitted or under review.")
    awaiting_payment_count = serializers.IntegerField()


class RequestRiderSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    full_name = serializers.CharField()
    phone = serializers.CharField()
    rider_type = serializers.ChoiceField(RiderType.choices, allow_null=True)


class StaffSeatRequestSerializer(SeatRequestSerializer):
    rider = RequestRiderSerializer()


class LineCandidateSerializer(serializers.Serializer[Any]):
    line = LineSummarySerializer()
    seats = SeatSerializer(source="line.seats", many=True)
    start_distance_meters = serializers.IntegerField()
    destination_distance_meters = serializers.IntegerField()
    arrival_difference_minutes = serializers.IntegerField(
        help_text="Negative when the line is earlier."
    )
    return_difference_minutes = serializers.IntegerField(
        help_text="Negative when the line is earlier."
    )
    suggested_pickup_time = TimeOfDayField()


class SeatAssignmentSerializer(serializers.Serializer[None]):
    line_id = WholeNumberField()
    seat_number = WholeNumberField(min_value=1, max_value=MAX_SEAT_COUNT)
    pickup = PointField()
    pickup_time = TimeOfDayField()
    pickup_note = BoundedTextField(MAX_PICKUP_NOTE_LENGTH, allow_blank=True, required=False)
    staff_note = BoundedTextField(MAX_STAFF_NOTE_LENGTH, allow_blank=True, required=False)


class StaffNoteSerializer(serializers.Serializer[None]):
    text = BoundedTextField(MAX_STAFF_NOTE_LENGTH)
