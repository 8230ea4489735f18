"""Output shape of leaving a line."""

from rest_framework import serializers


class LeaveResultSerializer(serializers.Serializer[dict[str, int | None]]):
    ratable_subscription_id = serializers.IntegerField(
        allow_null=True, help_text="Null when no lost period had started."
    )
