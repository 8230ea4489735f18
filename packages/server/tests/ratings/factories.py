"""Ended subscriptions, their ratings and image files."""

from datetime import timedelta
from io import BytesIO

from PIL import Image

from maqadi.common.clock import get_city_date
from maqadi.ratings.services import rate_subscription
from tests.bookings.factories import SubscriptionFactory

STARS = {"punctuality": 5, "conduct": 4, "cleanliness": 3}


def create_ended_subscription(*, days_ago=1, **overrides):
    end_date = get_city_date() - timedelta(days=days_ago)
    values = {
        "status": "expired",
        "start_date": end_date - timedelta(days=30),
        "end_date": end_date,
    }
    return SubscriptionFactory(**values | overrides)


def create_rating(subscription=None, **overrides):
    return rate_subscription(subscription or create_ended_subscription(), **STARS | overrides)


def build_image_file(size=(64, 48), image_format="JPEG", mode="RGB", **save_options):
    image_file = BytesIO()
    Image.new(mode, size).save(image_file, image_format, **save_options)
    image_file.seek(0)
    image_file.name = "photo.jpg"
    return image_file
