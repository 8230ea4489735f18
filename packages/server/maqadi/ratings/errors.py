"""Errors of the ratings API."""

from maqadi.common.errors import ApiError


class RatingNotAllowedError(ApiError):
    code = "rating_not_allowed"
    status_code = 409


class AlreadyRatedError(ApiError):
    code = "already_rated"
    status_code = 409


class PhotoTooLargeError(ApiError):
    code = "photo_too_large"
    status_code = 413


class PhotoTooManyPixelsError(ApiError):
    code = "photo_too_many_pixels"
    status_code = 400


class PhotoInvalidError(ApiError):
    code = "photo_invalid"
    status_code = 400
