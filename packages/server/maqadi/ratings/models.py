"""A rider's rating of one ended subscription, or the decision not to rate it."""

import pgtrigger
from django.db import models
from django.db.models import Q

from maqadi.bookings.models import Subscription
from maqadi.common.clock import get_current_time
from maqadi.lines.models import Driver, Line

MIN_STAR_COUNT = 1
MAX_STAR_COUNT = 5
MAX_COMMENT_LENGTH = 1000
CRITERIA = ("punctuality", "conduct", "cleanliness")

ADD_TO_TOTAL_SQL = """
    INSERT INTO ratings_ratingtotal AS total
        (line_id, driver_id, rating_count, punctuality, conduct, cleanliness)
    VALUES (NEW.line_id, NEW.driver_id, 1, NEW.punctuality, NEW.conduct, NEW.cleanliness)
    ON CONFLICT (line_id, driver_id) DO UPDATE SET
        rating_count = total.rating_count + 1,
        punctuality = total.punctuality + NEW.punctuality,
        conduct = total.conduct + NEW.conduct,
        cleanliness = total.cleanliness + NEW.cleanliness;
    RETURN NULL;
"""


class Rating(models.Model):
    subscription = models.OneToOneField(Subscription, models.PROTECT, related_name="rating")
    line = models.ForeignKey(Line, models.PROTECT, related_name="ratings")
    # The line's driver when the rating was given; a later replacement leaves it unchanged.
    driver = models.ForeignKey(Driver, models.PROTECT, related_name="ratings")
    punctuality = models.PositiveSmallIntegerField()
    conduct = models.PositiveSmallIntegerField()
    cleanliness = models.PositiveSmallIntegerField()
    comment = models.CharField(max_length=MAX_COMMENT_LENGTH, blank=True, default="")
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
        # A rating is never deleted and its stars never change, so only inserts affect the totals.
        triggers = [
            pgtrigger.Trigger(
                name="add_to_total",
                when=pgtrigger.After,
                operation=pgtrigger.Insert,
                func=ADD_TO_TOTAL_SQL,
            )
        ]

    @property
    def has_photo(self) -> bool:
        return bool(self.photo)


class RatingTotal(models.Model):
    """The sums of stars for one line and driver, so that averages need not read every rating."""

    line = models.ForeignKey(Line, models.CASCADE, related_name="+", db_index=False)
    driver = models.ForeignKey(Driver, models.CASCADE, related_name="+")
    rating_count = models.PositiveIntegerField()
    punctuality = models.PositiveIntegerField()
    conduct = models.PositiveIntegerField()
    cleanliness = models.PositiveIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="rating_total_unique", fields=["line", "driver"])
        ]


class RatingSkip(models.Model):
    subscription = models.OneToOneField(Subscription, models.CASCADE, related_name="rating_skip")
    created_at = models.DateTimeField(default=get_current_time)
