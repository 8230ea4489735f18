"""Marking a refund as settled."""

from django.db import transaction

from maqadi.accounts.models import User
from maqadi.bookings.models import Payment
from maqadi.bookings.selectors import filter_flagged_payments
from maqadi.bookings.services.publishing import publish_booking_change
from maqadi.common.clock import get_current_time
from maqadi.notifications.models import NotificationType
from maqadi.notifications.services import notify_users


@transaction.atomic
def settle_refund(payment_id: int, staff: User) -> None:
    """Record that the money was returned. A repeated call keeps the first record."""
    payment = filter_flagged_payments().get(id=payment_id)
    unsettled_payment = Payment.objects.filter(id=payment_id, refund_settled_at=None)
    if unsettled_payment.update(refund_settled_at=get_current_time(), refund_settled_by=staff):
        rider_id = payment.subscription.rider_id
        notify_users([rider_id], NotificationType.REFUND_SETTLED, {"payment_id": payment.id})
        publish_booking_change(rider_id)
