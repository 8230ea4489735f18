"""Refusals to save a vehicle."""

from maqadi.common.errors import ApiError


class PlateInUseError(ApiError):
    code = "plate_in_use"
    status_code = 409


class SeatCountBelowCapacityError(ApiError):
    code = "seat_count_below_capacity"
    status_code = 409
