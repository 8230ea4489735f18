"""The current time and its city-time conversions."""

from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from django.conf import settings
from django.utils.module_loading import import_string


def get_current_time() -> datetime:
    """Return the aware current time from `settings.CLOCK`, the only time source of the server."""
    current_time: datetime = import_string(settings.CLOCK)()
    return current_time


def convert_to_city_time(instant: datetime) -> datetime:
    return instant.astimezone(ZoneInfo(settings.TIME_ZONE))


def get_city_date() -> date:
    return convert_to_city_time(get_current_time()).date()


def combine_city_time(city_date: date, time_of_day: time) -> datetime:
    return datetime.combine(city_date, time_of_day, tzinfo=ZoneInfo(settings.TIME_ZONE))


def get_weekday(city_date: date) -> int:
    """Return the API's weekday number: 0 is Sunday and 6 is Saturday."""
    return city_date.isoweekday() % 7
