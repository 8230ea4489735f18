"""Staff endpoints that list, close and reopen support threads."""

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.pagination import extend_list_schema
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.operations.support_inbox.selectors import filter_inbox_threads
from maqadi.operations.support_inbox.serializers import (
    InboxQuerySerializer,
    StaffSupportThreadSerializer,
    SupportCountsSerializer,
)
from maqadi.support.models import SupportThread
from maqadi.support.selectors import count_threads_by_status
from maqadi.support.services import close_thread, reopen_thread

THREAD_TAGS = [Topic.SUPPORT, Topic.SUBSCRIPTIONS]


class InboxView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        StaffSupportThreadSerializer,
        operation_id="listStaffSupportThreads",
        tags=THREAD_TAGS,
        parameters=[InboxQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        threads = filter_inbox_threads(**self.parse_query(InboxQuerySerializer))
        return self.paginate(threads, StaffSupportThreadSerializer)


class InboxCountsView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="getSupportCounts", tags=[Topic.SUPPORT], responses=SupportCountsSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(serialize_object(SupportCountsSerializer, count_threads_by_status()))


class InboxThreadView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="getStaffSupportThread",
        tags=THREAD_TAGS,
        responses=StaffSupportThreadSerializer,
    )
    def get(self, request: Request, thread_id: int) -> Response:
        thread = get_object_or_404(filter_inbox_threads(), id=thread_id)
        return Response(serialize_object(StaffSupportThreadSerializer, thread))


class ThreadCloseView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="closeSupportThread", tags=[Topic.SUPPORT], request=None, responses={204: None}
    )
    def post(self, request: Request, thread_id: int) -> Response:
        close_thread(get_object_or_404(SupportThread, id=thread_id))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ThreadReopenView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="reopenSupportThread",
        tags=[Topic.SUPPORT],
        request=None,
        responses={204: None},
    )
    def post(self, request: Request, thread_id: int) -> Response:
        reopen_thread(get_object_or_404(SupportThread, id=thread_id))
        return Response(status=status.HTTP_204_NO_CONTENT)
