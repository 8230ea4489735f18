"""The registry of server-to-client socket messages, which the API schema documents."""

from typing import Any, TypeVar

from rest_framework import serializers

MessageSerializer = TypeVar("MessageSerializer", bound=type[serializers.Serializer[Any]])

SOCKET_MESSAGE_SERIALIZERS: list[type[serializers.Serializer[Any]]] = []


def register_socket_message(serializer: MessageSerializer) -> MessageSerializer:
    """Add `serializer` to the SocketMessage union. Its `type` field has exactly one choice."""
    SOCKET_MESSAGE_SERIALIZERS.append(serializer)
    return serializer
