"""The query of the sign-out endpoint."""

from typing import Any

from rest_framework import serializers

from maqadi.common.fields import WholeNumberField


class SignOutQuerySerializer(serializers.Serializer[Any]):
    delay_seconds = WholeNumberField(
        default=0, help_text="Time since the user signed out on the phone, such as offline."
    )
