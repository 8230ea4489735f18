"""What the rider's Home shows in each state of a booking."""

from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from maqadi.bookings.models import RequestStatus, SubscriptionStatus
from maqadi.common.clock import get_weekday
from maqadi.home.selectors import FRIDAY, get_previous_friday
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users
from maqadi.trips.services.generation import sync_scheduled_trips
from tests.accounts.factories import DriverUserFactory, RiderFactory, StaffFactory
from tests.bookings.factories import AssignedRequestFactory, SeatRequestFactory, SubscriptionFactory
from tests.support.factories import create_thread, send_message

pytestmark = pytest.mark.django_db


@pytest.fixture
def rider(set_time):
    set_time("2027-01-10T07:00")
    return RiderFactory()


@pytest.fixture
def get_home(create_client, rider):
    client = create_client(rider)
    return lambda: client.get("/home").json()


def test_new_rider_sees_nothing_of_other_riders(get_home):
    SubscriptionFactory()
    SeatRequestFactory()
    sync_scheduled_trips()

    home = get_home()

    assert (home["periods"], home["trips"], home["request"]) == ([], [], None)


def test_held_seat_comes_with_its_deadline(get_home, rider):
    AssignedRequestFactory(rider=rider)

    request = get_home()["request"]

    assert request["status"] == "awaiting_payment"
    assert request["holdExpiresAt"] == "2027-01-13T07:00:00+03:00"


def test_rejection_is_shown_to_a_rider_without_a_seat(get_home, rider):
    SeatRequestFactory(rider=rider, status=RequestStatus.REJECTED)

    assert get_home()["request"]["status"] == "rejected"


def test_rejection_is_hidden_from_a_rider_with_a_seat(get_home, rider):
    SubscriptionFactory(rider=rider)
    SeatRequestFactory(rider=rider, status=RequestStatus.REJECTED)

    assert get_home()["request"] is None


def test_cancelled_request_is_hidden(get_home, rider):
    SeatRequestFactory(rider=rider, status=RequestStatus.CANCELLED)

    assert get_home()["request"] is None


def test_active_rider_has_both_trips_of_today(get_home, rider):
    SubscriptionFactory(rider=rider)
    sync_scheduled_trips()

    assert [trip["direction"] for trip in get_home()["trips"]] == ["to_dest", "home"]


def test_period_that_starts_later_has_no_trip_today(get_home, rider):
    subscription = SubscriptionFactory(rider=rider, start_date=date(2027, 1, 13))
    SubscriptionFactory(line=subscription.line)
    sync_scheduled_trips()

    home = get_home()

    assert [period["startDate"] for period in home["periods"]] == ["2027-01-13"]
    assert home["trips"] == []


def test_renewal_offer_names_the_last_day(get_home, rider):
    SubscriptionFactory(rider=rider, start_date=date(2026, 12, 15))

    assert get_home()["renewal"]["lastDate"] == "2027-01-14"


def test_expired_period_is_offered_for_rating(get_home, rider):
    subscription = SubscriptionFactory(
        rider=rider, start_date=date(2026, 12, 5), status=SubscriptionStatus.EXPIRED
    )

    assert get_home()["ratingOffer"]["subscriptionId"] == subscription.id


def test_ride_days_span_this_week_and_the_next(get_home):
    dates = [day["date"] for day in get_home()["rideDays"]]

    assert (dates[0], dates[-1]) == ("2027-01-08", "2027-01-22")


@given(st.dates(date(2020, 1, 1), date(2040, 1, 1)))
def test_previous_friday_is_within_the_last_seven_days(today):
    friday = get_previous_friday(today)

    assert get_weekday(friday) == FRIDAY
    assert timedelta(days=1) <= today - friday <= timedelta(days=7)


def test_unread_notifications_are_counted(get_home, rider):
    notify_users([rider.id], NotificationType.ANNOUNCEMENT, {"text": "إعلان"})

    assert get_home()["unreadNotificationCount"] == 1


def test_unread_support_replies_are_counted(get_home, rider):
    send_message(create_thread(rider), StaffFactory())

    assert get_home()["unreadReplyCount"] == 1


@pytest.mark.parametrize("user_factory", [StaffFactory, DriverUserFactory])
def test_other_roles_are_refused(create_client, user_factory):
    assert create_client(user_factory()).get("/home").status_code == 403


@pytest.mark.parametrize("other_rider_count", [0, 8])
def test_query_count_is_independent_of_the_line_size(
    get_home, rider, other_rider_count, django_assert_num_queries
):
    subscription = SubscriptionFactory(rider=rider)
    SubscriptionFactory.create_batch(other_rider_count, line=subscription.line)
    sync_scheduled_trips()

    with django_assert_num_queries(14):
        get_home()
