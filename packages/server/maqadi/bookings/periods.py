"""Pure time rules of a booking: the hold, the start days, the end date and the renewal."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

HOLD_DURATION = timedelta(hours=72)
MAX_START_DELAY = timedelta(days=14)
RENEWAL_WINDOW = timedelta(days=7)
NEW_REQUEST_WINDOW = timedelta(days=14)
RENEWAL_REMINDER_DAY_COUNTS = (7, 3, 1)


def compute_end_date(start_date: date) -> date:
    """Return the same day of the next month, or that month's last day if it is shorter."""
    return start_date + relativedelta(months=1)


def compute_last_covered_date(end_date: date) -> date:
    """Return the last day of the period, which is also the last day to renew it."""
    return end_date - timedelta(days=1)


def is_in_renewal_window(end_date: date, today: date) -> bool:
    return end_date - RENEWAL_WINDOW <= today < end_date


def find_due_reminder(end_date: date, today: date) -> int | None:
    """Return the latest of RENEWAL_REMINDER_DAY_COUNTS that `today` has reached, if any."""
    if today >= end_date:
        return None
    remaining_day_count = (end_date - today).days
    return min(
        (count for count in RENEWAL_REMINDER_DAY_COUNTS if remaining_day_count <= count),
        default=None,
    )
