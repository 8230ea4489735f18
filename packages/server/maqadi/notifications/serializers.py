"""Notifications in responses and socket messages."""

from rest_framework import serializers

from maqadi.common.socket_messages import register_socket_message
from maqadi.notifications.models import Notification, NotificationType


class NotificationPayloadSerializer(serializers.Serializer[None]):
    """The ids of the target screen and the values from which the app writes the text."""

    request_id = serializers.IntegerField(required=False)
    payment_id = serializers.IntegerField(required=False)
    subscription_id = serializers.IntegerField(required=False)
    trip_id = serializers.IntegerField(required=False)
    emergency_id = serializers.UUIDField(required=False)
    thread_id = serializers.IntegerField(required=False)
    line_name = serializers.CharField(required=False)
    seat_number = serializers.IntegerField(required=False)
    eta_minutes = serializers.IntegerField(required=False)
    plate = serializers.CharField(required=False)
    person_name = serializers.CharField(required=False)
    date = serializers.DateField(required=False)
    deadline = serializers.DateTimeField(required=False)
    day_count = serializers.IntegerField(required=False)
    text = serializers.CharField(required=False)


class NotificationSerializer(serializers.ModelSerializer[Notification]):
    type = serializers.ChoiceField(NotificationType.choices)
    payload = NotificationPayloadSerializer()

    class Meta:
        model = Notification
        fields = ["id", "type", "payload", "created_at", "read_at"]


class UnreadCountSerializer(serializers.Serializer[None]):
    unread_count = serializers.IntegerField()


@register_socket_message
class NotificationMessageSerializer(serializers.Serializer[None]):
    type = serializers.ChoiceField(["notification"])
    notification = NotificationSerializer()
