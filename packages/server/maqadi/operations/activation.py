"""The request body that activates or deactivates a line, driver, vehicle or staff account."""

from rest_framework import serializers


class ActivationSerializer(serializers.Serializer[None]):
    is_active = serializers.BooleanField()
