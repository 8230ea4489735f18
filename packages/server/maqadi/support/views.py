"""The rider's threads, and the messages that riders and staff exchange."""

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
from maqadi.support import services
from maqadi.support.models import SupportThread
from maqadi.support.selectors import filter_visible_threads
from maqadi.support.serializers import (
    NewSupportMessageSerializer,
    NewSupportThreadSerializer,
    SupportMessageSerializer,
    SupportReadMarkSerializer,
    SupportThreadSerializer,
)

TAGS = [Topic.SUPPORT]


class ThreadListView(RoleView):
    allowed_roles = (Role.RIDER,)

    @extend_list_schema(SupportThreadSerializer, operation_id="listSupportThreads", tags=TAGS)
    def get(self, request: Request) -> Response:
        return self.paginate(filter_visible_threads(self.user), SupportThreadSerializer)

    @extend_schema(
        operation_id="createSupportThread",
        tags=TAGS,
        request=NewSupportThreadSerializer,
        responses={201: SupportThreadSerializer},
    )
    def post(self, request: Request) -> Response:
        thread = services.create_thread(self.user, **self.parse_body(NewSupportThreadSerializer))
        return Response(serialize_object(SupportThreadSerializer, thread), status.HTTP_201_CREATED)


class VisibleThreadView(RoleView):
    """Base of the views that address one thread. Another rider's thread answers 404."""

    def get_thread(self, thread_id: int) -> SupportThread:
        return get_object_or_404(filter_visible_threads(self.user), id=thread_id)


class ThreadDetailView(VisibleThreadView):
    allowed_roles = (Role.RIDER,)

    @extend_schema(operation_id="getSupportThread", tags=TAGS, responses=SupportThreadSerializer)
    def get(self, request: Request, thread_id: int) -> Response:
        return Response(serialize_object(SupportThreadSerializer, self.get_thread(thread_id)))


class MessageListView(VisibleThreadView):
    allowed_roles = (Role.RIDER, Role.STAFF)

    @extend_list_schema(SupportMessageSerializer, operation_id="listSupportMessages", tags=TAGS)
    def get(self, request: Request, thread_id: int) -> Response:
        """List the thread's messages, newest first."""
        messages = self.get_thread(thread_id).messages.select_related("sender")
        return self.paginate(messages, SupportMessageSerializer)

    @extend_schema(
        operation_id="sendSupportMessage",
        tags=TAGS,
        request=NewSupportMessageSerializer,
        responses={201: SupportMessageSerializer},
    )
    def post(self, request: Request, thread_id: int) -> Response:
        message = services.send_message(
            self.get_thread(thread_id), self.user, **self.parse_body(NewSupportMessageSerializer)
        )
        return Response(
            serialize_object(SupportMessageSerializer, message), status.HTTP_201_CREATED
        )


class ThreadReadView(VisibleThreadView):
    allowed_roles = (Role.RIDER, Role.STAFF)

    @extend_schema(
        operation_id="markSupportThreadRead",
        tags=TAGS,
        request=SupportReadMarkSerializer,
        responses={204: None},
    )
    def post(self, request: Request, thread_id: int) -> Response:
        services.mark_thread_read(
            self.get_thread(thread_id), self.user, **self.parse_body(SupportReadMarkSerializer)
        )
        return Response(status=status.HTTP_204_NO_CONTENT)
