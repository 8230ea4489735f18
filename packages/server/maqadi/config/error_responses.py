"""Conversion of every exception to the API's one error shape."""

import logging
from typing import Any

from django.core.exceptions import ObjectDoesNotExist, RequestDataTooBig, SuspiciousOperation
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from redis import RedisError
from rest_framework import exceptions

from maqadi.common import errors
from maqadi.common.camel_case import camelize_key

logger = logging.getLogger(__name__)

ERROR_CLASSES: list[tuple[type[Exception], type[errors.ApiError]]] = [
    (exceptions.NotAuthenticated, errors.NotAuthenticatedError),
    (exceptions.AuthenticationFailed, errors.NotAuthenticatedError),
    (exceptions.PermissionDenied, errors.PermissionDeniedError),
    (exceptions.NotFound, errors.NotFoundError),
    (Http404, errors.NotFoundError),
    (ObjectDoesNotExist, errors.NotFoundError),
    (exceptions.MethodNotAllowed, errors.MethodNotAllowedError),
    (RequestDataTooBig, errors.BodyTooLargeError),
    (exceptions.APIException, errors.MalformedRequestError),
    (SuspiciousOperation, errors.MalformedRequestError),
    # Raised by the JSON parser for a deeply nested body.
    (RecursionError, errors.MalformedRequestError),
]
FIELD_ERROR_CLASSES: dict[str | None, type[errors.ApiError]] = {
    "required": errors.FieldRequiredError,
    "blank": errors.FieldRequiredError,
    "null": errors.FieldRequiredError,
    "empty": errors.FieldRequiredError,
    "max_length": errors.FieldTooLongError,
}


def handle_exception(exception: Exception, context: dict[str, Any]) -> JsonResponse | None:
    """DRF's exception handler. None passes an unexpected exception on to Django, which logs it."""
    error = _convert_exception(exception)
    return build_error_response(error) if error else None


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(errors.MalformedRequestError(type(exception).__name__))


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(errors.NotFoundError("no route matches the path"))


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(errors.ServerError("unexpected exception"))


def build_error_response(error: errors.ApiError) -> JsonResponse:
    body = {
        "code": error.code,
        "message": error.message,
        "field": error.field and camelize_key(error.field),
        "retryAfterSeconds": error.retry_after_seconds,
    }
    response = JsonResponse(body, status=error.status_code)
    if isinstance(error, errors.NotAuthenticatedError):
        response["WWW-Authenticate"] = "Token"
    return response


def _convert_exception(exception: Exception) -> errors.ApiError | None:
    if isinstance(exception, errors.ApiError):
        return exception
    if isinstance(exception, exceptions.ValidationError):
        return _convert_validation_detail(exception.detail, field=None)
    if isinstance(exception, OperationalError | RedisError):
        logger.error("PostgreSQL or Redis is unavailable: %r", exception)
        return errors.ServiceUnavailableError("PostgreSQL or Redis is unavailable")
    for exception_class, error_class in ERROR_CLASSES:
        if isinstance(exception, exception_class):
            return error_class(str(exception))
    return None


def _convert_validation_detail(detail: Any, field: str | None) -> errors.ApiError:
    """Return the first error of DRF's nested `detail`, attributed to its top-level field."""
    if isinstance(detail, dict):
        key, nested_detail = next(iter(detail.items()))
        top_level_field = field or (None if key == "non_field_errors" else key)
        return _convert_validation_detail(nested_detail, top_level_field)
    if isinstance(detail, list):
        return _convert_validation_detail(next(item for item in detail if item), field)
    error_class = FIELD_ERROR_CLASSES.get(detail.code, errors.FieldInvalidError)
    return error_class(f"{field or 'body'}: {detail}", field=field)
