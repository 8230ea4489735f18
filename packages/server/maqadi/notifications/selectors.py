"""Reads of notifications."""

from django.db.models import QuerySet

from maqadi.accounts.models import User
from maqadi.notifications.models import Notification


def list_notifications(user: User) -> QuerySet[Notification]:
    return Notification.objects.filter(user=user).order_by("-id")


def count_unread_notifications(user: User) -> int:
    return list_notifications(user).filter(read_at=None).count()
