"""The interface of the payment gateway. The PAYMENT_GATEWAY setting names its adapter."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from django.conf import settings
from django.urls import reverse
from django.utils.module_loading import import_string


@dataclass(frozen=True)
class GatewaySession:
    session_id: str
    url: str
    expires_at: datetime


@dataclass(frozen=True)
class GatewayResult:
    session_id: str
    amount_iqd: int
    is_successful: bool


class PaymentGateway(Protocol):
    def create_session(self, amount_iqd: int, subscription_id: int) -> GatewaySession:
        """Open a session with a new reference; one subscription can have several.

        The gateway posts the result to `build_webhook_url()` and then sends the payer to
        `build_return_url()`. Raises GatewayUnavailableError when no session was opened.
        """

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> GatewayResult:
        """Verify the signature and return the result. Raises WebhookInvalidError otherwise."""


def get_payment_gateway() -> PaymentGateway:
    gateway: PaymentGateway = import_string(settings.PAYMENT_GATEWAY)()
    return gateway


def build_webhook_url() -> str:
    return f"{settings.PUBLIC_URL}{reverse('payment-webhook')}"


def build_return_url() -> str:
    return f"{settings.PUBLIC_URL}{reverse('payment-return')}"
