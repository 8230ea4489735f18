"""Leaving a line, and ending every booking of an account."""

from datetime import date

import pytest

from maqadi.lines.models import Seat
from maqadi.operations.leaving.services import end_all_bookings
from tests.bookings.factories import SubscriptionFactory
from tests.bookings.steps import (
    assign_request,
    create_request,
    deliver_result,
    open_session,
    pay_month,
    reload_row,
)
from tests.lines.factories import LineFactory


@pytest.fixture
def post_leave(rider_client):
    return lambda subscription: rider_client.post(f"/subscriptions/{subscription.id}/leave").json()


def test_leaving_frees_the_seat_and_refunds_nothing(subscription, post_leave):
    post_leave(subscription)

    assert (reload_row(subscription).status, reload_row(subscription.seat).status) == (
        "left",
        "free",
    )
    assert list(subscription.payments.values_list("status", "refund_reason")) == [("succeeded", "")]


def test_started_period_is_offered_for_rating(subscription, post_leave):
    assert post_leave(subscription) == {"ratableSubscriptionId": subscription.id}


def test_unstarted_period_is_not_offered_for_rating(held_request, post_leave):
    assert post_leave(pay_month(held_request, date(2027, 1, 20))) == {"ratableSubscriptionId": None}


def test_prepaid_renewal_is_lost_too(subscription, post_leave, set_time):
    set_time("2027-02-05")
    renewal = pay_month(subscription.request)

    post_leave(subscription)

    assert (reload_row(renewal).status, reload_row(renewal.seat).status) == ("left", "free")


def test_renewal_paid_after_leaving_is_flagged(subscription, post_leave, set_time):
    set_time("2027-02-05")
    payment = open_session(subscription.request)
    post_leave(subscription)

    assert deliver_result(payment).refund_reason == "seat_released"
    assert reload_row(subscription.seat).status == "free"


def test_period_on_a_following_line_is_kept(subscription, rider, post_leave, set_time):
    set_time("2027-02-01")
    following = pay_month(assign_request(create_request(rider), LineFactory()))

    post_leave(subscription)

    assert (reload_row(following).status, reload_row(following.seat).rider) == ("active", rider)


def test_leaving_twice_is_refused(subscription, post_leave):
    post_leave(subscription)

    assert post_leave(subscription)["code"] == "subscription_not_active"


def test_another_riders_subscription_cannot_be_left(post_leave):
    assert post_leave(SubscriptionFactory())["code"] == "not_found"


def test_ending_all_bookings_frees_taken_and_held_seats(subscription, rider, set_time):
    set_time("2027-02-01")
    request = assign_request(create_request(rider), LineFactory())

    end_all_bookings(rider)

    assert not Seat.objects.filter(rider=rider).exists()
    assert (reload_row(subscription).status, reload_row(request).status) == ("left", "cancelled")
