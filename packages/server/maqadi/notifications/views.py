"""Endpoints of the user's notifications."""

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.views import ALL_ROLES, RoleView
from maqadi.common.pagination import extend_list_schema
from maqadi.common.topics import Topic
from maqadi.notifications.selectors import count_unread_notifications, filter_user_notifications
from maqadi.notifications.serializers import NotificationSerializer, UnreadCountSerializer
from maqadi.notifications.services import mark_notifications_read


class NotificationListView(RoleView):
    allowed_roles = ALL_ROLES

    @extend_list_schema(
        NotificationSerializer, operation_id="listNotifications", tags=[Topic.NOTIFICATIONS]
    )
    def get(self, request: Request) -> Response:
        return self.paginate(filter_user_notifications(self.user), NotificationSerializer)


class UnreadCountView(RoleView):
    allowed_roles = ALL_ROLES

    @extend_schema(
        operation_id="getUnreadNotificationCount",
        tags=[Topic.NOTIFICATIONS],
        responses=UnreadCountSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response({"unread_count": count_unread_notifications(self.user)})


class ReadAllView(RoleView):
    allowed_roles = ALL_ROLES

    @extend_schema(
        operation_id="markAllNotificationsRead",
        tags=[Topic.NOTIFICATIONS],
        request=None,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        mark_notifications_read(filter_user_notifications(self.user))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ReadView(RoleView):
    allowed_roles = ALL_ROLES

    @extend_schema(
        operation_id="markNotificationRead",
        tags=[Topic.NOTIFICATIONS],
        request=None,
        responses={204: None},
    )
    def post(self, request: Request, notification_id: int) -> Response:
        notifications = filter_user_notifications(self.user).filter(id=notification_id)
        get_object_or_404(notifications)
        mark_notifications_read(notifications)
        return Response(status=status.HTTP_204_NO_CONTENT)
