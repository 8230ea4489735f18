"""One gateway session and its result, with the terms that the rider accepted."""

from django.db import models
from django.db.models import Q

from maqadi.accounts.models import User
from maqadi.bookings.models.subscriptions import Subscription
from maqadi.common.clock import get_current_time

MAX_SESSION_ID_LENGTH = 200


class PaymentStatus(models.TextChoices):
    CREATED = "created"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    EXPIRED = "expired"


class RefundReason(models.TextChoices):
    SEAT_RELEASED = "seat_released"
    REQUEST_CLOSED = "request_closed"
    PERIOD_ALREADY_PAID = "period_already_paid"


class Payment(models.Model):
    """A succeeded payment either activated its subscription or has a `refund_reason`."""

    subscription = models.ForeignKey(Subscription, models.PROTECT, related_name="payments")
    status = models.CharField(max_length=20, choices=PaymentStatus, default=PaymentStatus.CREATED)
    amount_iqd = models.PositiveIntegerField()
    start_date = models.DateField()
    end_date = models.DateField()
    notice_accepted_at = models.DateTimeField()

    gateway_session_id = models.CharField(max_length=MAX_SESSION_ID_LENGTH, unique=True)
    gateway_url = models.TextField()
    expires_at = models.DateTimeField()
    created_at = models.DateTimeField(default=get_current_time)
    paid_at = models.DateTimeField(null=True, db_index=True)

    refund_reason = models.CharField(max_length=20, choices=RefundReason, blank=True)
    refund_settled_at = models.DateTimeField(null=True)
    refund_settled_by = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["subscription"],
                condition=Q(status=PaymentStatus.CREATED),
                name="one_open_session_per_subscription",
            ),
            models.UniqueConstraint(
                fields=["subscription"],
                condition=Q(status=PaymentStatus.SUCCEEDED, refund_reason=""),
                name="one_applied_payment_per_subscription",
            ),
            models.CheckConstraint(
                condition=Q(refund_reason="") | Q(status=PaymentStatus.SUCCEEDED),
                name="only_succeeded_payment_is_refunded",
            ),
        ]
        indexes = [
            models.Index(
                fields=["paid_at"], condition=~Q(refund_reason=""), name="payment_refund_index"
            ),
        ]

    @property
    def refund_reason_or_none(self) -> str | None:
        return self.refund_reason or None
