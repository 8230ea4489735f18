"""Trips, their stored pickups and events, position traces and learned segment times."""

from datetime import datetime

from django.conf import settings
from django.db import models
from django.db.models import Q

from maqadi.common.geometry import Point
from maqadi.lines.models import MAX_REASON_LENGTH, Direction, Driver, Line, Vehicle


class TripStatus(models.TextChoices):
    SCHEDULED = "scheduled"
    RUNNING = "running"
    FINISHED = "finished"
    CANCELLED = "cancelled"


class TripCancelReason(models.TextChoices):
    STAFF = "staff"
    NOT_STARTED = "not_started"
    CLOSURE = "closure"
    # The line is inactive or does not operate on that weekday.
    NOT_OPERATING = "not_operating"


class PickupStatus(models.TextChoices):
    WAITING = "waiting"
    NEAR = "near"
    ARRIVED = "arrived"
    BOARDED = "boarded"
    NO_SHOW = "no_show"
    DROPPED_OFF = "dropped_off"
    SKIPPED = "skipped"
    LEFT = "left"


class PickupEventKind(models.TextChoices):
    NEAR = "near"
    ARRIVED = "arrived"
    BOARDED = "boarded"
    NO_SHOW = "no_show"
    DROPPED_OFF = "dropped_off"


OPEN_TRIP_STATUSES = (TripStatus.SCHEDULED, TripStatus.RUNNING)
# Cancellations that `sync_scheduled_trips` makes and reverts.
CALENDAR_CANCEL_REASONS = (TripCancelReason.CLOSURE, TripCancelReason.NOT_OPERATING)
AWAITING_PICKUP_STATUSES = (PickupStatus.WAITING, PickupStatus.NEAR, PickupStatus.ARRIVED)
ACTIVE_PICKUP_STATUSES = (*AWAITING_PICKUP_STATUSES, PickupStatus.BOARDED)
WITHDRAWN_PICKUP_STATUSES = (PickupStatus.SKIPPED, PickupStatus.LEFT)


class Trip(models.Model):
    line = models.ForeignKey(Line, models.PROTECT, related_name="trips", db_index=False)
    # The date of the outbound leg; a night shift's trip home runs on the following day.
    service_date = models.DateField(db_index=True)
    direction = models.CharField(max_length=10, choices=Direction)
    status = models.CharField(max_length=10, choices=TripStatus, default=TripStatus.SCHEDULED)
    # Null while the line's driver is not assignable or its vehicle is inactive.
    driver = models.ForeignKey(Driver, models.PROTECT, null=True, related_name="trips")
    vehicle = models.ForeignKey(Vehicle, models.PROTECT, null=True, related_name="trips")
    is_driver_substituted = models.BooleanField(default=False)
    is_vehicle_substituted = models.BooleanField(default=False)
    # Derived from the pickups, and stored so that staff lists need not compute any.
    planned_start_at = models.DateTimeField(db_index=True)
    planned_end_at = models.DateTimeField()
    rider_count = models.PositiveSmallIntegerField(default=0)
    started_at = models.DateTimeField(null=True)
    finished_at = models.DateTimeField(null=True)
    reopened_at = models.DateTimeField(null=True)
    cancel_reason = models.CharField(max_length=20, choices=TripCancelReason, blank=True)
    cancel_note = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)
    last_lat = models.FloatField(null=True)
    last_lng = models.FloatField(null=True)
    last_at = models.DateTimeField(null=True)
    # Where the vehicle was when its driver was replaced mid-trip, until the next pickup mark.
    handover_lat = models.FloatField(null=True)
    handover_lng = models.FloatField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="trip_unique_per_leg", fields=["line", "service_date", "direction"]
            ),
            models.UniqueConstraint(
                name="trip_one_running_per_driver",
                fields=["driver"],
                condition=Q(status=TripStatus.RUNNING),
            ),
        ]
        indexes = [
            models.Index(
                name="trip_open_by_start",
                fields=["status", "planned_start_at"],
                condition=Q(status__in=OPEN_TRIP_STATUSES),
            ),
        ]

    @property
    def is_home(self) -> bool:
        return self.direction == Direction.HOME

    @property
    def plate(self) -> str | None:
        return self.vehicle.plate if self.vehicle else None

    @property
    def handover_point(self) -> Point | None:
        if self.handover_lat is None or self.handover_lng is None:
            return None
        return Point(self.handover_lat, self.handover_lng)

    @property
    def route_shape(self) -> str:
        return self.line.get_route_shape(self.direction)


class Pickup(models.Model):
    """One rider on one trip. Start trip saves these rows; until then they are computed."""

    trip = models.ForeignKey(Trip, models.CASCADE, related_name="pickups", db_index=False)
    rider = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="pickups")
    status = models.CharField(max_length=12, choices=PickupStatus, default=PickupStatus.WAITING)
    seat_number = models.PositiveSmallIntegerField()
    # The rider's own stop: the pickup point outbound, the drop-off point on the trip home.
    stop_lat = models.FloatField()
    stop_lng = models.FloatField()
    stop_note = models.TextField(blank=True)
    # The outbound pickup time in both directions; it orders the stops.
    stop_at = models.DateTimeField()
    countdown_ends_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="pickup_unique_per_rider", fields=["trip", "rider"]),
        ]

    @property
    def stop_point(self) -> Point:
        return Point(self.stop_lat, self.stop_lng)

    @property
    def pickup_point(self) -> Point:
        return self.trip.line.destination_point if self.trip.is_home else self.stop_point

    @property
    def dropoff_point(self) -> Point:
        return self.stop_point if self.trip.is_home else self.trip.line.destination_point

    @property
    def planned_at(self) -> datetime:
        return self.trip.planned_start_at if self.trip.is_home else self.stop_at

    @property
    def no_show_allowed_at(self) -> datetime | None:
        if self.countdown_ends_at is None:
            return None
        return max(self.countdown_ends_at, self.planned_at)

    @property
    def sorted_events(self) -> list["PickupEvent"]:
        return sorted(self.events.all(), key=lambda event: (event.at, event.id)) if self.pk else []


class PickupEvent(models.Model):
    pickup = models.ForeignKey(Pickup, models.CASCADE, related_name="events", db_index=False)
    kind = models.CharField(max_length=12, choices=PickupEventKind)
    at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="pickup_event_once_per_kind", fields=["pickup", "kind"]),
        ]


class TraceChunk(models.Model):
    """Consecutive accepted positions of a trip. A trip's chunks are merged after it ends."""

    trip = models.ForeignKey(Trip, models.CASCADE, related_name="trace_chunks")
    # Rows of [lat, lng, epoch seconds], oldest first.
    positions = models.JSONField()
    saved_at = models.DateTimeField(db_index=True)
    is_merged = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                name="trace_chunk_unmerged", fields=["trip"], condition=Q(is_merged=False)
            ),
        ]


class SegmentTimes(models.Model):
    """Travel seconds per route segment, learned from a line's finished trips."""

    line = models.ForeignKey(Line, models.CASCADE, related_name="segment_times", db_index=False)
    direction = models.CharField(max_length=10, choices=Direction)
    # The encoded route that `seconds` belongs to; the times are void once the route differs.
    route_shape = models.TextField(blank=True)
    seconds = models.JSONField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="segment_times_unique", fields=["line", "direction"]),
        ]
