"""Rating a month, and the offer to do so."""

from datetime import date
from io import BytesIO

import pytest
from PIL import Image

from maqadi.common.clock import get_current_time
from maqadi.ratings.models import Rating
from maqadi.ratings.selectors import find_subscription_to_rate
from tests.accounts.factories import RiderFactory, StaffFactory
from tests.bookings.factories import SubscriptionFactory
from tests.helpers import run_concurrently
from tests.ratings.factories import (
    STARS,
    build_image_file,
    create_ended_subscription,
    create_rating,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def subscription():
    return create_ended_subscription()


@pytest.fixture
def post_rating(create_client):
    def post_multipart(subscription, **fields):
        path = f"/subscriptions/{subscription.id}/rating"
        return create_client(subscription.rider).post(path, STARS | fields, format="multipart")

    return post_multipart


def test_rating_stores_stars_comment_and_photo(post_rating, subscription):
    rating = post_rating(subscription, comment="سائق ملتزم", photo=build_image_file()).json()

    assert rating.items() >= (STARS | {"comment": "سائق ملتزم", "hasPhoto": True}).items()


@pytest.mark.parametrize("star_count", [0, 6])
def test_star_count_outside_1_to_5_is_refused(post_rating, subscription, star_count):
    assert post_rating(subscription, conduct=star_count).json()["field"] == "conduct"


def test_refused_photo_stores_no_rating(post_rating, subscription):
    error = post_rating(subscription, photo=build_image_file(image_format="BMP")).json()

    assert (error["code"], error["field"]) == ("photo_invalid", "photo")
    assert not Rating.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_concurrent_ratings_store_one_row_and_one_photo(post_rating, subscription, tmp_path):
    def post_with_photo():
        return post_rating(subscription, photo=build_image_file()).status_code

    assert sorted(run_concurrently(post_with_photo, post_with_photo)) == [201, 409]
    assert len(list(tmp_path.glob("ratings/photos/*"))) == 1


def test_running_subscription_cannot_be_rated(post_rating):
    assert post_rating(SubscriptionFactory()).json()["code"] == "rating_not_allowed"


@pytest.mark.parametrize(
    ("method", "suffix"), [("get", "rating"), ("post", "rating"), ("post", "rating/skip")]
)
def test_subscription_of_another_rider_is_not_found(create_client, subscription, method, suffix):
    client = create_client(RiderFactory())

    assert getattr(client, method)(f"/subscriptions/{subscription.id}/{suffix}").status_code == 404


def test_ended_subscription_is_offered_before_the_expiry_job_runs():
    subscription = create_ended_subscription(days_ago=0, status="active")

    assert find_subscription_to_rate(subscription.rider) == subscription


@pytest.mark.parametrize(("start_day", "is_offered"), [(10, True), (11, False)])
def test_left_subscription_is_offered_only_if_it_had_started(set_time, start_day, is_offered):
    set_time("2027-01-10T00:30")
    subscription = SubscriptionFactory(
        status="left", start_date=date(2027, 1, start_day), left_at=get_current_time()
    )
    set_time("2027-01-20T09:00")

    assert (find_subscription_to_rate(subscription.rider) is not None) == is_offered


def test_rated_subscription_is_not_offered(subscription):
    create_rating(subscription)

    assert find_subscription_to_rate(subscription.rider) is None


def test_skip_ends_the_offer_without_offering_an_older_month(create_client, subscription):
    create_ended_subscription(days_ago=40, rider=subscription.rider)

    create_client(subscription.rider).post(f"/subscriptions/{subscription.id}/rating/skip")

    assert find_subscription_to_rate(subscription.rider) is None


def test_photo_is_served_to_its_owner_and_staff_only(create_client, subscription):
    rating = create_rating(subscription, photo=build_image_file())
    users = [subscription.rider, StaffFactory(), RiderFactory(), rating.driver.user, None]

    responses = [create_client(user).get(f"/ratings/{rating.id}/photo") for user in users]

    assert [response.status_code for response in responses] == [200, 200, 404, 403, 401]


def test_thumbnail_is_at_most_320_pixels(staff_client):
    rating = create_rating(photo=build_image_file((1600, 1200)))

    response = staff_client.get(f"/ratings/{rating.id}/photo", {"isThumbnail": True})

    assert Image.open(BytesIO(response.content)).size == (320, 240)
