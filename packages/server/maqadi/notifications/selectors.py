"""Reads of notifications."""

from django.db.models import QuerySet

from maqadi.accounts.models import User
from maqadi.notifications.models import Notification


def filter_user_notifications(user: User) -> QuerySet[Notification]:
    return Notification.objects.filter(user=user).order_by("-id")


def count_unread_notifications(user: User) -> int:
    return filter_user_notifications(user).filter(read_at=None).count()
