"""Collects everything that the rider's Home screen shows."""

from dataclasses import dataclass
from datetime import date, timedelta

from maqadi.accounts.models import User
from maqadi.bookings.models import OPEN_REQUEST_STATUSES, RequestStatus, SeatRequest, Subscription
from maqadi.bookings.periods import is_in_renewal_window
from maqadi.bookings.selectors import (
    RenewalOffer,
    filter_paid_periods,
    filter_requests,
    find_open_request,
    find_renewal_offer,
)
from maqadi.common.clock import get_city_date, get_weekday
from maqadi.notifications.selectors import count_unread_notifications
from maqadi.ratings.selectors import find_subscription_to_rate
from maqadi.support.selectors import count_unread_replies
from maqadi.trips.selectors.rider import RiderTrip, list_rider_trips
from maqadi.trips.selectors.week import RideDay, list_ride_days

# The Friday before this week, whose night shift ends on Saturday; this week; and the next one.
RIDE_DAY_COUNT = 15
FRIDAY = 5
SHOWN_REQUEST_STATUSES = (*OPEN_REQUEST_STATUSES, RequestStatus.REJECTED)


@dataclass(frozen=True)
class Home:
    today: date
    periods: list[Subscription]
    request: SeatRequest | None
    renewal: RenewalOffer | None
    subscription_to_rate: Subscription | None
    trips: list[RiderTrip]
    ride_days: list[RideDay]
    unread_notification_count: int
    unread_reply_count: int


def get_home(rider: User) -> Home:
    today = get_city_date()
    periods = list(filter_paid_periods(rider))
    is_renewal_due = periods and is_in_renewal_window(periods[-1].end_date, today)
    return Home(
        today=today,
        periods=periods,
        request=_find_shown_request(rider, has_paid_period=bool(periods)),
        renewal=find_renewal_offer(rider) if is_renewal_due else None,
        subscription_to_rate=find_subscription_to_rate(rider),
        trips=list_rider_trips(rider),
        ride_days=list_ride_days(rider, get_previous_friday(today), RIDE_DAY_COUNT),
        unread_notification_count=count_unread_notifications(rider),
        unread_reply_count=count_unread_replies(rider),
    )


def _find_shown_request(rider: User, *, has_paid_period: bool) -> SeatRequest | None:
    """Return the latest request if it is open, or rejected while the rider has no seat."""
    if has_paid_period and find_open_request(rider) is None:
        return None
    request = filter_requests().filter(rider=rider).first()
    return request if request and request.status in SHOWN_REQUEST_STATUSES else None


def get_previous_friday(today: date) -> date:
    return today - timedelta(days=(get_weekday(today) - FRIDAY) % 7 or 7)
