"""Endpoints of sign-in and the user's own account."""

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from maqadi.accounts import serializers
from maqadi.accounts.services import register_push_token, update_profile
from maqadi.accounts.sign_in import RESEND_INTERVAL, send_sign_in_code, verify_sign_in_code
from maqadi.accounts.views import ALL_ROLES, RoleView
from maqadi.common.serialization import serialize_object
from maqadi.common.topics import Topic
from maqadi.common.views import PublicView


class RequestCodeView(PublicView):
    @extend_schema(
        operation_id="requestCode",
        tags=[Topic.ACCOUNT],
        request=serializers.SendCodeSerializer,
        responses=serializers.SentCodeSerializer,
    )
    def post(self, request: Request) -> Response:
        phone = self.parse_body(serializers.SendCodeSerializer)["phone"]
        send_sign_in_code(phone=phone, client_address=request.META["REMOTE_ADDR"])
        return Response({"phone": phone, "resend_after_seconds": RESEND_INTERVAL.seconds})


class VerifyCodeView(PublicView):
    @extend_schema(
        operation_id="verifyCode",
        tags=[Topic.ACCOUNT],
        request=serializers.VerifyCodeSerializer,
        responses=serializers.SessionSerializer,
    )
    def post(self, request: Request) -> Response:
        token = verify_sign_in_code(**self.parse_body(serializers.VerifyCodeSerializer))
        return Response(serialize_object(serializers.SessionSerializer, token))


class ProfileView(RoleView):
    allowed_roles = ALL_ROLES
    requires_profile = False

    @extend_schema(
        operation_id="getProfile", tags=[Topic.ACCOUNT], responses=serializers.UserSerializer
    )
    def get(self, request: Request) -> Response:
        return Response(serialize_object(serializers.UserSerializer, self.user))

    @extend_schema(
        operation_id="updateProfile",
        tags=[Topic.ACCOUNT],
        request=serializers.ProfileSerializer,
        responses=serializers.UserSerializer,
    )
    def put(self, request: Request) -> Response:
        update_profile(self.user, **self.parse_body(serializers.ProfileSerializer))
        return Response(serialize_object(serializers.UserSerializer, self.user))


class PushTokenView(RoleView):
    allowed_roles = ALL_ROLES
    requires_profile = False

    @extend_schema(
        operation_id="registerPushToken",
        tags=[Topic.ACCOUNT],
        request=serializers.PushTokenSerializer,
        responses={204: None},
    )
    def put(self, request: Request) -> Response:
        register_push_token(self.user, **self.parse_body(serializers.PushTokenSerializer))
        return Response(status=status.HTTP_204_NO_CONTENT)
