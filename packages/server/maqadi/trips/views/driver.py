"""The driver's trip endpoints."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.trips.live.tracker import PositionReport
from maqadi.trips.selectors.access import filter_driver_trips
from maqadi.trips.selectors.driver import build_trip_details, list_driver_days, load_driver_trip
from maqadi.trips.selectors.pickups import LoadedTrip
from maqadi.trips.serializers.driver import (
    DriverDaysSerializer,
    DriverTripSerializer,
    PickupMarkSerializer,
)
from maqadi.trips.serializers.progress import PositionReportSerializer
from maqadi.trips.services.lifecycle import end_trip, require_running_trip, start_trip
from maqadi.trips.services.pickups import mark_pickup, record_position


class BaseDriverView(RoleView):
    allowed_roles = (Role.DRIVER,)

    def respond_with_trip(self, loaded_trip: LoadedTrip) -> Response:
        (detail,) = build_trip_details([loaded_trip])
        return Response(serialize_object(DriverTripSerializer, detail))


class DriverTripListView(BaseDriverView):
    @extend_schema(
        operation_id="getDriverTrips", tags=[Topic.TRIPS], responses=DriverDaysSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(serialize_object(DriverDaysSerializer, list_driver_days(self.user)))


class DriverTripView(BaseDriverView):
    @extend_schema(operation_id="getDriverTrip", tags=[Topic.TRIPS], responses=DriverTripSerializer)
    def get(self, request: Request, trip_id: int) -> Response:
        return self.respond_with_trip(load_driver_trip(self.user, trip_id))


class StartTripView(BaseDriverView):
    @extend_schema(
        operation_id="startTrip", tags=[Topic.TRIPS], request=None, responses=DriverTripSerializer
    )
    def post(self, request: Request, trip_id: int) -> Response:
        return self.respond_with_trip(start_trip(self.user, trip_id))


class EndTripView(BaseDriverView):
    @extend_schema(
        operation_id="endTrip", tags=[Topic.TRIPS], request=None, responses=DriverTripSerializer
    )
    def post(self, request: Request, trip_id: int) -> Response:
        return self.respond_with_trip(end_trip(self.user, trip_id))


class PickupView(BaseDriverView):
    @extend_schema(
        operation_id="markPickup",
        tags=[Topic.TRIPS],
        request=PickupMarkSerializer,
        responses=DriverTripSerializer,
    )
    def post(self, request: Request, trip_id: int, rider_id: UUID) -> Response:
        return self.respond_with_trip(
            mark_pickup(self.user, trip_id, rider_id, self.parse_body(PickupMarkSerializer)["kind"])
        )


class PositionView(BaseDriverView):
    @extend_schema(
        operation_id="sendTripPosition",
        description="For the time that the driver's socket is down.",
        tags=[Topic.TRIPS],
        request=PositionReportSerializer,
        responses={204: None},
    )
    def post(self, request: Request, trip_id: int) -> Response:
        trips = filter_driver_trips(self.user).select_related(None)
        require_running_trip(get_object_or_404(trips, id=trip_id))
        report = PositionReport(**self.parse_body(PositionReportSerializer))
        record_position(self.user, trip_id, report)
        return Response(status=status.HTTP_204_NO_CONTENT)
