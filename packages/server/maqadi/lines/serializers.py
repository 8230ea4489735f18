"""Output shapes of lines, drivers, vehicles and seats that several apps nest in theirs."""

from rest_framework import serializers

from maqadi.common.fields import PointField, TimeOfDayField, WeekdaysField
from maqadi.lines.models import Driver, Line, Seat, SeatStatus, Vehicle


class VehicleSerializer(serializers.Serializer[Vehicle]):
    id = serializers.IntegerField()
    plate = serializers.CharField()
    model = serializers.CharField()
    colour = serializers.CharField()
    seat_count = serializers.IntegerField()


class DriverSerializer(serializers.Serializer[Driver]):
    id = serializers.IntegerField()
    display_name = serializers.CharField()
    is_verified = serializers.BooleanField()


class LineSummarySerializer(serializers.Serializer[Line]):
    id = serializers.IntegerField()
    name = serializers.CharField()
    neighbourhood = serializers.CharField()
    destination_name = serializers.CharField()
    start = PointField("start")
    destination = PointField("destination")
    arrival_time = TimeOfDayField()
    return_time = TimeOfDayField()
    ends_next_day = serializers.BooleanField()
    operating_days = WeekdaysField()
    capacity = serializers.IntegerField()
    price_iqd = serializers.IntegerField()


class SeatSerializer(serializers.Serializer[Seat]):
    number = serializers.IntegerField()
    status = serializers.ChoiceField(SeatStatus.choices)
