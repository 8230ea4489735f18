"""Opening the Pay screen and starting a gateway session, for a first month or a renewal."""

from dataclasses import dataclass
from datetime import date, datetime

from django.db import transaction

from maqadi.bookings.errors import (
    HoldExpiredError,
    NoticeNotAcceptedError,
    RenewalUnavailableError,
    StartDateInvalidError,
    SubscriptionNotPayableError,
)
from maqadi.bookings.gateway import get_payment_gateway
from maqadi.bookings.models import (
    Payment,
    RequestStatus,
    SeatRequest,
    Subscription,
    SubscriptionStatus,
)
from maqadi.bookings.periods import MAX_START_DELAY, compute_end_date
from maqadi.bookings.selectors import (
    filter_open_sessions,
    find_last_paid_period,
    find_renewal_offer,
)
from maqadi.bookings.services.locking import lock_request, lock_rider_bookings
from maqadi.bookings.services.publishing import publish_booking_change
from maqadi.bookings.services.subscriptions import expire_created_payments
from maqadi.common.clock import get_city_date, get_current_time


@dataclass(frozen=True)
class PaymentTerms:
    subscription: Subscription
    today: date
    earliest_start_date: date
    latest_start_date: date
    amount_iqd: int
    hold_expires_at: datetime | None
    open_payment: Payment | None


@transaction.atomic
def prepare_payment(request: SeatRequest) -> PaymentTerms:
    """Create or reuse the request's pending subscription and return what can be paid."""
    request = lock_request(request)
    subscription = (
        request.subscriptions.select_related("line", "seat")
        .filter(status=SubscriptionStatus.PENDING_ACTIVATION)
        .first()
    )
    return _build_terms(subscription or _create_pending_subscription(request))


def start_payment(subscription: Subscription, start_date: date, accepts_no_refund: bool) -> Payment:
    """Return the subscription's open payment, or open a gateway session and store it."""
    if not accepts_no_refund:
        raise NoticeNotAcceptedError("accepts_no_refund must be true.", field="accepts_no_refund")
    with transaction.atomic():
        terms = _lock_terms(subscription, start_date)
    if terms.open_payment:
        return terms.open_payment

    # No lock is held during this call, so the terms are checked again after it. A session
    # that is then dropped cannot be paid: its URL never leaves the server.
    amount_iqd = terms.amount_iqd
    session = get_payment_gateway().create_session(amount_iqd, subscription.id)

    with transaction.atomic():
        terms = _lock_terms(subscription, start_date)
        if terms.open_payment:
            return terms.open_payment
        expire_created_payments(subscription)
        publish_booking_change(subscription.rider_id)
        return Payment.objects.create(
            subscription=terms.subscription,
            amount_iqd=amount_iqd,
            start_date=start_date,
            end_date=compute_end_date(start_date),
            notice_accepted_at=get_current_time(),
            gateway_session_id=session.session_id,
            gateway_url=session.url,
            expires_at=session.expires_at,
        )


def _create_pending_subscription(request: SeatRequest) -> Subscription:
    start_date, _ = _get_start_date_range(request)
    assert request.line is not None, "A payable request has a line."
    assert request.seat is not None, "A payable request has a seat."
    return Subscription.objects.create(
        request=request,
        rider_id=request.rider_id,
        line=request.line,
        seat=request.seat,
        is_renewal=request.status == RequestStatus.ACTIVE,
        start_date=start_date,
        end_date=compute_end_date(start_date),
    )


def _lock_terms(subscription: Subscription, start_date: date) -> PaymentTerms:
    lock_rider_bookings(subscription.rider_id)
    subscription = Subscription.objects.select_related("request", "line", "seat").get(
        id=subscription.id
    )
    if subscription.status != SubscriptionStatus.PENDING_ACTIVATION:
        raise SubscriptionNotPayableError(
            f"Subscription {subscription.id} has status {subscription.status}."
        )
    terms = _build_terms(subscription)
    is_offered = terms.earliest_start_date <= start_date <= terms.latest_start_date
    if not (is_offered or terms.open_payment):
        raise StartDateInvalidError(
            f"start_date {start_date} is outside "
            f"{terms.earliest_start_date}..{terms.latest_start_date}.",
            field="start_date",
        )
    return terms


def _build_terms(subscription: Subscription) -> PaymentTerms:
    payment = filter_open_sessions().filter(subscription=subscription).first()
    if payment:
        earliest_start_date = latest_start_date = payment.start_date
    else:
        earliest_start_date, latest_start_date = _get_start_date_range(subscription.request)
    return PaymentTerms(
        subscription=subscription,
        today=get_city_date(),
        earliest_start_date=earliest_start_date,
        latest_start_date=latest_start_date,
        amount_iqd=payment.amount_iqd if payment else subscription.line.price_iqd,
        hold_expires_at=subscription.request.hold_expires_at,
        open_payment=payment,
    )


def _get_start_date_range(request: SeatRequest) -> tuple[date, date]:
    """Return the first and last start day of a new session; raise if none may start."""
    if request.status == RequestStatus.ACTIVE:
        offer = find_renewal_offer(request.rider_id)
        if offer is None or offer.request_id != request.id:
            raise RenewalUnavailableError(f"Request {request.id} cannot be renewed today.")
        return offer.start_date, offer.start_date
    if request.hold_expires_at is None:
        was_released = request.status == RequestStatus.UNDER_REVIEW and request.hold_released_at
        error_class = HoldExpiredError if was_released else SubscriptionNotPayableError
        raise error_class(f"Request {request.id} holds no seat; its status is {request.status}.")
    if request.hold_expires_at <= get_current_time():
        raise HoldExpiredError(f"The hold expired at {request.hold_expires_at.isoformat()}.")
    today = get_city_date()
    last_period = find_last_paid_period(request.rider_id)
    return last_period.end_date if last_period else today, today + MAX_START_DELAY
