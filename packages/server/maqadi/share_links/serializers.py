"""Response bodies of the share link endpoints."""

from typing import Any

from rest_framework import serializers


class ShareLinkSerializer(serializers.Serializer[Any]):
    url = serializers.CharField()


class CurrentShareLinkSerializer(serializers.Serializer[Any]):
    link = ShareLinkSerializer(allow_null=True)
