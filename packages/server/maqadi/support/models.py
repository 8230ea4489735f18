"""Support threads between a rider and the operations team."""

from django.conf import settings
from django.db import models

from maqadi.common.clock import get_current_time

MAX_SUBJECT_LENGTH = 100
MAX_MESSAGE_LENGTH = 2000


class SupportCategory(models.TextChoices):
    QUESTION = "question"
    COMPLAINT = "complaint"


class SupportStatus(models.TextChoices):
    OPEN = "open"
    ANSWERED = "answered"
    CLOSED = "closed"


class SupportThread(models.Model):
    """A conversation. The last-message and unread columns let lists avoid a join."""

    rider = models.ForeignKey(
        settings.AUTH_USER_MODEL, on_delete=models.CASCADE, related_name="support_threads"
    )
    subject = models.CharField(max_length=MAX_SUBJECT_LENGTH)
    category = models.CharField(max_length=16, choices=SupportCategory)
    status = models.CharField(max_length=16, choices=SupportStatus, default=SupportStatus.OPEN)
    created_at = models.DateTimeField(default=get_current_time)
    last_message_at = models.DateTimeField(default=get_current_time)
    last_message_text = models.CharField(max_length=MAX_MESSAGE_LENGTH)
    rider_unread_count = models.PositiveIntegerField(default=0)
    staff_unread_count = models.PositiveIntegerField(default=0)

    class Meta:
        ordering = ["-last_message_at", "-id"]
        indexes = [
            models.Index(fields=["status", "-last_message_at"], name="support_thread_inbox"),
            models.Index(fields=["-last_message_at", "-id"], name="support_thread_recent"),
        ]


class SupportMessage(models.Model):
    """One message. The app generates `client_id`, so that a retry stores no duplicate."""

    thread = models.ForeignKey(SupportThread, on_delete=models.CASCADE, related_name="messages")
    sender = models.ForeignKey(settings.AUTH_USER_MODEL, on_delete=models.PROTECT, related_name="+")
    is_from_staff = models.BooleanField()
    client_id = models.UUIDField()
    text = models.CharField(max_length=MAX_MESSAGE_LENGTH)
    sent_at = models.DateTimeField(default=get_current_time)

    class Meta:
        ordering = ["-id"]
        constraints = [
            models.UniqueConstraint(
                fields=["sender", "client_id"], name="support_message_unique_client_id"
            )
        ]
