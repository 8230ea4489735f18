"""Creating staff and driver accounts, and deactivating them."""

from uuid import UUID

from django.db import transaction

from maqadi.accounts.models import Role, User
from maqadi.accounts.services import grant_role
from maqadi.bookings.selectors import has_open_booking
from maqadi.common.topics import Topic
from maqadi.operations.sessions.services import revoke_session
from maqadi.operations.staff_accounts.errors import (
    LastStaffAccountError,
    PhoneInUseError,
    RiderHasBookingError,
)
from maqadi.realtime.services import publish_staff_change


@transaction.atomic
def create_work_account(*, phone: str, full_name: str, role: Role) -> User:
    """Create a staff or driver account. A rider's account with that phone is converted."""
    # The row must exist to be locked against a concurrent call or seat request.
    user, is_created = User.objects.select_for_update(no_key=True).get_or_create(phone=phone)
    if not is_created:
        _end_rider_role(user)
    grant_role(user, full_name=full_name, role=role)
    publish_staff_change(Topic.FLEET)
    return user


def set_account_active(user: User, *, is_active: bool) -> None:
    user.is_active = is_active
    user.save(update_fields=["is_active"])
    if not is_active:
        revoke_session(user)


@transaction.atomic
def set_staff_active(user_id: UUID, *, is_active: bool) -> User:
    # Locking every staff row serializes two members who deactivate each other.
    staff = User.objects.filter(role=Role.STAFF)
    locked_staff = list(staff.select_for_update(no_key=True).order_by("id"))
    user = staff.get(id=user_id)
    if not is_active and not any(other.is_active and other != user for other in locked_staff):
        raise LastStaffAccountError(f"User {user_id} is the last active staff account.")
    set_account_active(user, is_active=is_active)
    publish_staff_change(Topic.FLEET)
    return user


def _end_rider_role(user: User) -> None:
    if user.role != Role.RIDER:
        raise PhoneInUseError(f"phone belongs to a {user.role} account.", field="phone")
    if has_open_booking(user):
        raise RiderHasBookingError(
            f"phone belongs to rider {user.id}, who has an open request, period or payment.",
            field="phone",
        )
    revoke_session(user)
    # These notifications open screens that only riders have.
    user.notifications.all().delete()
