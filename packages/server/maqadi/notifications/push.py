"""Push delivery with retries, through the PushSender interface."""

import logging
from datetime import datetime, timedelta
from typing import Any, Protocol
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet
from django.utils.module_loading import import_string

from maqadi.common.camel_case import camelize_keys
from maqadi.common.clock import get_current_time
from maqadi.common.serialization import serialize_list
from maqadi.notifications.models import Notification, NotificationType
from maqadi.notifications.serializers import NotificationSerializer

logger = logging.getLogger(__name__)

# A batch must be sent within FIRST_RETRY_DELAY, or another worker repeats it.
CLAIM_BATCH_SIZE = 10
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=15)
DEFAULT_PUSH_LIFETIME = timedelta(hours=24)
PUSH_LIFETIMES: dict[str, timedelta] = {
    NotificationType.DRIVER_NEAR: timedelta(minutes=3),
    NotificationType.DRIVER_ARRIVED: timedelta(minutes=3),
    NotificationType.TRIP_STARTED: timedelta(minutes=30),
    # It is sent again until it is acknowledged, however old it is.
    NotificationType.EMERGENCY_RAISED: timedelta.max,
}


class PushSender(Protocol):
    def send(self, user_id: UUID, notification_type: str, payload: dict[str, Any]) -> None:
        """Deliver `payload`, the API's Notification, to the user's `push_token`, or raise."""


def send_pending_pushes(
    notifications: QuerySet[Notification], *, deadline: datetime | None = None
) -> None:
    """Attempt the due pushes of `notifications`, until `deadline`. Safe to run concurrently."""
    sender: PushSender = import_string(settings.PUSH_SENDER)()
    while batch := _claim_due_pushes(notifications):
        bodies = camelize_keys(serialize_list(NotificationSerializer, batch))
        completed_ids = [
            notification.id
            for notification, body in zip(batch, bodies, strict=True)
            if _is_push_expired(notification) or _attempt_push(sender, notification, body)
        ]
        Notification.objects.filter(id__in=completed_ids).update(next_push_at=None)
        if len(batch) < CLAIM_BATCH_SIZE or (deadline and get_current_time() >= deadline):
            return


@transaction.atomic
def _claim_due_pushes(notifications: QuerySet[Notification]) -> list[Notification]:
    """Schedule the retries before the attempts, so that a crash during them loses nothing."""
    current_time = get_current_time()
    due_notifications = notifications.filter(next_push_at__lte=current_time)
    batch = list(
        due_notifications.select_for_update(skip_locked=True).order_by("next_push_at", "id")[
            :CLAIM_BATCH_SIZE
        ]
    )
    for attempt_count in {notification.push_attempt_count for notification in batch}:
        retry_delay = min(FIRST_RETRY_DELAY * 2 ** min(attempt_count, 10), MAX_RETRY_DELAY)
        ids = [push.id for push in batch if push.push_attempt_count == attempt_count]
        Notification.objects.filter(id__in=ids).update(
            next_push_at=current_time + retry_delay, push_attempt_count=attempt_count + 1
        )
    return batch


def _is_push_expired(notification: Notification) -> bool:
    lifetime = PUSH_LIFETIMES.get(notification.type, DEFAULT_PUSH_LIFETIME)
    return get_current_time() - notification.created_at > lifetime


def _attempt_push(sender: PushSender, notification: Notification, payload: dict[str, Any]) -> bool:
    try:
        sender.send(notification.user_id, notification.type, payload)
    except Exception as error:
        logger.warning("PushSender failed for notification %s: %r", notification.id, error)
        return False
    return True
