"""Input and output shapes of the change history."""

from typing import Any

from rest_framework import serializers

from maqadi.common.fields import BoundedTextField
from maqadi.operations.history.selectors import (
    FieldChange,
    HistoryField,
    HistorySubject,
)

MAX_RECORD_ID_LENGTH = 36
VALUE_FORMAT = "Booleans are true or false, lists are comma-separated, references are names."


class HistoryQuerySerializer(serializers.Serializer[None]):
    subject = serializers.ChoiceField(HistorySubject.choices)
    record_id = BoundedTextField(MAX_RECORD_ID_LENGTH)


class FieldChangeSerializer(serializers.Serializer[FieldChange]):
    field = serializers.ChoiceField(HistoryField.choices)
    previous_value = serializers.CharField(allow_null=True, help_text=VALUE_FORMAT)
    value = serializers.CharField(allow_null=True, help_text=VALUE_FORMAT)


class HistoryEntrySerializer(serializers.Serializer[Any]):
    id = serializers.CharField()
    changed_at = serializers.DateTimeField()
    staff_name = serializers.CharField()
    seat_number = serializers.IntegerField(allow_null=True)
    changes = FieldChangeSerializer(many=True, help_text="Empty when the record was created.")
