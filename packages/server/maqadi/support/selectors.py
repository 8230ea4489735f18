"""Read queries for support threads and their badges."""

from django.db.models import Count, Q, QuerySet, Sum

from maqadi.accounts.models import Role, User
from maqadi.support.models import SupportStatus, SupportThread


def filter_visible_threads(user: User) -> QuerySet[SupportThread]:
    """Return every thread for a staff `user`, and the user's own threads otherwise."""
    if user.role == Role.STAFF:
        return SupportThread.objects.all()
    return SupportThread.objects.filter(rider=user)


def count_unread_replies(rider: User) -> int:
    """Return the number of staff messages that `rider` has not read."""
    totals = rider.support_threads.aggregate(total=Sum("rider_unread_count", default=0))
    return int(totals["total"])


def count_threads_by_status() -> dict[str, int]:
    """Return `open_count`, `answered_count` and `closed_count`."""
    return SupportThread.objects.aggregate(
        **{f"{status}_count": Count("id", filter=Q(status=status)) for status in SupportStatus}
    )
