"""Closure dates."""

import pytest

from maqadi.notifications.models import Notification
from maqadi.trips.models import Trip
from tests.bookings.factories import SubscriptionFactory
from tests.helpers import list_notification_types
from tests.lines.factories import ClosureFactory, LineFactory
from tests.operations.helpers import get_error, list_values

pytestmark = pytest.mark.usefixtures("staff")


def close_dates(client, first_date="2027-01-11", last_date=None, line_id=None):
    body = {"lineId": line_id, "firstDate": first_date, "lastDate": last_date or first_date}
    return client.post("/staff/closures", body | {"reason": "عطلة رسمية"})


def get_trip_statuses(service_date):
    return set(Trip.objects.filter(service_date=service_date).values_list("status", flat=True))


def test_closure_cancels_only_that_date(staff_client):
    close_dates(staff_client, line_id=LineFactory().id)

    assert get_trip_statuses("2027-01-11") == {"cancelled"}
    assert get_trip_statuses("2027-01-12") == {"scheduled"}


def test_closure_beyond_the_generated_trips_touches_none(staff_client):
    close_dates(staff_client, "2027-02-01", line_id=LineFactory().id)

    assert not Trip.objects.exists()


def test_line_closure_tells_only_its_riders(staff_client):
    subscription, other_subscription = SubscriptionFactory.create_batch(2)

    close_dates(staff_client, line_id=subscription.line_id)

    assert list_notification_types(subscription.rider) == ["line_closure"]
    assert list_notification_types(other_subscription.rider) == []


def test_range_sends_one_notification(staff_client):
    SubscriptionFactory()

    close_dates(staff_client, "2027-01-11", "2027-01-13")

    expected_payload = {"date": "2027-01-11", "day_count": 3, "text": "عطلة رسمية"}
    assert Notification.objects.get().payload == expected_payload


@pytest.mark.parametrize("date", ["2027-01-15", "2027-03-01"], ids=["friday", "after_the_period"])
def test_rider_who_would_not_ride_is_not_told(staff_client, date):
    subscription = SubscriptionFactory()

    close_dates(staff_client, date)

    assert list_notification_types(subscription.rider) == []


@pytest.mark.parametrize(
    ("first_date", "last_date", "expected_field"),
    [
        ("2027-01-09", "2027-01-11", "firstDate"),
        ("9999-12-31", "9999-12-31", "firstDate"),
        ("2027-01-12", "2027-01-11", "lastDate"),
        ("2027-01-11", "2027-02-11", "lastDate"),
    ],
)
def test_invalid_range_is_refused(staff_client, first_date, last_date, expected_field):
    response = close_dates(staff_client, first_date, last_date)

    assert get_error(response) == ("closure_date_invalid", expected_field)


def test_repeated_closure_is_refused(staff_client):
    close_dates(staff_client)

    assert get_error(close_dates(staff_client))[0] == "closure_exists"


@pytest.mark.django_db(transaction=True)
def test_closure_of_all_lines_cancels_their_trips(staff_client):
    LineFactory.create_batch(2)

    close_dates(staff_client)

    assert get_trip_statuses("2027-01-11") == {"cancelled"}


@pytest.mark.django_db(transaction=True)
def test_removal_restores_the_trips(staff_client):
    LineFactory()
    (closure,) = close_dates(staff_client).json()

    staff_client.delete(f"/staff/closures/{closure['id']}")

    assert get_trip_statuses("2027-01-11") == {"scheduled"}


def test_removal_tells_the_riders(staff_client):
    subscription = SubscriptionFactory()
    (closure,) = close_dates(staff_client).json()

    staff_client.delete(f"/staff/closures/{closure['id']}")

    assert list_notification_types(subscription.rider) == ["line_closure", "line_reopened"]


def test_removal_notifies_nobody_while_another_closure_applies(staff_client):
    subscription = SubscriptionFactory()
    ClosureFactory()

    staff_client.delete(f"/staff/closures/{ClosureFactory(line=subscription.line).id}")

    assert list_notification_types(subscription.rider) == []


def test_line_lists_its_own_and_the_general_coming_closures(staff_client):
    line = LineFactory()
    expected_closures = [ClosureFactory(line=line), ClosureFactory()]
    ClosureFactory(line=LineFactory())
    ClosureFactory(date="2027-01-09")

    response = staff_client.get("/staff/closures", {"lineId": line.id})

    assert list_values(response, "id") == [closure.id for closure in expected_closures]
