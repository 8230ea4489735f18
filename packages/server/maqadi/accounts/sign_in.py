"""Sending and verifying one-time codes."""

import math
import secrets
from datetime import datetime, timedelta

from django.conf import settings
from django.contrib.auth.hashers import check_password, make_password
from django.db import transaction
from django.db.models import Q, QuerySet
from rest_framework.authtoken.models import Token

from maqadi.accounts.errors import (
    AccountDeactivatedError,
    CodeExpiredError,
    CodeIncorrectError,
    CodeResendTooSoonError,
    CodeSendLimitError,
    SignInLockedError,
    SmsUnavailableError,
)
from maqadi.accounts.models import CodeDelivery, SignInChallenge, User
from maqadi.accounts.sms import SmsDeliveryError, get_sms_sender
from maqadi.common.clock import get_current_time

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=5)
MAX_FAILED_ATTEMPTS = 5
LOCK_DURATION = timedelta(minutes=10)
RESEND_INTERVAL = timedelta(seconds=60)
SEND_LIMIT_WINDOW = timedelta(hours=1)
MAX_SENDS_PER_PHONE = 5
CODE_RETENTION = timedelta(days=1)
CODE_SMS_TEMPLATE = "رمز الدخول إلى مقعدي: {code}\nلا تشاركه مع أحد."


def send_sign_in_code(*, phone: str, client_address: str) -> None:
    """Send a new code to `phone`. A failed send keeps the previous code and uses no quota."""
    delivery = _reserve_delivery(phone, client_address)
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    code_hash = make_password(code)
    try:
        get_sms_sender().send(phone, CODE_SMS_TEMPLATE.format(code=code))
    except SmsDeliveryError as error:
        delivery.delete()
        raise SmsUnavailableError("SmsSender could not deliver the code") from error
    SignInChallenge.objects.filter(phone=phone).update(
        code_hash=code_hash, expires_at=get_current_time() + CODE_LIFETIME
    )


def verify_sign_in_code(*, phone: str, code: str) -> Token:
    """Consume the code and return the token of the account, which is created if it is new."""
    with transaction.atomic():
        challenge = _lock_challenge(phone)
        if not challenge.code_hash or challenge.expires_at <= get_current_time():
            raise CodeExpiredError("phone has no unexpired code", field="code")
        if check_password(code, challenge.code_hash):
            challenge.delete()
            return _issue_token(phone)
        _record_failed_attempt(challenge)
    # Raised outside the transaction, so that the failed attempt is committed.
    _check_not_locked(challenge)
    raise CodeIncorrectError("code does not match the last code sent to phone", field="code")


def delete_old_codes() -> None:
    cutoff_time = get_current_time() - CODE_RETENTION
    CodeDelivery.objects.filter(sent_at__lt=cutoff_time).delete()
    SignInChallenge.objects.filter(
        Q(locked_until=None) | Q(locked_until__lt=cutoff_time), expires_at__lt=cutoff_time
    ).delete()


@transaction.atomic
def _reserve_delivery(phone: str, client_address: str) -> CodeDelivery:
    _lock_challenge(phone)
    phone_deliveries = CodeDelivery.objects.filter(phone=phone)
    address_deliveries = CodeDelivery.objects.filter(client_address=client_address)
    limits = [
        (phone_deliveries, MAX_SENDS_PER_PHONE, SEND_LIMIT_WINDOW, CodeSendLimitError),
        (address_deliveries, settings.MAX_CODES_PER_ADDRESS, SEND_LIMIT_WINDOW, CodeSendLimitError),
        (phone_deliveries, 1, RESEND_INTERVAL, CodeResendTooSoonError),
    ]
    for deliveries, max_count, window, error_class in limits:
        if next_send_time := _find_next_send_time(deliveries, max_count, window):
            raise error_class(
                f"the limit of {max_count} codes in {window} is reached",
                retry_after_seconds=_count_seconds_until(next_send_time),
            )
    return CodeDelivery.objects.create(phone=phone, client_address=client_address)


def _find_next_send_time(
    deliveries: QuerySet[CodeDelivery], max_count: int, window: timedelta
) -> datetime | None:
    """Return when `window` holds fewer than `max_count` deliveries, or None if it does now."""
    recent_deliveries = deliveries.filter(sent_at__gt=get_current_time() - window)
    limiting_delivery = recent_deliveries.order_by("-sent_at")[max_count - 1 :].first()
    return limiting_delivery.sent_at + window if limiting_delivery else None


def _lock_challenge(phone: str) -> SignInChallenge:
    challenge, _ = SignInChallenge.objects.select_for_update().get_or_create(phone=phone)
    _check_not_locked(challenge)
    return challenge


def _check_not_locked(challenge: SignInChallenge) -> None:
    if challenge.locked_until and challenge.locked_until > get_current_time():
        raise SignInLockedError(
            f"phone is locked after {MAX_FAILED_ATTEMPTS} incorrect codes",
            retry_after_seconds=_count_seconds_until(challenge.locked_until),
        )


def _record_failed_attempt(challenge: SignInChallenge) -> None:
    challenge.failed_attempt_count += 1
    if challenge.failed_attempt_count >= MAX_FAILED_ATTEMPTS:
        challenge.failed_attempt_count = 0
        challenge.code_hash = ""
        challenge.locked_until = get_current_time() + LOCK_DURATION
    challenge.save()


def _issue_token(phone: str) -> Token:
    user, _ = User.objects.get_or_create(phone=phone)
    if not user.is_active:
        raise AccountDeactivatedError(f"user {user.id} is deactivated")
    user.signed_in_at = get_current_time()
    user.save(update_fields=["signed_in_at"])
    token, _ = Token.objects.get_or_create(user=user)
    return token


def _count_seconds_until(instant: datetime) -> int:
    return math.ceil((instant - get_current_time()).total_seconds())
