"""Endpoints of drivers and vehicles."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.pagination import extend_list_schema
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.operations.activation import ActivationSerializer
from maqadi.operations.fleet import services
from maqadi.operations.fleet.selectors import filter_drivers, filter_vehicles
from maqadi.operations.fleet.serializers import (
    DriverInputSerializer,
    FleetDriverSerializer,
    FleetQuerySerializer,
    FleetVehicleSerializer,
    VehicleInputSerializer,
)

READ_TOPICS = [Topic.FLEET]
WRITE_TOPICS = [Topic.FLEET, Topic.LINES, Topic.TRIPS]


def build_driver_response(driver_id: int, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(
        serialize_object(FleetDriverSerializer, filter_drivers().get(id=driver_id)), status_code
    )


class DriverListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        FleetDriverSerializer,
        operation_id="listDrivers",
        tags=READ_TOPICS,
        parameters=[FleetQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        drivers = filter_drivers(**self.parse_query(FleetQuerySerializer))
        return self.paginate(drivers, FleetDriverSerializer)

    @extend_schema(
        operation_id="createDriver",
        tags=WRITE_TOPICS,
        request=DriverInputSerializer,
        responses={201: FleetDriverSerializer},
    )
    def post(self, request: Request) -> Response:
        driver = services.create_driver(**self.parse_body(DriverInputSerializer))
        return build_driver_response(driver.id, status.HTTP_201_CREATED)


class DriverView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(operation_id="getDriver", tags=READ_TOPICS, responses=FleetDriverSerializer)
    def get(self, request: Request, driver_id: int) -> Response:
        return build_driver_response(driver_id)

    @extend_schema(
        operation_id="updateDriver",
        tags=WRITE_TOPICS,
        request=DriverInputSerializer,
        responses=FleetDriverSerializer,
    )
    def put(self, request: Request, driver_id: int) -> Response:
        services.update_driver(driver_id, **self.parse_body(DriverInputSerializer))
        return build_driver_response(driver_id)


class DriverActivationView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="setDriverActive",
        tags=WRITE_TOPICS,
        request=ActivationSerializer,
        responses=FleetDriverSerializer,
    )
    def put(self, request: Request, driver_id: int) -> Response:
        services.set_driver_active(driver_id, **self.parse_body(ActivationSerializer))
        return build_driver_response(driver_id)


def build_vehicle_response(vehicle_id: int, status_code: int = status.HTTP_200_OK) -> Response:
    return Response(
        serialize_object(FleetVehicleSerializer, filter_vehicles().get(id=vehicle_id)), status_code
    )


class VehicleListView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_list_schema(
        FleetVehicleSerializer,
        operation_id="listVehicles",
        tags=READ_TOPICS,
        parameters=[FleetQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        vehicles = filter_vehicles(**self.parse_query(FleetQuerySerializer))
        return self.paginate(vehicles, FleetVehicleSerializer)

    @extend_schema(
        operation_id="createVehicle",
        tags=WRITE_TOPICS,
        request=VehicleInputSerializer,
        responses={201: FleetVehicleSerializer},
    )
    def post(self, request: Request) -> Response:
        vehicle = services.save_vehicle(None, **self.parse_body(VehicleInputSerializer))
        return build_vehicle_response(vehicle.id, status.HTTP_201_CREATED)


class VehicleView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(operation_id="getVehicle", tags=READ_TOPICS, responses=FleetVehicleSerializer)
    def get(self, request: Request, vehicle_id: int) -> Response:
        return build_vehicle_response(vehicle_id)

    @extend_schema(
        operation_id="updateVehicle",
        tags=WRITE_TOPICS,
        request=VehicleInputSerializer,
        responses=FleetVehicleSerializer,
    )
    def put(self, request: Request, vehicle_id: int) -> Response:
        services.save_vehicle(vehicle_id, **self.parse_body(VehicleInputSerializer))
        return build_vehicle_response(vehicle_id)


class VehicleActivationView(RoleView):
    allowed_roles = (Role.STAFF,)

    @extend_schema(
        operation_id="setVehicleActive",
        tags=WRITE_TOPICS,
        request=ActivationSerializer,
        responses=FleetVehicleSerializer,
    )
    def put(self, request: Request, vehicle_id: int) -> Response:
        services.set_vehicle_active(vehicle_id, **self.parse_body(ActivationSerializer))
        return build_vehicle_response(vehicle_id)
