"""Periodic tasks of share links."""

from datetime import timedelta

from maqadi.common.clock import get_city_date
from maqadi.common.periodic import periodic_task
from maqadi.share_links.models import ShareLink

LINK_RETENTION = timedelta(days=7)


@periodic_task(interval_seconds=3600)
def purge_share_links() -> None:
    ShareLink.objects.filter(trip__service_date__lt=get_city_date() - LINK_RETENTION).delete()
