"""A message that staff sent to the riders of one line or, when `line` is null, of all lines."""

from django.db import models

from maqadi.accounts.models import User
from maqadi.common.clock import get_current_time
from maqadi.lines.models import Line

MAX_ANNOUNCEMENT_LENGTH = 500


class Announcement(models.Model):
    line = models.ForeignKey(Line, models.PROTECT, null=True, related_name="+")
    text = models.CharField(max_length=MAX_ANNOUNCEMENT_LENGTH)
    sender = models.ForeignKey(User, models.PROTECT, related_name="+")
    rider_count = models.PositiveIntegerField()
    created_at = models.DateTimeField(default=get_current_time)
