"""The endpoint with which a rider leaves a line."""

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.bookings.models import Subscription
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.operations.leaving.serializers import LeaveResultSerializer
from maqadi.operations.leaving.services import leave_line


class LeaveLineView(RoleView):
    allowed_roles = (Role.RIDER,)

    @extend_schema(
        operation_id="leaveLine",
        tags=[Topic.SUBSCRIPTIONS, Topic.REQUESTS, Topic.SCHEDULE, Topic.TRIPS, Topic.RATINGS],
        request=None,
        responses=LeaveResultSerializer,
    )
    def post(self, request: Request, subscription_id: int) -> Response:
        period = leave_line(get_object_or_404(Subscription, id=subscription_id, rider=self.user))
        result = {"ratable_subscription_id": period.id if period else None}
        return Response(serialize_object(LeaveResultSerializer, result))
