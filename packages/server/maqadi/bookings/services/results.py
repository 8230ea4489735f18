"""What a gateway result, or its absence, does to a payment and its subscription."""

from django.db import transaction

from maqadi.bookings.errors import WebhookInvalidError
from maqadi.bookings.gateway import GatewayResult
from maqadi.bookings.models import (
    Payment,
    PaymentStatus,
    RefundReason,
    RequestStatus,
    SubscriptionStatus,
)
from maqadi.bookings.selectors import filter_payments, find_first_paid_period
from maqadi.bookings.services.locking import lock_rider_bookings
from maqadi.bookings.services.publishing import publish_booking_change
from maqadi.bookings.services.seats import take_seat
from maqadi.bookings.services.subscriptions import (
    apply_first_schedule,
    expire_created_payments,
    free_unpaid_seats,
)
from maqadi.common.clock import get_current_time
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_staff, notify_users


@transaction.atomic
def record_gateway_result(result: GatewayResult) -> Payment:
    """Apply a verified result. Results repeat and arrive in any order; `succeeded` is final."""
    payment = filter_payments().filter(gateway_session_id=result.session_id).first()
    if payment is None:
        raise WebhookInvalidError("No payment has the session id of this webhook.")
    if payment.amount_iqd != result.amount_iqd:
        raise WebhookInvalidError(
            f"The webhook's amount {result.amount_iqd} differs from that of payment {payment.id}."
        )
    payment = _lock_payment(payment)
    if result.is_successful and payment.status != PaymentStatus.SUCCEEDED:
        _record_success(payment)
    elif not result.is_successful and payment.status == PaymentStatus.CREATED:
        _close_unpaid_session(payment, PaymentStatus.FAILED)
        _notify_rider(payment, NotificationType.PAYMENT_FAILED)
    return payment


def expire_gateway_sessions() -> None:
    for payment in filter_payments().filter(
        status=PaymentStatus.CREATED, expires_at__lte=get_current_time()
    ):
        _expire_session(payment)


@transaction.atomic
def _expire_session(payment: Payment) -> None:
    payment = _lock_payment(payment)
    if payment.status == PaymentStatus.CREATED:
        _close_unpaid_session(payment, PaymentStatus.EXPIRED)


def _lock_payment(payment: Payment) -> Payment:
    lock_rider_bookings(payment.subscription.rider_id)
    return filter_payments().get(id=payment.id)


def _close_unpaid_session(payment: Payment, status: PaymentStatus) -> None:
    payment.status = status
    payment.save(update_fields=["status"])
    # This session may have been all that kept the seat of an ended period.
    free_unpaid_seats(payment.subscription.rider_id)
    publish_booking_change(payment.subscription.rider_id)


def _record_success(payment: Payment) -> None:
    payment.status = PaymentStatus.SUCCEEDED
    payment.paid_at = get_current_time()
    payment.refund_reason = _find_refund_reason(payment) or ""
    payment.save(update_fields=["status", "paid_at", "refund_reason"])
    if payment.refund_reason:
        _notify_rider(payment, NotificationType.REFUND_FLAGGED)
        notify_staff(
            NotificationType.REFUND_REQUIRED,
            {"payment_id": payment.id, "person_name": payment.subscription.rider.full_name},
        )
    else:
        _activate_subscription(payment)
        _notify_rider(payment, NotificationType.PAYMENT_SUCCEEDED)
    publish_booking_change(payment.subscription.rider_id)


def _find_refund_reason(payment: Payment) -> RefundReason | None:
    """A subscription is pending exactly as long as its rider holds the seat."""
    subscription = payment.subscription
    if subscription.status == SubscriptionStatus.PENDING_ACTIVATION:
        return None
    if subscription.status != SubscriptionStatus.CANCELLED:
        return RefundReason.PERIOD_ALREADY_PAID
    if subscription.request.closed_at:
        return RefundReason.REQUEST_CLOSED
    return RefundReason.SEAT_RELEASED


def _activate_subscription(payment: Payment) -> None:
    subscription = payment.subscription
    has_earlier_period = find_first_paid_period(subscription.rider_id) is not None
    subscription.status = SubscriptionStatus.ACTIVE
    subscription.start_date = payment.start_date
    subscription.end_date = payment.end_date
    subscription.save(update_fields=["status", "start_date", "end_date"])
    # A late success of an earlier session makes the current session unnecessary.
    expire_created_payments(subscription)
    if subscription.is_renewal:
        return
    take_seat(subscription.seat, subscription.rider_id)
    request = subscription.request
    request.status = RequestStatus.ACTIVE
    request.activated_at = payment.paid_at
    request.hold_expires_at = None
    request.save(update_fields=["status", "activated_at", "hold_expires_at"])
    if not has_earlier_period:
        apply_first_schedule(subscription.rider_id)


def _notify_rider(payment: Payment, notification_type: NotificationType) -> None:
    subscription = payment.subscription
    notify_users(
        [subscription.rider_id],
        notification_type,
        {
            "payment_id": payment.id,
            "request_id": subscription.request_id,
            "subscription_id": subscription.id,
            "line_name": subscription.line.name,
            "seat_number": subscription.seat.number,
            "date": payment.start_date,
        },
    )
