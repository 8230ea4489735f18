"""Staff's lists and averages of ratings."""

import pytest

from tests.lines.factories import DriverFactory
from tests.ratings.factories import (
    create_ended_subscription,
    create_rating,
)

pytestmark = pytest.mark.django_db


def test_averages_cover_the_requested_line(staff_client):
    subscription = create_ended_subscription()
    create_rating(subscription, punctuality=5, conduct=5, cleanliness=2)
    create_rating(
        create_ended_subscription(line=subscription.line), punctuality=4, conduct=1, cleanliness=1
    )
    create_rating()

    averages = staff_client.get("/staff/ratings/averages", {"lineId": subscription.line_id}).json()

    assert averages == {
        "ratingCount": 2,
        "overallAverage": 3,
        "punctualityAverage": 4.5,
        "conductAverage": 3,
        "cleanlinessAverage": 1.5,
    }


def test_averages_are_zero_without_a_rating(staff_client):
    assert set(staff_client.get("/staff/ratings/averages").json().values()) == {0}


def test_line_average_weights_its_drivers_by_their_ratings(staff_client):
    line = create_rating(conduct=5).line
    line.driver = DriverFactory()
    line.save()
    for _ in range(3):
        create_rating(create_ended_subscription(line=line), conduct=1)

    (row,) = staff_client.get("/staff/ratings/groups", {"group": "line"}).json()["results"]

    assert (row["ratingCount"], row["conductAverage"]) == (4, 2)


def test_rating_stays_with_the_driver_who_was_rated(staff_client):
    rating = create_rating()
    rating.line.driver = DriverFactory()
    rating.line.save()
    create_rating()

    rows = staff_client.get("/staff/ratings", {"driverId": rating.driver_id}).json()["results"]

    assert [row["id"] for row in rows] == [rating.id]


@pytest.mark.parametrize("group", ["line", "driver"])
def test_groups_come_lowest_average_first(staff_client, group):
    higher_rating, lower_rating = create_rating(conduct=5), create_rating(conduct=1)

    rows = staff_client.get("/staff/ratings/groups", {"group": group}).json()["results"]

    expected_ids = [getattr(rating, f"{group}_id") for rating in (lower_rating, higher_rating)]
    assert [row["id"] for row in rows] == expected_ids


@pytest.mark.parametrize("path", ["/staff/ratings", "/staff/ratings/groups?group=line"])
def test_staff_list_uses_two_queries(staff_client, django_assert_num_queries, path):
    for _ in range(3):
        create_rating()

    with django_assert_num_queries(2):
        assert len(staff_client.get(path).json()["results"]) == 3
