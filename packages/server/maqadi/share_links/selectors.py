"""Queries of valid share links."""

from django.db.models import QuerySet

from maqadi.accounts.models import User
from maqadi.share_links.models import ShareLink
from maqadi.trips.models import OPEN_TRIP_STATUSES


def filter_valid_links() -> QuerySet[ShareLink]:
    return ShareLink.objects.filter(revoked_at=None, trip__status__in=OPEN_TRIP_STATUSES)


def find_link_by_token(token: str) -> ShareLink | None:
    return filter_valid_links().filter(token=token).first()


def find_rider_link(rider: User, trip_id: int) -> ShareLink | None:
    return filter_valid_links().filter(rider=rider, trip_id=trip_id).first()
