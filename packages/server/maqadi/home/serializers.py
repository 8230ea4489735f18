"""The response of the rider's Home screen."""

from rest_framework import serializers

from maqadi.bookings.serializers.requests import SeatRequestSerializer
from maqadi.bookings.serializers.subscriptions import PaidPeriodSerializer, RenewalOfferSerializer
from maqadi.home.selectors import Home
from maqadi.ratings.serializers import RatingOfferSerializer
from maqadi.trips.serializers.rider import RiderTripSerializer
from maqadi.trips.serializers.schedule import RideDaySerializer


class HomeSerializer(serializers.Serializer[Home]):
    today = serializers.DateField()
    periods = PaidPeriodSerializer(many=True, help_text="The current period, then prepaid ones.")
    request = SeatRequestSerializer(
        allow_null=True, help_text="The open request, or a rejection that left no seat."
    )
    renewal = RenewalOfferSerializer(allow_null=True)
    rating_offer = RatingOfferSerializer(source="subscription_to_rate", allow_null=True)
    trips = RiderTripSerializer(many=True, help_text="Today's trips: running first, then by time.")
    ride_days = RideDaySerializer(
        many=True, help_text="15 days, from the Friday before the current week."
    )
    unread_notification_count = serializers.IntegerField()
    unread_reply_count = serializers.IntegerField()
