"""Corrections and additions to the OpenAPI schema that drf-spectacular generates."""

from collections.abc import Iterator
from enum import StrEnum
from importlib import import_module
from typing import Any

from django.db.models import TextChoices
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers
from rest_framework.views import APIView

from maqadi.common.errors import ApiError
from maqadi.common.socket_messages import SOCKET_MESSAGE_SERIALIZERS


class ErrorBodySerializer(serializers.Serializer[None]):
    code = serializers.ChoiceField([])
    message = serializers.CharField(help_text="Technical English; not for users.")
    field = serializers.CharField(allow_null=True)
    retry_after_seconds = serializers.IntegerField(allow_null=True)

    def get_fields(self) -> dict[str, Any]:
        return super().get_fields() | {"code": serializers.ChoiceField(list_error_codes())}


class StrictAutoSchema(AutoSchema):
    def _get_response_bodies(self, direction: Any = "response") -> Any:
        """Add the error response to every operation."""
        error_response = self._get_response_for_code(ErrorBodySerializer, "400")  # type: ignore[no-untyped-call]
        return super()._get_response_bodies(direction) | {"default": error_response}

    def _map_basic_serializer(self, serializer: Any, direction: Any) -> Any:
        """Mark a model's response fields as required; DRF derives `required` from the input."""
        schema = super()._map_basic_serializer(serializer, direction)  # type: ignore[no-untyped-call]
        if direction == "response" and isinstance(serializer, serializers.ModelSerializer):
            schema["required"] = sorted(schema["properties"])
        return schema

    def _map_serializer_field(self, field: Any, direction: Any, *args: Any, **kwargs: Any) -> Any:
        """Drop `readOnly`, for which client generators emit a second, writable type."""
        schema = super()._map_serializer_field(field, direction, *args, **kwargs)  # type: ignore[no-untyped-call]
        if (
            schema
            and direction == "response"
            and isinstance(field.parent, serializers.ModelSerializer)
        ):
            schema.pop("readOnly", None)
        return schema


def select_product_endpoints(endpoints: list[Any]) -> list[Any]:
    return [endpoint for endpoint in endpoints if endpoint[3].__module__.startswith("maqadi.")]


def add_socket_messages(result: dict[str, Any], generator: SchemaGenerator, **kwargs: Any) -> Any:
    """Add the SocketMessage union, discriminated by `type`, to the components."""
    import_module("maqadi.config.routing")
    import_module("maqadi.realtime.serializers")
    message_serializers = sorted(SOCKET_MESSAGE_SERIALIZERS, key=lambda item: item.__name__)
    union = PolymorphicProxySerializer(
        "SocketMessage",
        serializers={_get_message_type(item): item for item in message_serializers},
        resource_type_field_name="type",
    )
    schema = StrictAutoSchema()
    schema.view, schema.registry, schema.method = APIView(), generator.registry, "GET"
    schema.view.request = None  # type: ignore[assignment]
    schema.resolve_serializer(union, "response")
    result["components"] = generator.registry.build({})
    return result


def collect_enum_names() -> dict[str, Any]:
    """Name each schema enum after the class that defines its values."""
    enum_names: dict[str, Any] = {"ErrorCode": list_error_codes()}
    for enum_class in _walk_subclasses(StrEnum):
        if enum_class.__module__.startswith("maqadi."):
            is_labelled = issubclass(enum_class, TextChoices)
            enum_names[enum_class.__name__] = (
                enum_class if is_labelled else list(map(str, enum_class))
            )
    for serializer in SOCKET_MESSAGE_SERIALIZERS:
        name = serializer.__name__.removesuffix("Serializer") + "Type"
        enum_names[name] = [_get_message_type(serializer)]
    return enum_names


def list_error_codes() -> list[str]:
    return sorted({error_class.code for error_class in _walk_subclasses(ApiError)})


def _get_message_type(serializer: Any) -> str:
    (message_type,) = serializer().fields["type"].choices
    return str(message_type)


def _walk_subclasses(base_class: type[object]) -> Iterator[Any]:
    for subclass in base_class.__subclasses__():
        yield subclass
        yield from _walk_subclasses(subclass)
