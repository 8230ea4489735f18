"""Output shapes of riders for staff."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from maqadi.accounts.models import User
from maqadi.bookings.selectors import filter_paid_periods
from maqadi.bookings.serializers.review import RequestRiderSerializer
from maqadi.bookings.serializers.subscriptions import PaidPeriodSerializer
from maqadi.common.serialization import serialize_list
from maqadi.lines.serializers import SeatSerializer


class RiderSeatSerializer(SeatSerializer):
    line_name = serializers.CharField()


class RiderSummarySerializer(RequestRiderSerializer):
    seats = RiderSeatSerializer(
        source="sorted_seats", many=True, help_text="Taken seats, then held ones."
    )


class RiderDetailSerializer(RequestRiderSerializer):
    periods = serializers.SerializerMethodField(help_text="The current period, then prepaid ones.")

    @extend_schema_field(PaidPeriodSerializer(many=True))
    def get_periods(self, rider: User) -> Any:
        return serialize_list(PaidPeriodSerializer, filter_paid_periods(rider))
