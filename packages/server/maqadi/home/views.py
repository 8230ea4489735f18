"""The endpoint of the rider's Home screen."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.home.selectors import get_home
from maqadi.home.serializers import HomeSerializer


class HomeView(RoleView):
    allowed_roles = (Role.RIDER,)

    @extend_schema(
        operation_id="getHome",
        tags=[
            Topic.SUBSCRIPTIONS,
            Topic.REQUESTS,
            Topic.SCHEDULE,
            Topic.TRIPS,
            Topic.RATINGS,
            Topic.NOTIFICATIONS,
            Topic.SUPPORT,
        ],
        responses=HomeSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(serialize_object(HomeSerializer, get_home(self.user)))
