"""A rider's request for a seat, with the seat and the pickup that staff assign to it."""

from django.db import models
from django.db.models import Q

from maqadi.accounts.models import User
from maqadi.common.clock import get_current_time
from maqadi.common.geometry import Point
from maqadi.lines.models import Line, Seat

MAX_PLACE_NAME_LENGTH = 80
MAX_PICKUP_NOTE_LENGTH = 120
MAX_STAFF_NOTE_LENGTH = 300


class DestinationType(models.TextChoices):
    UNIVERSITY = "university"
    SCHOOL = "school"
    WORK = "work"


class ScheduleMode(models.TextChoices):
    WEEKLY = "weekly"
    SHIFT = "shift"


class RequestStatus(models.TextChoices):
    SUBMITTED = "submitted"
    UNDER_REVIEW = "under_review"
    # Assignment passes through this step and stores AWAITING_PAYMENT; `assigned_at` records it.
    SEAT_ASSIGNED = "seat_assigned"
    AWAITING_PAYMENT = "awaiting_payment"
    ACTIVE = "active"
    REJECTED = "rejected"
    CANCELLED = "cancelled"


WAITING_REQUEST_STATUSES = (RequestStatus.SUBMITTED, RequestStatus.UNDER_REVIEW)
OPEN_REQUEST_STATUSES = (
    *WAITING_REQUEST_STATUSES,
    RequestStatus.SEAT_ASSIGNED,
    RequestStatus.AWAITING_PAYMENT,
)


class SeatRequest(models.Model):
    rider = models.ForeignKey(User, models.PROTECT, related_name="seat_requests")
    status = models.CharField(max_length=20, choices=RequestStatus, default=RequestStatus.SUBMITTED)

    start_lat = models.FloatField()
    start_lng = models.FloatField()
    start_label = models.CharField(max_length=MAX_PLACE_NAME_LENGTH)
    destination_lat = models.FloatField()
    destination_lng = models.FloatField()
    destination_type = models.CharField(max_length=20, choices=DestinationType)
    destination_name = models.CharField(max_length=MAX_PLACE_NAME_LENGTH)
    arrival_time = models.TimeField()
    return_time = models.TimeField()
    ends_next_day = models.BooleanField(default=False)
    schedule_mode = models.CharField(max_length=20, choices=ScheduleMode)

    line = models.ForeignKey(Line, models.PROTECT, null=True, related_name="seat_requests")
    seat = models.ForeignKey(Seat, models.PROTECT, null=True, related_name="seat_requests")
    pickup_lat = models.FloatField(null=True)
    pickup_lng = models.FloatField(null=True)
    pickup_note = models.CharField(max_length=MAX_PICKUP_NOTE_LENGTH, blank=True)
    pickup_time = models.TimeField(null=True)
    staff_note = models.CharField(max_length=MAX_STAFF_NOTE_LENGTH, blank=True)
    hold_expires_at = models.DateTimeField(null=True)
    hold_reminded_at = models.DateTimeField(null=True)
    hold_released_at = models.DateTimeField(null=True)

    created_at = models.DateTimeField(default=get_current_time)
    reviewed_at = models.DateTimeField(null=True)
    assigned_at = models.DateTimeField(null=True)
    activated_at = models.DateTimeField(null=True)
    closed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["rider"],
                condition=Q(status__in=OPEN_REQUEST_STATUSES),
                name="one_open_request_per_rider",
            ),
            models.UniqueConstraint(
                fields=["seat"],
                condition=Q(status=RequestStatus.AWAITING_PAYMENT),
                name="one_hold_per_seat",
            ),
            models.CheckConstraint(
                condition=~Q(status__in=(RequestStatus.AWAITING_PAYMENT, RequestStatus.ACTIVE))
                | Q(
                    line__isnull=False,
                    seat__isnull=False,
                    pickup_lat__isnull=False,
                    pickup_lng__isnull=False,
                    pickup_time__isnull=False,
                ),
                name="assigned_request_has_seat_and_pickup",
            ),
        ]
        indexes = [models.Index(fields=["status", "created_at"], name="request_queue_index")]

    @property
    def start_point(self) -> Point:
        return Point(self.start_lat, self.start_lng)

    @property
    def destination_point(self) -> Point:
        return Point(self.destination_lat, self.destination_lng)
