"""The end of a paid period: the expiry job, riding dates and a following line."""

from datetime import date

import pytest

from maqadi.bookings.selectors import filter_riding_subscriptions
from maqadi.bookings.services.checkout import prepare_payment
from tests.bookings.factories import SubscriptionFactory
from tests.bookings.steps import (
    assign_request,
    create_request,
    pay_month,
    reload_row,
)
from tests.helpers import list_notification_types
from tests.lines.factories import LineFactory


def test_expiry_job_is_safe_to_run_late_and_twice(subscription, rider, run_jobs_at):
    run_jobs_at("2027-02-15", "2027-02-15")

    assert (reload_row(subscription).status, reload_row(subscription.seat).status) == (
        "expired",
        "free",
    )
    assert list_notification_types(rider).count("subscription_expired") == 1


def test_following_line_starts_when_the_paid_period_ends(subscription, rider, set_time):
    set_time("2027-02-01")

    terms = prepare_payment(assign_request(create_request(rider), LineFactory()))

    assert terms.earliest_start_date == subscription.end_date


def test_following_line_replaces_the_schedule_only_at_expiry(
    subscription, rider, set_time, run_jobs_at
):
    set_time("2027-02-01")
    pay_month(assign_request(create_request(rider), LineFactory(operating_days=[6])))
    assert not rider.schedule_days.get(weekday=6).is_enabled

    run_jobs_at("2027-02-10")

    assert rider.schedule_days.get(weekday=6).is_enabled


@pytest.mark.parametrize(
    ("status", "day", "expected"),
    [
        ("active", 9, False),
        ("active", 10, True),
        ("active", 20, False),
        ("expired", 19, True),
        ("left", 15, False),
        ("pending_activation", 15, False),
    ],
)
def test_riding_depends_on_dates_not_on_the_job(db, status, day, expected):
    SubscriptionFactory(status=status, start_date=date(2027, 1, 10), end_date=date(2027, 1, 20))

    assert filter_riding_subscriptions(date(2027, 1, day)).exists() is expected
