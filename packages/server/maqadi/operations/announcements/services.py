"""Sending an announcement."""

from django.db import transaction

from maqadi.accounts.models import User
from maqadi.common.topics import Topic
from maqadi.lines.models import Line, Seat
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users
from maqadi.operations.announcements.models import Announcement
from maqadi.realtime.services import publish_staff_change


@transaction.atomic
def send_announcement(sender: User, *, line_id: int | None, text: str) -> Announcement:
    """Notify everyone who holds or has paid a seat on the line, or on any line for None."""
    line = None if line_id is None else Line.objects.get(id=line_id)
    seats = line.seats.all() if line else Seat.objects.all()
    rider_ids = set(seats.exclude(rider=None).values_list("rider_id", flat=True))
    notify_users(
        rider_ids,
        NotificationType.ANNOUNCEMENT,
        {"line_name": line.name if line else None, "text": text},
    )
    publish_staff_change(Topic.LINES)
    return Announcement.objects.create(
        line=line, text=text, sender=sender, rider_count=len(rider_ids)
    )
