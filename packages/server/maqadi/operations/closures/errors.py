"""Refusals to add a closure."""

from maqadi.common.errors import ApiError


class ClosureDateInvalidError(ApiError):
    code = "closure_date_invalid"
    status_code = 400


class ClosureExistsError(ApiError):
    code = "closure_exists"
    status_code = 409
