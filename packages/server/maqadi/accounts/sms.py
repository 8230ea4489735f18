"""The interface through which text messages leave the server."""

from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


class SmsDeliveryError(Exception):
    """The provider is unreachable or refused the message."""


class SmsSender(Protocol):
    def send(self, phone: str, text: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise SmsDeliveryError."""


def get_sms_sender() -> SmsSender:
    sender: SmsSender = import_string(settings.SMS_SENDER)()
    return sender
