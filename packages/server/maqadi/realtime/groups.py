"""Names of the account-level groups, and the close codes of all sockets."""

from enum import IntEnum
from uuid import UUID

STAFF_GROUP = "staff"


class CloseCode(IntEnum):
    # Clients reconnect after these codes.
    INVALID_MESSAGE = 4400
    AUTHENTICATION_TIMEOUT = 4408
    RATE_LIMITED = 4429
    SERVICE_UNAVAILABLE = 4503
    # Clients do not reconnect after these codes.
    TOKEN_INVALID = 4401
    ACCESS_ENDED = 4403


def build_user_group(user_id: UUID) -> str:
    """Return the group of the user's account sockets."""
    return f"user.{user_id}"


def build_session_group(user_id: UUID) -> str:
    """Return the group of all the user's sockets, which is closed when the token is revoked."""
    return f"session.{user_id}"
