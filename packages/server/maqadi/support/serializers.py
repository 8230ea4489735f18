"""Input and output shapes of support threads and messages."""

from typing import Any

from rest_framework import serializers

from maqadi.common.fields import BoundedTextField, WholeNumberField
from maqadi.common.socket_messages import register_socket_message
from maqadi.support.models import (
    MAX_MESSAGE_LENGTH,
    MAX_SUBJECT_LENGTH,
    SupportCategory,
    SupportMessage,
    SupportStatus,
    SupportThread,
)


class NewSupportMessageSerializer(serializers.Serializer[Any]):
    client_id = serializers.UUIDField(help_text="A repeat with the same id stores nothing new.")
    text = BoundedTextField(MAX_MESSAGE_LENGTH)


class NewSupportThreadSerializer(NewSupportMessageSerializer):
    subject = BoundedTextField(MAX_SUBJECT_LENGTH)
    category = serializers.ChoiceField(SupportCategory.choices)


class SupportReadMarkSerializer(serializers.Serializer[Any]):
    last_message_id = WholeNumberField()


class SupportThreadSerializer(serializers.Serializer[SupportThread]):
    id = serializers.IntegerField()
    subject = serializers.CharField()
    category = serializers.ChoiceField(SupportCategory.choices)
    status = serializers.ChoiceField(SupportStatus.choices)
    last_message_at = serializers.DateTimeField()
    last_message_text = serializers.CharField()
    unread_count = serializers.IntegerField(source="rider_unread_count")


class SupportMessageSerializer(serializers.Serializer[SupportMessage]):
    id = serializers.IntegerField()
    thread_id = serializers.IntegerField()
    client_id = serializers.UUIDField()
    is_from_staff = serializers.BooleanField()
    sender_name = serializers.CharField(source="sender.first_name")
    text = serializers.CharField()
    sent_at = serializers.DateTimeField()


@register_socket_message
class SupportMessageEventSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField(["support_message"])
    message = SupportMessageSerializer()
