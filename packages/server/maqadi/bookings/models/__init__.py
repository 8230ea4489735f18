"""Requests, subscriptions and payments: the three records of one booking."""

from maqadi.bookings.models.payments import Payment, PaymentStatus, RefundReason
from maqadi.bookings.models.requests import (
    OPEN_REQUEST_STATUSES,
    WAITING_REQUEST_STATUSES,
    DestinationType,
    RequestStatus,
    ScheduleMode,
    SeatRequest,
)
from maqadi.bookings.models.subscriptions import Subscription, SubscriptionStatus

__all__ = [
    "OPEN_REQUEST_STATUSES",
    "WAITING_REQUEST_STATUSES",
    "DestinationType",
    "Payment",
    "PaymentStatus",
    "RefundReason",
    "RequestStatus",
    "ScheduleMode",
    "SeatRequest",
    "Subscription",
    "SubscriptionStatus",
]
