"""Refusals of the booking flow."""

from maqadi.common.errors import ApiError


class PointsTooCloseError(ApiError):
    code = "points_too_close"
    status_code = 400


class NextDayRequiresShiftError(ApiError):
    code = "next_day_requires_shift"
    status_code = 400


class RequestAlreadyOpenError(ApiError):
    code = "request_already_open"
    status_code = 409


class RequestTooEarlyError(ApiError):
    code = "request_too_early"
    status_code = 409


class RenewalInProgressError(ApiError):
    code = "renewal_in_progress"
    status_code = 409


class RequestStatusChangedError(ApiError):
    code = "request_status_changed"
    status_code = 409


class SeatTakenError(ApiError):
    code = "seat_taken"
    status_code = 409


class LineUnavailableError(ApiError):
    code = "line_unavailable"
    status_code = 409


class PickupTimeInvalidError(ApiError):
    code = "pickup_time_invalid"
    status_code = 400


class HoldExpiredError(ApiError):
    code = "hold_expired"
    status_code = 409


class RenewalUnavailableError(ApiError):
    code = "renewal_unavailable"
    status_code = 409


class SubscriptionNotPayableError(ApiError):
    code = "subscription_not_payable"
    status_code = 409


class StartDateInvalidError(ApiError):
    code = "start_date_invalid"
    status_code = 400


class NoticeNotAcceptedError(ApiError):
    code = "notice_not_accepted"
    status_code = 400


class GatewayUnavailableError(ApiError):
    code = "gateway_unavailable"
    status_code = 503


class WebhookInvalidError(ApiError):
    code = "webhook_invalid"
    status_code = 400


class SubscriptionNotActiveError(ApiError):
    code = "subscription_not_active"
    status_code = 409
