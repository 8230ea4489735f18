"""Staff's Today list, map and trip detail, and their input."""

from typing import Any

from rest_framework import serializers

from maqadi.accounts.search import SearchQuerySerializer
from maqadi.common.fields import BoundedTextField, PointField, WholeNumberField
from maqadi.lines.models import MAX_REASON_LENGTH
from maqadi.trips.selectors.exceptions import TripException
from maqadi.trips.selectors.today import TripFilter
from maqadi.trips.serializers.base import TripSummarySerializer
from maqadi.trips.serializers.driver import DriverTripSerializer


class TripFilterQuerySerializer(SearchQuerySerializer):
    filter = serializers.ChoiceField(TripFilter.choices, default=TripFilter.ALL)
    line_id = WholeNumberField(min_value=1, required=False)
    includes_tomorrow = serializers.BooleanField(default=False)


class StaffTripRowSerializer(TripSummarySerializer):
    driver_name = serializers.CharField(allow_null=True)
    rider_count = serializers.IntegerField()
    boarded_count = serializers.IntegerField()
    exception = serializers.ChoiceField(TripException.choices, allow_null=True)
    delay_minutes = serializers.IntegerField()
    position = PointField(allow_null=True)
    position_updated_at = serializers.DateTimeField(allow_null=True)


class TripCountsSerializer(serializers.Serializer[Any]):
    all = serializers.IntegerField()
    attention = serializers.IntegerField()
    running = serializers.IntegerField()
    scheduled = serializers.IntegerField()
    ended = serializers.IntegerField()


class StaffTripSerializer(DriverTripSerializer):
    exception = serializers.ChoiceField(TripException.choices, allow_null=True)
    can_reopen = serializers.BooleanField()
    other_trip_id = serializers.IntegerField(
        allow_null=True, help_text="The line's other trip of that service date, if unstarted."
    )
    is_substituted = serializers.BooleanField()


class TripCancellationSerializer(serializers.Serializer[None]):
    note = BoundedTextField(MAX_REASON_LENGTH)


class TripSubstitutionSerializer(serializers.Serializer[None]):
    driver_id = WholeNumberField()
    vehicle_id = WholeNumberField()
    includes_other_trip = serializers.BooleanField(default=False)
