"""Writes to user accounts."""

from uuid import UUID

from django.db import transaction

from maqadi.accounts.models import RiderType, Role, User
from maqadi.common.errors import FieldRequiredError, NotAuthenticatedError
from maqadi.common.text import normalize_search_text


def lock_user(user_id: UUID) -> User:
    """Lock and reread the user's row. Inserts that only reference the row do not wait."""
    return User.objects.select_for_update(no_key=True).get(id=user_id)


def lock_authenticated_user(user: User) -> None:
    """Lock the row of a request's user, and refuse an account that lost its session meanwhile.

    Without this check, a write that waited for a deletion would store personal data again.
    """
    locked_user = lock_user(user.id)
    if not locked_user.is_active or locked_user.role != user.role:
        raise NotAuthenticatedError(f"User {user.id} was deactivated or given another role.")


def rename_user(user: User, full_name: str) -> None:
    user.full_name = " ".join(full_name.split())
    user.search_text = normalize_search_text(full_name)
    user.save(update_fields=["full_name", "search_text"])


@transaction.atomic
def update_profile(user: User, *, full_name: str, rider_type: RiderType | None = None) -> None:
    lock_authenticated_user(user)
    if user.role == Role.RIDER:
        user.rider_type = rider_type or user.rider_type
        if user.rider_type is None:
            raise FieldRequiredError("rider_type is required for a rider", field="rider_type")
        user.save(update_fields=["rider_type"])
    rename_user(user, full_name)


def grant_role(user: User, *, full_name: str, role: Role) -> None:
    """Give `user` a work role. The caller revokes the session of a converted account."""
    user.role, user.rider_type, user.is_active = role, None, True
    user.save(update_fields=["role", "rider_type", "is_active"])
    rename_user(user, full_name)


@transaction.atomic
def register_push_token(user: User, push_token: str) -> None:
    """Store `push_token` for `user` alone: a shared phone receives only its current account's."""
    lock_authenticated_user(user)
    User.objects.filter(push_token=push_token).update(push_token="")
    User.objects.filter(id=user.id).update(push_token=push_token)
