"""Writes to support threads. Each one locks the thread's rider first."""

from uuid import UUID

from django.db import transaction

from maqadi.accounts.models import Role, User
from maqadi.accounts.services import lock_authenticated_user, lock_user
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_staff, notify_users
from maqadi.realtime.services import (
    publish_change,
    publish_staff_change,
    publish_to_staff,
    publish_to_users,
)
from maqadi.support.errors import TooManySupportThreadsError
from maqadi.support.models import SupportMessage, SupportStatus, SupportThread
from maqadi.support.serializers import SupportMessageEventSerializer

MAX_UNANSWERED_THREAD_COUNT = 5


@transaction.atomic
def create_thread(
    rider: User, *, subject: str, category: str, text: str, client_id: UUID
) -> SupportThread:
    """Create a thread with its first message, or return the one that `client_id` created."""
    lock_authenticated_user(rider)
    if stored_message := _find_message(rider, client_id):
        return stored_message.thread
    open_count = rider.support_threads.filter(status=SupportStatus.OPEN).count()
    if open_count >= MAX_UNANSWERED_THREAD_COUNT:
        raise TooManySupportThreadsError(
            f"The rider has {open_count} unanswered threads; "
            f"the limit is {MAX_UNANSWERED_THREAD_COUNT}."
        )
    thread = SupportThread.objects.create(rider=rider, subject=subject, category=category)
    _append_message(thread, rider, text, client_id)
    return thread


@transaction.atomic
def send_message(
    thread: SupportThread, sender: User, *, text: str, client_id: UUID
) -> SupportMessage:
    """Append a message to `thread`, or return the one already stored under `client_id`."""
    _lock_thread(thread)
    return _find_message(sender, client_id) or _append_message(thread, sender, text, client_id)


@transaction.atomic
def mark_thread_read(thread: SupportThread, reader: User, *, last_message_id: int) -> None:
    """Mark the other party's messages up to `last_message_id` as read; later ones stay unread."""
    _lock_thread(thread)
    is_staff = reader.role == Role.STAFF
    counter_name = "staff_unread_count" if is_staff else "rider_unread_count"
    unread_count = thread.messages.filter(
        is_from_staff=not is_staff, id__gt=last_message_id
    ).count()
    if unread_count < getattr(thread, counter_name):
        setattr(thread, counter_name, unread_count)
        thread.save(update_fields=[counter_name])
        _publish_thread_change(thread)


@transaction.atomic
def close_thread(thread: SupportThread) -> None:
    _lock_thread(thread)
    thread.status = SupportStatus.CLOSED
    thread.staff_unread_count = 0
    thread.save(update_fields=["status", "staff_unread_count"])
    _publish_thread_change(thread)


@transaction.atomic
def reopen_thread(thread: SupportThread) -> None:
    """Give `thread` the status that its last message implies."""
    _lock_thread(thread)
    thread.status = _get_status_after(thread.messages.latest("id"))
    thread.save(update_fields=["status"])
    _publish_thread_change(thread)


def delete_rider_threads(rider: User) -> None:
    rider.support_threads.all().delete()
    publish_staff_change(Topic.SUPPORT)


def _lock_thread(thread: SupportThread) -> None:
    lock_user(thread.rider_id)
    thread.refresh_from_db()


def _find_message(sender: User, client_id: UUID) -> SupportMessage | None:
    return SupportMessage.objects.filter(sender=sender, client_id=client_id).first()


def _get_status_after(message: SupportMessage) -> SupportStatus:
    return SupportStatus.ANSWERED if message.is_from_staff else SupportStatus.OPEN


def _append_message(
    thread: SupportThread, sender: User, text: str, client_id: UUID
) -> SupportMessage:
    message = thread.messages.create(
        sender=sender, is_from_staff=sender.role == Role.STAFF, text=text, client_id=client_id
    )
    thread.status = _get_status_after(message)
    thread.last_message_at = message.sent_at
    thread.last_message_text = text
    if message.is_from_staff:
        thread.rider_unread_count += 1
        thread.staff_unread_count = 0
    else:
        thread.staff_unread_count += 1
    thread.save()
    _deliver_message(thread, message)
    return message


def _deliver_message(thread: SupportThread, message: SupportMessage) -> None:
    payload = {"thread_id": thread.id, "text": thread.subject}
    if message.is_from_staff:
        notify_users([thread.rider_id], NotificationType.SUPPORT_REPLY, payload)
    elif thread.staff_unread_count == 1:
        # One push covers a run of rider messages until a staff member reads them.
        notify_staff(
            NotificationType.SUPPORT_MESSAGE, {**payload, "person_name": message.sender.full_name}
        )
    event = serialize_object(
        SupportMessageEventSerializer, {"type": "support_message", "message": message}
    )
    publish_to_users([thread.rider_id], event)
    publish_to_staff(event)
    _publish_thread_change(thread)


def _publish_thread_change(thread: SupportThread) -> None:
    publish_change([thread.rider_id], Topic.SUPPORT)
    publish_staff_change(Topic.SUPPORT)
