"""Leaving a line: the paid periods end, the seat is freed and the driver's lists follow."""

from django.db import transaction

from maqadi.accounts.models import User
from maqadi.bookings.models import Subscription
from maqadi.bookings.selectors import find_open_request
from maqadi.bookings.services.endings import leave_all_periods, leave_paid_periods
from maqadi.bookings.services.locking import lock_rider_bookings
from maqadi.bookings.services.requests import cancel_request
from maqadi.bookings.services.subscriptions import cancel_pending_subscription
from maqadi.common.clock import get_city_date
from maqadi.trips.services.riders import remove_rider_from_trips


@transaction.atomic
def leave_line(subscription: Subscription) -> Subscription | None:
    """Leave the subscription's line. Returns the period to rate: the one that had started."""
    rider = lock_rider_bookings(subscription.rider_id)
    first_period = leave_paid_periods(subscription)[0]
    remove_rider_from_trips(rider, first_period.line_id)
    return first_period if first_period.start_date <= get_city_date() else None


@transaction.atomic(savepoint=False)
def end_all_bookings(rider: User) -> None:
    """Cancel the rider's open request and pending renewal, and leave every line."""
    lock_rider_bookings(rider.id)
    if open_request := find_open_request(rider):
        cancel_request(open_request)
    cancel_pending_subscription(rider.id)
    for line_id in sorted(leave_all_periods(rider.id)):
        remove_rider_from_trips(rider, line_id)
