"""The base class of API errors, and the errors that every endpoint can return."""

from typing import ClassVar


class ApiError(Exception):
    """An expected failure. Each subclass's `code` joins the ErrorCode enum of the API schema."""

    code: ClassVar[str]
    status_code: ClassVar[int] = 400

    def __init__(
        self, message: str, *, field: str | None = None, retry_after_seconds: int | None = None
    ) -> None:
        super().__init__(message)
        self.message = message
        self.field = field
        self.retry_after_seconds = retry_after_seconds


class FieldRequiredError(ApiError):
    code = "field_required"


class FieldTooLongError(ApiError):
    code = "field_too_long"


class FieldInvalidError(ApiError):
    code = "field_invalid"


class MalformedRequestError(ApiError):
    code = "malformed_request"


class NotAuthenticatedError(ApiError):
    code = "not_authenticated"
    status_code = 401


class PermissionDeniedError(ApiError):
    code = "permission_denied"
    status_code = 403


class NotFoundError(ApiError):
    code = "not_found"
    status_code = 404


class MethodNotAllowedError(ApiError):
    code = "method_not_allowed"
    status_code = 405


class BodyTooLargeError(ApiError):
    code = "body_too_large"
    status_code = 413


class ServerError(ApiError):
    code = "server_error"
    status_code = 500


class ServiceUnavailableError(ApiError):
    code = "service_unavailable"
    status_code = 503
