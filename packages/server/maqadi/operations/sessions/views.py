"""The sign-out endpoint."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.views import ALL_ROLES, RoleView
from maqadi.common.topics import Topic
from maqadi.operations.sessions.serializers import SignOutQuerySerializer
from maqadi.operations.sessions.services import sign_out_user


class SignOutView(RoleView):
    allowed_roles = ALL_ROLES
    requires_profile = False

    @extend_schema(
        operation_id="signOut",
        tags=[Topic.ACCOUNT],
        parameters=[SignOutQuerySerializer],
        request=None,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        sign_out_user(self.user, **self.parse_query(SignOutQuerySerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
