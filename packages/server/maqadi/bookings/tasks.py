"""Periodic tasks that act on the deadlines of sessions, holds and paid periods."""

from maqadi.bookings.services import endings, holds, reminders, results
from maqadi.common.periodic import periodic_task


@periodic_task(interval_seconds=60)
def enforce_payment_deadlines() -> None:
    results.expire_gateway_sessions()
    holds.release_expired_holds()
    holds.send_hold_reminders()


# An interval, not a nightly crontab: a run that was missed at midnight follows within minutes.
@periodic_task(interval_seconds=600)
def expire_subscriptions() -> None:
    endings.expire_subscriptions()


@periodic_task(interval_seconds=600)
def send_renewal_reminders() -> None:
    reminders.send_renewal_reminders()
