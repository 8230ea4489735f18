"""The rider's request endpoints."""

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.bookings.models import SeatRequest
from maqadi.bookings.selectors import filter_requests, get_request_eligibility
from maqadi.bookings.serializers.requests import (
    RequestEligibilitySerializer,
    RideDetailsSerializer,
    SeatRequestSerializer,
)
from maqadi.bookings.services.requests import RequestDetails, cancel_request, submit_request
from maqadi.common.pagination import extend_list_schema
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic


class OwnRequestView(RoleView):
    allowed_roles = (Role.RIDER,)

    def get_own_request(self, request_id: int) -> SeatRequest:
        return get_object_or_404(SeatRequest, id=request_id, rider=self.user)

    def build_response(self, request_id: int, status_code: int = status.HTTP_200_OK) -> Response:
        seat_request = get_object_or_404(filter_requests(), id=request_id, rider=self.user)
        return Response(serialize_object(SeatRequestSerializer, seat_request), status_code)


class RequestListView(OwnRequestView):
    @extend_list_schema(SeatRequestSerializer, operation_id="listRequests", tags=[Topic.REQUESTS])
    def get(self, request: Request) -> Response:
        return self.paginate(filter_requests().filter(rider=self.user), SeatRequestSerializer)

    @extend_schema(
        operation_id="submitRequest",
        tags=[Topic.REQUESTS, Topic.SUBSCRIPTIONS],
        request=RideDetailsSerializer,
        responses={201: SeatRequestSerializer},
    )
    def post(self, request: Request) -> Response:
        details = RequestDetails(**self.parse_body(RideDetailsSerializer))
        return self.build_response(submit_request(self.user, details).id, status.HTTP_201_CREATED)


class RequestEligibilityView(OwnRequestView):
    @extend_schema(
        operation_id="getRequestEligibility",
        tags=[Topic.REQUESTS, Topic.SUBSCRIPTIONS],
        responses=RequestEligibilitySerializer,
    )
    def get(self, request: Request) -> Response:
        return Response(
            serialize_object(RequestEligibilitySerializer, get_request_eligibility(self.user))
        )


class RequestDetailView(OwnRequestView):
    @extend_schema(
        operation_id="getRequest", tags=[Topic.REQUESTS], responses=SeatRequestSerializer
    )
    def get(self, request: Request, request_id: int) -> Response:
        return self.build_response(request_id)


class RequestCancelView(OwnRequestView):
    @extend_schema(
        operation_id="cancelRequest",
        tags=[Topic.REQUESTS, Topic.SUBSCRIPTIONS],
        request=None,
        responses=SeatRequestSerializer,
    )
    def post(self, request: Request, request_id: int) -> Response:
        cancel_request(self.get_own_request(request_id))
        return self.build_response(request_id)
