"""Staff's endpoints for today's trips."""

from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts.models import Role
from maqadi.accounts.views import RoleView
from maqadi.common.pagination import PageQuerySerializer, extend_list_schema, slice_page
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.trips.models import Trip
from maqadi.trips.selectors import staff, today
from maqadi.trips.selectors.pickups import LoadedTrip
from maqadi.trips.selectors.rows import load_trip_rows
from maqadi.trips.serializers.staff import (
    StaffTripRowSerializer,
    StaffTripSerializer,
    TripCancellationSerializer,
    TripCountsSerializer,
    TripFilterQuerySerializer,
    TripSubstitutionSerializer,
)
from maqadi.trips.services.lifecycle import cancel_trip, finish_trip, reopen_trip
from maqadi.trips.services.substitution import substitute_trip


class BaseStaffView(RoleView):
    allowed_roles = (Role.STAFF,)

    def respond_with_trip(self, loaded_trip: LoadedTrip) -> Response:
        return Response(serialize_object(StaffTripSerializer, staff.build_staff_trip(loaded_trip)))


class TripListView(BaseStaffView):
    @extend_list_schema(
        StaffTripRowSerializer,
        operation_id="listStaffTrips",
        tags=[Topic.TRIPS],
        parameters=[TripFilterQuerySerializer],
    )
    def get(self, request: Request) -> Response:
        query = self.parse_query(TripFilterQuerySerializer)
        keys = today.list_today_keys(query.pop("filter"), **query)
        page_keys, next_offset = slice_page(keys, **self.parse_query(PageQuerySerializer))
        return Response({"results": load_trip_rows(page_keys), "next_offset": next_offset})


class TripCountsView(BaseStaffView):
    @extend_schema(
        operation_id="getStaffTripCounts", tags=[Topic.TRIPS], responses=TripCountsSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(serialize_object(TripCountsSerializer, today.count_today_trips()))


class TripMapView(BaseStaffView):
    @extend_schema(
        operation_id="listMapTrips",
        description=f"At most {today.MAX_MAP_TRIP_COUNT} running trips, exceptions first.",
        tags=[Topic.TRIPS],
        responses=StaffTripRowSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        return Response(today.list_map_rows())


class TripView(BaseStaffView):
    @extend_schema(operation_id="getStaffTrip", tags=[Topic.TRIPS], responses=StaffTripSerializer)
    def get(self, request: Request, trip_id: int) -> Response:
        return self.respond_with_trip(staff.load_staff_trip(trip_id))


class CancelTripView(BaseStaffView):
    @extend_schema(
        operation_id="cancelTrip",
        tags=[Topic.TRIPS],
        request=TripCancellationSerializer,
        responses=StaffTripSerializer,
    )
    def post(self, request: Request, trip_id: int) -> Response:
        return self.respond_with_trip(
            cancel_trip(trip_id, self.parse_body(TripCancellationSerializer)["note"])
        )


class FinishTripView(BaseStaffView):
    @extend_schema(
        operation_id="finishTrip", tags=[Topic.TRIPS], request=None, responses=StaffTripSerializer
    )
    def post(self, request: Request, trip_id: int) -> Response:
        return self.respond_with_trip(finish_trip(trip_id))


class ReopenTripView(BaseStaffView):
    @extend_schema(
        operation_id="reopenTrip", tags=[Topic.TRIPS], request=None, responses=StaffTripSerializer
    )
    def post(self, request: Request, trip_id: int) -> Response:
        return self.respond_with_trip(reopen_trip(trip_id))


class SubstitutionView(BaseStaffView):
    @extend_schema(
        operation_id="substituteTrip",
        tags=[Topic.TRIPS],
        request=TripSubstitutionSerializer,
        responses=StaffTripSerializer,
    )
    def post(self, request: Request, trip_id: int) -> Response:
        trip = get_object_or_404(Trip, id=trip_id)
        return self.respond_with_trip(
            substitute_trip(trip, **self.parse_body(TripSubstitutionSerializer))
        )
