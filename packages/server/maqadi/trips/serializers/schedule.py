"""The rider's schedule and coming dates, and the input that changes them."""

from rest_framework import serializers

from maqadi.bookings.models import ScheduleMode
from maqadi.common.fields import TimeOfDayField, WeekdaysField
from maqadi.lines.models import Direction, Line
from maqadi.schedules.models import Shift
from maqadi.trips.selectors.schedule import Schedule, ScheduleRow
from maqadi.trips.selectors.week import RideDay, RideDayState


class ShiftSerializer(serializers.Serializer[Shift]):
    start_time = TimeOfDayField()
    end_time = TimeOfDayField()
    ends_next_day = serializers.BooleanField()
    weekdays = WeekdaysField()


class ScheduleLineSerializer(serializers.Serializer[Line]):
    name = serializers.CharField()
    arrival_time = TimeOfDayField()
    return_time = TimeOfDayField()
    ends_next_day = serializers.BooleanField()
    operating_days = WeekdaysField()


class ScheduleDaySerializer(serializers.Serializer[ScheduleRow]):
    weekday = serializers.IntegerField(source="day.weekday")
    is_enabled = serializers.BooleanField()
    arrival_time = TimeOfDayField(source="day.arrival_time")
    return_time = TimeOfDayField(source="day.return_time")
    ends_next_day = serializers.BooleanField(source="day.ends_next_day")
    is_operating_day = serializers.BooleanField()
    differs_from_line = serializers.BooleanField()


class RideDaySerializer(serializers.Serializer[RideDay]):
    date = serializers.DateField()
    weekday = serializers.IntegerField()
    state = serializers.ChoiceField(RideDayState.choices)
    skipped_directions = serializers.ListField(child=serializers.ChoiceField(Direction.choices))
    changeable_directions = serializers.ListField(child=serializers.ChoiceField(Direction.choices))


class ScheduleSerializer(serializers.Serializer[Schedule]):
    mode = serializers.ChoiceField(ScheduleMode.choices)
    shift = ShiftSerializer(allow_null=True)
    line = ScheduleLineSerializer(allow_null=True)
    days = ScheduleDaySerializer(
        many=True, help_text="Saturday first; empty without a paid period."
    )
    upcoming = RideDaySerializer(many=True)


class ScheduleDayUpdateSerializer(serializers.Serializer[None]):
    is_enabled = serializers.BooleanField()
    arrival_time = TimeOfDayField()
    return_time = TimeOfDayField()
    ends_next_day = serializers.BooleanField(default=False)


class RideSkipSerializer(serializers.Serializer[None]):
    date = serializers.DateField(help_text="The service date.")
    directions = serializers.ListField(
        child=serializers.ChoiceField(Direction.choices), allow_empty=False, max_length=2
    )
