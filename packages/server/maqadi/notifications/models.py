"""Notifications and the state of their push delivery."""

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from maqadi.accounts.models import User
from maqadi.common.clock import get_current_time


class NotificationType(models.TextChoices):
    SEAT_ASSIGNED = "seat_assigned"
    REQUEST_REJECTED = "request_rejected"
    REQUEST_NOTE = "request_note"
    HOLD_EXPIRING = "hold_expiring"
    HOLD_EXPIRED = "hold_expired"
    PAYMENT_SUCCEEDED = "payment_succeeded"
    PAYMENT_FAILED = "payment_failed"
    REFUND_FLAGGED = "refund_flagged"
    REFUND_SETTLED = "refund_settled"
    RENEWAL_REMINDER = "renewal_reminder"
    SUBSCRIPTION_EXPIRED = "subscription_expired"
    SEAT_MOVED = "seat_moved"
    PICKUP_CHANGED = "pickup_changed"
    TRIP_STARTED = "trip_started"
    DRIVER_NEAR = "driver_near"
    DRIVER_ARRIVED = "driver_arrived"
    NO_SHOW = "no_show"
    TRIP_CANCELLED = "trip_cancelled"
    TRIP_REOPENED = "trip_reopened"
    TRIP_SUBSTITUTED = "trip_substituted"
    TRIP_ASSIGNED = "trip_assigned"
    LINE_CLOSURE = "line_closure"
    LINE_REOPENED = "line_reopened"
    ANNOUNCEMENT = "announcement"
    SUPPORT_REPLY = "support_reply"
    SUPPORT_MESSAGE = "support_message"
    EMERGENCY_RAISED = "emergency_raised"
    EMERGENCY_ACKNOWLEDGED = "emergency_acknowledged"
    REFUND_REQUIRED = "refund_required"


class Notification(models.Model):
    user = models.ForeignKey(User, models.CASCADE, related_name="notifications", db_index=False)
    # A NotificationType; without `choices`, so that a new type needs no migration.
    type = models.CharField()
    # The keys of NotificationPayloadSerializer. Ids have no foreign key to their target.
    payload = models.JSONField(encoder=DjangoJSONEncoder)
    created_at = models.DateTimeField(default=get_current_time, db_index=True)
    read_at = models.DateTimeField(null=True)
    # Null once the push is sent or abandoned.
    next_push_at = models.DateTimeField(null=True)
    push_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-id"]),
            models.Index(
                fields=["user"], condition=models.Q(read_at=None), name="unread_notifications"
            ),
            models.Index(
                fields=["next_push_at"],
                condition=models.Q(next_push_at__isnull=False),
                name="pending_pushes",
            ),
        ]
