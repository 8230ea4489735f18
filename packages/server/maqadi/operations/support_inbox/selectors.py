"""Support threads joined with the line that each rider has paid for."""

from django.db.models import Prefetch, QuerySet

from maqadi.bookings.models import SubscriptionStatus
from maqadi.bookings.selectors import filter_subscriptions
from maqadi.common.clock import get_city_date
from maqadi.support.models import SupportThread


def prefetch_paid_periods(threads: QuerySet[SupportThread]) -> QuerySet[SupportThread]:
    """Set `rider.paid_periods` to the rider's current and prepaid subscriptions, in date order."""
    periods = (
        filter_subscriptions()
        .filter(status=SubscriptionStatus.ACTIVE, end_date__gt=get_city_date())
        .order_by("start_date")
    )
    return threads.prefetch_related(Prefetch("rider__subscriptions", periods, "paid_periods"))
