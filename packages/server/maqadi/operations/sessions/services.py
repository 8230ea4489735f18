"""Ending a user's session everywhere."""

from django.db import transaction
from rest_framework.authtoken.models import Token

from maqadi.accounts.models import User
from maqadi.realtime.groups import CloseCode, build_session_group
from maqadi.realtime.services import close_group


@transaction.atomic(savepoint=False)
def revoke_session(user: User) -> None:
    """Delete the user's token and push token, and close the user's sockets."""
    Token.objects.filter(user=user).delete()
    user.push_token = ""
    user.save(update_fields=["push_token"])
    close_group(build_session_group(user.id), CloseCode.TOKEN_INVALID)
