"""Creation and revocation of share links."""

from django.db import transaction
from django.db.models import QuerySet

from maqadi.accounts.models import User
from maqadi.common.clock import get_current_time
from maqadi.realtime.services import close_group
from maqadi.share_links.models import ShareLink
from maqadi.trips.selectors.rider import get_rider_trip
from maqadi.trips.services.lifecycle import require_open_trip


def create_share_link(rider: User, trip_id: int) -> ShareLink:
    """Return the rider's link to the trip, which is new only if they have no valid one."""
    trip = get_rider_trip(rider, trip_id).trip
    require_open_trip(trip)
    link, _ = ShareLink.objects.get_or_create(trip=trip, rider=rider, revoked_at=None)
    return link


@transaction.atomic
def revoke_share_links(links: QuerySet[ShareLink]) -> None:
    """Revoke `links` and close the pages that are open on them."""
    for link in links.filter(revoked_at=None):
        link.revoked_at = get_current_time()
        link.save(update_fields=["revoked_at"])
        close_group(link.socket_group)
