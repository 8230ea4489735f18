"""Errors of the support API."""

from maqadi.common.errors import ApiError


class TooManySupportThreadsError(ApiError):
    code = "too_many_support_threads"
    status_code = 409
