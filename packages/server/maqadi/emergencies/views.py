"""Endpoints with which users report an emergency and staff handle it."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import ALL_ROLES, RoleView
from maqadi.common.pagination import extend_list_schema
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.emergencies import selectors, services
from maqadi.emergencies.serializers import (
    EmergencyClosingSerializer,
    EmergencyQuerySerializer,
    EmergencySerializer,
    EmergencySummarySerializer,
    NewEmergencySerializer,
    StaffEmergencySerializer,
)

TAGS = [Topic.EMERGENCIES]


def build_staff_response(emergency_id: UUID) -> Response:
    emergency = get_object_or_404(selectors.filter_emergencies(), id=emergency_id)
    return Response(serialize_object(StaffEmergencySerializer, emergency))


class EmergencyListView(RoleView):
    # Staff are included because a queued report can outlive a change of its account's role.
    allowed_roles = ALL_ROLES
    requires_profile = False

    @extend_list_schema(EmergencySerializer, operation_id="listEmergencies", tags=TAGS)
    def get(self, request: Request) -> Response:
        """List the user's own reports, newest first."""
        return self.paginate(self.user.emergencies.all(), EmergencySerializer)

    @extend_schema(
        operation_id="createEmergency",
        tags=TAGS,
        request=NewEmergencySerializer,
        responses=EmergencySerializer,
    )
    def post(self, request: Request) -> Response:
        """Store a report, or add the position to one that was sent without it."""
        emergency = services.report_emergency(self.user, **self.parse_body(NewEmergencySerializer))
        return Response(serialize_object(EmergencySerializer, emergency))


class StaffEmergencyListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        StaffEmergencySerializer,
        operation_id="listStaffEmergencies",
        tags=TAGS,
        parameters=[EmergencyQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        emergencies = (
            selectors.filter_closed_emergencies()
            if self.parse_query(EmergencyQuerySerializer)["is_closed"]
            else selectors.filter_unclosed_emergencies()
        )
        return self.paginate(emergencies, StaffEmergencySerializer)


class EmergencySummaryView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="getEmergencySummary", tags=TAGS, responses=EmergencySummarySerializer
    )
    def get(self, request: Request) -> Response:
        return Response(
            serialize_object(EmergencySummarySerializer, selectors.get_emergency_summary())
        )


class StaffEmergencyDetailView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(operation_id="getStaffEmergency", tags=TAGS, responses=StaffEmergencySerializer)
    def get(self, request: Request, emergency_id: UUID) -> Response:
        return build_staff_response(emergency_id)


class EmergencyAcknowledgeView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="acknowledgeEmergency",
        tags=TAGS,
        request=None,
        responses=StaffEmergencySerializer,
    )
    def post(self, request: Request, emergency_id: UUID) -> Response:
        services.acknowledge_emergency(emergency_id, self.user)
        return build_staff_response(emergency_id)


class EmergencyCloseView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="closeEmergency",
        tags=TAGS,
        request=EmergencyClosingSerializer,
        responses=StaffEmergencySerializer,
    )
    def post(self, request: Request, emergency_id: UUID) -> Response:
        services.close_emergency(
            emergency_id, self.user, **self.parse_body(EmergencyClosingSerializer)
        )
        return build_staff_response(emergency_id)
