"""A rider's weekly schedule, the shift that filled it, and single skipped rides."""

from django.conf import settings
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import F, Q

from maqadi.lines.models import Direction, Line

WEEKDAYS = range(7)


class ScheduleDay(models.Model):
    rider = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="schedule_days", db_index=False
    )
    # Weekday of the outbound leg, 0 = Sunday.
    weekday = models.PositiveSmallIntegerField()
    is_enabled = models.BooleanField()
    arrival_time = models.TimeField()
    return_time = models.TimeField()
    ends_next_day = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="schedule_day_unique", fields=["rider", "weekday"]),
            models.CheckConstraint(
                name="schedule_day_return_follows_arrival",
                condition=Q(ends_next_day=False, return_time__gt=F("arrival_time"))
                | Q(ends_next_day=True, return_time__lte=F("arrival_time")),
            ),
        ]

    def differs_from_line(self, line: Line) -> bool:
        return (self.arrival_time, self.return_time) != (line.arrival_time, line.return_time)


class Shift(models.Model):
    """Exists while the rider is in shift mode."""

    rider = models.OneToOneField(settings.AUTH_USER_MODEL, models.CASCADE, related_name="shift")
    start_time = models.TimeField()
    end_time = models.TimeField()
    ends_next_day = models.BooleanField(default=False)
    weekdays = ArrayField(models.PositiveSmallIntegerField())


class SkippedRide(models.Model):
    rider = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="skipped_rides", db_index=False
    )
    service_date = models.DateField(db_index=True)
    direction = models.CharField(max_length=10, choices=Direction)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="skipped_ride_unique", fields=["rider", "service_date", "direction"]
            ),
        ]
