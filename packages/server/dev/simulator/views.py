"""Simulator endpoints for the dev panel and the end-to-end tests."""

from django.shortcuts import get_object_or_404
from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response

from dev.demo.lines import get_demo_line
from dev.simulator import drive
from maqadi.common.clock import get_city_date
from maqadi.common.geometry import Point
from maqadi.common.views import PublicView
from maqadi.lines.models import Direction
from maqadi.trips.selectors.pickups import filter_trips, load_trip_pickups
from maqadi.trips.services.lifecycle import require_running_trip


class DirectionSerializer(serializers.Serializer[None]):
    direction = serializers.ChoiceField(Direction.choices, default=Direction.TO_DEST)


class DriveStartSerializer(DirectionSerializer):
    mode = serializers.ChoiceField([drive.AUTOMATIC, drive.VEHICLE_ONLY], default=drive.AUTOMATIC)


class VehiclePointSerializer(serializers.Serializer[None]):
    trip_id = serializers.IntegerField()
    lat = serializers.FloatField()
    lng = serializers.FloatField()


class DriveView(PublicView):
    def get(self, request: Request) -> Response:
        return Response(drive.describe_drive())


class StartView(PublicView):
    def post(self, request: Request) -> Response:
        drive.start_drive(**self.parse_body(DriveStartSerializer))
        return Response(drive.describe_drive())


class StepView(PublicView):
    def post(self, request: Request) -> Response:
        drive.step_drive()
        return Response(drive.describe_drive())


class StopView(PublicView):
    def post(self, request: Request) -> Response:
        drive.stop_drive()
        return Response(drive.describe_drive())


class DemoTripView(PublicView):
    def get(self, request: Request) -> Response:
        trip = get_object_or_404(
            filter_trips(),
            line=get_demo_line(1),
            service_date=get_city_date(),
            **self.parse_query(DirectionSerializer),
        )
        pickups = [
            {
                "rider_id": pickup.rider_id,
                "phone": pickup.rider.phone,
                **pickup.stop_point._asdict(),
            }
            for pickup in load_trip_pickups(trip)
        ]
        return Response({"trip_id": trip.id, "pickups": pickups})


class PositionView(PublicView):
    def post(self, request: Request) -> Response:
        body = self.parse_body(VehiclePointSerializer)
        trip = filter_trips().get(id=body["trip_id"])
        require_running_trip(trip)
        drive.move_vehicle(trip, Point(body["lat"], body["lng"]))
        return Response(status=status.HTTP_204_NO_CONTENT)
