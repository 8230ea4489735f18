"""What the fake senders recorded, in PostgreSQL so that every process sees it."""

from django.db import models

from maqadi.common.clock import get_current_time


class SentSms(models.Model):
    phone = models.CharField()
    text = models.TextField()
    sent_at = models.DateTimeField(default=get_current_time)


class SentPush(models.Model):
    user_id = models.UUIDField()
    type = models.CharField()
    payload = models.JSONField()
    sent_at = models.DateTimeField(default=get_current_time)


class SenderFault(models.Model):
    """While a row exists, the fake sender of that name fails."""

    name = models.CharField(primary_key=True)
