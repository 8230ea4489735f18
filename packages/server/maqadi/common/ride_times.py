"""The rule that relates an arrival time to its return time, for lines, requests and schedules."""

from datetime import time

from maqadi.common.errors import ApiError


class ReturnNotAfterArrivalError(ApiError):
    code = "return_not_after_arrival"


class RideTooLongError(ApiError):
    code = "ride_too_long"


def validate_ride_times(
    arrival_time: time, return_time: time, ends_next_day: bool, *, field: str = "return_time"
) -> None:
    """Require the return to follow the arrival, by at most 24 hours."""
    if not ends_next_day and return_time <= arrival_time:
        raise ReturnNotAfterArrivalError(
            f"{field} {return_time:%H:%M} is not after {arrival_time:%H:%M} "
            "and ends_next_day is false.",
            field=field,
        )
    if ends_next_day and return_time > arrival_time:
        raise RideTooLongError(
            f"{field} {return_time:%H:%M} on the next day is over 24 hours "
            f"after {arrival_time:%H:%M}.",
            field=field,
        )
