"""Push delivery with retries, through the PushSender interface."""

import logging
from datetime import timedelta
from typing import Any, Protocol
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils.module_loading import import_string
from djangorestframework_camel_case.util import camelize

from maqadi.common.clock import get_current_time
from maqadi.notifications.models import Notification, NotificationType
from maqadi.notifications.serializers import NotificationSerializer

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=15)
DEFAULT_PUSH_LIFETIME = timedelta(hours=24)
PUSH_LIFETIMES: dict[str, timedelta] = {
    NotificationType.DRIVER_NEAR: timedelta(minutes=3),
    NotificationType.DRIVER_ARRIVED: timedelta(minutes=3),
    NotificationType.TRIP_STARTED: timedelta(minutes=30),
}


class PushSender(Protocol):
    def send(self, user_id: UUID, notification_type: str, payload: dict[str, Any]) -> None:
        """Deliver `payload`, the API's Notification, to the user's `push_token`, or raise."""


def send_pending_pushes(notifications: QuerySet[Notification]) -> None:
    """Attempt each push of `notifications` that is due. Safe to run concurrently."""
    sender: PushSender = import_string(settings.PUSH_SENDER)()
    while notification := _claim_next_push(notifications):
        lifetime = PUSH_LIFETIMES.get(notification.type, DEFAULT_PUSH_LIFETIME)
        is_expired = get_current_time() - notification.created_at > lifetime
        if is_expired or _attempt_push(sender, notification):
            Notification.objects.filter(id=notification.id).update(next_push_at=None)


@transaction.atomic
def _claim_next_push(notifications: QuerySet[Notification]) -> Notification | None:
    """Schedule the retry before the attempt, so that a crash during the attempt loses nothing."""
    current_time = get_current_time()
    notification = (
        notifications.filter(next_push_at__lte=current_time)
        .select_for_update(skip_locked=True)
        .order_by("next_push_at")
        .first()
    )
    if notification:
        retry_delay = FIRST_RETRY_DELAY * 2 ** min(notification.push_attempt_count, 10)
        notification.next_push_at = current_time + min(retry_delay, MAX_RETRY_DELAY)
        notification.push_attempt_count += 1
        notification.save(update_fields=["next_push_at", "push_attempt_count"])
    return notification


def _attempt_push(sender: PushSender, notification: Notification) -> bool:
    payload = camelize(NotificationSerializer(notification).data)
    try:
        sender.send(notification.user_id, notification.type, payload)
    except Exception as error:
        logger.warning("PushSender failed for notification %s: %r", notification.id, error)
        return False
    return True
