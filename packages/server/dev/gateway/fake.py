"""The fake gateway's adapter. It stores nothing: the page's URL carries the signed session."""

import json
import secrets
from collections.abc import Mapping
from dataclasses import asdict
from datetime import timedelta

from django.conf import settings
from django.core import signing
from django.urls import reverse
from django.utils.crypto import constant_time_compare, salted_hmac

from maqadi.bookings.errors import WebhookInvalidError
from maqadi.bookings.gateway import GatewayResult, GatewaySession
from maqadi.common.clock import get_current_time

SESSION_DURATION = timedelta(minutes=15)
SIGNATURE_HEADER = "X-Gateway-Signature"


class FakePaymentGateway:
    def create_session(self, amount_iqd: int, subscription_id: int) -> GatewaySession:
        session_id = f"MQ-{subscription_id}-{secrets.token_hex(4).upper()}"
        expires_at = get_current_time() + SESSION_DURATION
        token = signing.dumps([session_id, amount_iqd, expires_at.isoformat()])
        url = f"{settings.PUBLIC_URL}{reverse('fake-gateway-page', args=[token])}"
        return GatewaySession(session_id, url, expires_at)

    def parse_webhook(self, body: bytes, headers: Mapping[str, str]) -> GatewayResult:
        if not constant_time_compare(headers.get(SIGNATURE_HEADER, ""), _compute_signature(body)):
            raise WebhookInvalidError(f"{SIGNATURE_HEADER} does not match the body.")
        return GatewayResult(**json.loads(body))


def build_webhook(result: GatewayResult) -> tuple[bytes, dict[str, str]]:
    """Return the body and the headers that report `result`."""
    body = json.dumps(asdict(result)).encode()
    return body, {SIGNATURE_HEADER: _compute_signature(body)}


def _compute_signature(body: bytes) -> str:
    return salted_hmac("fake-gateway-webhook", body, algorithm="sha256").hexdigest()
