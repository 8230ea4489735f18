"""Renewal on the same seat."""

from datetime import date

import pytest

from maqadi.bookings.errors import RenewalInProgressError, RenewalUnavailableError
from maqadi.bookings.services.checkout import prepare_payment
from tests.bookings.steps import (
    assign_request,
    create_request,
    deliver_result,
    open_session,
    pay_month,
    reload_row,
)
from tests.helpers import list_notification_types


@pytest.fixture
def last_minute_session(subscription, set_time, run_jobs_at):
    """A renewal session that is still open when the expiry job runs."""
    set_time("2027-02-09T23:55")
    payment = open_session(subscription.request)
    run_jobs_at("2027-02-10T00:01")
    return payment


def test_renewal_of_a_short_month_keeps_the_seat(rider, line, set_time, run_jobs_at):
    set_time("2027-01-31T09:00")
    first = pay_month(assign_request(create_request(rider), line))
    set_time("2027-02-25T09:00")
    renewal = pay_month(first.request)

    run_jobs_at("2027-02-28T00:05")

    assert first.end_date == renewal.start_date == date(2027, 2, 28)
    assert renewal.end_date == date(2027, 3, 28)
    assert (reload_row(first).status, reload_row(renewal).status) == ("expired", "active")
    seat = line.seats.get(number=4)
    assert (seat.status, seat.rider) == ("taken", rider)
    assert "subscription_expired" not in list_notification_types(rider)


@pytest.mark.parametrize("now", ["2027-02-02T23:59", "2027-02-10T00:00"])
def test_renewal_is_refused_outside_the_last_seven_days(subscription, set_time, now):
    set_time(now)

    with pytest.raises(RenewalUnavailableError):
        prepare_payment(subscription.request)


def test_renewal_cannot_be_paid_twice(subscription, set_time):
    set_time("2027-02-03")
    pay_month(subscription.request)

    with pytest.raises(RenewalUnavailableError):
        prepare_payment(subscription.request)


def test_renewal_keeps_the_edited_schedule(subscription, rider, set_time, run_jobs_at):
    rider.schedule_days.filter(weekday=2).update(is_enabled=False)
    set_time("2027-02-03")
    pay_month(subscription.request)

    run_jobs_at("2027-02-10")

    assert not rider.schedule_days.get(weekday=2).is_enabled


def test_open_request_excludes_a_renewal(subscription, rider, set_time):
    set_time("2027-02-03")
    create_request(rider)

    with pytest.raises(RenewalUnavailableError):
        prepare_payment(subscription.request)


def test_open_renewal_session_excludes_a_request(subscription, rider, set_time):
    set_time("2027-02-03")
    open_session(subscription.request)

    with pytest.raises(RenewalInProgressError):
        create_request(rider)


def test_request_cancels_a_renewal_that_was_only_viewed(subscription, rider, set_time):
    set_time("2027-02-03")
    renewal = prepare_payment(subscription.request).subscription

    create_request(rider)

    assert (reload_row(renewal).status, reload_row(subscription.seat).status) == (
        "cancelled",
        "taken",
    )


def test_overview_names_the_day_on_which_renewal_opens(subscription, rider_client):
    overview = rider_client.get("/subscriptions/current").json()

    assert (overview["renewal"], overview["renewalOpensDate"]) == (None, "2027-02-03")


def test_overview_offers_the_renewal_with_its_last_day(subscription, rider_client, set_time):
    set_time("2027-02-03")

    assert rider_client.get("/subscriptions/current").json()["renewal"]["lastDate"] == "2027-02-09"


def test_renewal_paid_after_midnight_keeps_the_seat(last_minute_session, rider):
    renewal = deliver_result(last_minute_session).subscription

    assert (renewal.status, renewal.seat.rider) == ("active", rider)


def test_renewal_that_fails_after_midnight_frees_the_seat(last_minute_session):
    renewal = deliver_result(last_minute_session, is_successful=False).subscription

    assert (renewal.status, renewal.seat.status) == ("cancelled", "free")


def test_renewal_that_expires_after_midnight_frees_the_seat(last_minute_session, run_jobs_at):
    run_jobs_at("2027-02-10T00:10")

    renewal = reload_row(last_minute_session).subscription
    assert (renewal.status, renewal.seat.status) == ("cancelled", "free")
