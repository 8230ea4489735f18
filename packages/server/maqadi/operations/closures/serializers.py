"""Input and output shapes of closures."""

from rest_framework import serializers

from maqadi.common.fields import BoundedTextField
from maqadi.lines.models import MAX_REASON_LENGTH
from maqadi.operations.line_scope import LineScopedSerializer, LineScopeInputSerializer


class ClosureInputSerializer(LineScopeInputSerializer):
    first_date = serializers.DateField()
    last_date = serializers.DateField(help_text="Inclusive.")
    reason = BoundedTextField(MAX_REASON_LENGTH)


class ClosureSerializer(LineScopedSerializer):
    date = serializers.DateField()
    reason = serializers.CharField()
