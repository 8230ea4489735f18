"""The rider's trip endpoints."""

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.serialization import serialize_list, serialize_object
from maqadi.common.topics import Topic
from maqadi.trips.selectors.rider import get_rider_trip, list_rider_trips
from maqadi.trips.serializers.rider import RiderTripSerializer


class RiderTripListView(RoleView):
    allowed_roles = (Role.RIDER,)

    @extend_schema(
        operation_id="listRiderTrips",
        tags=[Topic.TRIPS, Topic.SUBSCRIPTIONS],
        responses=RiderTripSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        return Response(serialize_list(RiderTripSerializer, list_rider_trips(self.user)))


class RiderTripView(RoleView):
    allowed_roles = (Role.RIDER,)

    @extend_schema(operation_id="getRiderTrip", tags=[Topic.TRIPS], responses=RiderTripSerializer)
    def get(self, request: Request, trip_id: int) -> Response:
        return Response(serialize_object(RiderTripSerializer, get_rider_trip(self.user, trip_id)))
