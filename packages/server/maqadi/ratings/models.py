"""A rider's rating of one ended subscription, or the decision not to rate it."""

from django.db import models
from django.db.models import Q

from maqadi.bookings.models import Subscription
from maqadi.common.clock import get_current_time
from maqadi.lines.models import Driver, Line

MIN_STAR_COUNT = 1
MAX_STAR_COUNT = 5
COMMENT_MAX_LENGTH = 1000
CRITERIA = ("punctuality", "conduct", "cleanliness")


class Rating(models.Model):
    subscription = models.OneToOneField(Subscription, models.PROTECT, related_name="rating")
    line = models.ForeignKey(Line, models.PROTECT, related_name="ratings")
    # The line's driver when the rating was given; a later replacement leaves it unchanged.
    driver = models.ForeignKey(Driver, models.PROTECT, related_name="ratings")
    punctuality = models.PositiveSmallIntegerField()
    conduct = models.PositiveSmallIntegerField()
    cleanliness = models.PositiveSmallIntegerField()
    comment = models.CharField(max_length=COMMENT_MAX_LENGTH, blank=True, default="")
    photo = models.FileField(upload_to="ratings/photos", blank=True)
    thumbnail = models.FileField(upload_to="ratings/thumbnails", blank=True)
    created_at = models.DateTimeField(default=get_current_time)

    class Meta:
        ordering = ["-id"]
        constraints = [
            models.CheckConstraint(
                name=f"rating_{criterion}_in_range",
                condition=Q(**{f"{criterion}__range": (MIN_STAR_COUNT, MAX_STAR_COUNT)}),
            )
            for criterion in CRITERIA
        ]

    @property
    def has_photo(self) -> bool:
        return bool(self.photo)


class RatingSkip(models.Model):
    subscription = models.OneToOneField(Subscription, models.CASCADE, related_name="rating_skip")
    created_at = models.DateTimeField(default=get_current_time)
