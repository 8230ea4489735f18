"""Reminders to renew."""

from maqadi.notifications.models import Notification
from tests.bookings.steps import (
    pay_month,
)


def list_reminder_day_counts():
    reminders = Notification.objects.filter(type="renewal_reminder").order_by("id")
    return [reminder.payload["day_count"] for reminder in reminders]


def test_reminders_come_7_3_and_1_days_before_the_end(subscription, run_jobs_at):
    run_jobs_at(*(f"2027-02-{day:02}T{hour}:00" for day in range(1, 11) for hour in (10, 20)))

    assert list_reminder_day_counts() == [7, 3, 1]


def test_no_reminder_is_sent_at_night(subscription, run_jobs_at):
    run_jobs_at("2027-02-03T00:05")

    assert list_reminder_day_counts() == []


def test_no_reminder_follows_a_renewal(subscription, set_time, run_jobs_at):
    set_time("2027-02-03")
    pay_month(subscription.request)

    run_jobs_at("2027-02-07T10:00")

    assert list_reminder_day_counts() == []
