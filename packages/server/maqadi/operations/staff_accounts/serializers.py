"""Input and output shapes of staff accounts."""

from rest_framework import serializers

from maqadi.accounts.fields import PhoneField
from maqadi.accounts.models import MAX_FULL_NAME_LENGTH, User
from maqadi.common.fields import BoundedTextField


class WorkAccountInputSerializer(serializers.Serializer[None]):
    full_name = BoundedTextField(MAX_FULL_NAME_LENGTH)
    phone = PhoneField()


class StaffAccountSerializer(serializers.Serializer[User]):
    id = serializers.UUIDField()
    full_name = serializers.CharField()
    phone = serializers.CharField()
    is_active = serializers.BooleanField()
