"""Background and periodic tasks of notifications."""

from datetime import timedelta

from celery import shared_task

from maqadi.common.clock import get_current_time
from maqadi.common.periodic import periodic_task
from maqadi.notifications.models import Notification
from maqadi.notifications.push import send_pending_pushes

NOTIFICATION_RETENTION = timedelta(days=365)
RETRY_INTERVAL_SECONDS = 5


@shared_task
def send_pushes(notification_ids: list[int]) -> None:
    send_pending_pushes(Notification.objects.filter(id__in=notification_ids))


@periodic_task(interval_seconds=RETRY_INTERVAL_SECONDS)
def retry_pushes() -> None:
    """Stop when the next run is due, so that runs do not accumulate during a backlog."""
    deadline = get_current_time() + timedelta(seconds=RETRY_INTERVAL_SECONDS)
    send_pending_pushes(Notification.objects.all(), deadline=deadline)


@periodic_task(interval_seconds=3600)
def purge_notifications() -> None:
    Notification.objects.filter(created_at__lt=get_current_time() - NOTIFICATION_RETENTION).delete()
