"""Serializer fields that accept input as users type it and state its limits."""

import math
import re
from datetime import time
from typing import Any

from drf_spectacular.utils import extend_schema_field, extend_schema_serializer
from rest_framework import serializers

from maqadi.common.geometry import Point
from maqadi.common.text import normalize_digits, remove_direction_marks

MAX_INTEGER = 2**31 - 1
TIME_OF_DAY_PATTERN = r"^([01][0-9]|2[0-3]):[0-5][0-9]$"
THOUSANDS_SEPARATOR_PATTERN = re.compile(r"(?<=\d)[,،٬\s](?=\d{3}(\D|$))")


class BoundedTextField(serializers.CharField):
    """Trimmed text with a mandatory limit. Text of only invisible characters counts as blank."""

    def __init__(self, max_length: int, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, **kwargs)

    def run_validation(self, data: Any = serializers.empty) -> Any:
        is_blank = isinstance(data, str) and not remove_direction_marks(data).strip()
        return super().run_validation("" if is_blank else data)


class WholeNumberField(serializers.IntegerField):
    """A non-negative integer, also from Arabic digits or with thousands separators."""

    def __init__(self, min_value: int = 0, max_value: int = MAX_INTEGER, **kwargs: Any) -> None:
        super().__init__(min_value=min_value, max_value=max_value, **kwargs)

    def to_internal_value(self, data: Any) -> int:
        if isinstance(data, str):
            data = THOUSANDS_SEPARATOR_PATTERN.sub("", normalize_digits(data))
            # DRF would read "75.000" as 75, where its author may mean 75,000.
            if "." in data:
                self.fail("invalid")
        return super().to_internal_value(data)


@extend_schema_field({"type": "string", "pattern": TIME_OF_DAY_PATTERN, "example": "07:30"})
class TimeOfDayField(serializers.TimeField):
    """A city time of day as `HH:MM`."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(format="%H:%M", input_formats=["%H:%M"], **kwargs)

    def to_internal_value(self, value: Any) -> time:
        return super().to_internal_value(normalize_digits(str(value)))


class WeekdaysField(serializers.ListField):
    """A non-empty set of weekdays, returned sorted."""

    child = WholeNumberField(max_value=6)

    def __init__(self, **kwargs: Any) -> None:
        kwargs.setdefault("allow_empty", False)
        super().__init__(max_length=7, help_text="0 is Sunday and 6 is Saturday.", **kwargs)

    def to_internal_value(self, data: Any) -> list[int]:
        return sorted(set(super().to_internal_value(data)))


class FiniteFloatField(serializers.FloatField):
    """A float that is not NaN, which passes every minimum and maximum check."""

    def to_internal_value(self, data: Any) -> float:
        number = super().to_internal_value(data)
        if not math.isfinite(number):
            self.fail("invalid")
        return number


@extend_schema_serializer(component_name="Point", description="A WGS 84 position.")
class PointField(serializers.Serializer[Point]):
    """Parses `{lat, lng}` to a Point. With `prefix`, reads `<prefix>_lat` and `<prefix>_lng`."""

    lat = FiniteFloatField(min_value=-90, max_value=90)
    lng = FiniteFloatField(min_value=-180, max_value=180)

    def __init__(self, prefix: str | None = None, **kwargs: Any) -> None:
        self.prefix = prefix
        super().__init__(**kwargs)

    def get_attribute(self, instance: Any) -> Any:
        if self.prefix is None:
            return super().get_attribute(instance)
        lat, lng = (getattr(instance, f"{self.prefix}_{axis}") for axis in Point._fields)
        return None if lat is None else Point(lat, lng)

    def validate(self, attrs: dict[str, float]) -> Point:
        return Point(**attrs)
