"""Errors of phone numbers and sign-in."""

from maqadi.common.errors import ApiError


class PhoneInvalidError(ApiError):
    code = "phone_invalid"


class PhoneNotMobileError(ApiError):
    code = "phone_not_mobile"


class PhoneNotIraqiError(ApiError):
    code = "phone_not_iraqi"


class CodeIncorrectError(ApiError):
    code = "code_incorrect"


class CodeExpiredError(ApiError):
    code = "code_expired"


class SignInLockedError(ApiError):
    code = "sign_in_locked"
    status_code = 429


class CodeResendTooSoonError(ApiError):
    code = "code_resend_too_soon"
    status_code = 429


class CodeSendLimitError(ApiError):
    code = "code_send_limit"
    status_code = 429


class SmsUnavailableError(ApiError):
    code = "sms_unavailable"
    status_code = 503


class AccountDeactivatedError(ApiError):
    code = "account_deactivated"
    status_code = 403


class ProfileIncompleteError(ApiError):
    code = "profile_incomplete"
    status_code = 403
