"""The endpoint with which a rider deletes the account."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.operations.account_deletion.selectors import get_deletion_preview
from maqadi.operations.account_deletion.serializers import DeletionPreviewSerializer
from maqadi.operations.account_deletion.services import delete_account


class AccountDeletionView(RoleView):
    allowed_roles = (Role.RIDER,)
    requires_profile = False

    @extend_schema(
        operation_id="getDeletionPreview",
        tags=[Topic.SUBSCRIPTIONS, Topic.REQUESTS, Topic.PAYMENTS, Topic.EMERGENCIES],
        responses=DeletionPreviewSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(
            serialize_object(DeletionPreviewSerializer, get_deletion_preview(self.user))
        )

    @extend_schema(
        operation_id="deleteAccount", tags=[Topic.ACCOUNT], request=None, responses={204: None}
    )
    def post(self, request: Request) -> Response:
        delete_account(self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
