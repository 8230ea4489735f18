"""Input and output shapes of the staff support inbox."""

from typing import Any

from rest_framework import serializers

from maqadi.accounts.models import User
from maqadi.accounts.search import SearchQuerySerializer
from maqadi.bookings.models import Subscription
from maqadi.support.models import SupportCategory, SupportStatus
from maqadi.support.serializers import SupportThreadSerializer


class InboxQuerySerializer(SearchQuerySerializer):
    status = serializers.ChoiceField(SupportStatus.choices, required=False)
    category = serializers.ChoiceField(SupportCategory.choices, required=False)
    rider_id = serializers.UUIDField(required=False)


class SupportRiderPeriodSerializer(serializers.Serializer[Subscription]):
    line_name = serializers.CharField()
    seat_number = serializers.IntegerField()
    driver_name = serializers.CharField()


class SupportRiderSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    full_name = serializers.CharField()
    phone = serializers.CharField()
    paid_periods = SupportRiderPeriodSerializer(many=True, help_text="The current one is first.")


class StaffSupportThreadSerializer(SupportThreadSerializer):
    unread_count = serializers.IntegerField(source="staff_unread_count")
    rider = SupportRiderSerializer()


class SupportCountsSerializer(serializers.Serializer[Any]):
    open_count = serializers.IntegerField()
    answered_count = serializers.IntegerField()
    closed_count = serializers.IntegerField()
