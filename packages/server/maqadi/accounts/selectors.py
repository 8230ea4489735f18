"""Reads of user accounts."""

from uuid import UUID

from maqadi.accounts.models import Role, User


def list_active_staff_ids() -> list[UUID]:
    return list(User.objects.filter(role=Role.STAFF, is_active=True).values_list("id", flat=True))


def find_user_by_token(token: str) -> User | None:
    return User.objects.filter(auth_token__key=token, is_active=True).first()
