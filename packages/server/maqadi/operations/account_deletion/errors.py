"""Errors of account deletion."""

from maqadi.common.errors import ApiError


class EmergencyInProgressError(ApiError):
    code = "emergency_in_progress"
    status_code = 409
