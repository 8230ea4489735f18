"""Fake SmsSender and PushSender that record what they are given."""

import logging
import re
from typing import Any
from uuid import UUID

from dev.models import SenderFault, SentPush, SentSms
from maqadi.accounts.sign_in import CODE_LENGTH
from maqadi.accounts.sms import SmsDeliveryError

logger = logging.getLogger(__name__)


class FakeSmsSender:
    def send(self, phone: str, text: str) -> None:
        if SenderFault.objects.filter(name="sms").exists():
            raise SmsDeliveryError("the sms fault is enabled")
        SentSms.objects.create(phone=phone, text=text)
        logger.warning("SMS to %s: %s", phone, " ".join(text.split()))


class FakePushSender:
    def __init__(self) -> None:
        self.is_failing = SenderFault.objects.filter(name="push").exists()

    def send(self, user_id: UUID, notification_type: str, payload: dict[str, Any]) -> None:
        if self.is_failing:
            raise ConnectionError("the push fault is enabled")
        SentPush.objects.create(user_id=user_id, type=notification_type, payload=payload)


def set_sender_fault(name: str, *, is_enabled: bool) -> None:
    """Make the fake sender `name`, "sms" or "push", fail or recover."""
    if is_enabled:
        SenderFault.objects.get_or_create(name=name)
    else:
        SenderFault.objects.filter(name=name).delete()


def extract_code(text: str) -> str | None:
    match = re.search(rf"\b\d{{{CODE_LENGTH}}}\b", text)
    return match.group() if match else None


def find_last_code(phone: str) -> str | None:
    sms = SentSms.objects.filter(phone=phone).order_by("id").last()
    return extract_code(sms.text) if sms else None
