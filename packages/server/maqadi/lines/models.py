"""Vehicles, drivers, the lines that they serve, and each line's seats and closure dates."""

import polyline
from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from maqadi.common.geometry import Point

MAX_NAME_LENGTH = 80
MAX_LINE_NAME_LENGTH = 170
MAX_PLATE_LENGTH = 30
MAX_COLOUR_LENGTH = 30
MAX_REASON_LENGTH = 200
MAX_SEAT_COUNT = 50


class Direction(models.TextChoices):
    TO_DEST = "to_dest"
    HOME = "home"


class SeatStatus(models.TextChoices):
    FREE = "free"
    HELD = "held"
    TAKEN = "taken"


class Vehicle(models.Model):
    plate = models.CharField(max_length=MAX_PLATE_LENGTH)
    # The plate without spacing and spelling differences; it identifies the vehicle.
    plate_key = models.TextField(unique=True)
    model = models.CharField(max_length=MAX_NAME_LENGTH)
    colour = models.CharField(max_length=MAX_COLOUR_LENGTH)
    # Passenger seats; the driver's seat is not counted.
    seat_count = models.PositiveSmallIntegerField()
    is_active = models.BooleanField(default=True)


class Driver(models.Model):
    user = models.OneToOneField(settings.AUTH_USER_MODEL, models.PROTECT, related_name="driver")
    display_name = models.CharField(max_length=MAX_NAME_LENGTH)
    is_verified = models.BooleanField(default=False)
    # Written together with `user.is_active`, so that the driver's history records it.
    is_active = models.BooleanField(default=True)

    @property
    def is_assignable(self) -> bool:
        return self.is_verified and self.is_active


class Line(models.Model):
    name = models.CharField(max_length=MAX_LINE_NAME_LENGTH)
    neighbourhood = models.CharField(max_length=MAX_NAME_LENGTH)
    start_lat = models.FloatField()
    start_lng = models.FloatField()
    destination_name = models.CharField(max_length=MAX_NAME_LENGTH)
    destination_lat = models.FloatField()
    destination_lng = models.FloatField()
    arrival_time = models.TimeField()
    return_time = models.TimeField()
    ends_next_day = models.BooleanField(default=False)
    # Weekdays of the outbound leg, 0 = Sunday.
    operating_days = ArrayField(models.PositiveSmallIntegerField())
    # A line keeps its driver and vehicle after their deactivation, until staff replace them.
    driver = models.ForeignKey(Driver, models.PROTECT, related_name="lines")
    vehicle = models.ForeignKey(Vehicle, models.PROTECT, related_name="lines")
    capacity = models.PositiveSmallIntegerField()
    price_iqd = models.PositiveIntegerField()
    is_active = models.BooleanField(default=True)
    # Encoded polylines; empty when the direction has no route.
    route_to_dest = models.TextField(blank=True, default="")
    route_home = models.TextField(blank=True, default="")
    search_text = models.TextField(default="")

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="line_return_follows_arrival",
                condition=Q(ends_next_day=False, return_time__gt=F("arrival_time"))
                | Q(ends_next_day=True, return_time__lte=F("arrival_time")),
            ),
        ]
        indexes = [models.Index(name="line_by_name", fields=["search_text", "arrival_time", "id"])]

    @property
    def start_point(self) -> Point:
        return Point(self.start_lat, self.start_lng)

    @property
    def destination_point(self) -> Point:
        return Point(self.destination_lat, self.destination_lng)

    def get_route_shape(self, direction: str) -> str:
        return self.route_to_dest if direction == Direction.TO_DEST else self.route_home

    def get_route_points(self, direction: str) -> list[Point]:
        return [Point(lat, lng) for lat, lng in polyline.decode(self.get_route_shape(direction))]


class Seat(models.Model):
    line = models.ForeignKey(Line, models.PROTECT, related_name="seats")
    number = models.PositiveSmallIntegerField()
    rider = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="seats"
    )
    status = models.CharField(max_length=10, choices=SeatStatus, default=SeatStatus.FREE)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="seat_number_unique_in_line", fields=["line", "number"]),
            models.CheckConstraint(
                name="seat_has_rider_unless_free",
                condition=Q(status=SeatStatus.FREE, rider__isnull=True)
                | Q(status__in=[SeatStatus.HELD, SeatStatus.TAKEN], rider__isnull=False),
            ),
        ]
        indexes = [
            models.Index(
                name="free_seats", fields=["line", "number"], condition=Q(status=SeatStatus.FREE)
            )
        ]


class Closure(models.Model):
    """A service date without trips, for one line or, when `line` is null, for all lines."""

    line = models.ForeignKey(Line, models.CASCADE, null=True, related_name="closures")
    date = models.DateField()
    reason = models.CharField(max_length=MAX_REASON_LENGTH)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="closure_unique_per_date", fields=["date", "line"], nulls_distinct=False
            ),
        ]
