"""The payments that are flagged for a refund."""

from django.db.models import QuerySet

from maqadi.bookings.models import Payment
from maqadi.bookings.selectors import filter_flagged_payments


def filter_refunds(*, is_settled: bool) -> QuerySet[Payment]:
    """Return unsettled refunds oldest first, or settled ones latest first."""
    return (
        filter_flagged_payments()
        .filter(refund_settled_at__isnull=not is_settled)
        .select_related("subscription__rider", "refund_settled_by")
        .order_by("-refund_settled_at" if is_settled else "paid_at", "id")
    )
