"""Users and the state of their sign-in codes."""

import uuid

from django.contrib.auth.base_user import AbstractBaseUser
from django.contrib.postgres.indexes import GinIndex, HashIndex
from django.db import models

from maqadi.common.clock import get_current_time
from maqadi.common.text import extract_first_name

MAX_FULL_NAME_LENGTH = 80
MAX_PHONE_LENGTH = 16
MAX_PUSH_TOKEN_LENGTH = 4096


class Role(models.TextChoices):
    RIDER = "rider"
    STAFF = "staff"
    DRIVER = "driver"


class RiderType(models.TextChoices):
    STUDENT = "student"
    PUPIL = "pupil"
    EMPLOYEE = "employee"


class User(AbstractBaseUser):
    password = None  # type: ignore[assignment]
    last_login = None

    id = models.UUIDField(primary_key=True, default=uuid.uuid4)
    # E.164; empty for a deleted account.
    phone = models.CharField(max_length=MAX_PHONE_LENGTH, blank=True)
    # Empty until a new rider completes the profile.
    full_name = models.CharField(max_length=MAX_FULL_NAME_LENGTH, blank=True)
    # `normalize_search_text(full_name)`.
    search_text = models.TextField(blank=True)
    role = models.CharField(choices=Role, default=Role.RIDER)
    rider_type = models.CharField(choices=RiderType, null=True)  # noqa: DJ001
    push_token = models.CharField(max_length=MAX_PUSH_TOKEN_LENGTH, blank=True)
    is_active = models.BooleanField(default=True)
    # The latest sign-in on any phone.
    signed_in_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=get_current_time)

    USERNAME_FIELD = "id"

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["phone"], condition=~models.Q(phone=""), name="one_account_per_phone"
            )
        ]
        indexes = [
            models.Index(fields=["role", "search_text"]),
            # Trigram indexes serve the substring matches of the staff search.
            GinIndex(name="user_name_trigrams", fields=["search_text"], opclasses=["gin_trgm_ops"]),
            GinIndex(name="user_phone_trigrams", fields=["phone"], opclasses=["gin_trgm_ops"]),
            HashIndex(
                name="user_push_token", fields=["push_token"], condition=~models.Q(push_token="")
            ),
        ]

    @property
    def first_name(self) -> str:
        return extract_first_name(self.full_name)

    @property
    def is_profile_complete(self) -> bool:
        return bool(self.full_name)


class SignInChallenge(models.Model):
    """The current code and the lock counter of one phone number."""

    phone = models.CharField(primary_key=True, max_length=MAX_PHONE_LENGTH)
    code_hash = models.CharField(blank=True)
    expires_at = models.DateTimeField(default=get_current_time)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)
    locked_until = models.DateTimeField(null=True)


class CodeDelivery(models.Model):
    """One sent code, counted by the send limits."""

    phone = models.CharField(max_length=MAX_PHONE_LENGTH, db_index=True)
    client_address = models.CharField(db_index=True)
    sent_at = models.DateTimeField(default=get_current_time)
