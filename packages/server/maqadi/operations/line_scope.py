"""Serializers and the filter of records that concern one line, or all lines for null."""

from typing import Any

from django.db.models import Q
from rest_framework import serializers

from maqadi.common.fields import WholeNumberField


class LineScopeQuerySerializer(serializers.Serializer[None]):
    line_id = WholeNumberField(
        required=False, help_text="Lists only this line's records and those of all lines."
    )


class LineScopeInputSerializer(serializers.Serializer[None]):
    line_id = WholeNumberField(allow_null=True, help_text="Null means all lines.")


class LineScopedSerializer(serializers.Serializer[Any]):
    id = serializers.IntegerField()
    line_name = serializers.CharField(source="line.name", allow_null=True)


def build_scope_filter(line_id: int | None = None) -> Q:
    return Q() if line_id is None else Q(line_id=line_id) | Q(line=None)
