"""Input and output shapes of ratings."""

from typing import Any

from rest_framework import serializers

from maqadi.bookings.models import Subscription
from maqadi.common.fields import BoundedTextField, WholeNumberField
from maqadi.ratings.models import MAX_COMMENT_LENGTH, MAX_STAR_COUNT, MIN_STAR_COUNT, Rating
from maqadi.ratings.selectors import RatingGrouping


class NewRatingSerializer(serializers.Serializer[Any]):
    punctuality = WholeNumberField(min_value=MIN_STAR_COUNT, max_value=MAX_STAR_COUNT)
    conduct = WholeNumberField(min_value=MIN_STAR_COUNT, max_value=MAX_STAR_COUNT)
    cleanliness = WholeNumberField(min_value=MIN_STAR_COUNT, max_value=MAX_STAR_COUNT)
    comment = BoundedTextField(MAX_COMMENT_LENGTH, required=False, allow_blank=True)
    photo = serializers.FileField(
        required=False, allow_empty_file=True, help_text="JPEG, PNG or WebP of at most 5 MB."
    )


class RatingQuerySerializer(serializers.Serializer[Any]):
    line_id = WholeNumberField(required=False)
    driver_id = WholeNumberField(required=False)


class RatingGroupQuerySerializer(serializers.Serializer[Any]):
    group = serializers.ChoiceField(RatingGrouping.choices)


class RatingPhotoQuerySerializer(serializers.Serializer[Any]):
    is_thumbnail = serializers.BooleanField(default=False)


class RatingOfferSerializer(serializers.Serializer[Subscription]):
    subscription_id = serializers.IntegerField(source="id")
    line_name = serializers.CharField(source="line.name")
    driver_name = serializers.CharField(source="line.driver.display_name")
    start_date = serializers.DateField()
    end_date = serializers.DateField()


class RatableSubscriptionSerializer(RatingOfferSerializer):
    is_rated = serializers.SerializerMethodField()

    def get_is_rated(self, subscription: Subscription) -> bool:
        return hasattr(subscription, "rating")


class RatingSerializer(serializers.Serializer[Rating]):
    id = serializers.IntegerField()
    punctuality = serializers.IntegerField()
    conduct = serializers.IntegerField()
    cleanliness = serializers.IntegerField()
    comment = serializers.CharField()
    has_photo = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class StaffRatingSerializer(RatingSerializer):
    rider_id = serializers.UUIDField(source="subscription.rider_id")
    rider_name = serializers.CharField(
        source="subscription.rider.full_name", help_text="Empty once the account is deleted."
    )
    line_name = serializers.CharField(source="line.name")
    driver_name = serializers.CharField(source="driver.display_name")


class RatingAveragesSerializer(serializers.Serializer[Any]):
    rating_count = serializers.IntegerField(source="total_rating_count")
    overall_average = serializers.FloatField(help_text="Averages are 0 without a rating.")
    punctuality_average = serializers.FloatField()
    conduct_average = serializers.FloatField()
    cleanliness_average = serializers.FloatField()


class RatingGroupSerializer(RatingAveragesSerializer):
    id = serializers.IntegerField(source="group_id")
    name = serializers.CharField()
