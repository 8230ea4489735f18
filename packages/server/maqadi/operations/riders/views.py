"""Endpoints of the rider directory and one rider's bookings."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.search import SearchQuerySerializer
from maqadi.accounts.views import RoleView
from maqadi.bookings.selectors import filter_payments, filter_requests
from maqadi.bookings.serializers.payments import PaymentSerializer
from maqadi.bookings.serializers.requests import SeatRequestSerializer
from maqadi.common.pagination import extend_list_schema
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.operations.riders.selectors import filter_riders
from maqadi.operations.riders.serializers import RiderDetailSerializer, RiderSummarySerializer


class RiderListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        RiderSummarySerializer,
        operation_id="listRiders",
        tags=[Topic.SUBSCRIPTIONS],
        parameters=[SearchQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        riders = filter_riders(**self.parse_query(SearchQuerySerializer))
        return self.paginate(riders, RiderSummarySerializer)


class RiderView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="getRider", tags=[Topic.SUBSCRIPTIONS], responses=RiderDetailSerializer
    )
    def get(self, request: Request, rider_id: UUID) -> Response:
        return Response(
            serialize_object(RiderDetailSerializer, get_object_or_404(filter_riders(), id=rider_id))
        )


class RiderRequestListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        SeatRequestSerializer, operation_id="listRiderRequests", tags=[Topic.REQUESTS]
    )
    def get(self, request: Request, rider_id: UUID) -> Response:
        return self.paginate(filter_requests().filter(rider=rider_id), SeatRequestSerializer)


class RiderPaymentListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(PaymentSerializer, operation_id="listRiderPayments", tags=[Topic.PAYMENTS])
    def get(self, request: Request, rider_id: UUID) -> Response:
        payments = filter_payments().filter(subscription__rider=rider_id)
        return self.paginate(payments, PaymentSerializer)
