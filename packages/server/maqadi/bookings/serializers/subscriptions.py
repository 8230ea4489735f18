"""Output shapes of subscriptions."""

from rest_framework import serializers

from maqadi.bookings.models import Subscription, SubscriptionStatus
from maqadi.bookings.selectors import RenewalOffer, SubscriptionOverview
from maqadi.bookings.serializers.requests import AssignedPickupSerializer
from maqadi.lines.serializers import DriverSerializer, LineSummarySerializer, VehicleSerializer


class SubscriptionSerializer(serializers.Serializer[Subscription]):
    id = serializers.IntegerField()
    request_id = serializers.IntegerField()
    status = serializers.ChoiceField(SubscriptionStatus.choices)
    is_renewal = serializers.BooleanField()
    start_date = serializers.DateField()
    end_date = serializers.DateField(help_text="The first day that is not covered.")
    line = LineSummarySerializer()
    seat_number = serializers.IntegerField(source="seat.number")
    driver = DriverSerializer(source="line.driver")
    vehicle = VehicleSerializer(source="line.vehicle")


class PaidPeriodSerializer(SubscriptionSerializer):
    pickup = AssignedPickupSerializer(source="request")


class RenewalOfferSerializer(serializers.Serializer[RenewalOffer]):
    request_id = serializers.IntegerField()
    subscription_id = serializers.IntegerField()
    start_date = serializers.DateField()
    last_date = serializers.DateField(help_text="The last day on which it can be paid.")


class SubscriptionOverviewSerializer(serializers.Serializer[SubscriptionOverview]):
    today = serializers.DateField()
    periods = PaidPeriodSerializer(many=True, help_text="The current period, then prepaid ones.")
    renewal = RenewalOfferSerializer(allow_null=True)
    renewal_opens_date = serializers.DateField(allow_null=True)
