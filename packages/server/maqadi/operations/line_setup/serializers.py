"""Input and output shapes of lines for staff."""

from rest_framework import serializers

from maqadi.accounts.search import SearchQuerySerializer
from maqadi.common.fields import (
    BoundedTextField,
    PointField,
    TimeOfDayField,
    WeekdaysField,
    WholeNumberField,
)
from maqadi.lines.models import MAX_LINE_NAME_LENGTH, MAX_NAME_LENGTH, MAX_SEAT_COUNT, Direction
from maqadi.lines.serializers import LineSummarySerializer
from maqadi.operations.fleet.serializers import LineDriverSerializer, LineVehicleSerializer
from maqadi.operations.line_setup.routes import MAX_ROUTE_SHAPE_LENGTH, encode_trace
from maqadi.operations.line_setup.selectors import LineFilter
from maqadi.trips.models import Trip
from maqadi.trips.selectors.traces import list_trace_points

# Iraqis say "75" for 75,000 dinars; the minimum catches that slip.
MIN_PRICE_IQD = 1_000
MAX_PRICE_IQD = 5_000_000


class LineQuerySerializer(SearchQuerySerializer):
    subset = serializers.ChoiceField(LineFilter.choices, default=LineFilter.ACTIVE)


class LineCountsSerializer(serializers.Serializer[dict[str, int]]):
    active_count = serializers.IntegerField()
    has_free_seats_count = serializers.IntegerField()
    needs_assignment_count = serializers.IntegerField()
    inactive_count = serializers.IntegerField()
    assignable_driver_count = serializers.IntegerField()
    assignable_vehicle_count = serializers.IntegerField()


class LineInputSerializer(serializers.Serializer[None]):
    name = BoundedTextField(
        MAX_LINE_NAME_LENGTH,
        allow_blank=True,
        required=False,
        help_text="Blank names the line after its neighbourhood and destination.",
    )
    neighbourhood = BoundedTextField(MAX_NAME_LENGTH)
    start = PointField()
    destination_name = BoundedTextField(MAX_NAME_LENGTH)
    destination = PointField()
    arrival_time = TimeOfDayField()
    return_time = TimeOfDayField()
    ends_next_day = serializers.BooleanField()
    operating_days = WeekdaysField()
    driver_id = WholeNumberField()
    vehicle_id = WholeNumberField()
    capacity = WholeNumberField(min_value=1, max_value=MAX_SEAT_COUNT)
    price_iqd = WholeNumberField(min_value=MIN_PRICE_IQD, max_value=MAX_PRICE_IQD)


class StaffLineSerializer(LineSummarySerializer):
    is_active = serializers.BooleanField()
    driver = LineDriverSerializer()
    vehicle = LineVehicleSerializer()
    occupied_seat_count = serializers.IntegerField(help_text="Held and taken seats.")


class StaffLineDetailSerializer(StaffLineSerializer):
    route_to_dest = serializers.CharField(help_text="An encoded polyline; empty without a route.")
    route_home = serializers.CharField(help_text="An encoded polyline; empty without a route.")


class RouteDirectionSerializer(serializers.Serializer[None]):
    direction = serializers.ChoiceField(Direction.choices)


class RouteInputSerializer(RouteDirectionSerializer):
    shape = BoundedTextField(
        MAX_ROUTE_SHAPE_LENGTH, allow_blank=True, help_text="Blank removes the route."
    )


class TripTraceSerializer(serializers.Serializer[Trip]):
    trip_id = serializers.IntegerField(source="id")
    service_date = serializers.DateField()
    shape = serializers.SerializerMethodField(help_text="The simplified trace, encoded.")

    def get_shape(self, trip: Trip) -> str:
        return encode_trace(list_trace_points(trip))
