"""Ending a user's session everywhere."""

from datetime import timedelta

from django.db import transaction
from rest_framework.authtoken.models import Token

from maqadi.accounts.models import User
from maqadi.common.clock import get_current_time
from maqadi.realtime.groups import CloseCode, build_session_group
from maqadi.realtime.services import close_group


@transaction.atomic(savepoint=False)
def revoke_session(user: User) -> None:
    """Delete the user's token and push token, and close the user's sockets."""
    Token.objects.filter(user=user).delete()
    user.push_token = ""
    user.save(update_fields=["push_token"])
    close_group(build_session_group(user.id), CloseCode.TOKEN_INVALID)


def sign_out_user(user: User, *, delay_seconds: int) -> None:
    """Revoke the session, unless the user signed in again within the last `delay_seconds`."""
    signed_out_at = get_current_time() - timedelta(seconds=delay_seconds)
    if user.signed_in_at is None or user.signed_in_at <= signed_out_at:
        revoke_session(user)
