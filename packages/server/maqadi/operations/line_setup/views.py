"""Endpoints of lines and their routes."""

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.pagination import extend_list_schema
from maqadi.common.serialization import serialize_list, serialize_object
from maqadi.common.topics import Topic
from maqadi.lines.models import Line
from maqadi.operations.activation import ActivationSerializer
from maqadi.operations.line_setup import services
from maqadi.operations.line_setup.selectors import count_lines, filter_lines, search_lines
from maqadi.operations.line_setup.serializers import (
    LineCountsSerializer,
    LineInputSerializer,
    LineQuerySerializer,
    RouteDirectionSerializer,
    RouteInputSerializer,
    StaffLineDetailSerializer,
    StaffLineSerializer,
    TripTraceSerializer,
)
from maqadi.trips.selectors.traces import filter_traced_trips

OFFERED_TRACE_COUNT = 5
WRITE_TOPICS = [Topic.LINES, Topic.FLEET, Topic.TRIPS]


def build_line_response(line_id: int, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(
        serialize_object(StaffLineDetailSerializer, filter_lines().get(id=line_id)), status_code
    )


class LineListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        StaffLineSerializer,
        operation_id="listLines",
        tags=[Topic.LINES],
        parameters=[LineQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        lines = search_lines(**self.parse_query(LineQuerySerializer))
        return self.paginate(lines, StaffLineSerializer)

    @extend_schema(
        operation_id="createLine",
        tags=WRITE_TOPICS,
        request=LineInputSerializer,
        responses={201: StaffLineDetailSerializer},
    )
    def post(self, request: Request) -> Response:
        line = services.create_line(services.LineDetails(**self.parse_body(LineInputSerializer)))
        return build_line_response(line.id, status.HTTP_201_CREATED)


class LineCountsView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(operation_id="getLineCounts", tags=[Topic.LINES], responses=LineCountsSerializer)
    def get(self, request: Request) -> Response:
        return Response(serialize_object(LineCountsSerializer, count_lines()))


class LineView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(operation_id="getLine", tags=[Topic.LINES], responses=StaffLineDetailSerializer)
    def get(self, request: Request, line_id: int) -> Response:
        return build_line_response(line_id)

    @extend_schema(
        operation_id="updateLine",
        tags=WRITE_TOPICS,
        request=LineInputSerializer,
        responses=StaffLineDetailSerializer,
    )
    def put(self, request: Request, line_id: int) -> Response:
        services.update_line(line_id, services.LineDetails(**self.parse_body(LineInputSerializer)))
        return build_line_response(line_id)


class LineActivationView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="setLineActive",
        tags=WRITE_TOPICS,
        request=ActivationSerializer,
        responses=StaffLineDetailSerializer,
    )
    def put(self, request: Request, line_id: int) -> Response:
        services.set_line_active(line_id, **self.parse_body(ActivationSerializer))
        return build_line_response(line_id)


class LineRouteView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="saveLineRoute",
        tags=WRITE_TOPICS,
        request=RouteInputSerializer,
        responses=StaffLineDetailSerializer,
    )
    def put(self, request: Request, line_id: int) -> Response:
        services.save_route(line_id, **self.parse_body(RouteInputSerializer))
        return build_line_response(line_id)


class LineTraceListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="listLineTraces",
        tags=[Topic.LINES],
        parameters=[RouteDirectionSerializer],
        responses=TripTraceSerializer(many=True),
    )
    def get(self, request: Request, line_id: int) -> Response:
        """The traces of the latest five finished trips, which staff can adopt as the route."""
        line = get_object_or_404(Line, id=line_id)
        trips = filter_traced_trips(line.id, **self.parse_query(RouteDirectionSerializer))
        latest_trips = trips.prefetch_related("trace_chunks")[:OFFERED_TRACE_COUNT]
        return Response(serialize_list(TripTraceSerializer, latest_trips))
