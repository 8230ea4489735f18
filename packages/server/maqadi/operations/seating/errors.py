"""Refusals to edit a pickup or move a rider."""

from maqadi.common.errors import ApiError


class RiderNotSeatedError(ApiError):
    code = "rider_not_seated"
    status_code = 409
