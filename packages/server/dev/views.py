"""Endpoints for the dev panel and the end-to-end tests."""

from typing import Any

from django.db.models import QuerySet
from django.utils.module_loading import autodiscover_modules
from rest_framework import serializers, status
from rest_framework.authtoken.models import Token
from rest_framework.request import Request
from rest_framework.response import Response

from dev.clock import set_offset_time
from dev.demo import seed_demo_data
from dev.demo.people import DEMO_LOGINS
from dev.fakes import extract_code, find_last_code, set_sender_fault
from dev.models import SentPush, SentSms
from dev.reset import delete_all_data
from maqadi.accounts.models import User
from maqadi.accounts.serializers import SendCodeSerializer, SessionSerializer
from maqadi.common.errors import NotFoundError
from maqadi.common.periodic import PERIODIC_TASKS
from maqadi.common.views import PublicView

OUTBOX_SIZE = 20


class ClockSerializer(serializers.Serializer[None]):
    now = serializers.DateTimeField()


class ResetSerializer(serializers.Serializer[None]):
    dataset = serializers.ChoiceField(["demo", "empty"], default="demo")
    now = serializers.DateTimeField(required=False)


class FaultsSerializer(serializers.Serializer[None]):
    sms = serializers.BooleanField(required=False)
    push = serializers.BooleanField(required=False)


class ResetView(PublicView):
    def post(self, request: Request) -> Response:
        body = self.parse_body(ResetSerializer)
        if "now" in body:
            set_offset_time(body["now"])
        delete_all_data()
        if body["dataset"] == "demo":
            seed_demo_data()
        if "now" in body:
            set_offset_time(body["now"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class ClockView(PublicView):
    def post(self, request: Request) -> Response:
        set_offset_time(self.parse_body(ClockSerializer)["now"])
        return Response(status=status.HTTP_204_NO_CONTENT)


class PeriodicTasksView(PublicView):
    def post(self, request: Request) -> Response:
        autodiscover_modules("tasks")
        for task in PERIODIC_TASKS:
            task.function()
        return Response(status=status.HTTP_204_NO_CONTENT)


class FaultsView(PublicView):
    def post(self, request: Request) -> Response:
        for name, is_enabled in self.parse_body(FaultsSerializer).items():
            set_sender_fault(name, is_enabled=is_enabled)
        return Response(status=status.HTTP_204_NO_CONTENT)


class LastCodeView(PublicView):
    def get(self, request: Request) -> Response:
        code = find_last_code(self.parse_query(SendCodeSerializer)["phone"])
        if code is None:
            raise NotFoundError("no code was sent to phone", field="phone")
        return Response({"code": code})


class PushListView(PublicView):
    def get(self, request: Request) -> Response:
        user = User.objects.get(**self.parse_query(SendCodeSerializer))
        return Response(_describe_pushes(SentPush.objects.filter(user_id=user.id).order_by("id")))


class OutboxView(PublicView):
    def get(self, request: Request) -> Response:
        messages = SentSms.objects.order_by("-id").values()[:OUTBOX_SIZE]
        return Response(
            {
                "sms": [{**sms, "code": extract_code(sms["text"])} for sms in messages],
                "pushes": _describe_pushes(SentPush.objects.order_by("-id")[:OUTBOX_SIZE]),
            }
        )


class LoginListView(PublicView):
    def get(self, request: Request) -> Response:
        return Response([login._asdict() for login in DEMO_LOGINS])


class SessionView(PublicView):
    def post(self, request: Request) -> Response:
        user = User.objects.get(**self.parse_body(SendCodeSerializer))
        token, _ = Token.objects.get_or_create(user=user)
        return Response(SessionSerializer(token).data)


def _describe_pushes(pushes: QuerySet[SentPush]) -> list[dict[str, Any]]:
    rows = list(pushes.values())
    users = User.objects.in_bulk({row["user_id"] for row in rows})
    return [
        {**row, "phone": users[row["user_id"]].phone, "full_name": users[row["user_id"]].full_name}
        for row in rows
    ]
