"""The sign-out endpoint."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.views import ALL_ROLES, RoleView
from maqadi.common.topics import Topic
from maqadi.operations.sessions.services import revoke_session


class SignOutView(RoleView):
    allowed_roles = ALL_ROLES
    requires_profile = False

    @extend_schema(
        operation_id="signOut", tags=[Topic.ACCOUNT], request=None, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        revoke_session(self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
