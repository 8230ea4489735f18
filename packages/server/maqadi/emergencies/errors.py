"""Errors of the emergencies API."""

from maqadi.common.errors import ApiError


class EmergencyNotAcknowledgedError(ApiError):
    code = "emergency_not_acknowledged"
    status_code = 409


class EmergencyAlreadyClosedError(ApiError):
    code = "emergency_already_closed"
    status_code = 409
