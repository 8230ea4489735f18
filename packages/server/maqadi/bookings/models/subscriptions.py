"""One month on one seat. A renewal is another row of the same request."""

from django.contrib.postgres.constraints import ExclusionConstraint
from django.contrib.postgres.fields import DateRangeField, RangeOperators
from django.db import models
from django.db.models import F, Func, Q

from maqadi.accounts.models import User
from maqadi.bookings.models.requests import SeatRequest
from maqadi.common.clock import get_current_time
from maqadi.lines.models import Line, Seat

PAID_PERIOD = Func("start_date", "end_date", function="daterange", output_field=DateRangeField())


class SubscriptionStatus(models.TextChoices):
    PENDING_ACTIVATION = "pending_activation"
    ACTIVE = "active"
    EXPIRED = "expired"
    LEFT = "left"
    CANCELLED = "cancelled"


class Subscription(models.Model):
    """Covers `start_date <= day < end_date`. `active` means paid, also before `start_date`."""

    request = models.ForeignKey(SeatRequest, models.PROTECT, related_name="subscriptions")
    rider = models.ForeignKey(User, models.PROTECT, related_name="subscriptions")
    line = models.ForeignKey(Line, models.PROTECT, related_name="subscriptions")
    seat = models.ForeignKey(Seat, models.PROTECT, related_name="subscriptions")
    status = models.CharField(
        max_length=20, choices=SubscriptionStatus, default=SubscriptionStatus.PENDING_ACTIVATION
    )
    is_renewal = models.BooleanField(default=False)
    start_date = models.DateField()
    end_date = models.DateField()
    # The smallest of RENEWAL_REMINDER_DAY_COUNTS that has been sent.
    reminded_day_count = models.PositiveSmallIntegerField(null=True)
    created_at = models.DateTimeField(default=get_current_time)
    left_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(start_date__lt=F("end_date")), name="subscription_starts_before_end"
            ),
            models.UniqueConstraint(
                fields=["rider"],
                condition=Q(status=SubscriptionStatus.PENDING_ACTIVATION),
                name="one_pending_subscription_per_rider",
            ),
            ExclusionConstraint(
                expressions=[
                    ("rider", RangeOperators.EQUAL),
                    (PAID_PERIOD, RangeOperators.OVERLAPS),
                ],
                condition=Q(status=SubscriptionStatus.ACTIVE),
                name="rider_periods_do_not_overlap",
            ),
            ExclusionConstraint(
                expressions=[
                    ("seat", RangeOperators.EQUAL),
                    (PAID_PERIOD, RangeOperators.OVERLAPS),
                ],
                condition=Q(status=SubscriptionStatus.ACTIVE),
                name="seat_periods_do_not_overlap",
            ),
        ]
        indexes = [
            models.Index(fields=["status", "end_date"], name="subscription_expiry_index"),
            models.Index(fields=["line", "end_date"], name="subscription_riding_index"),
        ]
