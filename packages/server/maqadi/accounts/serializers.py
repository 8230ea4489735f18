"""Request and response bodies of sign-in and the profile."""

from rest_framework import serializers
from rest_framework.authtoken.models import Token

from maqadi.accounts.fields import PhoneField, SignInCodeField
from maqadi.accounts.models import MAX_FULL_NAME_LENGTH, MAX_PUSH_TOKEN_LENGTH, RiderType, User
from maqadi.common.fields import BoundedTextField


class UserSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = [
            "id",
            "phone",
            "full_name",
            "first_name",
            "role",
            "rider_type",
            "is_profile_complete",
        ]


class SessionSerializer(serializers.Serializer[Token]):
    token = serializers.CharField(source="key")
    user = UserSerializer()


class SendCodeSerializer(serializers.Serializer[None]):
    phone = PhoneField()


class SentCodeSerializer(serializers.Serializer[dict[str, object]]):
    phone = serializers.CharField(help_text="The number in E.164.")
    resend_after_seconds = serializers.IntegerField()


class VerifyCodeSerializer(serializers.Serializer[None]):
    phone = PhoneField()
    code = SignInCodeField()


class ProfileSerializer(serializers.Serializer[None]):
    full_name = BoundedTextField(MAX_FULL_NAME_LENGTH)
    rider_type = serializers.ChoiceField(RiderType.choices, required=False)


class PushTokenSerializer(serializers.Serializer[None]):
    push_token = BoundedTextField(MAX_PUSH_TOKEN_LENGTH)
