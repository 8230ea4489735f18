"""Serialization and validation through one shared instance of each serializer class.

A new DRF serializer deep-copies all its nested fields, which costs more than using them. The
methods called here keep no state on the instance, so a serializer must not rely on `context`.
"""

from collections.abc import Iterable
from functools import cache
from typing import Any

from rest_framework import serializers

SerializerClass = type[serializers.Serializer[Any]]


def serialize_object(serializer_class: SerializerClass, instance: object) -> dict[str, Any]:
    return _get_serializer(serializer_class).to_representation(instance)


def serialize_list(
    serializer_class: SerializerClass, instances: Iterable[object]
) -> list[dict[str, Any]]:
    return [serialize_object(serializer_class, instance) for instance in instances]


def validate_data(serializer_class: SerializerClass, data: object) -> dict[str, Any]:
    """Return the validated values of `data`, or raise DRF's ValidationError."""
    return dict(_get_serializer(serializer_class).run_validation(data))


@cache
def _get_serializer(serializer_class: SerializerClass) -> serializers.Serializer[Any]:
    return serializer_class()
