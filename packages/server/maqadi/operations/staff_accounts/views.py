"""Endpoints that list, add and deactivate staff accounts."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role, User
from maqadi.accounts.views import RoleView
from maqadi.common.pagination import extend_list_schema
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.operations.activation import ActivationSerializer
from maqadi.operations.staff_accounts.serializers import (
    StaffAccountSerializer,
    WorkAccountInputSerializer,
)
from maqadi.operations.staff_accounts.services import create_work_account, set_staff_active


class StaffAccountListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        StaffAccountSerializer, operation_id="listStaffAccounts", tags=[Topic.FLEET]
    )
    def get(self, request: Request) -> Response:
        staff = User.objects.filter(role=Role.STAFF).order_by("-is_active", "search_text", "id")
        return self.paginate(staff, StaffAccountSerializer)

    @extend_schema(
        operation_id="createStaffAccount",
        tags=[Topic.FLEET],
        request=WorkAccountInputSerializer,
        responses={201: StaffAccountSerializer},
    )
    def post(self, request: Request) -> Response:
        user = create_work_account(role=Role.STAFF, **self.parse_body(WorkAccountInputSerializer))
        return Response(serialize_object(StaffAccountSerializer, user), status.HTTP_201_CREATED)


class StaffActivationView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="setStaffAccountActive",
        tags=[Topic.FLEET],
        request=ActivationSerializer,
        responses=StaffAccountSerializer,
    )
    def put(self, request: Request, user_id: UUID) -> Response:
        user = set_staff_active(user_id, **self.parse_body(ActivationSerializer))
        return Response(serialize_object(StaffAccountSerializer, user))
