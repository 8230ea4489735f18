"""Endpoints of a line's seat holders, their pickups and moves."""

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.bookings.models import SeatRequest
from maqadi.common.serialization import serialize_list
from maqadi.common.topics import Topic
from maqadi.lines.models import Line
from maqadi.operations.seating.selectors import list_planned_seats
from maqadi.operations.seating.serializers import (
    MoveInputSerializer,
    PickupInputSerializer,
    PlannedSeatSerializer,
)
from maqadi.operations.seating.services import PickupDetails, move_rider, update_pickup

WRITE_TOPICS = [Topic.LINES, Topic.REQUESTS, Topic.SUBSCRIPTIONS, Topic.TRIPS]


class SeatPlanView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="listLineSeats",
        tags=[Topic.LINES, Topic.SCHEDULE],
        responses=PlannedSeatSerializer(many=True),
    )
    def get(self, request: Request, line_id: int) -> Response:
        seats = list_planned_seats(get_object_or_404(Line, id=line_id))
        return Response(serialize_list(PlannedSeatSerializer, seats))


class PickupView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="updatePickup",
        tags=WRITE_TOPICS,
        request=PickupInputSerializer,
        responses={204: None},
    )
    def put(self, request: Request, request_id: int) -> Response:
        seat_request = get_object_or_404(SeatRequest, id=request_id)
        update_pickup(seat_request, PickupDetails(**self.parse_body(PickupInputSerializer)))
        return Response(status=status.HTTP_204_NO_CONTENT)


class MoveView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="moveRider",
        tags=WRITE_TOPICS,
        request=MoveInputSerializer,
        responses={204: None},
    )
    def post(self, request: Request, request_id: int) -> Response:
        seat_request = get_object_or_404(SeatRequest, id=request_id)
        move_rider(seat_request, **self.parse_body(MoveInputSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
