"""Schemas of the messages that all sockets share."""

from rest_framework import serializers

from maqadi.common.socket_messages import register_socket_message
from maqadi.common.topics import Topic


@register_socket_message
class ReadyMessageSerializer(serializers.Serializer[None]):
    """The token is accepted and the socket receives its groups' messages."""

    type = serializers.ChoiceField(["ready"])


@register_socket_message
class HeartbeatMessageSerializer(serializers.Serializer[None]):
    """Sent after about 20 seconds without another message."""

    type = serializers.ChoiceField(["heartbeat"])


@register_socket_message
class ChangedMessageSerializer(serializers.Serializer[None]):
    """The results of the operations that are tagged with `topics` are out of date."""

    type = serializers.ChoiceField(["changed"])
    topics = serializers.ListField(child=serializers.ChoiceField([topic.value for topic in Topic]))
