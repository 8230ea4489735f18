"""Refusals to create or deactivate a staff or driver account."""

from maqadi.common.errors import ApiError


class PhoneInUseError(ApiError):
    code = "phone_in_use"
    status_code = 409


class RiderHasBookingError(ApiError):
    code = "rider_has_booking"
    status_code = 409


class LastStaffAccountError(ApiError):
    code = "last_staff_account"
    status_code = 409
