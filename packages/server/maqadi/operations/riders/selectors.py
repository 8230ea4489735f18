"""The staff's directory of riders."""

from django.db.models import F, Prefetch, QuerySet

from maqadi.accounts.models import Role, User
from maqadi.accounts.search import build_user_filter
from maqadi.lines.models import Seat


def filter_riders(search: str = "") -> QuerySet[User]:
    """Return riders by name, with their seats. Deleted and nameless accounts are left out."""
    seats = Seat.objects.annotate(line_name=F("line__name")).order_by("-status", "id")
    return (
        User.objects.filter(build_user_filter(search), role=Role.RIDER)
        .exclude(full_name="")
        .prefetch_related(Prefetch("seats", seats, "sorted_seats"))
        .order_by("search_text", "id")
    )
