"""The rider's subscription endpoint."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.bookings.selectors import get_subscription_overview
from maqadi.bookings.serializers.subscriptions import SubscriptionOverviewSerializer
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic


class SubscriptionOverviewView(RoleView):
    allowed_roles = (Role.RIDER,)

    @extend_schema(
        operation_id="getSubscriptionOverview",
        tags=[Topic.SUBSCRIPTIONS],
        responses=SubscriptionOverviewSerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(
            serialize_object(SubscriptionOverviewSerializer, get_subscription_overview(self.user))
        )
