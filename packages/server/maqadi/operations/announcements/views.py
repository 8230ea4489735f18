"""Endpoints of announcements."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.pagination import extend_list_schema
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.operations.announcements.models import Announcement
from maqadi.operations.announcements.serializers import (
    AnnouncementInputSerializer,
    AnnouncementSerializer,
)
from maqadi.operations.announcements.services import send_announcement
from maqadi.operations.line_scope import LineScopeQuerySerializer, build_scope_filter


class AnnouncementListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        AnnouncementSerializer,
        operation_id="listAnnouncements",
        tags=[Topic.LINES],
        parameters=[LineScopeQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        scope = build_scope_filter(**self.parse_query(LineScopeQuerySerializer))
        announcements = Announcement.objects.filter(scope).select_related("line", "sender")
        return self.paginate(announcements.order_by("-id"), AnnouncementSerializer)

    @extend_schema(
        operation_id="sendAnnouncement",
        tags=[Topic.LINES],
        request=AnnouncementInputSerializer,
        responses={201: AnnouncementSerializer},
    )
    def post(self, request: Request) -> Response:
        announcement = send_announcement(self.user, **self.parse_body(AnnouncementInputSerializer))
        return Response(
            serialize_object(AnnouncementSerializer, announcement), status.HTTP_201_CREATED
        )
