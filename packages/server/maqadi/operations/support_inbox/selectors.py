"""Support threads joined with the line that each rider has paid for."""

from uuid import UUID

from django.db.models import F, Prefetch, QuerySet

from maqadi.accounts.search import build_user_filter
from maqadi.bookings.selectors import filter_unended_periods
from maqadi.support.models import SupportStatus, SupportThread


def filter_inbox_threads(
    *,
    status: str | None = None,
    category: str | None = None,
    rider_id: UUID | None = None,
    search: str = "",
) -> QuerySet[SupportThread]:
    """Return open threads longest-waiting first, and any other selection newest first.

    `rider.paid_periods` holds the rider's current and prepaid subscriptions, in date order.
    """
    periods = filter_unended_periods().annotate(
        line_name=F("line__name"),
        seat_number=F("seat__number"),
        driver_name=F("line__driver__display_name"),
    )
    threads: QuerySet[SupportThread] = (
        SupportThread.objects.filter(build_user_filter(search, "rider__"))
        .select_related("rider")
        .prefetch_related(Prefetch("rider__subscriptions", periods, "paid_periods"))
    )
    if status:
        threads = threads.filter(status=status)
    if category:
        threads = threads.filter(category=category)
    if rider_id:
        threads = threads.filter(rider_id=rider_id)
    return threads.reverse() if status == SupportStatus.OPEN else threads
