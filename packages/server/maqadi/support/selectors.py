"""Read queries for support threads and their badges."""

from django.db.models import Count, Q, QuerySet, Sum

from maqadi.accounts.models import Role, User
from maqadi.common.text import normalize_search_text
from maqadi.support.models import SupportStatus, SupportThread


def filter_visible_threads(user: User) -> QuerySet[SupportThread]:
    """Return every thread for a staff `user`, and the user's own threads otherwise."""
    if user.role == Role.STAFF:
        return SupportThread.objects.all()
    return SupportThread.objects.filter(rider=user)


def filter_inbox_threads(
    *, status: str | None = None, category: str | None = None, search: str = ""
) -> QuerySet[SupportThread]:
    """Return the staff inbox. Open threads come longest-waiting first, others newest first."""
    threads = SupportThread.objects.select_related("rider")
    if status:
        threads = threads.filter(status=status)
    if category:
        threads = threads.filter(category=category)
    if search:
        threads = threads.filter(rider__search_text__contains=normalize_search_text(search))
    return threads.reverse() if status == SupportStatus.OPEN else threads


def count_unread_replies(rider: User) -> int:
    """Return the number of staff messages that `rider` has not read."""
    totals = rider.support_threads.aggregate(total=Sum("rider_unread_count", default=0))
    return int(totals["total"])


def count_threads_by_status() -> dict[str, int]:
    """Return `open_count`, `answered_count` and `closed_count`."""
    return SupportThread.objects.aggregate(
        **{f"{status}_count": Count("id", filter=Q(status=status)) for status in SupportStatus}
    )
