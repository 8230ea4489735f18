"""The reminder and the expiry of a seat hold."""

import pytest

from maqadi.bookings.errors import HoldExpiredError
from tests.bookings.steps import assign_request, open_session, pay_month, reload_row
from tests.helpers import list_notification_types


def test_no_reminder_before_the_last_24_hours(held_request, rider, run_jobs_at):
    run_jobs_at("2027-01-12T08:59")

    assert list_notification_types(rider) == ["seat_assigned"]


def test_reminder_is_sent_once(held_request, rider, run_jobs_at):
    run_jobs_at("2027-01-12T09:00")
    run_jobs_at("2027-01-12T09:01")

    assert list_notification_types(rider) == ["seat_assigned", "hold_expiring"]


def test_hold_lasts_until_its_deadline(held_request, run_jobs_at):
    run_jobs_at("2027-01-13T08:59")

    assert reload_row(held_request.seat).status == "held"


def test_abandoned_session_does_not_keep_the_seat(held_request, rider, set_time, run_jobs_at):
    set_time("2027-01-10T09:05")
    payment = open_session(held_request)

    run_jobs_at("2027-01-13T09:01")
    run_jobs_at("2027-01-13T09:02")

    assert reload_row(payment).status == "expired"
    assert reload_row(payment.subscription).status == "cancelled"
    assert reload_row(held_request.seat).status == "free"
    assert reload_row(held_request).status == "under_review"
    assert list_notification_types(rider) == ["seat_assigned", "hold_expired"]


def test_open_session_defers_the_release_until_it_expires(held_request, set_time, run_jobs_at):
    set_time("2027-01-13T08:55")
    open_session(held_request)

    run_jobs_at("2027-01-13T09:09")
    assert reload_row(held_request.seat).status == "held"

    run_jobs_at("2027-01-13T09:10")
    assert reload_row(held_request.seat).status == "free"


def test_open_session_can_be_reopened_after_the_deadline(held_request, set_time):
    set_time("2027-01-13T08:55")
    payment = open_session(held_request)
    set_time("2027-01-13T09:05")

    assert open_session(held_request) == payment


def test_no_session_starts_after_the_deadline(held_request, set_time):
    set_time("2027-01-13T09:00")

    with pytest.raises(HoldExpiredError):
        open_session(held_request)


def test_released_request_can_be_assigned_and_paid(held_request, line, run_jobs_at):
    open_session(held_request)
    run_jobs_at("2027-01-13T09:00")

    subscription = pay_month(assign_request(held_request, line, seat_number=7))

    assert (subscription.status, subscription.seat.number) == ("active", 7)
