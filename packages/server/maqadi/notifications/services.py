"""Creating notifications and marking them read."""

import logging
from collections.abc import Iterable, Mapping
from functools import partial
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from kombu.exceptions import OperationalError

from maqadi.accounts.selectors import list_active_staff_ids
from maqadi.common.clock import get_current_time
from maqadi.common.serialization import serialize_object
from maqadi.notifications.models import Notification, NotificationType
from maqadi.notifications.serializers import NotificationSerializer
from maqadi.notifications.tasks import send_pushes
from maqadi.realtime.groups import build_user_group
from maqadi.realtime.layer import GroupEvent, encode_message
from maqadi.realtime.services import publish_events

logger = logging.getLogger(__name__)

# `retry_pushes` sends the rest, so that a city-wide announcement never occupies every worker.
MAX_QUEUED_PUSH_COUNT = 200

Payload = Mapping[str, object]


def notify_users(
    user_ids: Iterable[UUID], notification_type: NotificationType, payload: Payload
) -> None:
    """Save one notification per user in the current transaction, and deliver it after commit."""
    current_time = get_current_time()
    notifications = Notification.objects.bulk_create(
        Notification(
            user_id=user_id,
            type=notification_type,
            payload={key: value for key, value in payload.items() if value is not None},
            created_at=current_time,
            next_push_at=current_time,
        )
        for user_id in user_ids
    )
    if not notifications:
        return
    # Sockets come first: their publication has a timeout, and a PushSender may be slow.
    _publish_notifications(notifications)
    notification_ids = [notification.id for notification in notifications]
    # An emergency must not depend on the broker or the worker.
    is_urgent = notification_type == NotificationType.EMERGENCY_RAISED
    transaction.on_commit(partial(send_pushes if is_urgent else _enqueue_pushes, notification_ids))


def notify_staff(notification_type: NotificationType, payload: Payload) -> None:
    notify_users(list_active_staff_ids(), notification_type, payload)


def resend_notifications(notifications: QuerySet[Notification]) -> None:
    """Mark `notifications` unread and deliver them again after commit, without adding rows."""
    resent_ids = list(notifications.values_list("id", flat=True))
    resent_notifications = Notification.objects.filter(id__in=resent_ids)
    resent_notifications.update(read_at=None, next_push_at=get_current_time())
    for notification in resent_notifications:
        _publish_notifications([notification])
    transaction.on_commit(partial(send_pushes, resent_ids))


def mark_notifications_read(notifications: QuerySet[Notification]) -> None:
    notifications.filter(read_at=None).update(read_at=get_current_time())


def _publish_notifications(notifications: list[Notification]) -> None:
    """Publish `notifications`, which differ only in id and user, so one is serialized for all."""
    body = serialize_object(NotificationSerializer, notifications[0])
    events: list[tuple[str, GroupEvent]] = []
    for notification in notifications:
        message = {"type": "notification", "notification": {**body, "id": notification.id}}
        events.append((build_user_group(notification.user_id), {"text": encode_message(message)}))
    publish_events(events)


def _enqueue_pushes(notification_ids: list[int]) -> None:
    try:
        send_pushes.delay(notification_ids[:MAX_QUEUED_PUSH_COUNT])
    except OperationalError as error:
        logger.warning("The broker is unavailable; retry_pushes will send the pushes: %r", error)
